import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { runTransaction, type SqlConnection } from './connection';
import { migrateDatabase, type Migration } from './migrate';

/** Builds and runs statements. It is valid only inside the task that received it. */
export type Executor = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'update' | 'delete'>;

type Task<Result> = (executor: Executor) => Promise<Result>;

/**
 * One connection behind one queue: tasks never overlap, so a read cannot observe part of a write.
 * A task that calls the `Database` again waits for itself; pass the `Executor` on instead.
 */
export interface Database {
    read<Result>(task: Task<Result>): Promise<Result>;
    /** Runs `task` in a transaction. */
    write<Result>(task: Task<Result>): Promise<Result>;
    /** Rewrites the file from its current rows. */
    vacuum(): Promise<void>;
    /** Closes the connection after the queued tasks. */
    close(): Promise<void>;
}

function createDatabase(connection: SqlConnection): Database {
    const queue = new Mutex();
    const executor = drizzle(async (sql, parameters, method) => {
        const rows = await connection.execute(sql, parameters);
        return { rows: method === 'get' ? rows[0] : rows };
    });

    return {
        read: (task) => queue.runExclusive(() => task(executor)),
        write: (task) => queue.runExclusive(() => runTransaction(connection, () => task(executor))),
        vacuum: async () => {
            await queue.runExclusive(() => connection.execute('vacuum'));
        },
        close: () => queue.runExclusive(() => connection.close()),
    };
}

/** Migrates and configures `connection`. On failure it closes it and keeps the stored data. */
export async function initializeDatabase(
    connection: SqlConnection,
    migrations: Migration[],
): Promise<Database> {
    try {
        await migrateDatabase(connection, migrations);
        await connection.execute('pragma foreign_keys = on');
        // Overwrites deleted content with zeros, instead of only marking it as free.
        await connection.execute('pragma secure_delete = on');
    } catch (error) {
        await connection.close();
        throw error;
    }
    return createDatabase(connection);
}
