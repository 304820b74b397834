import { render } from '@testing-library/react-native';

import { TECHNIQUE_IDS } from '@/catalog/terms';

import { Illustration } from './illustration';
import { TracingIcon } from './tracing-icon';

test('each technique draws a different icon', () => {
    const drawings = TECHNIQUE_IDS.map((techniqueId) =>
        JSON.stringify(
            render(<TracingIcon techniqueId={techniqueId} size={28} color="cyan" />).toJSON(),
        ),
    );

    expect(new Set(drawings).size).toBe(TECHNIQUE_IDS.length);
});

test('an illustration is two thirds as tall as it is wide', () => {
    const colors = { color: 'cyan', secondaryColor: 'violet', mutedColor: 'gray' };

    const drawing = render(<Illustration name="welcome" width={240} {...colors} />).toJSON();

    expect(drawing).toMatchObject({ props: { width: 240, height: 160 } });
});
