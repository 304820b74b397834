import type { Direction } from '@/catalog/terms';

import type { MotionSignals } from '../signals/motion-signals';
import { SLOW_STEP_MS } from '../signals/signal';
import { averageBoots, getChange, getLatest } from '../signals/statistics';

/** The newest yaw rate of the body, taken as the mean of the boots that have a sensor. */
export function getLatestYawRateDps({ boots }: MotionSignals): number {
    const firstDps = getLatest(boots[0].yawRateDps);
    return boots.length === 1 ? firstDps : (firstDps + getLatest(boots[1].yawRateDps)) / 2;
}

export function getHeadingChangeDeg(signals: MotionSignals, startMs: number, endMs: number) {
    return averageBoots(signals, (boot) => getChange(boot.headingDeg, startMs, endMs));
}

export function getMeanYawRateDps(signals: MotionSignals, startMs: number, endMs: number): number {
    const readableMs = Math.min(endMs, signals.endMs) - Math.max(startMs, signals.startMs);
    if (readableMs < SLOW_STEP_MS) return NaN;
    return (1000 * getHeadingChangeDeg(signals, startMs, endMs)) / readableMs;
}

/** Features are written for the counter-clockwise skater, so a clockwise element is mirrored. */
export function describeRotation(sign: number): { direction: Direction; isMirrored: boolean } {
    return { direction: sign < 0 ? 'clockwise' : 'counterclockwise', isMirrored: sign < 0 };
}
