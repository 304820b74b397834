import { existsSync } from 'node:fs';
import path from 'node:path';

import { createClassifier } from '@/motion/classifier/classifier';
import type { PersonalExample } from '@/motion/types';

import { detectElements } from '../analyze/detect-elements';
import { readCsvFile } from '../csv/files';
import { parseLabels, type LabelRow } from '../csv/labels';
import { parseRecording } from '../csv/recording';
import { isCorrect, matchLabels, type Outcome } from './outcomes';
import { createShareRow, type ReportRow } from './report';
import { getPercentile } from './statistics';

const EXAMPLES_PER_TYPE = 3;

/** `isAlone` is false if the clip holds an element that no label explains. */
type JumpOutcome = Outcome<LabelRow> & { label: LabelRow; isAlone: boolean };

function analyzeClips(directory: string): JumpOutcome[] {
    const labels = readCsvFile(path.join(directory, 'labels.csv'), parseLabels);
    return [...new Set(labels.map(({ file }) => file))].sort().flatMap((file) => {
        const elements = detectElements(readCsvFile(path.join(directory, file), parseRecording));
        const outcomes = matchLabels(
            labels.filter((label) => label.file === file),
            elements,
        );
        const isAlone = outcomes.every(({ label }) => label);
        return outcomes.flatMap(({ label, element }) =>
            label ? [{ label, element, isAlone }] : [],
        );
    });
}

/** Clips are named SKATER_LABEL_NUMBER.csv. */
function getSkater({ file, label }: LabelRow): string {
    return file.split(`_${label}_`)[0];
}

/** Each skater's first clips of every type are the examples, and the others are classified. */
function classifyWithExamples(outcomes: JumpOutcome[]): Outcome[] {
    const skaters = new Set(outcomes.map(({ label }) => getSkater(label)));
    return [...skaters].flatMap((skater) => {
        const examples: PersonalExample[] = [];
        const tested: JumpOutcome[] = [];
        for (const outcome of outcomes.filter(({ label }) => getSkater(label) === skater)) {
            const { techniqueId } = outcome.label;
            const exampleCount = examples.filter(
                (example) => example.techniqueId === techniqueId,
            ).length;
            if (techniqueId && outcome.element && exampleCount < EXAMPLES_PER_TYPE) {
                examples.push({ techniqueId, features: outcome.element.features });
            } else {
                tested.push(outcome);
            }
        }
        const classifier = createClassifier(examples);
        return tested.map(({ label, element }) => ({
            label,
            element: element && { ...element, ...classifier.classify(element.features) },
        }));
    });
}

function createAirTimeRow(outcomes: JumpOutcome[]): ReportRow {
    const errorsMs = outcomes.flatMap(({ label, element }) => {
        const flightTimeMs = element?.measurements.jump.flightTimeMs;
        return flightTimeMs === undefined
            ? []
            : [Math.abs(flightTimeMs - (label.endMs - label.startMs))];
    });
    const errorMs = getPercentile(errorsMs, 50);
    return {
        measure: 'Air time, median error',
        value: `${Math.round(errorMs)} ms`,
        target: '≤ 40 ms',
        isMet: errorMs <= 40,
    };
}

/** Clips of jumps whose flights `labels.csv` lists. */
export function evaluateJumps(directory: string): { rows: ReportRow[]; outcomes: Outcome[] } {
    if (!existsSync(directory)) return { rows: [], outcomes: [] };
    const outcomes = analyzeClips(directory);
    const found = outcomes.filter(
        ({ element, isAlone }) => element?.features.values.jump && isAlone,
    );
    const typed = outcomes.filter(({ label }) => label.techniqueId);
    const personalized = classifyWithExamples(typed);
    const rows = [
        createShareRow('Jumps found, one attempt each', found.length, outcomes.length, 98),
        createShareRow('Jump type, no examples', typed.filter(isCorrect).length, typed.length, 90),
        createShareRow(
            'Jump type, three examples a type',
            personalized.filter(isCorrect).length,
            personalized.length,
            95,
        ),
        createAirTimeRow(found),
    ];
    return { rows, outcomes: typed };
}
