/** The kernel is negligible beyond this many standard deviations. */
const KERNEL_RADIUS_SIGMAS = 3;

/**
 * Gaussian smoothing with a standard deviation of `sigma` samples. The series is extended by point
 * reflection at both ends, so that a steady ramp stays unchanged up to its first and last sample.
 */
export function smoothSeries(values: number[], sigma: number): number[] {
    const lastIndex = values.length - 1;
    const radius = Math.min(Math.ceil(KERNEL_RADIUS_SIGMAS * sigma), lastIndex);
    const getValue = (index: number) => {
        if (index < 0) return 2 * values[0] - values[-index];
        if (index > lastIndex) return 2 * values[lastIndex] - values[2 * lastIndex - index];
        return values[index];
    };
    const kernel = Array.from({ length: 2 * radius + 1 }, (_, tap) =>
        Math.exp(-0.5 * ((tap - radius) / sigma) ** 2),
    );
    const kernelSum = kernel.reduce((sum, weight) => sum + weight);
    return values.map(
        (_, index) =>
            kernel.reduce((sum, weight, tap) => sum + weight * getValue(index + tap - radius), 0) /
            kernelSum,
    );
}

/** Applies `smoothSeries` to each column of `rows`. */
export function smoothRows(rows: number[][], sigma: number): number[][] {
    const columns = rows[0].map((_, column) =>
        smoothSeries(
            rows.map((row) => row[column]),
            sigma,
        ),
    );
    return rows.map((_, index) => columns.map((column) => column[index]));
}

/** Replaces each value by `select` (`Math.min` or `Math.max`) of those within `radius` samples. */
export function filterExtremes(
    values: number[],
    radius: number,
    select: (...window: number[]) => number,
): number[] {
    return values.map((_, index) =>
        select(...values.slice(Math.max(index - radius, 0), index + radius + 1)),
    );
}
