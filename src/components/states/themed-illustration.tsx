import { useUnistyles } from 'react-native-unistyles';

import { Illustration, type IllustrationName } from '../art/illustration';
import { VStack } from '../primitives/stack';

/** A centered illustration in the theme's colors. */
export function ThemedIllustration({
    name,
    width = 180,
}: {
    name: IllustrationName;
    width?: number;
}) {
    const { colors } = useUnistyles().theme;

    return (
        <VStack align="center">
            <Illustration
                name={name}
                width={width}
                color={colors.accentText}
                secondaryColor={colors.secondSeries}
                mutedColor={colors.muted}
            />
        </VStack>
    );
}
