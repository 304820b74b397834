import type { MotionSignals } from '../../signals/motion-signals';
import type { TimeRange } from '../../signals/signal';
import type { Candidate, Detector } from '../element-family';
import { isAirborne, isDuplicate, isSideEffect } from './airborne-rules';
import { createBurstTrigger } from './burst-trigger';
import { LANDING_MS } from './edge-holds';
import { type Flight, locateFlight } from './locate-flight';

/** An attempt starts this long before its take-off. */
const ENTRY_MS = 1200;
/** A skater who opens up in the air lands up to 400 ms after the rotation has ended. */
const LOCATE_DELAY_MS = 560;
/** Nothing shows how the skater came into a burst that ends this early in the signals. */
const MIN_HISTORY_MS = 500;
/** A take-off follows its toe pick within this time. */
const PICK_MS = 300;

function createCandidate({ takeoffMs, landingMs, direction, isMirrored }: Flight): Candidate {
    return {
        startMs: takeoffMs - ENTRY_MS,
        endMs: landingMs + LANDING_MS,
        coreStartMs: takeoffMs,
        coreEndMs: landingMs,
        direction,
        isMirrored,
    };
}

export function createJumpDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate) => void,
): Detector {
    const trigger = createBurstTrigger(signals);
    /** Ended bursts that wait for `LOCATE_DELAY_MS`, oldest first. */
    const bursts: TimeRange[] = [];
    /** The jump whose landing is being measured, and the latest one that was reported. */
    let landing: Flight | null = null;
    let reported: Flight | null = null;

    function reportLanding(): void {
        if (!landing) return;
        reported = landing;
        landing = null;
        onCandidate(createCandidate(reported));
    }

    function examineBurst(burst: TimeRange): void {
        if (burst.endMs - signals.startMs < MIN_HISTORY_MS) return;
        const flight = locateFlight(signals, burst);
        if (!isAirborne(flight, signals.boots.length)) return;
        if (reported && (isDuplicate(flight, reported) || isSideEffect(flight, reported))) return;
        if (landing && isSideEffect(flight, landing)) return;
        if (landing && !isSideEffect(landing, flight)) reportLanding();
        landing = flight;
    }

    function getOldestBurst(): TimeRange | null {
        return bursts[0] ?? trigger.getOpenBurst();
    }

    function isComplete({ landingMs, direction }: Flight): boolean {
        if (signals.endMs < landingMs + LANDING_MS) return false;
        // A leg that reaches back to pick can pass for a hop, until the jump after it is examined.
        const nextBurstMs = getOldestBurst()?.startMs ?? Infinity;
        return direction !== null || nextBurstMs > landingMs + PICK_MS;
    }

    function update(): void {
        const burst = trigger.update();
        if (burst) bursts.push(burst);
        if (bursts.length > 0 && signals.endMs >= bursts[0].endMs + LOCATE_DELAY_MS) {
            bursts.splice(0, 1).forEach(examineBurst);
        }
        if (landing && isComplete(landing)) reportLanding();
    }

    function finish(): void {
        const openBurst = trigger.getOpenBurst();
        [...bursts.splice(0), ...(openBurst ? [openBurst] : [])].forEach(examineBurst);
        reportLanding();
    }

    function getPendingStartMs(): number | null {
        return landing?.takeoffMs ?? getOldestBurst()?.startMs ?? null;
    }

    return { update, finish, getPendingStartMs };
}
