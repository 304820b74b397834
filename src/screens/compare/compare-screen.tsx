import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';
import { AttemptRoute } from '@/components/attempts/attempt-route';
import { DatedAttemptRow } from '@/components/attempts/attempt-row';
import { Button } from '@/components/buttons/button';
import { ListScreen } from '@/components/layout/list-screen';
import { Section } from '@/components/layout/section';
import { Separator } from '@/components/layout/separator';
import { MessageState } from '@/components/states/message-state';
import { NotFoundScreen } from '@/components/states/missing-screen';
import { QueryState } from '@/components/states/query-state';
import { navigateBack } from '@/helpers/navigation';
import { loadNextPage } from '@/helpers/paging';
import type { Attempt } from '@/hooks/data-types';
import { useTechniqueAttempts } from '@/hooks/use-attempts';
import { useTechniqueScores } from '@/hooks/use-progress';

import { Comparison } from './components/comparison';

function Compare({ attempt, techniqueId }: { attempt: Attempt; techniqueId: TechniqueId }) {
    const { t } = useTranslation(['screens', 'common']);
    const attempts = useTechniqueAttempts(techniqueId);
    const bestAttemptId = useTechniqueScores().data?.[techniqueId]?.bestAttemptId;
    const [chosenId, setChosenId] = useState<string | null>(null);
    const otherAttempts = attempts.data?.filter(({ id }) => id !== attempt.id) ?? [];
    const defaultId = bestAttemptId === attempt.id ? otherAttempts.at(0)?.id : bestAttemptId;
    const referenceId = chosenId ?? defaultId;

    return (
        <ListScreen
            // A new list starts at the top, where the comparison is.
            key={chosenId}
            title={getTechnique(techniqueId).name}
            list={{
                data: otherAttempts,
                keyExtractor: ({ id }) => id,
                renderItem: ({ item }) => (
                    <DatedAttemptRow attempt={item} onPress={() => setChosenId(item.id)} />
                ),
                ItemSeparatorComponent: Separator,
                onEndReached: () => loadNextPage(attempts),
                ListEmptyComponent: (
                    <QueryState query={attempts}>
                        {() => (
                            <MessageState
                                illustration="emptyProgress"
                                title={t('compare.empty.title')}
                                description={t('compare.empty.description')}
                            >
                                <Button label={t('common:goBack')} onPress={navigateBack} />
                            </MessageState>
                        )}
                    </QueryState>
                ),
            }}
        >
            {referenceId !== undefined && (
                <>
                    <Comparison
                        attempt={attempt}
                        techniqueId={techniqueId}
                        referenceId={referenceId}
                        isReferenceBest={referenceId === bestAttemptId}
                    />
                    <Section title={t('compare.choose')} />
                    {referenceId !== bestAttemptId && attempt.id !== bestAttemptId && (
                        <Button
                            label={t('compare.chooseBest')}
                            tone="secondary"
                            size="small"
                            onPress={() => setChosenId(null)}
                        />
                    )}
                </>
            )}
        </ListScreen>
    );
}

export function CompareScreen() {
    return (
        <AttemptRoute>
            {(attempt) =>
                attempt.techniqueId === null ? (
                    <NotFoundScreen />
                ) : (
                    <Compare attempt={attempt} techniqueId={attempt.techniqueId} />
                )
            }
        </AttemptRoute>
    );
}
