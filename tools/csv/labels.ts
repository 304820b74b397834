import { TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';

import { CsvError, normalizeName, parseTable, type TableRow } from './table';

const COLUMNS = ['file', 'start_ms', 'end_ms', 'label'] as const;

export interface LabelRow {
    /** Relative to the labels file. */
    file: string;
    startMs: number;
    endMs: number;
    label: string;
    /** Null for a label outside the catalog, such as `combination`. */
    techniqueId: TechniqueId | null;
}

function parseRow(row: TableRow<(typeof COLUMNS)[number]>): LabelRow {
    const file = row.getText('file');
    const startMs = row.getNumber('start_ms');
    const endMs = row.getNumber('end_ms');
    if (file === '') throw new CsvError(`row ${row.rowNumber}: file must not be empty`);
    if (endMs < startMs) {
        const cause = `end_ms must not be before start_ms ${startMs}, received ${endMs}`;
        throw new CsvError(`row ${row.rowNumber}: ${cause}`);
    }
    const label = normalizeName(row.getText('label'));
    const techniqueId = TECHNIQUE_IDS.find((id) => id === label) ?? null;
    return { file, startMs, endMs, label, techniqueId };
}

export function parseLabels(text: string): LabelRow[] {
    return parseTable(text, COLUMNS, parseRow);
}
