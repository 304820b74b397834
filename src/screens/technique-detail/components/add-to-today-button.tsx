import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Technique } from '@/catalog/techniques';
import { Button } from '@/components/buttons/button';
import { TargetSheet } from '@/components/sheets/target-sheet';
import { formatTodoCount } from '@/components/technique/todo-ring';
import { useAddTodoItems, useTodoList } from '@/hooks/use-todo-list';

/** Adds the technique to today's list, or changes its target when it is already there. */
export function AddToTodayButton({ technique }: { technique: Technique }) {
    const { t } = useTranslation(['screens', 'common']);
    const item = useTodoList().data?.items.find(({ techniqueId }) => techniqueId === technique.id);
    const addItems = useAddTodoItems();
    const [isChoosingTarget, setIsChoosingTarget] = useState(false);
    const closeSheet = () => setIsChoosingTarget(false);

    return (
        <>
            <Button
                label={
                    item
                        ? t('detail.planned', { progress: formatTodoCount(item) })
                        : t('detail.add')
                }
                icon={item ? Check : Plus}
                tone={item ? 'secondary' : 'accent'}
                onPress={() => setIsChoosingTarget(true)}
            />
            {isChoosingTarget && (
                <TargetSheet
                    title={technique.name}
                    description={t(`detail.attemptMeaning.${technique.family}`)}
                    submitLabel={t(item ? 'common:save' : 'addTechniques.confirm')}
                    initialTarget={item?.targetAttempts}
                    isBusy={addItems.isPending}
                    onSubmit={(targetAttempts) =>
                        addItems.mutate([{ techniqueId: technique.id, targetAttempts }], {
                            onSuccess: closeSheet,
                        })
                    }
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
