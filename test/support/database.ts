import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { initializeDatabase, type Database } from '@/db/database';
import type { Migration } from '@/db/migrate';

import { openSqlJsConnection, type SqlJsConnection } from './sql-js-connection';

export type TestDatabase = Database & Omit<SqlJsConnection, 'close'>;

/** The app's migrations, read from disk because only Babel can import `.sql` files. */
export const MIGRATIONS: Migration[] = readMigrationFiles({
    migrationsFolder: path.join(__dirname, '../../drizzle'),
}).map((migration) => migration.sql);

/** Opens an empty database, or a copy of the file `bytes`, and migrates it. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
    const connection = await openSqlJsConnection(bytes);
    return { ...connection, ...(await initializeDatabase(connection, MIGRATIONS)) };
}

/** The rows of every table in the file, by table name. */
export async function readAllTables(connection: Pick<SqlJsConnection, 'execute'>) {
    const tables: Record<string, unknown[][]> = {};
    const nameRows = await connection.execute(
        `select name from sqlite_schema where type = 'table'`,
    );
    for (const [name] of nameRows) {
        tables[String(name)] = await connection.execute(`select * from ${name} order by 1`);
    }
    return tables;
}
