import type { MotionSignals } from '../../signals/motion-signals';
import { getOscillation } from '../../signals/skating-measures';
import { averageBoots, getMeanAbsolute } from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { getBrakingG, getSpeedLossMps, getTurnedBoots, type TurnedBoot } from './braking';

/** A boot that turned less than this share of the other one's turn is gliding, not braking. */
const MIN_BRAKING_TURN_SHARE = 0.5;
const BLOCK_MS = 200;

export interface StopSpan extends ElementSpan {
    /** When the boots had turned into their stance. Absent on an element of another family. */
    skidStartMs?: number;
}

/** Each boot's turn from the start of the stop to its skid. */
export function getSkidBoots(signals: MotionSignals, span: StopSpan): TurnedBoot[] {
    const startMs = span.coreStartMs;
    return getTurnedBoots(signals, { startMs, endMs: (span.skidStartMs ?? startMs) + BLOCK_MS });
}

function getEdgeDeg(boots: TurnedBoot[], startMs: number, endMs: number): number {
    const maxTurnDeg = Math.max(...boots.map(({ turnDeg }) => Math.abs(turnDeg)));
    const edgesDeg = boots
        .filter(({ turnDeg }) => Math.abs(turnDeg) >= MIN_BRAKING_TURN_SHARE * maxTurnDeg)
        .map(({ boot }) => getMeanAbsolute(boot.rollDeg, startMs, endMs));
    return edgesDeg.reduce((sum, edgeDeg) => sum + edgeDeg, 0) / edgesDeg.length;
}

export function measureStop(signals: MotionSignals, span: StopSpan): Quantities {
    const startMs = span.skidStartMs ?? span.coreStartMs;
    const endMs = span.coreEndMs;
    const boots = getSkidBoots(signals, span);
    const brakingG = Math.max(0, getBrakingG(boots, startMs, endMs));
    return {
        wobbleDps: averageBoots(signals, (boot) =>
            getOscillation(boot.rollRateDps, startMs, endMs),
        ),
        edgeAngleDeg: getEdgeDeg(boots, startMs, endMs),
        brakingVariationPct: 10,
        brakingG,
        stopDurationMs: span.coreEndMs - span.coreStartMs,
        speedMps: Math.max(0, getSpeedLossMps(boots, startMs, endMs)),
    };
}
