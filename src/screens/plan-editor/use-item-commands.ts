import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import { showToast } from '@/components/toast';
import type { TodoItem } from '@/hooks/data-types';
import { useRemoveTodoItem, useReorderTodoItems, useRestoreTodoItem } from '@/hooks/use-todo-list';

/** A move is absent at the end of the list that it would leave. */
export interface ItemCommands {
    moveUp?: () => void;
    moveDown?: () => void;
    remove: () => void;
}

export function useItemCommands(items: TodoItem[]) {
    const { t } = useTranslation();
    const reorder = useReorderTodoItems();
    const remove = useRemoveTodoItem();
    const restore = useRestoreTodoItem();

    function reorderItems(orderedItems: TodoItem[]) {
        reorder.mutate(orderedItems.map((item) => item.id));
    }

    function moveItem(item: TodoItem, targetIndex: number) {
        const others = items.filter(({ id }) => id !== item.id);
        reorderItems([...others.slice(0, targetIndex), item, ...others.slice(targetIndex)]);
    }

    function removeItem(item: TodoItem) {
        remove.mutate(item.id, {
            onSuccess: (removedItem) =>
                showToast(t('editor.removed', { name: getTechnique(item.techniqueId).name }), {
                    label: t('editor.undo'),
                    onPress: () => restore.mutate(removedItem),
                }),
        });
    }

    function getCommands(item: TodoItem): ItemCommands {
        const index = items.findIndex(({ id }) => id === item.id);
        return {
            moveUp: index > 0 ? () => moveItem(item, index - 1) : undefined,
            moveDown: index < items.length - 1 ? () => moveItem(item, index + 1) : undefined,
            remove: () => removeItem(item),
        };
    }

    return { getCommands, reorderItems };
}
