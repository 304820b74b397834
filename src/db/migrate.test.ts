import { createTestDatabase, MIGRATIONS, readAllTables } from '../../test/support/database';
import { interruptAtEachStatement } from '../../test/support/interruption';
import { insertAttempt } from '../../test/support/records';
import { openSqlJsConnection } from '../../test/support/sql-js-connection';
import { initializeDatabase } from './database';
import { migrateDatabase, NewerDatabaseError } from './migrate';

/** The statements that drizzle-kit generates to change a column of a referenced table. */
const TABLE_REBUILD = [
    'create table rebuilt_sessions as select * from sessions',
    'drop table sessions',
    'alter table rebuilt_sessions rename to sessions',
];

async function createPopulatedFile() {
    const database = await createTestDatabase();
    await insertAttempt(database);
    return { bytes: database.exportBytes(), tables: await readAllTables(database) };
}

async function createNewerFile() {
    const connection = await openSqlJsConnection((await createPopulatedFile()).bytes);
    await migrateDatabase(connection, [...MIGRATIONS, ['create table coaches (id text)']]);
    return connection.exportBytes();
}

test('opening a current database changes no byte', async () => {
    const { bytes } = await createPopulatedFile();

    const database = await createTestDatabase(bytes);

    expect(Buffer.compare(database.exportBytes(), bytes)).toBe(0);
});

test('a first launch that is interrupted at any statement completes at the next one', async () => {
    const schemaQuery = 'select sql from sqlite_schema';
    const expectedSchema = await (await createTestDatabase()).execute(schemaQuery);

    const files = await interruptAtEachStatement(openSqlJsConnection, (connection) =>
        initializeDatabase(connection, MIGRATIONS),
    );

    expect(files.length).toBeGreaterThan(MIGRATIONS.flat().length);
    for (const file of files) {
        await migrateDatabase(file, MIGRATIONS);
        expect(await file.execute(schemaQuery)).toEqual(expectedSchema);
    }
});

test('an upgrade that is interrupted at any statement keeps every row', async () => {
    const { bytes, tables } = await createPopulatedFile();

    const files = await interruptAtEachStatement(
        () => openSqlJsConnection(bytes),
        (connection) => initializeDatabase(connection, [...MIGRATIONS, TABLE_REBUILD]),
    );

    expect(files.length).toBeGreaterThan(TABLE_REBUILD.length);
    for (const file of files) {
        expect(await readAllTables(file)).toEqual(tables);
    }
});

test('an upgrade that rebuilds a table keeps the rows that reference it', async () => {
    const { bytes, tables } = await createPopulatedFile();
    const connection = await openSqlJsConnection(bytes);

    await initializeDatabase(connection, [...MIGRATIONS, TABLE_REBUILD]);

    expect(await readAllTables(connection)).toEqual(tables);
});

test('a database from a newer release is refused with its own error', async () => {
    await expect(createTestDatabase(await createNewerFile())).rejects.toThrow(NewerDatabaseError);
});

test('a database from a newer release is left untouched', async () => {
    const bytes = await createNewerFile();
    const connection = await openSqlJsConnection(bytes);

    await expect(initializeDatabase(connection, MIGRATIONS)).rejects.toThrow();

    expect(Buffer.compare(connection.exportBytes(), bytes)).toBe(0);
});

test('a corrupt file is reported after one read, and nothing is written to it', async () => {
    const connection = await openSqlJsConnection(new Uint8Array(8192).fill(7));
    const execute = jest.spyOn(connection, 'execute');

    await expect(initializeDatabase(connection, MIGRATIONS)).rejects.toMatchObject({
        message: 'file is not a database',
    });

    expect(execute.mock.calls).toEqual([['pragma user_version']]);
});
