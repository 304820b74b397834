export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection: expo-sqlite in the app, sql.js in tests and benchmarks. */
export interface SqlConnection {
    /** Runs one statement to completion and returns its rows as arrays of column values. */
    execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
    close(): Promise<void>;
}

/** Commits what `task` wrote on `connection`, or rolls it back if `task` or the commit fails. */
export async function runTransaction<Result>(
    connection: SqlConnection,
    task: () => Promise<Result>,
): Promise<Result> {
    await connection.execute('begin immediate');
    try {
        const result = await task();
        await connection.execute('commit');
        return result;
    } catch (error) {
        // After a full disk SQLite may have rolled back already. The rollback then fails, and its
        // error must not replace the cause.
        await connection.execute('rollback').catch(() => undefined);
        throw error;
    }
}
