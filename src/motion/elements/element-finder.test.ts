import { DIRECTIONS } from '@/catalog/terms';

import { detectElements } from '../../../tools/analyze/detect-elements';
import type { RecordingRow } from '../../../tools/csv/recording';
import { IDEAL_SENSORS } from '../../../tools/simulator/sensors/conditions';
import {
    simulateActivity,
    simulateCircle,
    simulateElement,
    type ElementOptions,
} from '../../../tools/simulator/simulate-element';
import { createFrames, createRows } from '../../../test/support/motion';

const TECHNIQUE_IDS = [
    'edge_glide',
    'two_foot_turn',
    'three_turn',
    'mohawk',
    'two_foot_spin',
    'upright_spin',
] as const;

function detectAttempt(options: Omit<ElementOptions, 'seed'>) {
    const { rows, labels } = simulateElement({ seed: 1, level: 'intermediate', ...options });
    const elements = detectElements(rows);
    return { elements, element: elements[0], label: labels[0] };
}

describe.each(TECHNIQUE_IDS)('%s', (techniqueId) => {
    test.each(DIRECTIONS)('is one element when skated %s', (direction) => {
        expect(detectAttempt({ techniqueId, direction }).elements).toMatchObject([
            { techniqueId, direction },
        ]);
    });

    test('is found without vibration or impacts', () => {
        expect(detectAttempt({ techniqueId, sensors: IDEAL_SENSORS }).elements).toMatchObject([
            { techniqueId },
        ]);
    });
});

test.each([3, 12])('a spin of %i revolutions is counted within half of one', (revolutionCount) => {
    const { element } = detectAttempt({ techniqueId: 'upright_spin', revolutionCount });

    expect(element.measurements.spin.revolutionCount).toBeCloseTo(revolutionCount, 0);
});

test('a spin is emitted within a second of its end', () => {
    const { element, label } = detectAttempt({ techniqueId: 'two_foot_spin' });

    expect(element.emittedAtMs - label.endMs).toBeLessThan(1000);
});

test('a glide measures its lean', () => {
    const [element] = detectElements(simulateCircle({ seed: 1, leanDeg: 20, durationS: 6 }).rows);

    expect(Math.abs(element.measurements.glide.edgeAngleDeg - 20)).toBeLessThan(2);
});

test('a curve on two feet is no edge glide', () => {
    const frames = createFrames(9000, (timeMs) => ({ gyroZDps: timeMs > 3000 ? 40 : 0 }));

    expect(detectElements(createRows(frames))).toEqual([]);
});

test('a touch-down shortens the exit of a turn', () => {
    const { element } = detectAttempt({ techniqueId: 'three_turn', faultId: 'touch_down' });

    expect(element.measurements.turn.exitHoldMs).toBeLessThan(500);
});

test('an element is measured for the other families too', () => {
    const { element } = detectAttempt({ techniqueId: 'three_turn' });

    expect(element.measurements.spin.revolutionCount).toBeCloseTo(0.5, 0);
});

test('a step from backward to forward is not logged', () => {
    const { rows } = simulateActivity({ activityId: 'step_forward', seed: 1, level: 'advanced' });

    expect(detectElements(rows)).toEqual([]);
});

describe('walking', () => {
    const { rows } = simulateActivity({ activityId: 'walking', seed: 1 });

    function exchangeAxes({ frame, ...row }: RecordingRow): RecordingRow {
        const { accelXMg, accelYMg, accelZMg, gyroXDps, gyroYDps, gyroZDps } = frame;
        const accel = { accelXMg: accelYMg, accelYMg: accelZMg, accelZMg: accelXMg };
        const gyro = { gyroXDps: gyroYDps, gyroYDps: gyroZDps, gyroZDps: gyroXDps };
        return { ...row, frame: { ...frame, ...accel, ...gyro } };
    }

    test('gives no element', () => {
        expect(detectElements(rows)).toEqual([]);
    });

    test('gives no element with one sensor in arbitrary axes', () => {
        expect(
            detectElements(rows.filter(({ foot }) => foot === 'left').map(exchangeAxes)),
        ).toEqual([]);
    });
});
