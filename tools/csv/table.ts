import Papa from 'papaparse';

/** Input that cannot be read. The message names the row and the cause. */
export class CsvError extends Error {}

export interface TableRow<Column extends string> {
    /** Counted from 1, as an editor or a spreadsheet shows it. */
    rowNumber: number;
    /** The trimmed cell, or '' if the table has no such optional column. */
    getText(column: Column): string;
    getNumber(column: Column): number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MINUS_SIGN = '\u2212';
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Semicolon-separated exports write 1,5 for 1.5. Three decimals could be a thousands group. */
const DECIMAL_COMMA_PATTERN = /^[+-]?\d+,(\d{1,2}|\d{4,})$/;

export function normalizeName(cell: string): string {
    return cell
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_');
}

function isBlank(cells: string[]): boolean {
    return cells.every((cell) => cell.trim() === '');
}

/** The header is the first line that names `firstColumn`; a title may stand above it. */
function findHeader(text: string, firstColumn: string) {
    for (const delimiter of DELIMITERS) {
        const { data } = Papa.parse<string[]>(text, { delimiter, preview: 20 });
        const index = data.findIndex((row) => row.map(normalizeName).includes(firstColumn));
        if (index >= 0) return { delimiter, index, names: data[index].map(normalizeName) };
    }
    throw new CsvError(`row 1: expected a header with the column ${firstColumn}`);
}

function parseNumber(text: string, column: string, rowNumber: number): number {
    const decimal = DECIMAL_COMMA_PATTERN.test(text) ? text.replace(',', '.') : text;
    const value = DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
    if (Number.isFinite(value)) return value;
    throw new CsvError(`row ${rowNumber}: ${column} must be a number, received "${text}"`);
}

function checkHeader(names: string[], requiredColumns: readonly string[], rowNumber: number): void {
    for (const column of requiredColumns) {
        const count = names.filter((name) => name === column).length;
        if (count === 1) continue;
        const cause = count === 0 ? 'lacks' : 'repeats';
        throw new CsvError(`row ${rowNumber}: the header ${cause} the column ${column}`);
    }
}

/** Parses a CSV table by column name. Blank rows and unknown columns are ignored. */
export function parseTable<Column extends string, Row>(
    text: string,
    requiredColumns: readonly Column[],
    parseRow: (row: TableRow<Column>) => Row,
): Row[] {
    const cleanText = text.normalize('NFKC').replace(/\r\n?/g, '\n').replaceAll(MINUS_SIGN, '-');
    const { delimiter, index: headerIndex, names } = findHeader(cleanText, requiredColumns[0]);
    checkHeader(names, requiredColumns, headerIndex + 1);
    const fieldCount = names.findLastIndex((name) => name !== '') + 1;
    const { data } = Papa.parse<string[]>(cleanText, { delimiter });
    const rows: Row[] = [];
    for (let index = headerIndex + 1; index < data.length; index++) {
        const cells = data[index];
        if (isBlank(cells)) continue;
        const rowNumber = index + 1;
        if (cells.length < fieldCount || !isBlank(cells.slice(fieldCount))) {
            const cause = `expected ${fieldCount} fields, received ${cells.length}`;
            throw new CsvError(`row ${rowNumber}: ${cause}`);
        }
        const getText = (column: Column) => cells[names.indexOf(column)]?.trim() ?? '';
        const getNumber = (column: Column) => parseNumber(getText(column), column, rowNumber);
        rows.push(parseRow({ rowNumber, getText, getNumber }));
    }
    return rows;
}
