import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { TextButton } from '@/components/buttons/text-button';
import { VStack } from '@/components/primitives/stack';
import { useSessionActions } from '@/hooks/use-live-session';
import { useHasConnectedSensor } from '@/hooks/use-sensors';
import { useServiceAction } from '@/hooks/use-service-action';

export function StartButton() {
    const { t } = useTranslation();
    const hasConnectedSensor = useHasConnectedSensor();
    const { start } = useSessionActions();
    const startSession = useServiceAction(async () => {
        await start();
        router.navigate('/live');
    });

    return (
        <VStack>
            {!hasConnectedSensor && (
                <TextButton
                    label={t('today.startHint')}
                    onPress={() => router.navigate('/sensors')}
                />
            )}
            <Button
                label={t('today.start')}
                icon={Play}
                tone={hasConnectedSensor ? 'accent' : 'secondary'}
                disabled={!hasConnectedSensor}
                isBusy={startSession.isPending}
                onPress={() => startSession.mutate()}
            />
        </VStack>
    );
}
