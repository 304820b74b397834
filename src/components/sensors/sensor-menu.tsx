import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Foot } from '@/catalog/terms';
import { MAX_SENSOR_NAME_LENGTH, sensorNameRule } from '@/helpers/input-rules';
import { useSensorActions } from '@/hooks/use-sensors';
import { useServiceAction } from '@/hooks/use-service-action';
import type { PairedSensor } from '@/stores/sensor-store';

import { ActionSheet, type SheetAction } from '../sheets/action-sheet';
import { ConfirmSheet } from '../sheets/confirm-sheet';
import { NameSheet } from '../sheets/name-sheet';

interface SensorMenuProps {
    sensor: PairedSensor;
    onCheckToeLift: (foot: Foot) => void;
    onClose: () => void;
}

export function SensorMenu({ sensor, onCheckToeLift, onClose }: SensorMenuProps) {
    const { t } = useTranslation('screens', { keyPrefix: 'sensors.menu' });
    const [sheet, setSheet] = useState<'actions' | 'rename' | 'forget'>('actions');
    const { reconnectSensors, swapFeet, renameSensor, forgetSensor } = useSensorActions();
    const change = useServiceAction(async (applyChange: () => Promise<void> | void) => {
        await applyChange();
        onClose();
    });

    if (sheet === 'rename') {
        return (
            <NameSheet
                title={t('renameTitle')}
                label={t('name')}
                initialName={sensor.name}
                rule={sensorNameRule}
                characterLimit={MAX_SENSOR_NAME_LENGTH}
                isBusy={change.isPending}
                onSubmit={(name) => change.mutate(() => renameSensor(sensor.id, name))}
                onClose={onClose}
            />
        );
    }
    if (sheet === 'forget') {
        return (
            <ConfirmSheet
                title={t('forgetTitle')}
                description={t('forgetDescription', { name: sensor.name })}
                confirmLabel={t('forgetConfirm')}
                isBusy={change.isPending}
                onConfirm={() => change.mutate(() => forgetSensor(sensor.id))}
                onClose={onClose}
            />
        );
    }

    const toeLiftAction: SheetAction = {
        label: t(sensor.isToeLiftChecked ? 'repeatToeLift' : 'toeLift'),
        icon: Footprints,
        onPress: () => change.mutate(() => onCheckToeLift(sensor.foot)),
    };
    const connectAction: SheetAction = {
        label: t('connect'),
        icon: Bluetooth,
        onPress: () => change.mutate(reconnectSensors),
    };

    return (
        <ActionSheet
            title={sensor.name}
            onClose={onClose}
            actions={[
                sensor.connection === 'connected' ? toeLiftAction : connectAction,
                { label: t('swap'), icon: ArrowLeftRight, onPress: () => change.mutate(swapFeet) },
                { label: t('rename'), icon: Pencil, onPress: () => setSheet('rename') },
                {
                    label: t('forget'),
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => setSheet('forget'),
                },
            ]}
        />
    );
}
