import type { Direction } from '@/catalog/terms';
import type { Database } from '@/db/database';
import { createId } from '@/db/ids';
import { getDayStartMs, toDayKey } from '@/helpers/day-keys';
import { saveAttempt } from '@/repositories/attempt-writes';
import { listSkatedDays } from '@/repositories/history';
import { getProfile } from '@/repositories/profile';
import { createSession, endSession } from '@/repositories/sessions';
import { addTodoItems } from '@/repositories/todo-edits';
import { openTodoList } from '@/repositories/todo-list';

import { detectElements } from '../../tools/analyze/detect-elements';
import { createStandstillRows } from '../sensors/frame-stream';
import { createPracticeRows } from '../skater/practice-attempts';
import { type DemoDay, drawDemoForm, planDemoDays } from './demo-plan';

const MINUTE_MS = 60_000;
/** 17:00. */
const SESSION_START_MS = 17 * 60 * MINUTE_MS;
const ATTEMPT_INTERVAL_MS = 2.5 * MINUTE_MS;
/** Calibrates the pipeline before each attempt, which starts at time 0. */
const STANDSTILL_ROWS = createStandstillRows(2_000, -2_000);

/** Commits cost more than the simulation, and an interrupted day must leave no open session. */
function runInOneTransaction(database: Database, task: (transaction: Database) => Promise<void>) {
    return database.write((executor) =>
        task({ ...database, read: (read) => read(executor), write: (write) => write(executor) }),
    );
}

/** Each attempt is simulated and detected on its own, so that the writes between let the UI run. */
async function saveDemoSession(database: Database, day: DemoDay, direction: Direction) {
    const startedAtMs = getDayStartMs(day.dayKey) + SESSION_START_MS;
    const { id: sessionId } = await createSession(database, { startedAtMs, sensorIds: [] });
    let activeMs = ATTEMPT_INTERVAL_MS;
    for (const { techniqueId, targetAttempts } of day.items) {
        for (let attemptIndex = 0; attemptIndex < targetAttempts; attemptIndex += 1) {
            const seed = Math.round(day.progress * 1e8) + activeMs;
            const form = drawDemoForm(day.progress, seed);
            const rows = createPracticeRows({ techniqueId, seed, direction, ...form });
            for (const detected of detectElements([...STANDSTILL_ROWS, ...rows])) {
                const element = {
                    ...detected,
                    startMs: startedAtMs + activeMs + detected.startMs,
                };
                await saveAttempt(database, { id: createId(), sessionId, element });
            }
            activeMs += ATTEMPT_INTERVAL_MS;
        }
    }
    await endSession(database, sessionId, { endedAtMs: startedAtMs + activeMs, activeMs });
}

/**
 * Adds three months of an improving skater, up to yesterday. Days that already have attempts are
 * left as they are. Rejects while a session is open. `onProgress` receives a share from 0 to 1.
 */
export async function loadDemoHistory(
    database: Database,
    nowMs: number,
    onProgress: (share: number) => void,
): Promise<void> {
    const todayKey = toDayKey(nowMs);
    const days = planDemoDays(todayKey);
    const range = { firstDayKey: days[0].dayKey, lastDayKey: todayKey };
    const skatedDayKeys = await listSkatedDays(database, range);
    const { expectedDirection } = await getProfile(database);
    const { repeatsDaily } = await openTodoList(database, todayKey, nowMs);

    for (const day of days.filter(({ dayKey }) => !skatedDayKeys.includes(dayKey))) {
        await runInOneTransaction(database, async (transaction) => {
            // With "Repeat daily" on, editing any day's list would replace the template.
            if (!repeatsDaily) await addTodoItems(transaction, day.dayKey, day.items, nowMs);
            await saveDemoSession(transaction, day, expectedDirection);
        });
        onProgress(day.progress);
    }
}
