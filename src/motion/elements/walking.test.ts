import type { Foot } from '@/catalog/terms';

import { createBootBuffers, createMotionSignals } from '../signals/motion-signals';
import { SLOW_STEP_MS } from '../signals/signal';
import { isWalking } from './walking';

const END_MS = 16_000;
const SWING_MS = 600;

interface Gait {
    feet?: Foot[];
    strideIntervalMs?: number;
    tiltRateDps?: number;
    yawRateDps?: number;
}

/** Each foot swings once in each interval, the last time just before `END_MS`, and rests between. */
function createGait({
    feet = ['left', 'right'],
    strideIntervalMs = 1200,
    tiltRateDps = 300,
    yawRateDps = 30,
}: Gait) {
    const buffers = createBootBuffers();
    for (let timeMs = 0; timeMs <= END_MS; timeMs += SLOW_STEP_MS) {
        if ((END_MS - timeMs) % strideIntervalMs >= SWING_MS) continue;
        buffers.rotationDps[timeMs / SLOW_STEP_MS] = Math.hypot(tiltRateDps, yawRateDps);
        buffers.yawRateDps[timeMs / SLOW_STEP_MS] = yawRateDps;
    }
    const buffersByFoot = Object.fromEntries(feet.map((foot) => [foot, buffers]));
    return createMotionSignals(buffersByFoot, { startMs: 0, endMs: END_MS });
}

function isVetoed(gait: Gait, elementMs = 500): boolean {
    const startMs = END_MS - elementMs;
    const span = { startMs, endMs: END_MS, coreStartMs: startMs, coreEndMs: END_MS };
    return isWalking(createGait(gait), span);
}

test('strides that tilt both feet are walking', () => {
    expect(isVetoed({})).toBe(true);
});

test('slow strides between rests are walking', () => {
    expect(isVetoed({ tiltRateDps: 150, strideIntervalMs: 1800 })).toBe(true);
});

test('pushes that turn a foot as much as they tilt it are skating', () => {
    expect(isVetoed({ tiltRateDps: 200, yawRateDps: 200 })).toBe(false);
});

test('one swing of each foot may be a hop', () => {
    expect(isVetoed({ strideIntervalMs: END_MS })).toBe(false);
});

test('with one sensor, one swing is taken for a first stride', () => {
    expect(isVetoed({ strideIntervalMs: END_MS, feet: ['left'] })).toBe(true);
});

test('a long set survives an occasional swing of the free leg', () => {
    expect(isVetoed({ strideIntervalMs: 6000 }, 10_000)).toBe(false);
});
