/** Times the take-off and the landing from vertical velocity and rotation. */
import { FAST_STEP_MS, SLOW_STEP_MS, type TimeRange } from '../../signals/signal';
import { getMin, getValueAt } from '../../signals/statistics';
import { getYawRateDps, type LevelledBoot } from './level-boot';

/** A boot is fastest this long after its take-off and before its landing. */
const CONTACT_MS = 30;
/** The rotation rates that count as much as 1 m/s of vertical velocity in each score. */
const LAUNCH_DPS_PER_MPS = 600;
const TAKEOFF_DPS_PER_MPS = 450;
const LANDING_DPS_PER_MPS = 1000;
/** The free boot falls on after the landing, so its rotation is the better sign. */
const FREE_BOOT_DPS_PER_MPS = 150;
/** Of two equal peaks, from a lifted leg and from the push, this prefers the later one. */
const LATENESS_MPS_PER_MS = 0.001;
/** Most of the longest flight. */
const FALL_MS = 500;
/** The take-off is this close to the launch. A later one could be the landing of a short hop. */
const BEFORE_LAUNCH_MS = 160;
const AFTER_LAUNCH_MS = 100;

function findBestTimeMs(
    { startMs, endMs }: TimeRange,
    getScore: (timeMs: number) => number,
    stepMs = FAST_STEP_MS,
) {
    let bestMs = startMs;
    let bestScore = -Infinity;
    for (let timeMs = startMs; timeMs <= endMs; timeMs += stepMs) {
        const score = getScore(timeMs);
        if (score > bestScore) [bestMs, bestScore] = [timeMs, score];
    }
    return bestMs;
}

/** A launched boot goes on to fall, unlike one in an entry turn or one that has just landed. */
function scoreLaunch(boot: LevelledBoot, timeMs: number): number {
    const peakMs = timeMs + CONTACT_MS;
    const fallMps =
        getValueAt(boot.climbMps, peakMs) - getMin(boot.climbMps, peakMs, peakMs + FALL_MS);
    return fallMps + getYawRateDps(boot, timeMs, timeMs + 170) / LAUNCH_DPS_PER_MPS;
}

/** At the take-off a boot rises fastest, and its rotation reaches the rate of the flight. */
function scoreTakeoff(boot: LevelledBoot, timeMs: number): number {
    const gainedRateDps =
        getYawRateDps(boot, timeMs - 20, timeMs + 140) -
        getYawRateDps(boot, timeMs - 250, timeMs - 100) / 2;
    const climbMps = getValueAt(boot.climbMps, timeMs + CONTACT_MS);
    return climbMps + gainedRateDps / TAKEOFF_DPS_PER_MPS + LATENESS_MPS_PER_MS * timeMs;
}

/** At the landing a boot falls fastest, and then the ice stops its fall and its rotation. */
function scoreLanding(boot: LevelledBoot, timeMs: number, dpsPerMps: number): number {
    const lostRateDps =
        getYawRateDps(boot, timeMs - 120, timeMs) - getYawRateDps(boot, timeMs + 20, timeMs + 160);
    const lostFallMps =
        getValueAt(boot.climbMps, timeMs + 50) / 2 - getValueAt(boot.climbMps, timeMs - CONTACT_MS);
    return lostFallMps + lostRateDps / dpsPerMps;
}

function sumScores(boots: LevelledBoot[], timeMs: number, getScore: typeof scoreLaunch): number {
    return boots.reduce((sum, boot) => sum + getScore(boot, timeMs), 0);
}

/** The moment in `range` that is most like a take-off, for `findTakeoffMs` to refine. */
export function findLaunchMs(boots: LevelledBoot[], range: TimeRange): number {
    return findBestTimeMs(range, (timeMs) => sumScores(boots, timeMs, scoreLaunch), SLOW_STEP_MS);
}

export function findTakeoffMs(boots: LevelledBoot[], launchMs: number): number {
    const range = { startMs: launchMs - BEFORE_LAUNCH_MS, endMs: launchMs + AFTER_LAUNCH_MS };
    return findBestTimeMs(range, (timeMs) => sumScores(boots, timeMs, scoreTakeoff));
}

/** `isFreeBoot` is true if the only sensor is not on the landing foot. */
export function findLandingMs(boot: LevelledBoot, range: TimeRange, isFreeBoot: boolean): number {
    const dpsPerMps = isFreeBoot ? FREE_BOOT_DPS_PER_MPS : LANDING_DPS_PER_MPS;
    return findBestTimeMs(range, (timeMs) => scoreLanding(boot, timeMs, dpsPerMps));
}
