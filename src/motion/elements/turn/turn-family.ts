import type { MotionSignals } from '../../signals/motion-signals';
import { getMax } from '../../signals/statistics';
import type { ElementFamily, ElementSpan, Quantities } from '../element-family';
import { createTurnDetector } from './turn-detector';
import {
    getCurveRateDps,
    getEntryLift,
    getExitLift,
    getFootChangeRatio,
    getFootOpeningDeg,
    getLeanReversalDeg,
    getTwistDeg,
} from './turn-geometry';
import { measureTurn } from './turn-measurements';

function computeFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const impactsG = signals.boots.map((boot) =>
        getMax(boot.impactG, span.coreStartMs, span.coreEndMs),
    );
    return {
        twistDeg: getTwistDeg(signals, span),
        curveRateDps: getCurveRateDps(signals, span),
        footOpeningDeg: getFootOpeningDeg(signals, span),
        entryOneFootRatio: Math.abs(getEntryLift(signals, span)),
        exitOneFootRatio: Math.abs(getExitLift(signals, span)),
        footChangeRatio: getFootChangeRatio(signals, span),
        leanReversalDeg: getLeanReversalDeg(signals, span),
        impactLog2G: Math.log2(Math.max(...impactsG)),
    };
}

export const TURN_FAMILY: ElementFamily = {
    createDetector: createTurnDetector,
    needsSegment: true,
    featureSpreads: {
        twistDeg: 26,
        curveRateDps: 18,
        footOpeningDeg: 20,
        entryOneFootRatio: 0.3,
        exitOneFootRatio: 0.3,
        footChangeRatio: 0.3,
        leanReversalDeg: 9,
        impactLog2G: 0.7,
    },
    computeFeatures,
    measure: measureTurn,
};
