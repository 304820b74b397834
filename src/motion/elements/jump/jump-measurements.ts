import type { MotionSignals } from '../../signals/motion-signals';
import { getMeanAbsolute } from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { getHeadingChangeDeg } from '../rotation';
import { measureEntryHoldMs, measureLandingHoldMs } from './edge-holds';
import { findGlidingBoot, MAX_FLIGHT_MS } from './locate-flight';
import { getBootTravel } from './takeoff-travel';

/** A jump starts to rotate this long before its take-off, and stops this long after its landing. */
const PRE_ROTATION_MS = 320;
const POST_ROTATION_MS = 160;
/** The take-off edge and the landing edge add about this much to the jump's own rotation. */
const EDGE_YAW_DEG = 35;
/** A weaker `getBootTravel` does not settle whether the take-off was forward. */
const MIN_DECISIVE_TRAVEL = 0.5;

/** Every jump lands backward, so a forward take-off has a half revolution and a backward one none. */
function countRevolutions(signals: MotionSignals, span: ElementSpan): number {
    const yawDeg = getHeadingChangeDeg(
        signals,
        span.coreStartMs - PRE_ROTATION_MS,
        span.coreEndMs + POST_ROTATION_MS,
    );
    const turnCount = Math.max(0, Math.abs(yawDeg) - EDGE_YAW_DEG) / 360;
    const nearestCount = Math.round(2 * turnCount) / 2;
    if (nearestCount === 0) return 0;
    const leftTravel = getBootTravel(signals.left, span.coreStartMs);
    if (leftTravel < -MIN_DECISIVE_TRAVEL) return Math.max(0.5, Math.round(turnCount));
    // A free left leg can swing forward, so the skater goes forward only if both boots do.
    const forwardTravel = Math.min(leftTravel, getBootTravel(signals.right, span.coreStartMs));
    return forwardTravel > MIN_DECISIVE_TRAVEL ? Math.floor(turnCount) + 0.5 : nearestCount;
}

export function measureJump(signals: MotionSignals, span: ElementSpan): Quantities {
    const { coreStartMs: takeoffMs, coreEndMs: landingMs } = span;
    const glidingBoot = findGlidingBoot(signals, takeoffMs);
    const flightTimeMs = landingMs - takeoffMs;
    return {
        // The core of an element of another family is no flight.
        flightTimeMs: flightTimeMs <= MAX_FLIGHT_MS ? flightTimeMs : NaN,
        takeoffOffsetMs: takeoffMs - span.startMs,
        revolutionCount: countRevolutions(signals, span),
        takeoffEdgeDeg: getMeanAbsolute(glidingBoot.rollDeg, takeoffMs - 400, takeoffMs - 100),
        entryHoldMs: measureEntryHoldMs(signals, glidingBoot, takeoffMs),
        landingHoldMs: measureLandingHoldMs(signals, landingMs),
    };
}
