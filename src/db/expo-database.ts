import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import generated from '../../drizzle/migrations';
import type { SqlConnection, SqlValue } from './connection';
import { initializeDatabase, type Database } from './database';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** drizzle-kit lists the scripts in the order in which it generated them. */
const MIGRATIONS = Object.values<string>(generated.migrations).map((script) =>
    script.split(STATEMENT_SEPARATOR),
);

function createExpoConnection(sqlite: SQLiteDatabase): SqlConnection {
    return {
        async execute(sql, parameters = []) {
            const statement = await sqlite.prepareAsync(sql);
            try {
                const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
                return (await result.getAllAsync()) as SqlValue[][];
            } finally {
                // After a failed statement this rejects too, which would replace the cause.
                await statement.finalizeAsync().catch(() => undefined);
            }
        },
        close: () => sqlite.closeAsync(),
    };
}

/** Opens and migrates the database file `name`. After a rejection it can be called again. */
export async function openDatabase(name: string): Promise<Database> {
    const sqlite = await openDatabaseAsync(name);
    return initializeDatabase(createExpoConnection(sqlite), MIGRATIONS);
}
