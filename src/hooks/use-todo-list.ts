import { useMutation, useQuery } from '@tanstack/react-query';

import {
    addTodoItems,
    removeTodoItem,
    reorderTodoItems,
    restoreTodoItem,
    setRepeatDaily,
    updateTodoItem,
    type NewTodoItem,
    type RemovedTodoItem,
    type TodoItemChanges,
} from '@/repositories/todo-edits';
import { openTodoList } from '@/repositories/todo-list';

import { queryKeys } from './query-keys';
import { useServices } from './use-services';
import { useTodayKey } from './use-today-key';

export function useTodoList() {
    const { database, clock } = useServices();
    const todayKey = useTodayKey();
    return useQuery({
        queryKey: queryKeys.todoList(todayKey),
        queryFn: () => openTodoList(database, todayKey, clock.getTimeMs()),
    });
}

export function useAddTodoItems() {
    const { database, clock } = useServices();
    const todayKey = useTodayKey();
    return useMutation({
        mutationFn: (items: NewTodoItem[]) =>
            addTodoItems(database, todayKey, items, clock.getTimeMs()),
    });
}

export function useUpdateTodoItem() {
    const { database } = useServices();
    return useMutation({
        mutationFn: ({ id, ...changes }: TodoItemChanges & { id: string }) =>
            updateTodoItem(database, id, changes),
    });
}

export function useReorderTodoItems() {
    const { database } = useServices();
    const todayKey = useTodayKey();
    return useMutation({
        mutationFn: (orderedIds: string[]) => reorderTodoItems(database, todayKey, orderedIds),
    });
}

export function useRemoveTodoItem() {
    const { database } = useServices();
    return useMutation({ mutationFn: (id: string) => removeTodoItem(database, id) });
}

export function useRestoreTodoItem() {
    const { database } = useServices();
    return useMutation({
        mutationFn: (removed: RemovedTodoItem) => restoreTodoItem(database, removed),
    });
}

export function useSetRepeatDaily() {
    const { database, clock } = useServices();
    const todayKey = useTodayKey();
    return useMutation({
        mutationFn: (isOn: boolean) => setRepeatDaily(database, todayKey, isOn, clock.getTimeMs()),
    });
}
