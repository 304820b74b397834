import { getDayStartMs } from '@/helpers/day-keys';

import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import {
    getDoneCounts,
    insertAttempt,
    NOW_MS,
    planTechniques,
    saveElement,
    TODAY,
} from '../../test/support/records';
import { removeTodoItem, reorderTodoItems, setRepeatDaily, updateTodoItem } from './todo-edits';
import { openTodoList, type TodoItem } from './todo-list';

const TOMORROW = '2026-06-18';

let database: TestDatabase;
let axel: TodoItem;
let loop: TodoItem;

beforeEach(async () => {
    database = await createTestDatabase();
    [axel, loop] = await planTechniques(database, ['axel', 'loop']);
    await setRepeatDaily(database, TODAY, true, NOW_MS);
});

function openTomorrow() {
    return openTodoList(database, TOMORROW, getDayStartMs(TOMORROW));
}

test('a new day lists the template with no progress', async () => {
    await insertAttempt(database, { techniqueId: 'axel' });
    await updateTodoItem(database, loop.id, { manualDone: true });

    expect((await openTomorrow()).items).toMatchObject([
        { techniqueId: 'axel', doneAttempts: 0, isDone: false },
        { techniqueId: 'loop', doneAttempts: 0, isDone: false },
    ]);
});

test('concurrent opens of a day copy the template once', async () => {
    const [firstList, secondList] = await Promise.all([openTomorrow(), openTomorrow()]);

    expect(secondList.items).toEqual(firstList.items);
    expect(secondList.items).toHaveLength(2);
});

test('a changed target and note reach the next day', async () => {
    await updateTodoItem(database, axel.id, { targetAttempts: 12, note: 'Arms in' });

    expect((await openTomorrow()).items[0]).toMatchObject({ targetAttempts: 12, note: 'Arms in' });
});

test('a changed order reaches the next day', async () => {
    await reorderTodoItems(database, TODAY, [loop.id, axel.id]);

    expect((await openTomorrow()).items.map((item) => item.techniqueId)).toEqual(['loop', 'axel']);
});

test('a day that the skater emptied stays empty', async () => {
    await openTomorrow();
    await removeTodoItem(database, axel.id);
    await removeTodoItem(database, loop.id);
    await planTechniques(database, ['flip'], TOMORROW);

    expect(await getDoneCounts(database, TODAY)).toEqual({});
});

test('repeating stays on while the list is empty', async () => {
    await removeTodoItem(database, axel.id);
    await removeTodoItem(database, loop.id);

    expect(await openTomorrow()).toMatchObject({ items: [], repeatsDaily: true });
});

test('turning repeating off keeps today and leaves the next day empty', async () => {
    await setRepeatDaily(database, TODAY, false, NOW_MS);

    expect(await getDoneCounts(database, TODAY)).toEqual({ axel: 0, loop: 0 });
    expect(await openTomorrow()).toMatchObject({ items: [], repeatsDaily: false });
});

test('an attempt after midnight counts toward the new day before any screen opens it', async () => {
    await saveElement(database, { techniqueId: 'axel', startMs: getDayStartMs(TOMORROW) });

    expect(await getDoneCounts(database, TOMORROW)).toEqual({ axel: 1, loop: 0 });
});
