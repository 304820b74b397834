import { openSqlJsConnection, type SqlJsConnection } from './sql-js-connection';

type Interruptible = Pick<SqlJsConnection, 'close' | 'failStatements' | 'exportBytes'>;

/**
 * Runs `operation` on a fresh target once per statement, and stops it at that statement as a killed
 * process would: no later statement runs, and an open transaction is discarded. Returns each
 * resulting file.
 */
export async function interruptAtEachStatement<Target extends Interruptible>(
    openTarget: () => Promise<Target>,
    operation: (target: Target) => Promise<unknown>,
): Promise<SqlJsConnection[]> {
    const reopenedFiles: SqlJsConnection[] = [];
    for (let allowedCount = 0; ; allowedCount++) {
        const target = await openTarget();
        let statementCount = 0;
        target.failStatements(() => ++statementCount > allowedCount);
        try {
            await operation(target);
            return reopenedFiles;
        } catch (error) {
            if (statementCount <= allowedCount) {
                throw error;
            }
            await target.close();
            reopenedFiles.push(await openSqlJsConnection(target.exportBytes()));
        }
    }
}
