import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ThemedIllustration } from '@/components/states/themed-illustration';
import { StarterPlanButton } from '@/components/technique/starter-plan-button';

/** On a shorter screen the drawing would push the buttons out of sight. */
const MIN_ILLUSTRATED_HEIGHT_PT = 760;

export function EmptyPlan() {
    const { t } = useTranslation();
    const hasRoom = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT_PT;

    return (
        <Card gap={4}>
            {hasRoom && <ThemedIllustration name="emptyPlan" width={132} />}
            <Text variant="label" align="center">
                {t('today.empty.title')}
            </Text>
            <VStack gap={2}>
                <Button
                    label={t('today.empty.action')}
                    size="small"
                    onPress={() => router.navigate('/plan')}
                />
                <StarterPlanButton />
            </VStack>
        </Card>
    );
}
