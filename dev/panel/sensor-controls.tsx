import { useStore } from 'zustand';

import { FEET } from '@/catalog/terms';
import { SwitchRow } from '@/components/forms/switch-row';
import { VStack } from '@/components/primitives/stack';
import type { BluetoothStatus } from '@/services/sensors/sensor-link';

import type { LinkFaults } from '../sensors/replay-link';
import { ControlGroup, type ControlsProps } from './control-group';

const BLUETOOTH_STATUSES: { status: BluetoothStatus; label: string }[] = [
    { status: 'ready', label: 'Bluetooth on' },
    { status: 'poweredOff', label: 'Bluetooth off' },
    { status: 'permissionDenied', label: 'Refuse permission' },
    { status: 'locationOff', label: 'Location off' },
    { status: 'unsupported', label: 'No Bluetooth' },
];

const FAULTS: { name: keyof LinkFaults; title: string }[] = [
    { name: 'isAdvertising', title: 'Advertise sensors' },
    { name: 'refusesConnections', title: 'Refuse connections' },
    { name: 'isBatteryLow', title: 'Drain batteries' },
];

const STALL_DURATION_S = 3;
/** Past the banner and the first retry, and past the retry window. */
const SILENCE_DURATIONS_S = [10, 61];

export function SensorControls({ devPlatform: { link }, onClose }: ControlsProps) {
    const conditions = useStore(link.conditions);

    return (
        <>
            <ControlGroup
                title="Phone"
                onClose={onClose}
                controls={BLUETOOTH_STATUSES.map(({ status, label }) => ({
                    label,
                    isActive: status === conditions.bluetoothStatus,
                    run: () => link.setBluetoothStatus(status),
                }))}
            />
            <ControlGroup
                title="Connection"
                onClose={onClose}
                controls={[
                    ...FEET.map((foot) => ({
                        label: `Drop ${foot} sensor`,
                        isActive: conditions.droppedFeet.includes(foot),
                        run: () => link.dropSensor(foot),
                    })),
                    ...SILENCE_DURATIONS_S.map((durationS) => ({
                        label: `Go silent for ${durationS} s`,
                        run: () => link.goSilent(durationS * 1000),
                    })),
                    {
                        label: `Stall for ${STALL_DURATION_S} s`,
                        run: () => link.stall(STALL_DURATION_S * 1000),
                    },
                    { label: 'Restore sensors', run: link.restoreSensors },
                ]}
            />
            <VStack>
                {FAULTS.map(({ name, title }) => (
                    <SwitchRow
                        key={name}
                        title={title}
                        value={conditions[name]}
                        onChange={(value) => link.setFaults({ [name]: value })}
                    />
                ))}
            </VStack>
        </>
    );
}
