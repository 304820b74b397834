import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import {
    getDoneCounts,
    insertAttempt,
    NOW_MS,
    planTechniques,
    TODAY,
} from '../../test/support/records';
import {
    addTodoItems,
    removeTodoItem,
    reorderTodoItems,
    restoreTodoItem,
    updateTodoItem,
} from './todo-edits';
import { openTodoList } from './todo-list';
import { relabelAttempt } from './attempt-writes';

const YESTERDAY_MS = NOW_MS - 86_400_000;

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

function openToday() {
    return openTodoList(database, TODAY, NOW_MS);
}

async function listTechniqueIds() {
    return (await openToday()).items.map((item) => item.techniqueId);
}

test('added items follow the existing ones in the given order', async () => {
    await planTechniques(database, ['slalom']);

    await planTechniques(database, ['salchow', 'axel']);

    expect(await listTechniqueIds()).toEqual(['slalom', 'salchow', 'axel']);
});

test('adding a listed technique changes only its target', async () => {
    await addTodoItems(
        database,
        TODAY,
        [{ techniqueId: 'axel', targetAttempts: 3, note: 'Arms' }],
        NOW_MS,
    );

    await addTodoItems(database, TODAY, [{ techniqueId: 'axel', targetAttempts: 9 }], NOW_MS);

    expect((await openToday()).items).toMatchObject([{ targetAttempts: 9, note: 'Arms' }]);
});

test('one invalid target refuses all added items', async () => {
    const addition = addTodoItems(
        database,
        TODAY,
        [
            { techniqueId: 'axel', targetAttempts: 3 },
            { techniqueId: 'loop', targetAttempts: 101 },
        ],
        NOW_MS,
    );

    await expect(addition).rejects.toThrow('from 1 to 100, received 101');
    expect(await listTechniqueIds()).toEqual([]);
});

test('a new item starts at 0 although its technique was skated earlier that day', async () => {
    await insertAttempt(database, { techniqueId: 'axel' });

    await planTechniques(database, ['axel']);

    expect(await getDoneCounts(database)).toEqual({ axel: 0 });
});

test('an item is done when its count reaches the target', async () => {
    const [item] = await planTechniques(database, ['axel']);
    await insertAttempt(database, { techniqueId: 'axel' });

    await updateTodoItem(database, item.id, { targetAttempts: 1 });

    expect((await openToday()).items[0].isDone).toBe(true);
});

test('an item that is marked done keeps its count', async () => {
    const [item] = await planTechniques(database, ['axel']);

    await updateTodoItem(database, item.id, { manualDone: true });

    expect((await openToday()).items).toMatchObject([{ isDone: true, doneAttempts: 0 }]);
});

test('attempts beyond a target do not count toward the progress of the list', async () => {
    const [item] = await planTechniques(database, ['axel', 'loop']);
    await updateTodoItem(database, item.id, { targetAttempts: 1 });
    for (const techniqueId of ['axel', 'axel', 'loop'] as const) {
        await insertAttempt(database, { techniqueId });
    }

    const { progress } = await openToday();

    expect(progress).toEqual({
        itemCount: 2,
        doneItemCount: 1,
        targetAttempts: 4,
        doneAttempts: 2,
    });
});

test('an item shows the best score of its day and the last score of its technique', async () => {
    await planTechniques(database, ['axel', 'loop']);
    await insertAttempt(database, { techniqueId: 'axel', score: 95, startedAtMs: YESTERDAY_MS });
    await insertAttempt(database, { techniqueId: 'loop', score: 66, startedAtMs: YESTERDAY_MS });
    await insertAttempt(database, { techniqueId: 'axel', score: 81 });
    await insertAttempt(database, { techniqueId: 'axel', score: 74, startedAtMs: NOW_MS + 1 });

    expect((await openToday()).items).toMatchObject([
        { bestScoreToday: 81, lastScore: 74 },
        { bestScoreToday: null, lastScore: 66 },
    ]);
});

test('updating a removed item is refused', async () => {
    await expect(updateTodoItem(database, 'missing', { note: 'Arms' })).rejects.toThrow(
        'id must name a stored to-do item, received "missing"',
    );
});

test('reordering stores the new order', async () => {
    const [first, second, third] = await planTechniques(database, ['axel', 'loop', 'flip']);

    await reorderTodoItems(database, TODAY, [third.id, first.id, second.id]);

    expect(await listTechniqueIds()).toEqual(['flip', 'axel', 'loop']);
});

test('undoing a removal restores the item with its position and count', async () => {
    const [, item] = await planTechniques(database, ['axel', 'loop', 'flip']);
    await insertAttempt(database, { techniqueId: 'loop' });
    const expectedList = await openToday();

    await restoreTodoItem(database, await removeTodoItem(database, item.id));

    expect(await openToday()).toEqual(expectedList);
});

test('undoing a removal does not count an attempt that was relabeled meanwhile', async () => {
    const [item] = await planTechniques(database, ['axel', 'loop']);
    const attempt = await insertAttempt(database, { techniqueId: 'axel' });
    const removed = await removeTodoItem(database, item.id);
    await relabelAttempt(database, attempt.id, 'loop');

    await restoreTodoItem(database, removed);

    expect(await getDoneCounts(database)).toEqual({ axel: 0, loop: 1 });
});

test('undoing a removal after adding the technique again leaves one item', async () => {
    const [item] = await planTechniques(database, ['axel']);
    const removed = await removeTodoItem(database, item.id);
    await planTechniques(database, ['axel']);

    await restoreTodoItem(database, removed);

    expect(await listTechniqueIds()).toEqual(['axel']);
});
