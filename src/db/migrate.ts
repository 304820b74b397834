import { runTransaction, type SqlConnection } from './connection';

/** The statements that take the schema from one version to the next. */
export type Migration = string[];

/** The database was written by a later release of the app. It has not been modified. */
export class NewerDatabaseError extends Error {
    constructor(storedVersion: number, supportedVersion: number) {
        super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
        this.name = 'NewerDatabaseError';
    }
}

async function applyMigration(connection: SqlConnection, migration: Migration, version: number) {
    await runTransaction(connection, async () => {
        for (const statement of migration) {
            await connection.execute(statement);
        }
        await connection.execute(`pragma user_version = ${version}`);
    });
}

/**
 * Applies each pending migration in its own transaction; `user_version` counts the applied ones.
 * Call it before enabling foreign keys: a generated migration may drop and recreate a table, which
 * would cascade to the rows that reference it.
 */
export async function migrateDatabase(connection: SqlConnection, migrations: Migration[]) {
    const [[userVersion]] = await connection.execute('pragma user_version');
    const storedVersion = Number(userVersion);
    if (storedVersion > migrations.length) {
        throw new NewerDatabaseError(storedVersion, migrations.length);
    }
    if (storedVersion === 0) {
        // Shrinks the file at each commit. SQLite accepts it only before the first table exists.
        await connection.execute('pragma auto_vacuum = full');
    }
    for (let index = storedVersion; index < migrations.length; index++) {
        await applyMigration(connection, migrations[index], index + 1);
    }
}
