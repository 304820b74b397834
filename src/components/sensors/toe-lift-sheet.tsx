import { useTranslation } from 'react-i18next';

import type { Foot } from '@/catalog/terms';
import { useSensorActions, useToeLiftCheck } from '@/hooks/use-sensors';
import { useServiceAction } from '@/hooks/use-service-action';

import { Button } from '../buttons/button';
import { VStack } from '../primitives/stack';
import { Sheet } from '../sheets/sheet';
import { ThemedIllustration } from '../states/themed-illustration';

export function ToeLiftSheet({ foot, onClose }: { foot: Foot; onClose: () => void }) {
    const { t } = useTranslation('screens', { keyPrefix: 'sensors.toeLift' });
    const status = useToeLiftCheck(foot);
    const swapFeet = useServiceAction(useSensorActions().swapFeet);
    const isConfirmed = status === 'confirmed';

    return (
        <Sheet
            title={t(`${status}.title`, { side: t(`side.${foot}`) })}
            description={t(`${status}.description`, { side: t(`side.${foot}`) })}
            onClose={onClose}
        >
            <ThemedIllustration name={isConfirmed ? 'allDone' : 'toeLift'} width={210} />
            <VStack gap={2}>
                {status === 'wrongFoot' && (
                    <Button
                        label={t('swap')}
                        tone="accent"
                        isBusy={swapFeet.isPending}
                        onPress={() => swapFeet.mutate()}
                    />
                )}
                <Button
                    label={t(isConfirmed ? 'done' : 'skip')}
                    tone={isConfirmed ? 'accent' : 'secondary'}
                    onPress={onClose}
                />
            </VStack>
        </Sheet>
    );
}
