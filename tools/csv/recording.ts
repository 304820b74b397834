import Papa from 'papaparse';

import { FEET, type Foot } from '@/catalog/terms';
import type { SensorFrame } from '@/motion/types';

import { CsvError, parseTable, type TableRow } from './table';

export interface RecordingRow {
    foot: Foot;
    frame: SensorFrame;
    arrivalMs: number;
}

const REQUIRED_COLUMNS = [
    'timestamp_ms',
    'foot',
    'accel_x_mg',
    'accel_y_mg',
    'accel_z_mg',
    'gyro_x_dps',
    'gyro_y_dps',
    'gyro_z_dps',
] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'arrival_ms'] as const;
type Column = (typeof COLUMNS)[number];

export function parseFoot(row: TableRow<'foot'>): Foot {
    const text = row.getText('foot');
    const foot = FEET.find((name) => name === text.toLowerCase());
    if (foot) return foot;
    throw new CsvError(`row ${row.rowNumber}: foot must be left or right, received "${text}"`);
}

function parseRow(row: TableRow<Column>): RecordingRow {
    const timestampMs = row.getNumber('timestamp_ms');
    return {
        foot: parseFoot(row),
        frame: {
            timestampMs,
            accelXMg: row.getNumber('accel_x_mg'),
            accelYMg: row.getNumber('accel_y_mg'),
            accelZMg: row.getNumber('accel_z_mg'),
            gyroXDps: row.getNumber('gyro_x_dps'),
            gyroYDps: row.getNumber('gyro_y_dps'),
            gyroZDps: row.getNumber('gyro_z_dps'),
        },
        arrivalMs: row.getText('arrival_ms') === '' ? timestampMs : row.getNumber('arrival_ms'),
    };
}

/** Throws a `CsvError` that names the row and the cause. */
export function parseRecording(text: string): RecordingRow[] {
    return parseTable<Column, RecordingRow>(text, REQUIRED_COLUMNS, parseRow);
}

function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10;
}

/** Rounds to the resolution of a sensor frame: 1 mg and 0.1 °/s. */
export function formatRecording(rows: RecordingRow[]): string {
    const data = rows.map(({ foot, frame, arrivalMs }) => [
        roundToTenth(frame.timestampMs),
        foot,
        ...[frame.accelXMg, frame.accelYMg, frame.accelZMg].map(Math.round),
        ...[frame.gyroXDps, frame.gyroYDps, frame.gyroZDps].map(roundToTenth),
        roundToTenth(arrivalMs),
    ]);
    return `${Papa.unparse({ fields: [...COLUMNS], data }, { newline: '\n' })}\n`;
}
