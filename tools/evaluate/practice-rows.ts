import { getTechnique } from '@/catalog/techniques';
import type { Family, SkillLevel } from '@/catalog/terms';
import { getAverage } from '@/motion/signals/list-statistics';

import { detectElements } from '../analyze/detect-elements';
import type { ElementLabel } from '../simulator/recording';
import { HARSH_SENSORS, TYPICAL_SENSORS } from '../simulator/sensors/conditions';
import { streamPractice, type PracticeOptions } from '../simulator/simulate-practice';
import { computeF1Scores, isCorrect, isFalseAttempt, matchLabels, type Outcome } from './outcomes';
import { createShareRow, type ReportRow } from './report';
import { getPercentile, listSeeds } from './statistics';

const PRACTICE_MINUTES = 20;
const PRACTICE_SEEDS = { beginner: listSeeds(1101, 8), advanced: listSeeds(1201, 8) };
/** The conditions are compared on the first few skaters of each level. */
const COMPARED_SEED_COUNT = 3;
const LEVELS = ['beginner', 'advanced'] as const;

type PracticeOutcome = Outcome<ElementLabel>;
type Condition = Pick<PracticeOptions, 'direction' | 'sensors'>;

const BASELINE: Condition = { direction: 'counterclockwise' };
const CONDITIONS: Record<string, Condition> = {
    'Mirrored skater': { direction: 'clockwise' },
    'Tilt to 45°, twist to 15°': {
        sensors: { ...TYPICAL_SENSORS, maxTiltDeg: 45, maxTwistDeg: 15 },
    },
    'Clock drift and wrap, bursts, duplicates, 10% loss': {
        sensors: {
            ...HARSH_SENSORS,
            maxTiltDeg: TYPICAL_SENSORS.maxTiltDeg,
            maxTwistDeg: TYPICAL_SENSORS.maxTwistDeg,
        },
    },
};

function runPractice(seed: number, level: SkillLevel, condition: Condition): PracticeOutcome[] {
    const durationS = PRACTICE_MINUTES * 60;
    const { rows, labels } = streamPractice({ seed, level, durationS, ...BASELINE, ...condition });
    const elements = detectElements(rows);
    return matchLabels(labels, elements);
}

function runComparedPractices(condition: Condition): PracticeOutcome[] {
    return LEVELS.flatMap((level) =>
        PRACTICE_SEEDS[level]
            .slice(0, COMPARED_SEED_COUNT)
            .flatMap((seed) => runPractice(seed, level, condition)),
    );
}

function getAccuracyPct(outcomes: Outcome[]): number {
    return (100 * outcomes.filter(isCorrect).length) / outcomes.filter(({ label }) => label).length;
}

function getMacroF1(outcomes: Outcome[]): number {
    return getAverage(computeF1Scores(outcomes).map(({ f1 }) => f1));
}

function createLevelRows(level: SkillLevel, practices: PracticeOutcome[][]): ReportRow[] {
    const outcomes = practices.flat();
    const macroF1 = getMacroF1(outcomes);
    const [lowest] = computeF1Scores(outcomes).sort((a, b) => a.f1 - b.f1);
    const falseRate =
        (10 * outcomes.filter(isFalseAttempt).length) / (practices.length * PRACTICE_MINUTES);
    return [
        {
            measure: `Macro F1, ${level}`,
            value: macroF1.toFixed(3),
            target: '≥ 0.95',
            isMet: macroF1 >= 0.95,
        },
        {
            measure: `Lowest F1, ${level}`,
            value: `${lowest.f1.toFixed(3)} (${lowest.techniqueId})`,
            target: '≥ 0.85',
            isMet: lowest.f1 >= 0.85,
        },
        {
            measure: `False counted attempts in 10 minutes, ${level}`,
            value: falseRate.toFixed(2),
            target: '≤ 1',
            isMet: falseRate <= 1,
        },
    ];
}

function createConditionRows(baseline: Outcome[]): ReportRow[] {
    const baselinePct = getAccuracyPct(baseline);
    return Object.entries(CONDITIONS).map(([measure, condition]) => {
        const accuracyPct = getAccuracyPct(runComparedPractices(condition));
        const value = `${accuracyPct.toFixed(1)}% against ${baselinePct.toFixed(1)}%`;
        return { measure, value, target: 'within 3 points', isMet: accuracyPct >= baselinePct - 3 };
    });
}

/** One sensor has no target of its own, so the limit only guards against a regression. */
const MIN_ONE_SENSOR_F1 = 0.7;

function createOneSensorRow(): ReportRow {
    const outcomes = LEVELS.flatMap((level) =>
        (['left', 'right'] as const).flatMap((foot, index) =>
            runPractice(PRACTICE_SEEDS[level][index], level, {
                sensors: { ...TYPICAL_SENSORS, feet: [foot] },
            }),
        ),
    );
    const macroF1 = getMacroF1(outcomes);
    const target = `≥ ${MIN_ONE_SENSOR_F1}`;
    return {
        measure: 'Macro F1, one sensor',
        value: macroF1.toFixed(3),
        target,
        isMet: macroF1 >= MIN_ONE_SENSOR_F1,
    };
}

function selectCorrect(outcomes: PracticeOutcome[], families: Family[]) {
    return outcomes
        .filter(isCorrect)
        .flatMap(({ label, element }) =>
            label && element && families.includes(getTechnique(label.techniqueId).family)
                ? [{ label, element }]
                : [],
        );
}

function createCountRows(outcomes: PracticeOutcome[]): ReportRow[] {
    const spins = selectCorrect(outcomes, ['spin']);
    const sets = selectCorrect(outcomes, ['set']);
    const exactSpins = spins.filter(
        ({ label, element }) =>
            Math.abs(element.measurements.spin.revolutionCount - Number(label.revolutionCount)) <=
            0.5,
    );
    const exactSets = sets.filter(
        ({ label, element }) =>
            Math.abs(element.measurements.set.repetitionCount - Number(label.repetitionCount)) <= 1,
    );
    return [
        createShareRow('Spin revolutions within ±0.5', exactSpins.length, spins.length, 95),
        createShareRow('Repetitions in a set within ±1', exactSets.length, sets.length, 95),
    ];
}

function createLatencyRow(
    outcomes: PracticeOutcome[],
    families: Family[],
    maxMs: number,
): ReportRow {
    const latenciesMs = selectCorrect(outcomes, families).map(({ label, element }) => {
        const endMs =
            label.takeoffMs === undefined
                ? label.endMs
                : label.takeoffMs + Number(label.flightTimeMs);
        return element.emittedAtMs - endMs;
    });
    const latencyMs = getPercentile(latenciesMs, 95);
    const measure = `Latency, 95th percentile, ${families.join(', ')}`;
    return {
        measure,
        value: `${Math.round(latencyMs)} ms`,
        target: `≤ ${maxMs} ms`,
        isMet: latencyMs <= maxMs,
    };
}

/** Whole simulated practices of skaters that no profile was fitted to. */
export function evaluatePractices(): { rows: ReportRow[]; outcomes: Outcome[] } {
    const practicesByLevel = LEVELS.map((level) =>
        PRACTICE_SEEDS[level].map((seed) => runPractice(seed, level, BASELINE)),
    );
    const outcomes = practicesByLevel.flat(2);
    const baseline = practicesByLevel.flatMap((practices) =>
        practices.slice(0, COMPARED_SEED_COUNT).flat(),
    );
    const rows = [
        ...LEVELS.flatMap((level, index) => createLevelRows(level, practicesByLevel[index])),
        ...createConditionRows(baseline),
        createOneSensorRow(),
        ...createCountRows(outcomes),
        ...(['jump', 'spin', 'stop'] as const).map((family) =>
            createLatencyRow(outcomes, [family], 1000),
        ),
        ...(['turn', 'glide', 'set'] as const).map((family) =>
            createLatencyRow(outcomes, [family], 2000),
        ),
    ];
    return { rows, outcomes };
}
