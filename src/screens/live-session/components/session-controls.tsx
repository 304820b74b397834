import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { HStack } from '@/components/primitives/stack';
import { useSessionActions } from '@/hooks/use-live-session';
import { usePairedSensors } from '@/hooks/use-sensors';
import { useServiceAction } from '@/hooks/use-service-action';
import { listPairedSensors } from '@/stores/sensor-store';
import type { LiveSession } from '@/stores/session-store';

/** The main button while running and for each reason to be paused. */
const MAIN_BUTTONS = {
    running: { actionName: 'pause', labelKey: 'pause', icon: Pause },
    skater: { actionName: 'resume', labelKey: 'resume', icon: Play },
    interrupted: { actionName: 'resume', labelKey: 'resume', icon: Play },
    checkSensors: { actionName: 'reconnect', labelKey: 'reconnect', icon: Bluetooth },
    saveFailed: { actionName: 'resume', labelKey: 'retry', icon: RotateCw },
} as const;

export function SessionControls({ session, onEnd }: { session: LiveSession; onEnd: () => void }) {
    const { t } = useTranslation('screens', { keyPrefix: 'live.controls' });
    const actions = useSessionActions();
    const sensors = listPairedSensors(usePairedSensors());
    const { actionName, labelKey, icon } = MAIN_BUTTONS[session.pauseReason ?? 'running'];
    const mainAction = useServiceAction(actions[actionName]);
    const continueWithOneSensor = useServiceAction(actions.continueWithOneSensor);
    const needsSensors = session.pauseReason === 'checkSensors';
    const isConnecting = sensors.some(({ connection }) => connection === 'connecting');

    return (
        <>
            {needsSensors && session.sendingFeet.length === 1 && (
                <Button
                    label={t('continueWithOne')}
                    tone="secondary"
                    onPress={() => continueWithOneSensor.mutate()}
                />
            )}
            <HStack gap={3}>
                <Button
                    isFlexible
                    label={t(labelKey)}
                    icon={icon}
                    size="large"
                    tone={session.pauseReason === null ? 'primary' : 'accent'}
                    isBusy={needsSensors && isConnecting}
                    onPress={() => mainAction.mutate()}
                />
                <Button
                    isFlexible={!needsSensors}
                    label={t('end')}
                    icon={Square}
                    size="large"
                    tone="secondary"
                    onPress={onEnd}
                />
            </HStack>
        </>
    );
}
