// Stand-in for the `expo-sqlite` module in jest, on sql.js:
// jest.mock('expo-sqlite', () => require('../test/support/expo-sqlite'));
import type { SqlValue } from '@/db/connection';

import {
    openSqlJsConnection,
    type SqlJsConnection,
    type StatementPredicate,
} from './sql-js-connection';

const connectionsByName = new Map<string, SqlJsConnection>();
const failurePredicatesByName = new Map<string, StatementPredicate | null>();

/** Applies to the database `name` whether it is open now or opened later. */
export function failStatements(name: string, predicate: StatementPredicate | null): void {
    failurePredicatesByName.set(name, predicate);
}

export function resetDatabases(): void {
    connectionsByName.clear();
    failurePredicatesByName.clear();
}

function createStatement(connection: SqlJsConnection, sql: string) {
    let hasFailed = false;
    return {
        async executeForRawResultAsync(parameters: SqlValue[]) {
            try {
                const rows = await connection.execute(sql, parameters);
                return { getAllAsync: async () => rows };
            } catch (error) {
                hasFailed = true;
                throw error;
            }
        },
        async finalizeAsync() {
            if (hasFailed) {
                throw new Error('Error finalizing statement');
            }
        },
    };
}

/** Like expo-sqlite, shares one connection per name. Its data outlives `closeAsync`. */
export async function openDatabaseAsync(name: string) {
    const connection = connectionsByName.get(name) ?? (await openSqlJsConnection());
    connectionsByName.set(name, connection);
    connection.failStatements(
        (sql, parameters) => failurePredicatesByName.get(name)?.(sql, parameters) ?? false,
    );
    return {
        prepareAsync: async (sql: string) => createStatement(connection, sql),
        closeAsync: async () => undefined,
    };
}
