import { createFrames } from '../../test/support/motion';
import { createBootTracker, type BootTrackerOptions } from './boot-tracker';
import { SLOW_STEP_MS } from './signals/signal';
import type { Calibration, SensorFrame } from './types';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from './units';

const TILT_RAD = 30 * RADIANS_PER_DEGREE;
/** At rest on the laces, pitched towards the toe. */
const TILTED = { accelXMg: -1000 * Math.sin(TILT_RAD), accelZMg: 1000 * Math.cos(TILT_RAD) };

function track(frames: SensorFrame[], options: Partial<BootTrackerOptions> = {}) {
    const calibrations: Calibration[] = [];
    let stepMs = 0;
    const tracker = createBootTracker({
        correctsMounting: true,
        onStillness: (calibration) => calibrations.push(calibration),
        onStep: (timeMs) => (stepMs = timeMs),
        ...options,
    });
    frames.forEach((frame, index) => tracker.pushFrame(frame, frame.timestampMs, index === 0));
    const readLatest = (channel: 'rollDeg' | 'pitchDeg' | 'yawRateDps' | 'forceXG') =>
        tracker.buffers[channel][(stepMs / SLOW_STEP_MS) % tracker.buffers[channel].length];
    return { tracker, calibrations, readLatest };
}

/** Swings the heading, so that the boot counts as skating while its force stays constant. */
function swingHeading(timeMs: number): Partial<SensorFrame> {
    return { gyroZDps: timeMs % 2000 < 1000 ? 40 : -40 };
}

describe('calibration', () => {
    test('stillness removes the tilt of the mounting', () => {
        const { readLatest } = track(createFrames(2500, () => TILTED));

        expect(readLatest('pitchDeg')).toBeCloseTo(0, 1);
    });

    test('stillness removes the gyroscope bias', () => {
        const { readLatest } = track(createFrames(2500, () => ({ gyroZDps: 2 })));

        expect(readLatest('yawRateDps')).toBeCloseTo(0);
    });

    test('long stillness calibrates once', () => {
        expect(track(createFrames(10_000)).calibrations).toHaveLength(1);
    });

    test('a restart calibrates again', () => {
        const frames = createFrames(5000);
        const { tracker, calibrations } = track(frames.slice(0, 250));

        tracker.restartCalibration();
        frames.slice(250).forEach((frame) => tracker.pushFrame(frame, frame.timestampMs, false));

        expect(calibrations).toHaveLength(2);
    });

    test('a slow curve is not taken for stillness', () => {
        expect(track(createFrames(5000, () => ({ gyroZDps: 10 }))).calibrations).toEqual([]);
    });

    test('stillness keeps the toe axis of the stored calibration', () => {
        const calibration: Calibration = {
            upAxis: [0, 0, 1],
            toeAxis: [-1, 0, 0],
            gyroBiasDps: [0, 0, 0],
        };

        const { calibrations } = track(createFrames(2500), { calibration });

        expect(calibrations[0].toeAxis).toEqual([-1, 0, 0]);
    });

    test('the stored calibration applies from the first frame', () => {
        const upAxis: Calibration['upAxis'] = [TILTED.accelXMg / 1000, 0, TILTED.accelZMg / 1000];

        const { readLatest } = track(
            createFrames(300, () => TILTED),
            { calibration: { upAxis, toeAxis: null, gyroBiasDps: [0, 0, 0] } },
        );

        expect(readLatest('forceXG')).toBeCloseTo(0);
    });

    test('skating corrects a calibration that was taken with tilted boots', () => {
        const frames = createFrames(30_000, (timeMs) =>
            timeMs < 2500 ? TILTED : swingHeading(timeMs),
        );

        expect(track(frames).readLatest('forceXG')).toBeCloseTo(0);
    });

    test('a free foot that hangs most of the time leaves the calibration alone', () => {
        const frames = createFrames(60_000, (timeMs) => {
            const isHanging = timeMs % 5000 < 3000;
            return timeMs < 2500 ? {} : { ...swingHeading(timeMs), ...(isHanging ? TILTED : {}) };
        });

        expect(track(frames).readLatest('forceXG')).toBeCloseTo(0);
    });
});

describe('orientation', () => {
    const LEAN_DEG = 20;
    const SPEED_MPS = 4;

    /** Glides straight for 3 s, leans left within 1 s, then holds the circle. */
    function skateCircle(timeMs: number): Partial<SensorFrame> {
        const isLeaning = timeMs >= 3000 && timeMs < 4000;
        const leanRad = Math.min(1, Math.max(0, timeMs / 1000 - 3)) * LEAN_DEG * RADIANS_PER_DEGREE;
        const yawRateDps = (GRAVITY_MPS2 * Math.tan(leanRad)) / SPEED_MPS / RADIANS_PER_DEGREE;
        return {
            accelZMg: 1000 / Math.cos(leanRad),
            gyroXDps: isLeaning ? -LEAN_DEG : 0,
            gyroYDps: -yawRateDps * Math.sin(leanRad),
            gyroZDps: yawRateDps * Math.cos(leanRad),
        };
    }

    test('the edge angle holds on a long circle, where the accelerometer shows no tilt', () => {
        const { readLatest } = track(createFrames(24_000, skateCircle));

        expect(Math.abs(readLatest('rollDeg') + LEAN_DEG)).toBeLessThan(1);
    });

    test('a gyroscope bias that was never calibrated does not build up', () => {
        const frames = createFrames(60_000, (timeMs) => ({
            gyroXDps: 1.5,
            accelZMg: timeMs % 20 ? 1200 : 800,
        }));

        expect(Math.abs(track(frames).readLatest('rollDeg'))).toBeLessThan(0.5);
    });
});
