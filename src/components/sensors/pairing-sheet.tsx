import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FEET, type Foot } from '@/catalog/terms';
import { usePairedSensors, usePairing, useSensorActions } from '@/hooks/use-sensors';
import { useServiceAction } from '@/hooks/use-service-action';

import { Button } from '../buttons/button';
import { ChoiceList } from '../forms/choice-list';
import { ConfirmSheet } from '../sheets/confirm-sheet';
import { Sheet } from '../sheets/sheet';

interface PairingSheetProps {
    onAssigned: (foot: Foot) => void;
}

interface FootSheetProps extends PairingSheetProps {
    sensorName: string;
    suggestedFoot: Foot;
}

function FootSheet({ sensorName, suggestedFoot, onAssigned }: FootSheetProps) {
    const { t } = useTranslation(['screens', 'common']);
    const sensors = usePairedSensors();
    const { assignFoot, cancelPairing } = useSensorActions();
    const [foot, setFoot] = useState(suggestedFoot);
    const assignment = useServiceAction(async () => {
        await assignFoot(foot);
        onAssigned(foot);
    });

    return (
        <Sheet
            title={t('sensors.assign.title')}
            description={t('sensors.assign.description', { name: sensorName })}
            onClose={cancelPairing}
        >
            <ChoiceList
                label={t('sensors.assign.title')}
                options={FEET.map((value) => ({
                    value,
                    label: t(`common:skate.${value}`),
                    description: sensors[value]
                        ? t('sensors.assign.replaces', { name: sensors[value].name })
                        : undefined,
                }))}
                value={foot}
                onChange={setFoot}
            />
            <Button
                label={t('sensors.assign.confirm')}
                tone="accent"
                isBusy={assignment.isPending}
                onPress={() => assignment.mutate()}
            />
        </Sheet>
    );
}

/** The step after Connect: choose the skate, or learn that the connection failed. */
export function PairingSheet({ onAssigned }: PairingSheetProps) {
    const { t } = useTranslation(['screens', 'common']);
    const pairing = usePairing();
    const { pairSensor, cancelPairing } = useSensorActions();

    // Leaving the screen must not keep an unassigned sensor connected.
    useEffect(() => cancelPairing, [cancelPairing]);

    if (pairing.step === 'choosingFoot') {
        return (
            <FootSheet
                sensorName={pairing.sensor.name}
                suggestedFoot={pairing.suggestedFoot}
                onAssigned={onAssigned}
            />
        );
    }
    if (pairing.step === 'failed') {
        return (
            <ConfirmSheet
                title={t('sensors.failed.title')}
                description={t('sensors.failed.description', { name: pairing.sensor.name })}
                confirmLabel={t('common:retry')}
                tone="accent"
                onConfirm={() => pairSensor(pairing.sensor)}
                onClose={cancelPairing}
            />
        );
    }
    return null;
}
