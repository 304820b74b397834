import type { MotionSignals } from '../../signals/motion-signals';
import { getOutwardSign } from '../../signals/outward-sign';
import type { TimeRange } from '../../signals/signal';
import { averageBoots, getMean } from '../../signals/statistics';
import { getBrakingG, getSpeedLossMps } from './braking';
import type { Stance } from './stance';

/** The skater must have stopped braking for this long. It is most of a stop's latency. */
export const REST_MS = 480;
/** Blades at rest vibrate less than this. */
export const MAX_REST_VIBRATION_G = 0.03;
/** The blades have fallen silent when they vibrate less than this share of the skid before. */
const MAX_REST_VIBRATION_SHARE = 0.2;
/** A blade that keeps this share of its vibration, above the sensor's noise, is still moving. */
const MAX_SLOWED_VIBRATION_SHARE = 0.5;
const SENSOR_NOISE_VIBRATION_G = 0.015;
/** The braking that the rest is compared with. */
const COMPARED_SKID_MS = 1500;
/** Braking has ended when it falls by this much, and by this share of itself. */
const MIN_BRAKING_DROP_G = 0.025;
const MIN_BRAKING_DROP_SHARE = 0.6;

/** A hockey stop lasts 0.6 s with its turn; a wedge held for less is part of a swizzle. */
const MIN_HOLD_MS = { across: 150, wedge: 500 };
/** A stance that is left sooner than this was a step, such as a crossover's. */
const MIN_RELEASED_HOLD_MS = 500;
/**
 * The gentlest stop brakes at 0.05 g, and coasting at 0.025 g or less. One degree of tilt error
 * reads as 0.017 g, so the less certain the ending, the more braking it needs.
 */
const MIN_BRAKING_G = { silence: 0.02, brakingDrop: 0.035, release: 0.045 };
/** Both blades sideways cannot skid gently: a beginner's hockey stop brakes at 0.15 g or more. */
const MIN_SIDEWAYS_BRAKING_G = 0.08;
/** Half of the slowest entry speed. Braking starts this long before the boots finish turning. */
const MIN_SPEED_LOSS_MPS = 0.5;
const BRAKING_LEAD_MS = 200;
/** A wedge skids on its inside edge; a foot that comes back after a push lands flat. */
const MIN_WEDGE_EDGE_DEG = { silence: 2, brakingDrop: 2, release: 3 };
/** Beyond these a boot is dragged on its side, as in a lunge, or is off the ice. */
const MAX_EDGE_DEG = { sideways: 55, other: 42 };
const MAX_PITCH_DEG = 8;

/** How a skid ended: the blades fell silent, the braking dropped, or the feet left the stance. */
export type Ending = keyof typeof MIN_BRAKING_G;

function getVibrationG(signals: MotionSignals, startMs: number, endMs: number): number {
    return averageBoots(signals, (boot) => getMean(boot.vibrationG, startMs, endMs));
}

/** Compares the last `REST_MS` with the skid before. A sensor may show only one of the signs. */
export function findEnding(signals: MotionSignals, stance: Stance): Ending | null {
    const { shape, holdStartMs, boots } = stance;
    const nowMs = signals.endMs;
    const endMs = nowMs - REST_MS;
    if (endMs - holdStartMs < MIN_HOLD_MS[shape]) return null;
    const restVibrationG = getVibrationG(signals, endMs, nowMs);
    const isSilent =
        restVibrationG < MAX_REST_VIBRATION_G &&
        restVibrationG < MAX_REST_VIBRATION_SHARE * getVibrationG(signals, holdStartMs, endMs);
    if (isSilent) return 'silence';
    const skidG = getBrakingG(boots, Math.max(holdStartMs, endMs - COMPARED_SKID_MS), endMs);
    const dropG = skidG - getBrakingG(boots, endMs, nowMs);
    // Vibration makes a short mean noisy, so it raises the threshold.
    const minDropG = Math.max(MIN_BRAKING_DROP_G, MIN_BRAKING_DROP_SHARE * skidG) + restVibrationG;
    return dropG > minDropG ? 'brakingDrop' : null;
}

function isBraking(stance: Stance, { startMs, endMs }: TimeRange, ending: Ending): boolean {
    const { boots } = stance;
    const brakingG = getBrakingG(boots, startMs, endMs);
    if (stance.isSideways) {
        // Leaving a circle also turns both boots, but its sideways force fades with the turn.
        const speedLossMps = getSpeedLossMps(boots, startMs, endMs);
        return brakingG > MIN_SIDEWAYS_BRAKING_G && speedLossMps > MIN_SPEED_LOSS_MPS;
    }
    const speedLossMps = getSpeedLossMps(boots, startMs - BRAKING_LEAD_MS, endMs);
    return (
        brakingG > MIN_BRAKING_G[ending] &&
        (ending === 'silence' || speedLossMps > MIN_SPEED_LOSS_MPS)
    );
}

function isOnEdge(signals: MotionSignals, stance: Stance, skid: TimeRange, ending: Ending) {
    const { boot } = stance.leading;
    const insideEdgeDeg =
        getOutwardSign(signals, boot) * getMean(boot.rollDeg, skid.startMs, skid.endMs);
    return (
        Math.abs(insideEdgeDeg) < MAX_EDGE_DEG[stance.isSideways ? 'sideways' : 'other'] &&
        Math.abs(getMean(boot.pitchDeg, skid.startMs, skid.endMs)) < MAX_PITCH_DEG &&
        (stance.shape !== 'wedge' || insideEdgeDeg > MIN_WEDGE_EDGE_DEG[ending])
    );
}

function isStillMoving(signals: MotionSignals, { startMs, endMs }: TimeRange): boolean {
    const restVibrationG = getVibrationG(signals, endMs, signals.endMs);
    const maxRestG = MAX_SLOWED_VIBRATION_SHARE * getVibrationG(signals, startMs, endMs);
    return restVibrationG > Math.max(maxRestG, SENSOR_NOISE_VIBRATION_G);
}

/** True if the boots skidded in `stance` until `endMs`. */
export function isSkid(
    signals: MotionSignals,
    stance: Stance,
    endMs: number,
    ending: Ending,
): boolean {
    const skid = { startMs: stance.holdStartMs, endMs };
    // One boot alone pauses like this in crossovers and landings, so it has to come to rest.
    if (signals.boots.length === 1 && (ending === 'release' || isStillMoving(signals, skid))) {
        return false;
    }
    return (
        (ending !== 'release' || endMs - skid.startMs >= MIN_RELEASED_HOLD_MS) &&
        isBraking(stance, skid, ending) &&
        isOnEdge(signals, stance, skid, ending)
    );
}
