import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import type { TimeRange } from '../../signals/signal';
import { getChange, getMean } from '../../signals/statistics';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../../units';

/** A boot and the angle by which it has turned away from the direction of travel. */
export interface TurnedBoot {
    boot: BootSignals;
    /** Positive counter-clockwise. */
    turnDeg: number;
}

/** Before a stop the blades point along the path, so their turn since then is the skid angle. */
export function getTurnedBoots(signals: MotionSignals, turn: TimeRange): TurnedBoot[] {
    return signals.boots.map((boot) => ({
        boot,
        turnDeg: getChange(boot.headingDeg, turn.startMs, turn.endMs),
    }));
}

export function getBootBrakingG(
    { boot, turnDeg }: TurnedBoot,
    startMs: number,
    endMs: number,
): number {
    const turnRad = turnDeg * RADIANS_PER_DEGREE;
    return (
        getMean(boot.leftwardAccelG, startMs, endMs) * Math.sin(turnRad) -
        getMean(boot.forwardAccelG, startMs, endMs) * Math.cos(turnRad)
    );
}

/** Mean deceleration along the direction of travel. */
export function getBrakingG(boots: TurnedBoot[], startMs: number, endMs: number): number {
    const sumG = boots.reduce((sum, boot) => sum + getBootBrakingG(boot, startMs, endMs), 0);
    return sumG / boots.length;
}

export function getSpeedLossMps(boots: TurnedBoot[], startMs: number, endMs: number): number {
    return (getBrakingG(boots, startMs, endMs) * GRAVITY_MPS2 * (endMs - startMs)) / 1000;
}
