import dayjs from 'dayjs';
import { reloadAppAsync } from 'expo';
import { useStore } from 'zustand';

import { ListRow } from '@/components/layout/list-row';
import { Text } from '@/components/primitives/text';

import { ControlGroup, type ControlsProps } from './control-group';
import { DemoHistoryControl } from './demo-history-control';

/** Just past the sensors' retry window. */
const CLOCK_STEP_S = 61;

export function AppControls({ devPlatform, onClose }: ControlsProps) {
    const { clock, foregroundServiceStore } = devPlatform;
    const { isRunning } = useStore(foregroundServiceStore);

    function restartOnNextDay() {
        const now = dayjs(clock.getTimeMs());
        clock.advance(now.add(1, 'day').diff(now));
        return reloadAppAsync();
    }

    return (
        <>
            <ControlGroup
                title={`Clock: ${dayjs(clock.getTimeMs()).format('ddd D MMM YYYY, HH:mm')}`}
                onClose={onClose}
                controls={[
                    {
                        label: `Advance ${CLOCK_STEP_S} s`,
                        run: () => clock.advance(CLOCK_STEP_S * 1000),
                    },
                    { label: 'Restart tomorrow', run: restartOnNextDay },
                    { label: 'Restart now', run: () => reloadAppAsync() },
                ]}
            />
            <ListRow
                title="Foreground service"
                trailing={
                    <Text variant="detailLabel" color={isRunning ? 'accentText' : 'muted'}>
                        {isRunning ? 'Running' : 'Stopped'}
                    </Text>
                }
            />
            <DemoHistoryControl />
        </>
    );
}
