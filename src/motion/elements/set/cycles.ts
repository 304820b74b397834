import type { Direction } from '@/catalog/terms';

import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { getOutwardSign } from '../../signals/outward-sign';
import type { TimeRange } from '../../signals/signal';
import { getMean } from '../../signals/statistics';
import {
    getCarveCorrelation,
    getCurveRateDps,
    getInsideEdgeRatio,
    getLiftRatio,
    getYawCorrelation,
} from './set-features';
import type { Swing } from './swing-tracker';

/** Beginners' crossovers curve at 15 °/s or more; the other sets run nearly straight. */
const MIN_CROSSOVER_CURVE_DPS = 12;
/** On a circle a deep edge comes with a tight curve, so a deep edge on a wide one is a stroke. */
const MIN_CURVE_DPS_PER_EDGE_DEG = 0.7;
/** A first crossover's period includes some of the straight before it. */
const MIN_ENTRY_CURVE_DPS = 4;
/** A swing takes half of a swizzle's or a slalom's period, and less of the others'. */
const WINDOW_PER_SWING = 2.2;
const MIN_WINDOW_MS = 1400;
const MIN_CORRELATION = 0.6;
const MAX_PLANTED_LIFT_RATIO = 0.4;
const MIN_SWIZZLE_INSIDE_RATIO = 0.35;
/** A beginner pushes from 10° or more of inside edge, averaged here with the flat before it. */
const MIN_PUSH_EDGE_DEG = 2.5;
const PUSH_BEFORE_APEX_MS = 300;
const PUSH_AFTER_APEX_MS = 100;

type Footwork = 'stroking' | 'swizzles' | 'slalom';

/** What a set repeats. Crossovers are named by the direction of their circle. */
export type Pattern = Footwork | Direction;

/** One boot's swing, classified over the window from `startMs` to `endMs`. */
export interface Cycle extends Swing {
    boot: BootSignals;
    startMs: number;
    /** What the swing is if the path is straight; null for a step that is none of these. */
    footwork: Footwork | null;
    /** NaN after a pause: only a whole period shows the curve of the path. */
    curveRateDps: number;
    /** Null while the curve is unknown, or for a straight step without footwork. */
    pattern: Pattern | null;
}

/** What one boot did around a swing. */
interface Window extends TimeRange {
    boot: BootSignals;
    /** Inside edge just before the toe points furthest out. */
    pushEdgeDeg: number;
    isCarving: boolean;
    isCarvingBackward: boolean;
}

export function isCrossovers(pattern: Pattern): pattern is Direction {
    return pattern === 'clockwise' || pattern === 'counterclockwise';
}

function isPlanted({ boot, startMs, endMs }: Window): boolean {
    return getLiftRatio(boot, startMs, endMs) < MAX_PLANTED_LIFT_RATIO;
}

/** Swizzles and slalom keep both blades on the ice, turning against or with each other. */
function findTwoFootWork(signals: MotionSignals, window: Window): Footwork | null {
    const { boot, startMs, endMs } = window;
    if (signals.boots.length === 1) {
        if (!isPlanted(window)) return null;
        const insideRatio = getInsideEdgeRatio(signals, boot, startMs, endMs);
        if (insideRatio > MIN_SWIZZLE_INSIDE_RATIO) return 'swizzles';
        return window.isCarving ? 'slalom' : null;
    }
    const yawCorrelation = getYawCorrelation(signals, startMs, endMs);
    if (yawCorrelation < -MIN_CORRELATION) return 'swizzles';
    // Boots also turn together in stroking, when one recovers while the other pushes.
    const isSlalom =
        yawCorrelation > MIN_CORRELATION &&
        (window.isCarving || (window.pushEdgeDeg < MIN_PUSH_EDGE_DEG && isPlanted(window)));
    return isSlalom ? 'slalom' : null;
}

function classifyFootwork(signals: MotionSignals, window: Window): Footwork | null {
    const twoFootWork = findTwoFootWork(signals, window);
    if (twoFootWork === null) return window.pushEdgeDeg > MIN_PUSH_EDGE_DEG ? 'stroking' : null;
    return window.isCarvingBackward ? null : twoFootWork;
}

function getPattern(footwork: Footwork | null, curveDps: number, window: Window): Pattern | null {
    // Carved footwork needs no known curve, and survives the bend at the end of the rink.
    const isCarved = window.isCarving && (footwork === 'swizzles' || footwork === 'slalom');
    const minCircleDps = Math.max(
        (isCarved ? 2 : 1) * MIN_CROSSOVER_CURVE_DPS,
        MIN_CURVE_DPS_PER_EDGE_DEG * window.pushEdgeDeg,
    );
    if (Math.abs(curveDps) > minCircleDps) return curveDps > 0 ? 'counterclockwise' : 'clockwise';
    return isCarved || !Number.isNaN(curveDps) ? footwork : null;
}

function createWindow(
    signals: MotionSignals,
    boot: BootSignals,
    swing: Swing,
    periodMs: number,
): Window {
    const { apexMs, endMs } = swing;
    const windowMs = Math.max(MIN_WINDOW_MS, WINDOW_PER_SWING * (endMs - apexMs));
    const startMs = endMs - (periodMs < windowMs ? periodMs : windowMs);
    const rollDeg = getMean(
        boot.rollDeg,
        apexMs - PUSH_BEFORE_APEX_MS,
        apexMs + PUSH_AFTER_APEX_MS,
    );
    const carveCorrelation = getCarveCorrelation(boot, startMs, endMs);
    return {
        boot,
        startMs,
        endMs,
        pushEdgeDeg: getOutwardSign(signals, boot) * rollDeg,
        isCarving: carveCorrelation > MIN_CORRELATION,
        isCarvingBackward: carveCorrelation < -MIN_CORRELATION,
    };
}

/** `periodMs` is the time since the boot's previous beat, or NaN after a pause. */
export function createCycle(
    signals: MotionSignals,
    boot: BootSignals,
    swing: Swing,
    periodMs: number,
): Cycle {
    const { beatMs } = swing;
    const window = createWindow(signals, boot, swing, periodMs);
    const footwork = classifyFootwork(signals, window);
    const curveRateDps = periodMs > 0 ? getCurveRateDps(signals, beatMs - periodMs, beatMs) : NaN;
    const pattern = getPattern(footwork, curveRateDps, window);
    return { ...swing, boot, startMs: window.startMs, footwork, curveRateDps, pattern };
}

/** True if `cycle` can belong to a set of `pattern`, though it may not prove that pattern itself. */
export function fitsPattern(cycle: Cycle, pattern: Pattern): boolean {
    if (!isCrossovers(pattern)) return cycle.footwork === pattern;
    const curveDps = pattern === 'clockwise' ? -cycle.curveRateDps : cycle.curveRateDps;
    return Number.isNaN(curveDps) || curveDps > MIN_ENTRY_CURVE_DPS;
}
