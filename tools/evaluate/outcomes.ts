import { TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';
import type { TimeRange } from '@/motion/signals/signal';
import type { DetectedElement } from '@/motion/types';

import { getElementRange, getOverlapMs } from '../analyze/overlap';
import { formatTable } from './report';

export interface Label extends TimeRange {
    techniqueId: TechniqueId | null;
}

/** A label with its element, a missed label, or an element without a label. */
export interface Outcome<Expected extends Label = Label> {
    label?: Expected;
    element?: DetectedElement;
}

/** Pairs labels and elements one to one, the best overlapping pair first. */
export function matchLabels<Expected extends Label>(
    labels: Expected[],
    elements: DetectedElement[],
): Outcome<Expected>[] {
    const pairs = labels
        .flatMap((label) =>
            elements.map((element) => {
                const overlapMs = getOverlapMs(label, getElementRange(element));
                const unionMs = label.endMs - label.startMs + element.durationMs - overlapMs;
                return { label, element, overlapRatio: overlapMs / unionMs };
            }),
        )
        .filter(({ overlapRatio }) => overlapRatio > 0)
        .sort((a, b) => b.overlapRatio - a.overlapRatio);
    const elementsByLabel = new Map<Expected, DetectedElement>();
    const unmatched = new Set(elements);
    for (const { label, element } of pairs) {
        if (!elementsByLabel.has(label) && unmatched.delete(element)) {
            elementsByLabel.set(label, element);
        }
    }
    return [
        ...labels.map((label) => ({ label, element: elementsByLabel.get(label) })),
        ...[...unmatched].map((element) => ({ element })),
    ];
}

export function isCorrect({ label, element }: Outcome): boolean {
    return Boolean(label?.techniqueId) && label?.techniqueId === element?.techniqueId;
}

export function isFalseAttempt({ label, element }: Outcome): boolean {
    return !label && Boolean(element?.techniqueId);
}

/** F1 of each technique that was performed. Unrecognized counts as a miss. */
export function computeF1Scores(outcomes: Outcome[]): { techniqueId: TechniqueId; f1: number }[] {
    return TECHNIQUE_IDS.flatMap((techniqueId) => {
        const performed = outcomes.filter(({ label }) => label?.techniqueId === techniqueId);
        const reported = outcomes.filter(({ element }) => element?.techniqueId === techniqueId);
        const f1 = (2 * performed.filter(isCorrect).length) / (performed.length + reported.length);
        return performed.length > 0 ? [{ techniqueId, f1 }] : [];
    });
}

function getDetectedName({ element }: Outcome): string {
    if (!element) return 'missed';
    return element.techniqueId ?? 'unrecognized';
}

/** Rows are what was performed; columns are what was reported, numbered like the rows. */
export function formatConfusionMatrix(outcomes: Outcome[]): string {
    const techniqueIds = TECHNIQUE_IDS.filter((id) =>
        outcomes.some(
            ({ label, element }) => label?.techniqueId === id || element?.techniqueId === id,
        ),
    );
    const columns = [...techniqueIds, 'unrecognized', 'missed'];
    const formatCounts = (rowOutcomes: Outcome[]) =>
        columns.map((name) =>
            String(
                rowOutcomes.filter((outcome) => getDetectedName(outcome) === name).length || '.',
            ),
        );
    return formatTable([
        ['', ...techniqueIds.map((_, index) => String(index + 1)), 'unrecognized', 'missed'],
        ...techniqueIds.map((id, index) => [
            `${index + 1} ${id}`,
            ...formatCounts(outcomes.filter(({ label }) => label?.techniqueId === id)),
        ]),
        ['no attempt', ...formatCounts(outcomes.filter(({ label }) => !label))],
    ]);
}
