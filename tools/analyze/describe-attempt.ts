import { getTechnique } from '@/catalog/techniques';
import type { Direction } from '@/catalog/terms';
import { readMovement } from '@/motion/classifier/features';
import type { DetectedElement } from '@/motion/types';
import { scoreAttempt } from '@/scoring/score-attempt';
import type { AttemptScore } from '@/scoring/types';

/** Null for an unrecognized element. Tips are a beginner's: they start at the lowest subscore. */
export function scoreElement(
    element: DetectedElement,
    expectedDirection: Direction,
): AttemptScore | null {
    const { techniqueId, measurements, direction, sensorCount } = element;
    if (!techniqueId) return null;
    return scoreAttempt(
        { techniqueId, measurements, direction, sensorCount },
        { level: 'beginner', expectedDirection, recentAverages: {} },
    );
}

/** One line of the `analyze` output. Other programs read these names. */
export function describeAttempt(
    file: string,
    element: DetectedElement,
    expectedDirection: Direction,
) {
    const { techniqueId } = element;
    const result = scoreElement(element, expectedDirection);
    const family = techniqueId
        ? getTechnique(techniqueId).family
        : readMovement(element.features)?.family;
    return {
        file,
        startMs: element.startMs,
        durationMs: element.durationMs,
        emittedAtMs: element.emittedAtMs,
        techniqueId,
        confidence: element.confidence,
        score: result?.score ?? null,
        balance: result?.balance ?? null,
        edge: result?.edge ?? null,
        rhythm: result?.rhythm ?? null,
        power: result?.power ?? null,
        peakRotationDps: element.peakRotationDps,
        feedback: result?.feedback ?? [],
        measurements: family ? element.measurements[family] : {},
    };
}
