import type { Direction } from '@/catalog/terms';

import type { MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { getChange } from '../../signals/statistics';
import type { Candidate, Detector } from '../element-family';
import { findGlidingFootSkid } from './gliding-foot';
import { findEnding, isSkid, REST_MS, type Ending } from './skid';
import { findStance, type Stance } from './stance';
import type { StopSpan } from './stop-measurements';

const CHECK_INTERVAL_MS = 3 * SLOW_STEP_MS;
/** The boots hold their heading while neither turns this far in `HOLD_WINDOW_MS` (17 °/s). */
const MAX_HOLD_TURN_DEG = 3.5;
const HOLD_WINDOW_MS = 200;
/** A skid chatters and drifts, so only a turn this large leaves the stance. */
const MIN_RELEASE_DEG = 8;
const MIN_RELEASE_SHARE_OF_TURN = 0.25;
/** The gentlest braking stops 3 m/s within this time. */
const MAX_STANCE_MS = 7000;

function getDirection({ isSideways, leading }: Stance): Direction | null {
    if (!isSideways) return null;
    return leading.turnDeg > 0 ? 'counterclockwise' : 'clockwise';
}

/** A stop turns one boot or both away from the path, and holds them there while it brakes. */
export function createStopDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate & StopSpan) => void,
): Detector {
    const { boots } = signals;
    /** Null while a boot turns. After a stop it is that stop's end, so none is reported twice. */
    let holdStartMs: number | null = null;
    let stance: Stance | null = null;

    function hasTurned(startMs: number, minTurnDeg: number): boolean {
        for (let index = 0; index < boots.length; index++) {
            const turnDeg = getChange(boots[index].headingDeg, startMs, signals.endMs);
            if (turnDeg > minTurnDeg || turnDeg < -minTurnDeg) return true;
        }
        return false;
    }

    /** `held` is null for a gliding foot, which has not turned and is viewed as the right. */
    function reportStop(held: Stance | null, skidStartMs: number, endMs: number): void {
        const startMs = held?.turnStartMs ?? skidStartMs;
        stance = null;
        holdStartMs = signals.endMs;
        onCandidate({
            startMs,
            endMs,
            coreStartMs: startMs,
            coreEndMs: endMs,
            skidStartMs,
            direction: held && getDirection(held),
            isMirrored: held ? held.leading.turnDeg < 0 : boots[0] === signals.left,
        });
    }

    function checkSkid(held: Stance, endMs: number, ending: Ending): void {
        if (isSkid(signals, held, endMs, ending)) reportStop(held, held.holdStartMs, endMs);
    }

    function followStance(held: Stance, nowMs: number): void {
        const turnDeg = Math.abs(held.leading.turnDeg);
        const releaseDeg = Math.max(MIN_RELEASE_DEG, MIN_RELEASE_SHARE_OF_TURN * turnDeg);
        if (hasTurned(held.holdStartMs + HOLD_WINDOW_MS, releaseDeg)) {
            checkSkid(held, nowMs - HOLD_WINDOW_MS, 'release');
            stance = holdStartMs = null;
            return;
        }
        const ending = findEnding(signals, held);
        if (ending !== null) checkSkid(held, nowMs - REST_MS, ending);
        if (nowMs - held.holdStartMs > MAX_STANCE_MS) stance = null;
    }

    function update(): void {
        const nowMs = signals.endMs;
        if (nowMs % CHECK_INTERVAL_MS !== 0) return;
        if (stance !== null) {
            followStance(stance, nowMs);
        } else if (hasTurned(nowMs - HOLD_WINDOW_MS, MAX_HOLD_TURN_DEG)) {
            holdStartMs = null;
        } else if (holdStartMs === null) {
            holdStartMs = nowMs - HOLD_WINDOW_MS;
            stance = findStance(signals, holdStartMs);
        }
        if (boots.length === 1 && holdStartMs !== null && stance?.shape !== 'across') {
            const skid = findGlidingFootSkid(boots[0], holdStartMs, nowMs);
            if (skid !== null) reportStop(null, skid.startMs, skid.endMs);
        }
    }

    function finish(): void {
        if (stance !== null) checkSkid(stance, signals.endMs, 'release');
        stance = null;
    }

    // Every push ends in a toe-in, so only a quarter turn is worth another family's wait.
    const getPendingStartMs = () => (stance?.shape === 'across' ? stance.turnStartMs : null);

    return { update, finish, getPendingStartMs };
}
