import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Technique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';
import { Button } from '@/components/buttons/button';
import { CheckMark } from '@/components/forms/check-mark';
import { Text } from '@/components/primitives/text';
import { TargetSheet } from '@/components/sheets/target-sheet';
import { TechniqueBrowser } from '@/components/technique/technique-browser';
import { TechniqueFacts } from '@/components/technique/technique-facts';
import { TechniqueRow } from '@/components/technique/technique-row';
import { navigateBack } from '@/helpers/navigation';
import { useAddTodoItems, useTodoList } from '@/hooks/use-todo-list';

export function AddTechniquesScreen() {
    const { t } = useTranslation();
    const plannedItems = useTodoList().data?.items ?? [];
    const addItems = useAddTodoItems();
    const [selectedIds, setSelectedIds] = useState<TechniqueId[]>([]);
    const [isChoosingTarget, setIsChoosingTarget] = useState(false);
    const count = selectedIds.length;

    function toggleTechnique(id: TechniqueId) {
        setSelectedIds((ids) =>
            ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
        );
    }

    function addSelection(targetAttempts: number) {
        addItems.mutate(
            selectedIds.map((techniqueId) => ({ techniqueId, targetAttempts })),
            { onSuccess: navigateBack },
        );
    }

    function renderTechnique(technique: Technique) {
        const rowProps = {
            techniqueId: technique.id,
            description: <TechniqueFacts technique={technique} />,
        };
        if (plannedItems.some((item) => item.techniqueId === technique.id)) {
            const note = (
                <Text variant="detail" color="muted">
                    {t('addTechniques.planned')}
                </Text>
            );
            return <TechniqueRow {...rowProps} trailing={note} />;
        }
        const isSelected = selectedIds.includes(technique.id);
        return (
            <TechniqueRow
                {...rowProps}
                role="checkbox"
                aria-label={technique.name}
                aria-checked={isSelected}
                trailing={<CheckMark isChecked={isSelected} />}
                onPress={() => toggleTechnique(technique.id)}
            />
        );
    }

    return (
        <>
            <TechniqueBrowser
                title={t('addTechniques.title')}
                renderTechnique={renderTechnique}
                footer={
                    <Button
                        label={t('addTechniques.add', { count })}
                        tone={count > 0 ? 'accent' : 'secondary'}
                        disabled={count === 0}
                        onPress={() => setIsChoosingTarget(true)}
                    />
                }
            />
            {isChoosingTarget && (
                <TargetSheet
                    title={t('addTechniques.targetTitle')}
                    description={t('addTechniques.targetHint', { count })}
                    submitLabel={t('addTechniques.confirm')}
                    isBusy={addItems.isPending}
                    onSubmit={addSelection}
                    onClose={() => setIsChoosingTarget(false)}
                />
            )}
        </>
    );
}
