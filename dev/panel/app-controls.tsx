import dayjs from 'dayjs';
import { reloadAppAsync } from 'expo';
import { useStore } from 'zustand';

import { ListRow } from '@/components/layout/list-row';
import { Text } from '@/components/primitives/text';

import { ControlGroup, type ControlsProps } from './control-group';
import { DemoHistoryControl } from './demo-history-control';
import { FullDiskSwitch } from './full-disk-switch';

/** Just past the sensors' retry window. */
const CLOCK_STEP_S = 61;

const RESTARTS = [
    { label: 'Restart now', dayCount: 0 },
    { label: 'Restart tomorrow', dayCount: 1 },
    // Just past the retention of samples.
    { label: 'Restart in 91 days', dayCount: 91 },
];

export function AppControls({ devPlatform, onClose }: ControlsProps) {
    const { clock, link, foregroundServiceStore } = devPlatform;
    const { isRunning } = useStore(foregroundServiceStore);

    /** Dropping the connections keeps a frame from arriving before the app has seen the gap. */
    function skipRetryWindow() {
        clock.advance(CLOCK_STEP_S * 1000);
        link.dropConnections();
    }

    function restartAfterDays(dayCount: number) {
        const now = dayjs(clock.getTimeMs());
        clock.advance(now.add(dayCount, 'day').diff(now));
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
                        run: skipRetryWindow,
                    },
                    ...RESTARTS.map(({ label, dayCount }) => ({
                        label,
                        run: () => restartAfterDays(dayCount),
                    })),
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
            <FullDiskSwitch databaseName={devPlatform.platform.databaseName} />
            <DemoHistoryControl />
        </>
    );
}
