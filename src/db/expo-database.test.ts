import { createTestDatabase } from '../../test/support/database';
import { failStatements, openDatabaseAsync, resetDatabases } from '../../test/support/expo-sqlite';
import { openDatabase } from './expo-database';
import { todoDays } from './schema';

jest.mock('expo-sqlite', () => jest.requireActual('../../test/support/expo-sqlite'));

const NAME = 'edgewise.db';

beforeEach(resetDatabases);

test('the bundled migrations create the same schema as the files on disk', async () => {
    const schemaQuery = 'select sql from sqlite_schema';

    await openDatabase(NAME);

    const statement = await (await openDatabaseAsync(NAME)).prepareAsync(schemaQuery);
    const schema = await (await statement.executeForRawResultAsync([])).getAllAsync();
    expect(schema).toEqual(await (await createTestDatabase()).execute(schemaQuery));
});

test('a failed statement reports its own error, not the one from finalizing it', async () => {
    failStatements(NAME, (sql) => sql.includes('CREATE TABLE'));

    await expect(openDatabase(NAME)).rejects.toThrow('database or disk is full');
});

test('a retry after a failed open finds the stored rows', async () => {
    const day = { dayKey: '2026-06-17', createdAtMs: 0 };
    await (await openDatabase(NAME)).write((executor) => executor.insert(todoDays).values(day));
    failStatements(NAME, () => true);
    await expect(openDatabase(NAME)).rejects.toThrow();
    failStatements(NAME, null);

    const database = await openDatabase(NAME);

    expect(await database.read((executor) => executor.select().from(todoDays))).toEqual([day]);
});
