import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import type { Executor } from './database';
import { todoDays, todoItems } from './schema';

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

function insertDay(executor: Executor, dayKey: string) {
    return executor.insert(todoDays).values({ dayKey, createdAtMs: 0 });
}

async function listDayKeys() {
    const days = await database.read((executor) => executor.select().from(todoDays));
    return days.map((day) => day.dayKey);
}

test('a read that starts during a write sees all of it', async () => {
    let pendingRead: Promise<string[]> | undefined;

    await database.write(async (executor) => {
        await insertDay(executor, '2026-06-01');
        pendingRead = listDayKeys();
        await new Promise((resolve) => setImmediate(resolve));
        await insertDay(executor, '2026-06-02');
    });

    expect(await pendingRead).toEqual(['2026-06-01', '2026-06-02']);
});

test('a failed write does not undo a concurrent one', async () => {
    await Promise.allSettled([
        database.write(async (executor) => {
            await insertDay(executor, '2026-06-01');
            throw new Error('Task failed');
        }),
        database.write((executor) => insertDay(executor, '2026-06-02')),
    ]);

    expect(await listDayKeys()).toEqual(['2026-06-02']);
});

test('a write reports its cause when SQLite has already rolled back', async () => {
    const write = database.write(async () => {
        await database.execute('rollback');
        throw new Error('database or disk is full');
    });

    await expect(write).rejects.toThrow('database or disk is full');
});

test('a row with a missing parent is refused', async () => {
    const write = database.write((executor) =>
        executor.insert(todoItems).values({
            id: 'a',
            dayKey: '2026-06-01',
            techniqueId: 'axel',
            targetAttempts: 1,
            order: 0,
        }),
    );

    await expect(write).rejects.toMatchObject({
        cause: { message: 'FOREIGN KEY constraint failed' },
    });
});

test('closing waits for a queued write', async () => {
    const write = database.write((executor) => insertDay(executor, '2026-06-01'));
    await Promise.all([write, database.close()]);

    database = await createTestDatabase(database.exportBytes());

    expect(await listDayKeys()).toEqual(['2026-06-01']);
});
