import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import { Pressable } from '@/components/primitives/pressable';
import { HStack, VStack } from '@/components/primitives/stack';
import { TechniqueRow } from '@/components/technique/technique-row';
import { formatTodoCount, TodoRing } from '@/components/technique/todo-ring';
import { playSelectionHaptic } from '@/helpers/haptics';
import { openTechnique } from '@/helpers/navigation';
import type { TodoItem } from '@/hooks/data-types';
import { useUpdateTodoItem } from '@/hooks/use-todo-list';

export function PlanItemRow({ item }: { item: TodoItem }) {
    const { t } = useTranslation();
    const { mutate: updateItem } = useUpdateTodoItem();
    const isTargetReached = item.doneAttempts >= item.targetAttempts;

    function describeScores() {
        if (item.bestScoreToday !== null) {
            return t('today.item.bestToday', { score: item.bestScoreToday });
        }
        return item.lastScore === null
            ? t('today.item.neverSkated')
            : t('today.item.lastTime', { score: item.lastScore });
    }

    function toggleManualDone() {
        playSelectionHaptic();
        updateItem({ id: item.id, manualDone: !item.manualDone });
    }

    return (
        <HStack gap={3}>
            <VStack isFlexible>
                <TechniqueRow
                    techniqueId={item.techniqueId}
                    description={item.note ?? describeScores()}
                    trailing={null}
                    onPress={() => openTechnique(item.techniqueId)}
                />
            </VStack>
            <Pressable
                role="checkbox"
                aria-checked={item.isDone}
                aria-label={t('today.item.done', {
                    name: getTechnique(item.techniqueId).name,
                    progress: formatTodoCount(item),
                })}
                onPress={isTargetReached ? undefined : toggleManualDone}
            >
                <TodoRing item={item} />
            </Pressable>
        </HStack>
    );
}
