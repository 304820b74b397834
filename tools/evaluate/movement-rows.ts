import { TECHNIQUES } from '@/catalog/techniques';
import { SKILL_LEVELS, type TechniqueId } from '@/catalog/terms';
import { getAverage } from '@/motion/signals/list-statistics';
import { getCorrection } from '@/scoring/tips';

import { scoreElement } from '../analyze/describe-attempt';
import { detectElements } from '../analyze/detect-elements';
import { computeEdgeAngles } from '../analyze/edge-angles';
import { findMostOverlapping, getElementRange, getOverlapMs } from '../analyze/overlap';
import { UNCATALOGUED_MOVEMENT_IDS, type ActivityId } from '../simulator/activities/activities';
import { FAULT_SUBSCORES, type FaultId } from '../simulator/faults';
import { simulateActivity, simulateCircle, simulateElement } from '../simulator/simulate-element';
import { getChoreography } from '../simulator/techniques/choreographies';
import { createShareRow, type ReportRow } from './report';
import { getRootMeanSquare, listSeeds } from './statistics';

const ACTIVITY_SEEDS = listSeeds(1301, 20);
const CIRCLE_SEEDS = listSeeds(401, 10);
const FAULT_SEEDS = listSeeds(501, 6);
/** A smaller mean drop would not be noticed on the screen. */
const MIN_SUBSCORE_DROP = 5;

function isCounted(activityId: ActivityId, seed: number): boolean {
    const { rows, activities } = simulateActivity({ activityId, seed });
    const activity = activities[activities.length - 1];
    return detectElements(rows).some(
        (element) => element.techniqueId && getOverlapMs(getElementRange(element), activity) > 0,
    );
}

function createUncataloguedRow(): ReportRow {
    const results = UNCATALOGUED_MOVEMENT_IDS.flatMap((activityId) =>
        ACTIVITY_SEEDS.map((seed) => isCounted(activityId, seed)),
    );
    const ignoredCount = results.filter((wasCounted) => !wasCounted).length;
    return createShareRow(
        'Movements outside the catalog not counted',
        ignoredCount,
        results.length,
        90,
    );
}

function getCircleErrorDeg(seed: number): number {
    const { rows, labels } = simulateCircle({ seed });
    const [{ startMs, endMs }] = labels;
    const errorsDeg = computeEdgeAngles(rows).flatMap((edgeDeg, index) => {
        const { sampleTimeMs, sensorRollDeg } = rows[index];
        return sampleTimeMs >= startMs && sampleTimeMs <= endMs ? [edgeDeg - sensorRollDeg] : [];
    });
    return getRootMeanSquare(errorsDeg);
}

function createCircleRow(): ReportRow {
    const errorDeg = getAverage(CIRCLE_SEEDS.map(getCircleErrorDeg));
    const measure = 'Edge angle RMSE on 20 s circles at 20° lean';
    return { measure, value: `${errorDeg.toFixed(2)}°`, target: '≤ 1.5°', isMet: errorDeg <= 1.5 };
}

/** Scores the labelled element as `techniqueId`, so that this row tests the scoring alone. */
function scoreSimulatedAttempt(techniqueId: TechniqueId, seed: number, faultId: FaultId | null) {
    const level = SKILL_LEVELS[seed % SKILL_LEVELS.length];
    const direction = 'counterclockwise';
    const { rows, labels } = simulateElement({ techniqueId, seed, level, direction, faultId });
    const match = findMostOverlapping(
        detectElements(rows),
        labels[labels.length - 1],
        getElementRange,
    );
    const element = match && { ...match, techniqueId };
    const result = element && scoreElement(element, direction);
    return element && result && { element, result };
}

type ScoredAttempt = ReturnType<typeof scoreSimulatedAttempt>;

function isFaultVisible(
    techniqueId: TechniqueId,
    faultId: FaultId,
    cleanAttempts: ScoredAttempt[],
): boolean {
    const subscore = FAULT_SUBSCORES[faultId];
    const pairs = FAULT_SEEDS.flatMap((seed, index) => {
        const clean = cleanAttempts[index];
        const faulty = scoreSimulatedAttempt(techniqueId, seed, faultId);
        if (!clean || !faulty) return [];
        const tip = getCorrection(faulty.element, subscore);
        const drop = Number(clean.result[subscore]) - Number(faulty.result[subscore]);
        return [{ drop, hasTip: faulty.result.feedback.includes(tip) }];
    });
    const tipCount = pairs.filter(({ hasTip }) => hasTip).length;
    return (
        getAverage(pairs.map(({ drop }) => drop)) >= MIN_SUBSCORE_DROP &&
        tipCount >= pairs.length / 2
    );
}

function createFaultRow(): ReportRow {
    const results = TECHNIQUES.flatMap(({ id }) => {
        const cleanAttempts = FAULT_SEEDS.map((seed) => scoreSimulatedAttempt(id, seed, null));
        return getChoreography(id).faultIds.map((faultId) => ({
            name: `${id} ${faultId}`,
            isVisible: isFaultVisible(id, faultId, cleanAttempts),
        }));
    });
    const hiddenNames = results.filter(({ isVisible }) => !isVisible).map(({ name }) => name);
    const measure = 'Faults that lower their subscore and raise their tip';
    const row = createShareRow(measure, results.length - hiddenNames.length, results.length, 100);
    return { ...row, note: hiddenNames.length > 0 ? `not ${hiddenNames.join(', ')}` : undefined };
}

/** Single simulated movements. */
export function evaluateMovements(): ReportRow[] {
    return [createUncataloguedRow(), createCircleRow(), createFaultRow()];
}
