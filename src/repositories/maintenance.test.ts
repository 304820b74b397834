import { addDays, getDayStartMs } from '@/helpers/day-keys';

import { createTestDatabase, readAllTables, type TestDatabase } from '../../test/support/database';
import { NOW_MS, planTechniques, saveElement, TODAY } from '../../test/support/records';
import { getAttempt, listSampleBlocks } from './attempts';
import { deleteAllRows, pruneSampleBlocks } from './maintenance';
import { updateProfile } from './profile';
import { assignSensor } from './sensors';
import { setRepeatDaily, updateTodoItem } from './todo-edits';
import { openTodoList } from './todo-list';

const NICKNAME = 'Zoë the axel queen';
const NOTE = 'Ask Marguerite about my free leg';
const BLOCK_BYTE_COUNT = 20_000;

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

async function saveDaysAgo(dayCount: number) {
    const { attempt } = await saveElement(database, {
        startMs: getDayStartMs(addDays(TODAY, -dayCount)),
        sampleBlocks: [{ foot: 'left', rateHz: 100, data: new Uint8Array(BLOCK_BYTE_COUNT) }],
    });
    return attempt.id;
}

async function fillEveryTable() {
    await updateProfile(database, { nickname: NICKNAME }, NOW_MS);
    await assignSensor(database, { id: 'A', name: 'Blue strap', foot: 'left' });
    const [item] = await planTechniques(database, ['waltz_jump']);
    await updateTodoItem(database, item.id, { note: NOTE });
    await setRepeatDaily(database, TODAY, true, NOW_MS);
    await saveElement(database);
}

async function countRowsPerTable() {
    return Object.values(await readAllTables(database)).map((rows) => rows.length);
}

function findTextsInFile() {
    const file = Buffer.from(database.exportBytes());
    return [NICKNAME, NOTE].filter((text) => file.includes(text));
}

describe('pruning', () => {
    test('deletes samples only when they are older than 90 days', async () => {
        const [keptId, prunedId] = [await saveDaysAgo(90), await saveDaysAgo(91)];

        await pruneSampleBlocks(database, TODAY);

        expect(await listSampleBlocks(database, keptId)).toHaveLength(1);
        expect(await listSampleBlocks(database, prunedId)).toEqual([]);
    });

    test('keeps the attempt unchanged', async () => {
        const id = await saveDaysAgo(91);
        const expectedAttempt = await getAttempt(database, id);

        await pruneSampleBlocks(database, TODAY);

        expect(await getAttempt(database, id)).toEqual(expectedAttempt);
    });

    describe('of more than one batch', () => {
        const BLOCK_COUNT = 60;
        let lastId: string;

        beforeEach(async () => {
            for (let index = 0; index < BLOCK_COUNT; index++) {
                lastId = await saveDaysAgo(100);
            }
        });

        test('returns the space to the file system', async () => {
            const byteCountBefore = database.exportBytes().length;

            await pruneSampleBlocks(database, TODAY);

            const freedByteCount = byteCountBefore - database.exportBytes().length;
            expect(freedByteCount).toBeGreaterThan(0.95 * BLOCK_COUNT * BLOCK_BYTE_COUNT);
        });

        test('lets a read run between batches', async () => {
            const pruning = pruneSampleBlocks(database, TODAY);

            expect(await listSampleBlocks(database, lastId)).toHaveLength(1);
            await pruning;
            expect(await listSampleBlocks(database, lastId)).toEqual([]);
        });
    });
});

describe('deleting all data', () => {
    beforeEach(fillEveryTable);

    test('leaves no row in any table, also after Today is shown', async () => {
        expect(await countRowsPerTable()).not.toContain(0);

        await deleteAllRows(database);
        await openTodoList(database, TODAY, NOW_MS);

        expect(Math.max(...(await countRowsPerTable()))).toBe(0);
    });

    test('leaves neither the nickname nor a note in the file', async () => {
        expect(findTextsInFile()).toEqual([NICKNAME, NOTE]);

        await deleteAllRows(database);

        expect(findTextsInFile()).toEqual([]);
    });

    test('leaves neither in the file when the rewrite after its commit fails', async () => {
        database.failStatements((sql) => sql === 'vacuum');

        await deleteAllRows(database);

        expect(findTextsInFile()).toEqual([]);
    });
});
