import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { averageBoots, getMaxAbsolute, getMean } from '../../signals/statistics';
import type { Quantities } from '../element-family';
import { getBrakingG } from './braking';
import { getSkidBoots, type StopSpan } from './stop-measurements';

/** Added before the logarithm, because gentle braking is measured only to about this much. */
const BRAKING_FLOOR_G = 0.04;
const TURN_RATE_FLOOR_DPS = 40;

export const STOP_FEATURE_SPREADS: Quantities = {
    leftTurnDeg: 12,
    rightTurnDeg: 12,
    logBraking: 0.4,
    logTurnRate: 0.35,
    logDuration: 0.35,
    leanDeg: 7,
};

/** The view is mirrored so that the boot that turns furthest turns counter-clockwise. */
export function computeStopFeatures(signals: MotionSignals, span: StopSpan): Quantities {
    const { coreStartMs, coreEndMs, skidStartMs = coreStartMs } = span;
    const boots = getSkidBoots(signals, span);
    const getTurnDeg = (side: BootSignals) =>
        boots.find(({ boot }) => boot === side)?.turnDeg ?? NaN;
    const brakingG = Math.max(0, getBrakingG(boots, skidStartMs, coreEndMs));
    const turnRateDps = averageBoots(signals, (boot) =>
        getMaxAbsolute(boot.yawRateDps, coreStartMs, skidStartMs),
    );
    return {
        leftTurnDeg: getTurnDeg(signals.left),
        rightTurnDeg: getTurnDeg(signals.right),
        logBraking: Math.log(brakingG + BRAKING_FLOOR_G),
        logTurnRate: Math.log(turnRateDps + TURN_RATE_FLOOR_DPS),
        logDuration: Math.log((coreEndMs - coreStartMs) / 1000),
        leanDeg: averageBoots(signals, (boot) => getMean(boot.rollDeg, skidStartMs, coreEndMs)),
    };
}
