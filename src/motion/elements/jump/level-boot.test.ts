import { createBootBuffers, createMotionSignals } from '../../signals/motion-signals';
import { FAST_STEP_MS } from '../../signals/signal';
import { getChange } from '../../signals/statistics';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../../units';
import { getYawRateDps, levelBoot } from './level-boot';

const DURATION_MS = 2000;

/** A sensor that is pitched by `tiltDeg` and spins about the vertical at `yawRateDps`. */
function levelSpinningBoot(
    tiltDeg: number,
    yawRateDps: number,
    getForceG: (timeMs: number) => number,
) {
    const buffers = createBootBuffers();
    const upX = -Math.sin(tiltDeg * RADIANS_PER_DEGREE);
    const upZ = Math.cos(tiltDeg * RADIANS_PER_DEGREE);
    for (let index = 0; index <= DURATION_MS / FAST_STEP_MS; index++) {
        const forceG = getForceG(index * FAST_STEP_MS);
        buffers.accelXG[index] = forceG * upX;
        buffers.accelZG[index] = forceG * upZ;
        buffers.gyroXDps[index] = yawRateDps * upX;
        buffers.gyroZDps[index] = yawRateDps * upZ;
    }
    const signals = createMotionSignals({ left: buffers }, { startMs: 0, endMs: DURATION_MS });
    return levelBoot(signals.left, 0, DURATION_MS);
}

test.each([0, 45])('the yaw rate is about the vertical at a mounting tilt of %d°', (tiltDeg) => {
    const boot = levelSpinningBoot(tiltDeg, 1500, () => 1);

    expect(getYawRateDps(boot, 500, 1500)).toBeCloseTo(1500, 0);
});

test.each([0, 45])(
    '0.4 s of free fall loses g t of upward velocity at a tilt of %d°',
    (tiltDeg) => {
        const boot = levelSpinningBoot(tiltDeg, 1500, (timeMs) =>
            timeMs > 800 && timeMs <= 1200 ? 0 : 1,
        );

        expect(getChange(boot.climbMps, 800, 1200)).toBeCloseTo(-0.4 * GRAVITY_MPS2, 2);
    },
);
