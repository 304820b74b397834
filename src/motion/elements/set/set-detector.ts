import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { getOutwardSign } from '../../signals/outward-sign';
import { getChange, getMax, getMin } from '../../signals/statistics';
import type { Candidate, Detector } from '../element-family';
import { createCycle, isCrossovers, type Cycle } from './cycles';
import { createGlideTimer, type GlideTimer } from './glide-timer';
import { createSetCounter, type CountedSet } from './set-counter';
import type { SetSpan } from './set-measurements';
import { createSwingTracker, type Swing } from './swing-tracker';

/** Highest minus lowest yaw rate of a swing. A beginner's slalom has 70 °/s, a weak one 40. */
const MIN_RATE_RANGE_DPS = 25;
/** A boot that turns faster is in a turn, a spin or a jump, which ends the set. */
const MAX_YAW_RATE_DPS = 550;
/** A crossover goes 105° round its circle at most; a slow turn goes further. */
const MAX_CYCLE_TURN_DEG = 160;
/** A ripple is this much smaller than the boot's previous swing, and comes this much early. */
const MAX_RIPPLE_SHARE_OF_AMPLITUDE = 0.6;
const MAX_RIPPLE_SHARE_OF_PERIOD = 0.8;
/** On a curve this tight a small, early swing is the first crossover after long strokes. */
const MAX_RIPPLE_CURVE_DPS = 25;
/** A period this much longer than the previous one contains a pause. */
const MAX_PERIOD_GROWTH = 1.7;
/** The slowest swizzles take 3 s, and the longest strokes 4 s from one boot's push to its next. */
const MAX_SWING_INTERVAL_MS = 4600;

/** Swings without a break between them. */
interface Sequence {
    latestCycles: Map<BootSignals, Cycle>;
    latestPeriodMs: number;
    latestSwingMs: number;
    glideTimer: GlideTimer;
}

function createSequence({ boots, endMs }: MotionSignals): Sequence {
    return {
        latestCycles: new Map(),
        latestPeriodMs: Infinity,
        latestSwingMs: endMs,
        glideTimer: createGlideTimer(boots, endMs),
    };
}

function hasTurnedAround(boot: BootSignals, previous: Swing, swing: Swing): boolean {
    return Math.abs(getChange(boot.headingDeg, previous.beatMs, swing.beatMs)) > MAX_CYCLE_TURN_DEG;
}

/** A pushing blade carves, and a gliding one weaves, between the swings that count. */
function isRipple(cycle: Cycle, previous: Cycle, latestPeriodMs: number): boolean {
    const expectedPeriodMs = Math.min(latestPeriodMs, MAX_SWING_INTERVAL_MS);
    return (
        cycle.amplitudeDeg < MAX_RIPPLE_SHARE_OF_AMPLITUDE * previous.amplitudeDeg &&
        cycle.beatMs - previous.beatMs < MAX_RIPPLE_SHARE_OF_PERIOD * expectedPeriodMs &&
        Math.abs(cycle.curveRateDps) < MAX_RIPPLE_CURVE_DPS &&
        (cycle.footwork !== 'swizzles' || previous.footwork !== 'swizzles')
    );
}

function createCandidate(set: CountedSet): Candidate & SetSpan {
    const startMs = Math.min(...set.cycles.map((cycle) => cycle.startMs));
    const endMs = Math.max(...set.cycles.map((cycle) => cycle.endMs));
    return {
        startMs,
        endMs,
        coreStartMs: startMs,
        coreEndMs: endMs,
        direction: isCrossovers(set.pattern) ? set.pattern : null,
        isMirrored: set.pattern === 'clockwise',
        set,
    };
}

export function createSetDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate) => void,
): Detector {
    const { boots } = signals;
    const trackers = boots.map((boot) =>
        createSwingTracker(boot, getOutwardSign(signals, boot), (swing) =>
            handleSwing(boot, swing),
        ),
    );
    const counter = createSetCounter(boots, (set) => onCandidate(createCandidate(set)));
    let sequence: Sequence | null = null;

    function finish(): void {
        counter.finish();
        sequence = null;
    }

    function handleSwing(boot: BootSignals, swing: Swing): void {
        const openingMs = 2 * swing.apexMs - swing.beatMs;
        const maxRateDps = getMax(boot.yawRateDps, openingMs, swing.endMs);
        const minRateDps = getMin(boot.yawRateDps, openingMs, swing.endMs);
        if (Math.max(maxRateDps, -minRateDps) > MAX_YAW_RATE_DPS) return finish();
        if (maxRateDps - minRateDps < MIN_RATE_RANGE_DPS) return;

        sequence ??= createSequence(signals);
        const previous = sequence.latestCycles.get(boot);
        const periodMs = previous ? swing.beatMs - previous.beatMs : NaN;
        if (previous && hasTurnedAround(boot, previous, swing)) return finish();
        const isUnbroken = periodMs < MAX_PERIOD_GROWTH * sequence.latestPeriodMs;
        const cycle = createCycle(signals, boot, swing, isUnbroken ? periodMs : NaN);
        if (previous && isRipple(cycle, previous, sequence.latestPeriodMs)) return;
        if (previous) sequence.latestPeriodMs = periodMs;
        sequence.latestCycles.set(boot, cycle);
        sequence.latestSwingMs = signals.endMs;
        sequence.glideTimer.addSwing(cycle.pattern, maxRateDps - minRateDps);
        counter.addCycle(cycle);
    }

    function update(): void {
        const nowMs = signals.endMs;
        for (let index = 0; index < trackers.length; index++) trackers[index](nowMs);
        if (sequence === null) return;
        // A single boot glides through the other one's stroke, whose length is not known at first.
        const isGlideKnown = boots.length === 2 || sequence.latestPeriodMs < Infinity;
        const hasEnded =
            (sequence.glideTimer.update(nowMs) && isGlideKnown) ||
            nowMs - sequence.latestSwingMs > MAX_SWING_INTERVAL_MS;
        if (hasEnded) finish();
    }

    // Only a glide ranks below a set, and a glide inside one would be over before it is counted.
    return { update, finish, getPendingStartMs: () => null };
}
