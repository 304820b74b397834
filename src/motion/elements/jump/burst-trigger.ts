/**
 * The cheap first stage, run on every slow step. It finds bursts: times in which both boots rotate,
 * or both change their vertical velocity.
 */
import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS, type TimeRange } from '../../signals/signal';
import { getLatest } from '../../signals/statistics';
import { GRAVITY_MPS2 } from '../../units';

/** Both boots of the slowest waltz jump turn faster than this. */
const MIN_ROTATION_DPS = 200;
/** Only rates above this share of the peak belong to a rotation; its entry and exit are slower. */
const PEAK_RATE_SHARE = 0.45;
/** Above this peak rate the rotation alone times a burst, because swinging legs feign a fall. */
const FAST_ROTATION_DPS = 500;
/** Both boots of a 0.1 s hop gain 0.5 m/s of upward velocity, and then lose 1 m/s. */
const MIN_CHANGE_MPS = 0.22;
/** Forgets a change of velocity within about 100 ms, and with it any error of the vertical. */
const RETAINED_SHARE = 0.65;
/** A burst has ended after this long without activity. */
const SETTLE_MS = 200;

const MPS_PER_G_STEP = (GRAVITY_MPS2 * SLOW_STEP_MS) / 1000;

interface BurstTrigger {
    /** Returns each burst once, when it has ended. */
    update(): TimeRange | null;
    getOpenBurst(): TimeRange | null;
}

/** Returns a test, for each step, of whether `boot` has just been launched or is falling. */
function createVerticalMotionTest(boot: BootSignals): () => boolean {
    let changeMps = 0;
    return () => {
        changeMps = RETAINED_SHARE * changeMps + getLatest(boot.upwardAccelG) * MPS_PER_G_STEP;
        return changeMps > MIN_CHANGE_MPS || changeMps < -MIN_CHANGE_MPS;
    };
}

export function createBurstTrigger(signals: MotionSignals): BurstTrigger {
    const first = signals.boots[0];
    const last = signals.boots[signals.boots.length - 1];
    const testFirstBoot = createVerticalMotionTest(first);
    const testLastBoot = createVerticalMotionTest(last);
    let peakRateDps = 0;
    let burst: TimeRange | null = null;

    function update(): TimeRange | null {
        const isFirstMoving = testFirstBoot();
        const isLastMoving = testLastBoot();
        const isHopping = isFirstMoving && isLastMoving;
        const rateDps = Math.min(getLatest(first.rotationDps), getLatest(last.rotationDps));
        const isRotating = rateDps > MIN_ROTATION_DPS && rateDps > PEAK_RATE_SHARE * peakRateDps;
        if (!burst && !isRotating && !isHopping) return null;

        const nowMs = signals.endMs;
        burst ??= { startMs: nowMs, endMs: nowMs };
        if (isRotating && rateDps > peakRateDps) peakRateDps = rateDps;
        if (isRotating || (isHopping && peakRateDps < FAST_ROTATION_DPS)) burst.endMs = nowMs;
        if (nowMs - burst.endMs < SETTLE_MS) return null;

        const endedBurst = burst;
        burst = null;
        peakRateDps = 0;
        return endedBurst;
    }

    return { update, getOpenBurst: () => burst };
}
