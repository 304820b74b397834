import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/db/connection';

export type StatementPredicate = (sql: string, parameters: SqlValue[]) => boolean;

export interface SqlJsConnection extends SqlConnection {
    /** Each statement for which `predicate` returns true fails as on a full disk; null ends it. */
    failStatements(predicate: StatementPredicate | null): void;
    /** The content of the database file. sql.js refuses it while a transaction is open. */
    exportBytes(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly, on a copy of `bytes` or on an empty database. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
    const { Database } = await initSqlJs();
    const sqlite = new Database(bytes && new Uint8Array(bytes));
    let shouldFail: StatementPredicate | null = null;
    let isClosed = false;

    function readRows(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
        const statement = sqlite.prepare(sql);
        try {
            statement.bind(parameters);
            const rows: SqlValue[][] = [];
            while (statement.step()) {
                rows.push(statement.get());
            }
            return rows;
        } finally {
            statement.free();
        }
    }

    return {
        async execute(sql, parameters = []) {
            if (isClosed) {
                throw new Error('Access to closed resource');
            }
            if (shouldFail?.(sql, parameters)) {
                throw new Error('database or disk is full');
            }
            return readRows(sql, parameters);
        },
        // Discards an open transaction, as closing does, but keeps the handle: it holds the file.
        // The savepoint opens a transaction if there is none, so that the rollback succeeds.
        async close() {
            sqlite.exec('savepoint closing; rollback');
            isClosed = true;
        },
        failStatements(predicate) {
            shouldFail = predicate;
        },
        exportBytes: () => sqlite.export(),
    };
}
