import { createFrames } from '../../../test/support/motion';
import type { Calibration, SensorFrame } from '../types';
import { RADIANS_PER_DEGREE } from '../units';
import { createToeLiftDetector } from './toe-lift';

const REST_MS = 1000;
const RATE_DPS = 50;

function detectLifts(getMovingValues: (angleRad: number) => Partial<SensorFrame>, angleDeg = 20) {
    const calibrations: Calibration[] = [];
    const detector = createToeLiftDetector((calibration) => calibrations.push(calibration));
    const frames = createFrames(REST_MS + (1000 * angleDeg) / RATE_DPS, (timeMs) =>
        timeMs < REST_MS
            ? {}
            : getMovingValues(((timeMs - REST_MS) / 1000) * RATE_DPS * RADIANS_PER_DEGREE),
    );
    frames.forEach(detector.pushFrame);
    return calibrations;
}

/** The sensor's x axis points to the toe if `sign` is 1, and to the heel if it is -1. */
function liftToe(sign: number) {
    return (angleRad: number) => ({
        gyroYDps: -sign * RATE_DPS,
        accelXMg: sign * 1000 * Math.sin(angleRad),
        accelZMg: 1000 * Math.cos(angleRad),
    });
}

test('a toe lift is reported once', () => {
    expect(detectLifts(liftToe(1))).toHaveLength(1);
});

test.each([1, -1])('a toe lift finds the toe along %i times the x axis', (sign) => {
    const [{ toeAxis }] = detectLifts(liftToe(sign));

    expect(toeAxis?.[0]).toBeCloseTo(sign);
});

test('a lift of 5° is ignored', () => {
    expect(detectLifts(liftToe(1), 5)).toEqual([]);
});

test('turning the foot on the floor is no lift', () => {
    expect(detectLifts(() => ({ gyroZDps: RATE_DPS }))).toEqual([]);
});
