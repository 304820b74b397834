import { createTestDatabase, readAllTables, type TestDatabase } from '../../test/support/database';
import { insertSession, NOW_MS, saveElement } from '../../test/support/records';
import {
    createSession,
    deleteSession,
    endSession,
    getOpenSession,
    updateSession,
} from './sessions';

const START = { startedAtMs: NOW_MS, sensorIds: ['A', 'B'] };

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

test('a paused session is still open after a restart, with its active time', async () => {
    const { id } = await createSession(database, START);
    await updateSession(database, id, { state: 'paused', activeMs: 90_000 });

    const reopened = await createTestDatabase(database.exportBytes());

    expect(await getOpenSession(reopened)).toMatchObject({ id, state: 'paused', activeMs: 90_000 });
});

test('of two concurrent starts only one creates a session', async () => {
    const results = await Promise.allSettled([
        createSession(database, START),
        createSession(database, START),
    ]);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
});

test('the schema refuses a second open session', async () => {
    await createSession(database, START);

    const insert = insertSession(database, { state: 'paused', endedAtMs: null });

    await expect(insert).rejects.toMatchObject({
        cause: { message: expect.stringContaining('sessions_single_open') },
    });
});

test('a late update does not reopen an ended session', async () => {
    const { id } = await createSession(database, START);
    await endSession(database, id, { endedAtMs: NOW_MS + 1000, activeMs: 1000 });

    await updateSession(database, id, { state: 'running' });

    expect(await getOpenSession(database)).toBeNull();
});

test('deleting a session deletes its attempts and samples', async () => {
    const { attempt } = await saveElement(database);

    await deleteSession(database, attempt.sessionId);

    expect(await readAllTables(database)).toMatchObject({
        sessions: [],
        attempts: [],
        sample_blocks: [],
    });
});

test('an open session cannot be deleted', async () => {
    const { id } = await createSession(database, START);

    await expect(deleteSession(database, id)).rejects.toThrow('must be ended to be deleted');
});
