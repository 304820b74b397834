import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import { showToast } from '@/components/toast';
import type { RemovedTodoItem, TodoItem } from '@/hooks/data-types';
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
    const undoableItems = useRef<RemovedTodoItem[]>([]);

    function reorderItems(orderedItems: TodoItem[]) {
        reorder.mutate(orderedItems.map((item) => item.id));
    }

    function moveItem(item: TodoItem, targetIndex: number) {
        const others = items.filter(({ id }) => id !== item.id);
        reorderItems([...others.slice(0, targetIndex), item, ...others.slice(targetIndex)]);
    }

    /** Each toast replaces the last, so its Undo also covers the removals that the last one offered. */
    function offerUndo(removedItem: RemovedTodoItem) {
        const removedItems = [...undoableItems.current, removedItem];
        undoableItems.current = removedItems;
        const { name } = getTechnique(removedItem.item.techniqueId);
        showToast(t('editor.removed', { name, count: removedItems.length }), {
            label: t('editor.undo'),
            onPress: () => removedItems.forEach((item) => restore.mutate(item)),
            onHide: () => (undoableItems.current = []),
        });
    }

    function removeItem(item: TodoItem) {
        // `mutate` would drop the callback of an overlapped call. The query client reports a failure.
        remove.mutateAsync(item.id).then(offerUndo, () => undefined);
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
