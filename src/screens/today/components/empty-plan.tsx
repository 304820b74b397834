import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ThemedIllustration } from '@/components/states/themed-illustration';
import { StarterPlanButton } from '@/components/technique/starter-plan-button';

export function EmptyPlan() {
    const { t } = useTranslation();

    return (
        <Card gap={4}>
            <ThemedIllustration name="emptyPlan" width={132} />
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
