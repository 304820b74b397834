import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { createHookHarness, flushQueries, type HookHarness } from '../../test/support/data-hooks';
import { useAddTodoItems, useTodoList } from './use-todo-list';

const NEW_ITEM = { techniqueId: 'axel', targetAttempts: 3 } as const;

let harness: HookHarness;

beforeEach(async () => {
    harness = await createHookHarness();
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

afterEach(() => onlineManager.setOnline(true));

async function renderEditor() {
    const { result } = renderHook(
        () => ({ list: useTodoList().data, add: useAddTodoItems() }),
        harness,
    );
    await flushQueries();
    return result;
}

test('a write shows in the queries on screen, also with no network', async () => {
    onlineManager.setOnline(false);
    const editor = await renderEditor();

    editor.current.add.mutate([NEW_ITEM]);
    await flushQueries();

    expect(editor.current.list?.items).toMatchObject([NEW_ITEM]);
});

test('a failed write is reported once', async () => {
    const editor = await renderEditor();
    harness.database.failStatements((sql) => sql.startsWith('insert'));

    editor.current.add.mutate([NEW_ITEM]);
    await flushQueries();

    expect(harness.onMutationError).toHaveBeenCalledTimes(1);
});
