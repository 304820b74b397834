import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { insertAttempt, insertSession, NOW_MS } from '../../test/support/records';
import { deleteAttempt, relabelAttempt, setAttemptFavorite } from './attempt-writes';
import {
    getAttempt,
    listFavoriteAttempts,
    listPersonalExamples,
    listSessionAttempts,
    listTechniqueAttempts,
    type Attempt,
} from './attempts';
import { PAGE_SIZE } from './paging';

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

/** Inserts waltz jumps one millisecond apart, and returns their ids. */
async function insertSeries(series: Partial<Attempt>[]) {
    const ids = [];
    for (const [index, overrides] of series.entries()) {
        ids.push((await insertAttempt(database, { startedAtMs: NOW_MS + index, ...overrides })).id);
    }
    return ids;
}

async function listPersonalBestFlags() {
    const attempts = await listTechniqueAttempts(database, 'waltz_jump');
    return attempts.reverse().map((attempt) => attempt.isPersonalBest);
}

function getIds(attempts: Attempt[]) {
    return attempts.map((attempt) => attempt.id);
}

test('a deleted attempt reads as null', async () => {
    const { id } = await insertAttempt(database);

    await deleteAttempt(database, id);

    expect(await getAttempt(database, id)).toBeNull();
});

test('the pages of a session list each attempt once, last saved first', async () => {
    const { id: sessionId } = await insertSession(database);
    const ids = await insertSeries(
        Array.from({ length: PAGE_SIZE + 5 }, (_, index) => ({
            sessionId,
            startedAtMs: NOW_MS - index,
        })),
    );
    await insertAttempt(database);

    const firstPage = await listSessionAttempts(database, sessionId);
    const secondPage = await listSessionAttempts(database, sessionId, PAGE_SIZE);

    expect(getIds([...firstPage, ...secondPage])).toEqual(ids.reverse());
});

test('the attempts of a technique are listed newest first', async () => {
    const [first, , third] = await insertSeries([{}, { techniqueId: 'axel' }, {}]);

    expect(getIds(await listTechniqueAttempts(database, 'waltz_jump'))).toEqual([third, first]);
});

test('favorites follow the favorite flag', async () => {
    const [first, second] = await insertSeries([{ favorite: true }, {}, {}]);

    await setAttemptFavorite(database, first, false);
    await setAttemptFavorite(database, second, true);

    expect(getIds(await listFavoriteAttempts(database))).toEqual([second]);
});

describe('personal best', () => {
    test('needs a higher score than every earlier attempt', async () => {
        await insertSeries([60, 70, 70, 65, 71].map((score) => ({ score })));

        expect(await listPersonalBestFlags()).toEqual([false, true, false, false, true]);
    });

    test('with one sensor cannot beat one with two', async () => {
        await insertSeries([
            { score: 40, sensorCount: 1 },
            { score: 50 },
            { score: 99, sensorCount: 1 },
            { score: 51 },
        ]);

        expect(await listPersonalBestFlags()).toEqual([false, false, false, true]);
    });

    test('with one sensor can beat one with one', async () => {
        await insertSeries([50, 60].map((score) => ({ score, sensorCount: 1 })));

        expect(await listPersonalBestFlags()).toEqual([false, true]);
    });

    test('passes to the next attempt when the best is deleted', async () => {
        const [, bestId] = await insertSeries([50, 90, 60].map((score) => ({ score })));

        await deleteAttempt(database, bestId);

        expect(await listPersonalBestFlags()).toEqual([false, true]);
    });
});

describe('personal examples', () => {
    test('are the relabeled attempts, under their new technique', async () => {
        const { id, features } = await insertAttempt(database);
        await insertAttempt(database);

        await relabelAttempt(database, id, 'salchow');

        expect(await listPersonalExamples(database)).toEqual([
            { techniqueId: 'salchow', features },
        ]);
    });

    test('lose a deleted attempt', async () => {
        const { id } = await insertAttempt(database, { relabeled: true });

        await deleteAttempt(database, id);

        expect(await listPersonalExamples(database)).toEqual([]);
    });

    test('are limited to the 10 newest of each technique', async () => {
        await insertSeries(
            Array.from({ length: 13 }, (_, index) => ({
                techniqueId: index === 0 ? 'axel' : 'flip',
                relabeled: true,
                features: { version: 1, values: { jump: { index } } },
            })),
        );

        const examples = await listPersonalExamples(database);

        const indexes = examples.map((example) => example.features.values.jump?.index);
        expect(new Set(indexes)).toEqual(new Set([0, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]));
    });
});
