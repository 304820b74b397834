import { getAverage } from '../../signals/list-statistics';
import type { MotionSignals } from '../../signals/motion-signals';
import { getOscillation } from '../../signals/skating-measures';
import { averageBoots, getMeanAbsolute } from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { getBrakingG, getSpeedLossMps, getTurnedBoots, type TurnedBoot } from './braking';
import { getGrabbingG } from './grabbing';

/** A boot that turned less than this, or than this share of the other's turn, only glides. */
const MIN_BRAKING_TURN_DEG = 10;
const MIN_BRAKING_TURN_SHARE = 0.5;
/** A slow boot finishes its turn this long after the skid has started. */
const SETTLING_MS = 200;

export interface StopSpan extends ElementSpan {
    /** When the boots had turned into their stance. Absent on an element of another family. */
    skidStartMs?: number;
}

/** Each boot's turn from the start of the stop to its skid. */
export function getSkidBoots(signals: MotionSignals, span: StopSpan): TurnedBoot[] {
    const startMs = span.coreStartMs;
    return getTurnedBoots(signals, { startMs, endMs: (span.skidStartMs ?? startMs) + SETTLING_MS });
}

/** NaN if the only sensor is on a gliding foot. */
function getBrakingEdgeDeg(boots: TurnedBoot[], startMs: number, endMs: number): number {
    const maxTurnDeg = Math.max(...boots.map(({ turnDeg }) => Math.abs(turnDeg)));
    const minTurnDeg = Math.max(MIN_BRAKING_TURN_DEG, MIN_BRAKING_TURN_SHARE * maxTurnDeg);
    const brakingBoots = boots.filter(({ turnDeg }) => Math.abs(turnDeg) > minTurnDeg);
    return getAverage(
        brakingBoots.map(({ boot }) => getMeanAbsolute(boot.rollDeg, startMs, endMs)),
    );
}

export function measureStop(signals: MotionSignals, span: StopSpan): Quantities {
    const { coreStartMs, coreEndMs: endMs, skidStartMs: startMs = coreStartMs } = span;
    const boots = getSkidBoots(signals, span);
    const brakingG = Math.max(0, getBrakingG(boots, startMs, endMs));
    const measurements = {
        wobbleDps: averageBoots(signals, (boot) =>
            getOscillation(boot.rollRateDps, startMs, endMs),
        ),
        edgeAngleDeg: getBrakingEdgeDeg(boots, startMs, endMs),
        brakingG,
    };
    if (span.skidStartMs === undefined) return measurements;
    return {
        ...measurements,
        brakingVariationPct: (100 * getGrabbingG(boots, startMs, endMs)) / brakingG,
        stopDurationMs: endMs - coreStartMs,
        speedMps: getSpeedLossMps(boots, startMs, endMs),
    };
}
