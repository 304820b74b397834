import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/buttons/text-button';
import { Banner } from '@/components/layout/banner';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { VStack } from '@/components/primitives/stack';
import type { TodoList } from '@/hooks/data-types';

import { PlanItemRow } from './plan-item-row';

export function PracticePlan({ list: { items, progress } }: { list: TodoList }) {
    const { t } = useTranslation();

    return (
        <Section
            title={t('today.plan.title')}
            trailing={
                <TextButton
                    label={t('today.plan.edit', { ...progress })}
                    color="muted"
                    onPress={() => router.navigate('/plan')}
                />
            }
        >
            <VStack gap={2}>
                {progress.doneItemCount === progress.itemCount && (
                    <Banner
                        icon={PartyPopper}
                        tone="accent"
                        title={t('today.plan.allDone')}
                        description={t('today.plan.allDoneHint')}
                    />
                )}
                <Card hasRows>
                    {items.map((item) => (
                        <PlanItemRow key={item.id} item={item} />
                    ))}
                </Card>
            </VStack>
        </Section>
    );
}
