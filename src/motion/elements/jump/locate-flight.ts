/** The second stage: times the likeliest take-off and landing of a burst, and measures the flight. */
import type { Direction } from '@/catalog/terms';

import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import type { TimeRange } from '../../signals/signal';
import {
    averageBoots,
    getChange,
    getIntegral,
    getMax,
    getMeanAbsolute,
    getMin,
} from '../../signals/statistics';
import { findLandingMs, findLaunchMs, findTakeoffMs } from './contact-times';
import { levelBoot, type LevelledBoot } from './level-boot';

/** A shorter hop cannot be told from a step; the longest jumps on record last under 0.8 s. */
const MIN_FLIGHT_MS = 90;
export const MAX_FLIGHT_MS = 800;
const MAX_HOP_FLIGHT_MS = 450;
/** A take-off is at most this long before its burst, which a slow rotation opens late. */
const BURST_DELAY_MS = 250;
/** A flight and a step-out after it. Of a longer burst, such as a spin, only the end is searched. */
const MAX_BURST_MS = 1400;
/** Signals this long before the earliest take-off help to find the vertical. */
const LEAD_IN_MS = 400;
/** Half of a waltz jump's rotation. A burst with less is a hop. */
const MIN_ROTATION_DEG = 70;

export interface Flight {
    takeoffMs: number;
    landingMs: number;
    /** Null for a hop. */
    direction: Direction | null;
    /** True if the skater lands on the left foot. */
    isMirrored: boolean;
    /** From the push to the landing, as a magnitude. */
    rotationDeg: number;
    /** Upward velocity that both boots gain at the take-off. */
    riseMps: number;
    /** Upward velocity that the landing boot loses in the air. */
    fallMps: number;
    /** Downward velocity that the ice takes from the landing boot. */
    impactMps: number;
    /** Range of the vertical velocity of the steadier boot before the take-off. */
    noiseMps: number;
    /** The same once both blades can be down again after the landing. */
    exitNoiseMps: number;
}

/** The boot that glides into a take-off moves less vertically than the free one. */
export function findGlidingBoot({ boots }: MotionSignals, takeoffMs: number): BootSignals {
    const activitiesG = boots.map((boot) =>
        getMeanAbsolute(boot.upwardAccelG, takeoffMs - 600, takeoffMs - 160),
    );
    return boots[activitiesG.indexOf(Math.min(...activitiesG))];
}

function findDirection(signals: MotionSignals, startMs: number, endMs: number): Direction | null {
    const yawDeg = averageBoots(signals, (boot) => getIntegral(boot.yawRateDps, startMs, endMs));
    if (Math.abs(yawDeg) < MIN_ROTATION_DEG) return null;
    return yawDeg > 0 ? 'counterclockwise' : 'clockwise';
}

function getNoiseMps(boots: LevelledBoot[], startMs: number, endMs: number): number {
    const rangesMps = boots.map(
        ({ climbMps }) => getMax(climbMps, startMs, endMs) - getMin(climbMps, startMs, endMs),
    );
    return Math.min(...rangesMps);
}

function measureFlight(
    boots: LevelledBoot[],
    landingBoot: LevelledBoot,
    takeoffMs: number,
    landingMs: number,
) {
    const apexMs = (takeoffMs + landingMs) / 2;
    const getDropMps = ({ climbMps }: LevelledBoot, startMs: number, endMs: number) =>
        getMax(climbMps, takeoffMs - 100, apexMs) - getMin(climbMps, startMs, endMs);
    return {
        rotationDeg: Math.abs(getChange(landingBoot.headingDeg, takeoffMs - 120, landingMs)),
        riseMps: Math.min(...boots.map((boot) => getDropMps(boot, takeoffMs - 300, takeoffMs))),
        fallMps: getDropMps(landingBoot, apexMs, landingMs + 40),
        impactMps: getChange(landingBoot.climbMps, landingMs - 40, landingMs + 60),
        noiseMps: getNoiseMps(boots, takeoffMs - 600, takeoffMs - 150),
        exitNoiseMps: getNoiseMps(boots, landingMs + 380, landingMs + 560),
    };
}

/** Always returns a flight: whether the skater left the ice is for the caller to judge. */
export function locateFlight(signals: MotionSignals, burst: TimeRange): Flight {
    const earliestMs = Math.max(burst.endMs - MAX_BURST_MS, burst.startMs - BURST_DELAY_MS);
    const direction = findDirection(signals, earliestMs + 100, burst.endMs + 100);
    const view = direction === 'clockwise' ? signals.mirrored : signals;
    const boots = view.boots.map((boot) => levelBoot(boot, earliestMs - LEAD_IN_MS, view.endMs));
    const launchMs = findLaunchMs(boots, { startMs: earliestMs, endMs: burst.endMs });

    // A rotating jump lands on the right foot of `view`. A hop lands on the foot that was free,
    // whose swing is larger than the hop, so the other foot alone times its take-off.
    const hopsFromRight = direction === null && findGlidingBoot(view, launchMs) === view.right;
    const [leavingBoot, landingBoot = leavingBoot] = hopsFromRight ? [...boots].reverse() : boots;
    const takeoffMs = findTakeoffMs(direction ? boots : [leavingBoot], launchMs);
    const landingRange = {
        startMs: takeoffMs + MIN_FLIGHT_MS,
        endMs: Math.min(takeoffMs + (direction ? MAX_FLIGHT_MS : MAX_HOP_FLIGHT_MS), view.endMs),
    };
    const isFreeBoot = direction !== null && !view.boots.includes(view.right);
    const landingMs = findLandingMs(landingBoot, landingRange, isFreeBoot);
    return {
        takeoffMs,
        landingMs,
        direction,
        isMirrored: direction === 'clockwise' || hopsFromRight,
        ...measureFlight(boots, landingBoot, takeoffMs, landingMs),
    };
}
