import { formatStopwatch } from '@/helpers/format';
import { useActiveTimeMs } from '@/hooks/use-live-session';

import { Text } from '../primitives/text';

/** Its own component, so that each second renders nothing else. */
export function SessionStopwatch() {
    return (
        <Text variant="figure" color="onAccent" isTabular>
            {formatStopwatch(useActiveTimeMs())}
        </Text>
    );
}
