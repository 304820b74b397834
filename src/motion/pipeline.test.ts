import fc from 'fast-check';

import {
    createFrame,
    createFrames,
    createRows,
    delayRows,
    mapTimestamps,
} from '../../test/support/motion';
import { detectElements } from '../../tools/analyze/detect-elements';
import type { RecordingRow } from '../../tools/csv/recording';
import { IDEAL_SENSORS } from '../../tools/simulator/sensors/conditions';
import { simulateElement } from '../../tools/simulator/simulate-element';
import { createMotionPipeline } from './pipeline';
import type { DetectedElement } from './types';

const HOUR_MS = 3_600_000;

/** A mohawk is told from other turns by the lag between the feet, so it needs aligned clocks. */
const {
    rows: ROWS,
    labels: [LABEL],
} = simulateElement({
    techniqueId: 'mohawk',
    seed: 1,
    level: 'intermediate',
    sensors: IDEAL_SENSORS,
});
const RECORDING_MS = ROWS[ROWS.length - 1].arrivalMs + 10 - ROWS[0].arrivalMs;
const [STEADY] = detectElements(ROWS);
const MIDDLE_MS = (LABEL.startMs + LABEL.endMs) / 2;

function summarize(elements: DetectedElement[]) {
    return elements.map(({ techniqueId, sensorCount, durationMs }) => ({
        techniqueId,
        sensorCount,
        hasSteadyDuration: Math.abs(durationMs - STEADY.durationMs) <= 80,
    }));
}

const ONE_MOHAWK = { techniqueId: 'mohawk', sensorCount: 2, hasSteadyDuration: true };

function withholdRows(rows: RecordingRow[], isWithheld: (row: RecordingRow) => boolean) {
    const releaseMs = Math.max(...rows.filter(isWithheld).map((row) => row.arrivalMs));
    return rows
        .map((row) => (isWithheld(row) ? { ...row, arrivalMs: releaseMs } : row))
        .sort((a, b) => a.arrivalMs - b.arrivalMs || a.foot.localeCompare(b.foot));
}

function isNearMiddle({ arrivalMs }: RecordingRow): boolean {
    return Math.abs(arrivalMs - MIDDLE_MS) < 1500;
}

describe('delivery', () => {
    test('an element is placed on the arrival clock', () => {
        const epochMs = 1_800_000_000_000;

        const [element] = detectElements(
            ROWS.map((row) => ({ ...row, arrivalMs: row.arrivalMs + epochMs })),
        );

        expect(element.startMs - epochMs).toBe(STEADY.startMs);
    });

    test('3 s of frames delivered in one tick give the same element', () => {
        const [element] = detectElements(withholdRows(ROWS, isNearMiddle));

        expect(element).toEqual({ ...STEADY, emittedAtMs: element.emittedAtMs });
    });

    test('3 s withheld from one foot give the same element', () => {
        const rows = withholdRows(ROWS, (row) => row.foot === 'right' && isNearMiddle(row));

        expect(summarize(detectElements(rows))).toEqual([ONE_MOHAWK]);
    });

    test('every frame sent twice gives one element', () => {
        expect(detectElements(ROWS.flatMap((row) => [row, row]))).toEqual([STEADY]);
    });

    test('adjacent frames swapped give one element', () => {
        const rows = ROWS.map((row, index) => {
            const partner = ROWS[index % 8 < 4 ? index ^ 2 : index] ?? row;
            return { ...partner, arrivalMs: row.arrivalMs };
        });

        expect(summarize(detectElements(rows))).toEqual([ONE_MOHAWK]);
    });

    test('losing every second frame of one foot keeps the technique and the duration', () => {
        const rows = ROWS.filter(
            ({ foot, frame }) => foot === 'left' || frame.timestampMs % 20 === 0,
        );

        expect(summarize(detectElements(rows))).toEqual([ONE_MOHAWK]);
    });

    test('an outlier timestamp and 35 replayed frames change nothing', () => {
        const rows = delayRows(ROWS, HOUR_MS);
        const index = rows.findIndex(({ arrivalMs }) => arrivalMs > HOUR_MS + MIDDLE_MS);
        const { arrivalMs } = rows[index];
        const replayed = rows.slice(index - 70, index).filter(({ foot }) => foot === 'left');
        const inserted = [{ foot: 'left' as const, frame: createFrame(12) }, ...replayed];

        const elements = detectElements(
            rows.toSpliced(index, 0, ...inserted.map((row) => ({ ...row, arrivalMs }))),
        );

        expect(elements).toEqual(detectElements(rows));
    });
});

describe('sensor clocks', () => {
    test('offsets of 5 s and 3 h with 100 ppm of drift give one element after an hour', () => {
        const restRows = createRows(createFrames(HOUR_MS).filter((_, index) => index % 10 === 0));
        const rows = [...restRows, ...delayRows(ROWS, HOUR_MS)];
        const leftShifted = mapTimestamps(rows, 'left', (ms) => Math.round(5000 + ms * 1.0001));
        const shifted = mapTimestamps(leftShifted, 'right', (ms) =>
            Math.round(3 * HOUR_MS + ms * 0.9999),
        );

        expect(summarize(detectElements(shifted))).toEqual([ONE_MOHAWK]);
    });

    test('a uint32 wrap in the middle of an element changes nothing', () => {
        const rows = mapTimestamps(
            ROWS,
            'left',
            (ms) => (ms - Math.round(MIDDLE_MS) + 2 ** 32) % 2 ** 32,
        );

        expect(detectElements(rows)).toEqual([STEADY]);
    });

    test('detection resumes after a sensor clock falls from 600000 to 0', () => {
        const twice = [...ROWS, ...delayRows(ROWS, RECORDING_MS)];
        const rows = mapTimestamps(twice, 'left', (ms) =>
            ms < RECORDING_MS ? 600_000 + ms : ms - RECORDING_MS,
        );

        expect(summarize(detectElements(rows))).toEqual([ONE_MOHAWK, ONE_MOHAWK]);
    });

    test.each([-HOUR_MS, HOUR_MS])(
        'detection resumes after the phone clock is set by %i ms',
        (changeMs) => {
            const later = delayRows(ROWS, RECORDING_MS).map((row) => ({
                ...row,
                arrivalMs: row.arrivalMs + changeMs,
            }));

            const elements = detectElements([...ROWS, ...later]);

            expect(summarize(elements)).toEqual([ONE_MOHAWK, ONE_MOHAWK]);
        },
    );
});

describe('gaps and sensors', () => {
    const spin = simulateElement({
        techniqueId: 'two_foot_spin',
        seed: 2,
        level: 'beginner',
        revolutionCount: 8,
        sensors: IDEAL_SENSORS,
    });
    const spinMiddleMs = (spin.labels[0].startMs + spin.labels[0].endMs) / 2;

    test.each([
        [150, 1],
        [300, 2],
    ])('%i ms without frames leave a spin in %i parts', (gapMs, partCount) => {
        const rows = spin.rows.filter(
            ({ arrivalMs }) => Math.abs(arrivalMs - spinMiddleMs) >= gapMs / 2,
        );

        expect(detectElements(rows)).toHaveLength(partCount);
    });

    test('one sensor is enough', () => {
        const elements = detectElements(spin.rows.filter(({ foot }) => foot === 'right'));

        expect(elements).toMatchObject([{ techniqueId: 'two_foot_spin', sensorCount: 1 }]);
    });

    test('a sensor that drops out and returns is used whenever it sends', () => {
        const leftOnly = ROWS.filter(({ foot }) => foot === 'left');
        const rows = [
            ...ROWS,
            ...delayRows(leftOnly, RECORDING_MS),
            ...delayRows(ROWS, 2 * RECORDING_MS),
        ];

        expect(detectElements(rows).map(({ sensorCount }) => sensorCount)).toEqual([2, 1, 2]);
    });

    test('an element that a flush emits is not emitted again', () => {
        const elements: DetectedElement[] = [];
        const pipeline = createMotionPipeline({ onElement: (element) => elements.push(element) });

        for (const { foot, frame, arrivalMs } of ROWS) {
            pipeline.pushFrame(foot, frame, arrivalMs);
            if (arrivalMs >= LABEL.endMs) pipeline.flush();
        }

        expect(elements.map(({ techniqueId }) => techniqueId)).toEqual(['mohawk']);
    });
});

test('standing still gives no element', () => {
    expect(detectElements(createRows(createFrames(10_000)))).toEqual([]);
});

test('arbitrary readings give only elements that survive a JSON round trip', () => {
    const reading = fc.integer({ min: -32_768, max: 32_767 });
    const stretch = fc.record({
        frameCount: fc.integer({ min: 1, max: 250 }),
        values: fc.tuple(reading, reading, reading, reading, reading, reading),
        scale: fc.constantFrom(0, 0.01, 0.1, 1),
    });
    const property = fc.property(
        fc.array(stretch, { minLength: 5, maxLength: 12 }),
        (stretches) => {
            const readings = stretches.flatMap(({ frameCount, values, scale }) =>
                Array<number[]>(frameCount).fill(values.map((value) => value * scale)),
            );
            const frames = readings.map(([accelXMg, accelYMg, accelZMg, x, y, z], index) =>
                createFrame(10 * index, {
                    accelXMg,
                    accelYMg,
                    accelZMg,
                    gyroXDps: x / 10,
                    gyroYDps: y / 10,
                    gyroZDps: z / 10,
                }),
            );
            const elements = detectElements(createRows(frames)).map((element) => ({
                ...element,
                sampleBlocks: [],
            }));

            expect(JSON.parse(JSON.stringify(elements))).toEqual(elements);
        },
    );

    fc.assert(property, { seed: 1, numRuns: 25 });
});
