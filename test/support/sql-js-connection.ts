import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/db/connection';

export type StatementPredicate = (sql: string, parameters: SqlValue[]) => boolean;

export interface SqlJsConnection extends SqlConnection {
    /** Each statement for which `predicate` returns true fails as on a full disk; null ends it. */
    failStatements(predicate: StatementPredicate | null): void;
    /** The content of the database file. An open transaction is lost, as in a killed process. */
    exportBytes(): Uint8Array;
}

/** sql.js reopens the connection to export it, which resets these pragmas. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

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
        // The sql.js handle holds the file, so it stays open for `exportBytes`.
        async close() {
            isClosed = true;
        },
        failStatements(predicate) {
            shouldFail = predicate;
        },
        exportBytes() {
            const restoreStatements = CONNECTION_PRAGMAS.map(
                (name) => `pragma ${name} = ${readRows(`pragma ${name}`)[0][0]}`,
            );
            const fileBytes = sqlite.export();
            restoreStatements.forEach((statement) => sqlite.run(statement));
            return fileBytes;
        },
    };
}
