import type { MotionSignals } from '../../signals/motion-signals';
import { averageBoots, getMax, getMean, readValues } from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { findSkatingBoot, getLiftBalance } from '../free-foot';
import { getCurveRateDps, getHeadingStepDeg } from './turn-detector';

/** The entry and exit edges are read over this time, next to the cusp. */
export const EDGE_WINDOW_MS = 600;

export const TURN_FEATURE_SPREADS = {
    headingStepDeg: 30,
    curveRateDps: 18,
    footOpeningDeg: 20,
    entryOneFootRatio: 0.3,
    exitOneFootRatio: 0.3,
    footChangeRatio: 0.3,
    entryRollDeg: 5,
    exitRollDeg: 5,
    impactLog2G: 0.6,
};

/** How far the left boot turns ahead of the right: heel to heel in a mohawk. */
function getFootOpeningDeg({ left, right }: MotionSignals, span: ElementSpan): number {
    const leftDeg = readValues(left.headingDeg, span.startMs, span.coreEndMs + EDGE_WINDOW_MS);
    const rightDeg = readValues(right.headingDeg, span.startMs, span.coreEndMs + EDGE_WINDOW_MS);
    const leadsDeg = leftDeg.map((headingDeg, index) => headingDeg - rightDeg[index]);
    return Math.max(...leadsDeg) - (leadsDeg[0] + leadsDeg[leadsDeg.length - 1]) / 2;
}

function getSkatingRollDeg(signals: MotionSignals, startMs: number, endMs: number): number {
    return getMean(findSkatingBoot(signals, startMs, endMs).rollDeg, startMs, endMs);
}

export function computeTurnFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const { coreStartMs, coreEndMs } = span;
    const entryMs = coreStartMs - EDGE_WINDOW_MS;
    const exitMs = coreEndMs + EDGE_WINDOW_MS;
    const entryLift = getLiftBalance(signals, entryMs, coreStartMs);
    const exitLift = getLiftBalance(signals, coreEndMs, exitMs);
    const impactsG = signals.boots.map((boot) => getMax(boot.impactG, coreStartMs, coreEndMs));
    return {
        headingStepDeg: averageBoots(signals, (boot) =>
            getHeadingStepDeg(boot, coreStartMs, coreEndMs),
        ),
        curveRateDps: getCurveRateDps(signals, coreStartMs, coreEndMs),
        footOpeningDeg: getFootOpeningDeg(signals, span),
        entryOneFootRatio: Math.abs(entryLift),
        exitOneFootRatio: Math.abs(exitLift),
        footChangeRatio: Math.abs(exitLift - entryLift) / signals.boots.length,
        entryRollDeg: getSkatingRollDeg(signals, entryMs, coreStartMs),
        exitRollDeg: getSkatingRollDeg(signals, coreEndMs, exitMs),
        impactLog2G: Math.log2(Math.max(...impactsG)),
    };
}
