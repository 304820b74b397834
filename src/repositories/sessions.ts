import { and, eq, isNull } from 'drizzle-orm';

import type { Database, Executor } from '@/db/database';
import { createId } from '@/db/ids';
import { sessions } from '@/db/schema';
import { toDayKey } from '@/helpers/day-keys';

export type Session = typeof sessions.$inferSelect;

type SessionChanges = Partial<
    Pick<Session, 'activeMs' | 'lastActivityAtMs' | 'sensorIds'> & { state: 'running' | 'paused' }
>;

const isOpen = isNull(sessions.endedAtMs);

async function selectOpenSession(executor: Executor): Promise<Session | null> {
    return (await executor.select().from(sessions).where(isOpen).get()) ?? null;
}

/** The session that is running or paused. A unique index allows at most one. */
export function getOpenSession(database: Database): Promise<Session | null> {
    return database.read(selectOpenSession);
}

export function createSession(
    database: Database,
    { startedAtMs, sensorIds }: Pick<Session, 'startedAtMs' | 'sensorIds'>,
): Promise<Session> {
    return database.write(async (executor) => {
        const openSession = await selectOpenSession(executor);
        if (openSession) {
            throw new Error(`Cannot create a session while session ${openSession.id} is open`);
        }
        const session: Session = {
            id: createId(),
            dayKey: toDayKey(startedAtMs),
            startedAtMs,
            endedAtMs: null,
            state: 'running',
            activeMs: 0,
            lastActivityAtMs: startedAtMs,
            sensorIds,
        };
        await executor.insert(sessions).values(session);
        return session;
    });
}

/** An ended session is final: a late update leaves it as it is. */
function updateOpenSession(database: Database, id: string, changes: Partial<Session>) {
    return database.write(async (executor) => {
        await executor
            .update(sessions)
            .set(changes)
            .where(and(eq(sessions.id, id), isOpen));
    });
}

export function updateSession(database: Database, id: string, changes: SessionChanges) {
    return updateOpenSession(database, id, changes);
}

export function endSession(
    database: Database,
    id: string,
    { endedAtMs, activeMs }: { endedAtMs: number; activeMs: number },
) {
    return updateOpenSession(database, id, { state: 'ended', endedAtMs, activeMs });
}

/** Also deletes the session's attempts and their samples. */
export function deleteSession(database: Database, id: string): Promise<void> {
    return database.write(async (executor) => {
        const openSession = await selectOpenSession(executor);
        if (openSession?.id === id) {
            throw new Error(
                `Session ${id} must be ended to be deleted, but is ${openSession.state}`,
            );
        }
        await executor.delete(sessions).where(eq(sessions.id, id));
    });
}
