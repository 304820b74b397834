import path from 'node:path';

import type { DetectedElement, PersonalExample } from '@/motion/types';

import { readCsvFile } from '../csv/files';
import { parseLabels } from '../csv/labels';
import { parseRecording } from '../csv/recording';
import { detectElements } from './detect-elements';
import { findMostOverlapping, getElementRange } from './overlap';

/** Takes the element at each labelled span as an example, as a relabel in the app would. */
export function loadExamples(
    labelsPath: string,
    onSkipped: (message: string) => void,
): PersonalExample[] {
    const elementsByFile = new Map<string, DetectedElement[]>();

    function getElements(file: string): DetectedElement[] {
        const filePath = path.isAbsolute(file) ? file : path.join(path.dirname(labelsPath), file);
        const elements =
            elementsByFile.get(filePath) ?? detectElements(readCsvFile(filePath, parseRecording));
        elementsByFile.set(filePath, elements);
        return elements;
    }

    return readCsvFile(labelsPath, parseLabels).flatMap((row) => {
        const prefix = `${labelsPath}: skipped ${row.file} at ${row.startMs} ms`;
        if (!row.techniqueId) {
            onSkipped(`${prefix}: label "${row.label}" is not in the catalog`);
            return [];
        }
        const element = findMostOverlapping(getElements(row.file), row, getElementRange);
        if (!element) onSkipped(`${prefix}: no element was detected there`);
        return element ? [{ techniqueId: row.techniqueId, features: element.features }] : [];
    });
}
