import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CsvError } from './table';

const READ_ERROR_CAUSES: Record<string, string> = {
    ENOENT: 'no such file',
    EISDIR: 'expected a file, found a directory',
    EACCES: 'permission denied',
};

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
export function resolveCallerPath(filePath: string): string {
    return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

/** Reads and parses a file. Every failure is a `CsvError` that starts with `filePath`. */
export function readCsvFile<Result>(filePath: string, parse: (text: string) => Result): Result {
    try {
        return parse(readFileSync(resolveCallerPath(filePath), 'utf8'));
    } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        if (!(error instanceof CsvError) && code === undefined) throw error;
        throw new CsvError(`${filePath}: ${READ_ERROR_CAUSES[code ?? ''] ?? message}`);
    }
}
