export interface ReportRow {
    measure: string;
    value: string;
    target: string;
    isMet: boolean;
    note?: string;
}

/** Pads the cells of each column to one width. */
export function formatTable(lines: string[][]): string {
    const widths = lines[0].map((_, column) =>
        Math.max(...lines.map((line) => line[column].length)),
    );
    const formatLine = (line: string[]) =>
        line
            .map((cell, column) => cell.padEnd(widths[column]))
            .join('  ')
            .trimEnd();
    return lines.map(formatLine).join('\n');
}

export function formatReport(title: string, rows: ReportRow[]): string {
    const lines = rows.map((row) => [
        row.measure,
        row.value,
        row.target,
        row.isMet ? 'met' : 'MISSED',
        row.note ?? '',
    ]);
    return `${formatTable([[title, 'Measured', 'Target', '', ''], ...lines])}\n`;
}

function formatShare(count: number, total: number): string {
    return `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

/** A row whose target is that at least `minPct` of `total` pass. */
export function createShareRow(
    measure: string,
    count: number,
    total: number,
    minPct: number,
): ReportRow {
    const isMet = total > 0 && 100 * count >= minPct * total;
    return { measure, value: formatShare(count, total), target: `≥ ${minPct}%`, isMet };
}
