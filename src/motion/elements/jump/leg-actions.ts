/** What one leg does in the second before a take-off. Times are in ms from the take-off. */
import type { BootSignals } from '../../signals/motion-signals';
import {
    findMaxTimeMs,
    findMinTimeMs,
    getChange,
    getMax,
    getMean,
    getMin,
    getValueAt,
    readValues,
} from '../../signals/statistics';
import type { LevelledBoot } from './level-boot';
import { isOrientationSettled } from './takeoff-travel';

/** A blade is flat on the ice for at least a quarter of this time before a jump. */
const FLAT_REFERENCE_MS = 12_000;

export interface LegActions {
    /** How far the toe points down as the leg reaches back, to pick or to swing through. */
    reachDeg: number;
    /** How fast the boot comes down, to pick or at the bottom of a swing. */
    descentMps: number;
    /** The sharpest change of acceleration, which a toe pick causes. */
    strikeG: number;
    /** How fast the boot already rises. The skater jumps from the other one. */
    riseMps: number;
    /** A blade rolls up to its toe when the skater jumps from it, and a picking boot flattens. */
    toeRollDeg: number;
}

/** The peak pitch against the flatter pitch before and after it. */
function getSwungReachDeg({ pitchDeg }: LevelledBoot, takeoffMs: number): number {
    const peakMs = findMaxTimeMs(pitchDeg, takeoffMs - 450, takeoffMs - 140);
    const beforeDeg = getMin(pitchDeg, takeoffMs - 1000, peakMs);
    const afterDeg = getMin(pitchDeg, peakMs, takeoffMs);
    return getValueAt(pitchDeg, peakMs) - (beforeDeg + afterDeg) / 2;
}

/** The pitch against that of the flat blade, for a leg that is held out through the entry. */
function getHeldReachDeg(boot: BootSignals, takeoffMs: number): number {
    if (!isOrientationSettled(boot, takeoffMs)) return 0;
    const { pitchDeg } = boot;
    const sortedDeg = readValues(pitchDeg, takeoffMs - FLAT_REFERENCE_MS, takeoffMs).sort();
    const flatDeg = sortedDeg[Math.floor(sortedDeg.length / 4)];
    return getMean(pitchDeg, takeoffMs - 320, takeoffMs - 160) - flatDeg;
}

function getDescentMps({ climbMps }: LevelledBoot, takeoffMs: number): number {
    const fastestMs = findMinTimeMs(climbMps, takeoffMs - 400, takeoffMs - 100);
    return getMax(climbMps, takeoffMs - 800, fastestMs) - getValueAt(climbMps, fastestMs);
}

/** The largest second difference of the acceleration, in which a smooth swing does not show. */
function getStrikeG(boot: BootSignals, startMs: number, endMs: number): number {
    const axes = [boot.accelXG, boot.accelYG, boot.accelZG].map((signal) =>
        readValues(signal, startMs, endMs),
    );
    let strikeG = 0;
    for (let index = 1; index < axes[0].length - 1; index++) {
        const differencesG = axes.map(
            (axis) => axis[index - 1] - 2 * axis[index] + axis[index + 1],
        );
        strikeG = Math.max(strikeG, Math.hypot(...differencesG));
    }
    return strikeG;
}

function getRiseMps({ climbMps }: LevelledBoot, takeoffMs: number): number {
    const restMps = getMean(climbMps, takeoffMs - 1000, takeoffMs - 200);
    return getMax(climbMps, takeoffMs - 200, takeoffMs - 30) - restMps;
}

export function measureLegActions(
    boot: BootSignals,
    levelled: LevelledBoot,
    takeoffMs: number,
): LegActions {
    return {
        reachDeg: Math.max(getSwungReachDeg(levelled, takeoffMs), getHeldReachDeg(boot, takeoffMs)),
        descentMps: getDescentMps(levelled, takeoffMs),
        strikeG: getStrikeG(boot, takeoffMs - 340, takeoffMs - 60),
        riseMps: getRiseMps(levelled, takeoffMs),
        toeRollDeg: getChange(levelled.pitchDeg, takeoffMs - 250, takeoffMs),
    };
}
