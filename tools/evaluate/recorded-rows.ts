import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { getRollDeg } from '@/motion/orientation/orientation-filter';
import { getAverage } from '@/motion/signals/list-statistics';

import { detectElements } from '../analyze/detect-elements';
import { computeEdgeAngles } from '../analyze/edge-angles';
import { readCsvFile } from '../csv/files';
import { parseFoot, parseRecording } from '../csv/recording';
import { parseTable } from '../csv/table';
import type { ReportRow } from './report';
import { getRootMeanSquare } from './statistics';

const ORIENTATION_COLUMNS = ['timestamp_ms', 'foot', 'q_w', 'q_x', 'q_y', 'q_z'] as const;

function listCsvFiles(directory: string): string[] {
    const names = existsSync(directory) ? readdirSync(directory).sort() : [];
    return names.filter((name) => name.endsWith('.csv')).map((name) => path.join(directory, name));
}

/** Recordings without any skating: every element in them is an error, also an unrecognized one. */
export function evaluateWalking(directory: string): ReportRow[] {
    const files = listCsvFiles(directory);
    if (files.length === 0) return [];
    const elements = files.flatMap((file) => detectElements(readCsvFile(file, parseRecording)));
    const value = `${elements.length} in ${files.length} recordings`;
    return [
        {
            measure: 'Attempts in walking, stairs and standing',
            value,
            target: '0',
            isMet: elements.length === 0,
        },
    ];
}

function parseReferenceRolls(text: string): Map<string, number> {
    return new Map(
        parseTable(text, ORIENTATION_COLUMNS, (row) => {
            const [w, x, y, z] = (['q_w', 'q_x', 'q_y', 'q_z'] as const).map(row.getNumber);
            const key = `${parseFoot(row)} ${row.getNumber('timestamp_ms')}`;
            return [key, getRollDeg({ w, x, y, z })] as const;
        }),
    );
}

function getRollErrorDeg(file: string): number {
    const referenceFile = path.join(path.dirname(file), 'orientation', path.basename(file));
    const referenceRollsDeg = readCsvFile(referenceFile, parseReferenceRolls);
    const rows = readCsvFile(file, parseRecording);
    const errorsDeg = computeEdgeAngles(rows).flatMap((edgeDeg, index) => {
        const { foot, frame } = rows[index];
        const referenceDeg = referenceRollsDeg.get(`${foot} ${frame.timestampMs}`);
        return referenceDeg === undefined ? [] : [edgeDeg - referenceDeg];
    });
    return getRootMeanSquare(errorsDeg);
}

/** Recordings with a reference orientation of the same name under `orientation/`. */
export function evaluateOrientation(directory: string): ReportRow[] {
    const errorsDeg = listCsvFiles(directory).map(getRollErrorDeg);
    if (errorsDeg.length === 0) return [];
    const meanDeg = getAverage(errorsDeg);
    const value = `${meanDeg.toFixed(2)}° (${errorsDeg.map((error) => error.toFixed(2)).join(', ')})`;
    return [
        { measure: 'Roll RMSE, mean of the trials', value, target: '≤ 1.0°', isMet: meanDeg <= 1 },
    ];
}
