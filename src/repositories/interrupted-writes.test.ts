import type { Database } from '@/db/database';
import { getDayStartMs } from '@/helpers/day-keys';

import { createTestDatabase, readAllTables } from '../../test/support/database';
import { interruptAtEachStatement } from '../../test/support/interruption';
import {
    buildElement,
    NOW_MS,
    planTechniques,
    saveElement,
    TODAY,
} from '../../test/support/records';
import { deleteAttempt, relabelAttempt, saveAttempt } from './attempt-writes';
import { deleteAllRows } from './maintenance';
import { updateProfile } from './profile';
import { assignSensor, swapSensorFeet } from './sensors';
import { deleteSession } from './sessions';
import {
    addTodoItems,
    removeTodoItem,
    reorderTodoItems,
    restoreTodoItem,
    setRepeatDaily,
} from './todo-edits';
import { openTodoList } from './todo-list';

const TOMORROW = '2026-06-18';

async function createStartingPoint() {
    const database = await createTestDatabase();
    await assignSensor(database, { id: 'A', name: 'Blue strap', foot: 'left' });
    await assignSensor(database, { id: 'B', name: 'Red strap', foot: 'right' });
    const [first, second, third] = await planTechniques(database, ['waltz_jump', 'axel', 'loop']);
    await setRepeatDaily(database, TODAY, true, NOW_MS);
    const { attempt } = await saveElement(database);
    await saveElement(database, { techniqueId: 'loop' });
    const removedItem = await removeTodoItem(database, third.id);
    const tables = await readAllTables(database);
    return {
        bytes: database.exportBytes(),
        tables,
        attempt,
        itemIds: [first.id, second.id],
        removedItem,
    };
}

let start: Awaited<ReturnType<typeof createStartingPoint>>;

beforeAll(async () => {
    start = await createStartingPoint();
});

const WRITES: Record<string, (database: Database) => Promise<unknown>> = {
    'saving an attempt': (database) =>
        saveAttempt(database, {
            id: 'new',
            sessionId: start.attempt.sessionId,
            element: buildElement({ startMs: getDayStartMs(TOMORROW) }),
        }),
    'relabeling an attempt': (database) => relabelAttempt(database, start.attempt.id, 'axel'),
    'deleting an attempt': (database) => deleteAttempt(database, start.attempt.id),
    'deleting a session': (database) => deleteSession(database, start.attempt.sessionId),
    'copying the template': (database) => openTodoList(database, TOMORROW, NOW_MS),
    'adding items': (database) =>
        addTodoItems(database, TODAY, [{ techniqueId: 'flip', targetAttempts: 3 }], NOW_MS),
    'reordering items': (database) =>
        reorderTodoItems(database, TODAY, [...start.itemIds].reverse()),
    'removing an item': (database) => removeTodoItem(database, start.itemIds[0]),
    'restoring an item': (database) => restoreTodoItem(database, start.removedItem),
    'creating the profile': (database) => updateProfile(database, { nickname: 'Mia' }, NOW_MS),
    'replacing a sensor': (database) =>
        assignSensor(database, { id: 'C', name: 'New', foot: 'left' }),
    'swapping feet': swapSensorFeet,
    'deleting all data': deleteAllRows,
};

function openStartingPoint() {
    return createTestDatabase(start.bytes);
}

test.each(Object.entries(WRITES))(
    '%s, killed at any statement, changes no row',
    async (_, write) => {
        const files = await interruptAtEachStatement(openStartingPoint, write);

        expect(files.length).toBeGreaterThanOrEqual(3);
        for (const file of files) {
            expect(await readAllTables(file)).toEqual(start.tables);
        }
    },
);

test('a save that fails on a full disk succeeds when it is retried', async () => {
    const database = await openStartingPoint();
    database.failStatements((sql) => sql.startsWith('insert into "sample_blocks"'));
    await expect(WRITES['saving an attempt'](database)).rejects.toThrow();
    database.failStatements(null);

    await WRITES['saving an attempt'](database);

    const { sample_blocks: sampleBlocks } = await readAllTables(database);
    expect(sampleBlocks).toHaveLength(start.tables.sample_blocks.length + 2);
});
