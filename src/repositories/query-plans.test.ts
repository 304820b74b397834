import type { SqlValue } from '@/db/connection';

import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { planTechniques, saveElement, TODAY } from '../../test/support/records';
import { SCREEN_QUERIES } from '../../test/support/screen-queries';
import { deleteAttempt, relabelAttempt } from './attempt-writes';
import type { Attempt } from './attempts';
import { pruneSampleBlocks } from './maintenance';
import { deleteSession } from './sessions';

/** `other` is the alias of `attempts` in subqueries. */
const LARGE_TABLE_SCAN = /^SCAN (attempts|other|sample_blocks)\b/;

/** It holds only the favorites, and a page stops after its last row. */
const PARTIAL_INDEX = /INDEX attempts_favorite$/;

let database: TestDatabase;
let attempt: Attempt;

beforeEach(async () => {
    database = await createTestDatabase();
    await planTechniques(database, ['waltz_jump']);
    ({ attempt } = await saveElement(database));
});

/** The app never runs `analyze`, so these plans do not depend on the row counts. */
async function listPlanSteps(operation: () => Promise<unknown>): Promise<string[]> {
    const statements: [string, SqlValue[]][] = [];
    database.failStatements((...statement) => {
        statements.push(statement);
        return false;
    });
    await operation();
    database.failStatements(null);

    const steps = [];
    for (const [sql, parameters] of statements) {
        const rows = await database.execute(`explain query plan ${sql}`, parameters);
        steps.push(...rows.map(([, , , detail]) => String(detail)));
    }
    return steps;
}

async function listFullScans(operation: () => Promise<unknown>): Promise<string[]> {
    const steps = await listPlanSteps(operation);
    return steps.filter((step) => LARGE_TABLE_SCAN.test(step) && !PARTIAL_INDEX.test(step));
}

test('a query without a usable index is reported as a full scan', async () => {
    const scans = await listFullScans(() => database.execute('select avg(power) from attempts'));

    expect(scans).toEqual(['SCAN attempts']);
});

test.each(Object.entries(SCREEN_QUERIES))('reading "%s" makes no full scan', async (_, query) => {
    expect(await listFullScans(() => query(database, attempt))).toEqual([]);
});

test.each<[string, () => Promise<unknown>]>([
    ['saving', () => saveElement(database)],
    ['relabeling', () => relabelAttempt(database, attempt.id, 'axel')],
    ['deleting an attempt', () => deleteAttempt(database, attempt.id)],
    ['deleting a session', () => deleteSession(database, attempt.sessionId)],
    ['pruning', () => pruneSampleBlocks(database, TODAY)],
])('%s makes no full scan', async (_, write) => {
    expect(await listFullScans(write)).toEqual([]);
});

test('a trend seeks its days instead of reading the whole history of its technique', async () => {
    const steps = await listPlanSteps(() => SCREEN_QUERIES['90-day trend'](database, attempt));

    const searches = steps.filter((step) => step.startsWith('SEARCH attempts'));
    const constraints = searches.map((step) => step.slice(step.indexOf('(')));
    expect(new Set(constraints)).toEqual(
        new Set(['(technique_id=? AND day_key>? AND day_key<?)', '(rowid=?)']),
    );
});
