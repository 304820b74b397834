import type { Database } from '@/db/database';
import { getOpenSession, updateSession } from '@/repositories/sessions';

import { restoreSession, type SessionState } from './session-reducer';

/** The session that a killed process left open, as a paused one. */
export async function loadOpenSession(database: Database): Promise<SessionState | null> {
    const session = await getOpenSession(database);
    if (session === null) return null;
    const { id, startedAtMs, activeMs, lastActivityAtMs, sensorIds } = session;
    return restoreSession(
        { id, startedAtMs, activeMs, lastActivityMs: lastActivityAtMs, usedSensorIds: sensorIds },
        session.state === 'running' ? 'interrupted' : 'skater',
    );
}

export async function saveCheckpoint(database: Database, state: SessionState): Promise<void> {
    await updateSession(database, state.id, {
        state: state.pauseReason === null ? 'running' : 'paused',
        activeMs: state.activeMs,
        lastActivityAtMs: state.lastActivityMs,
        sensorIds: state.usedSensorIds,
    });
}
