/** The cheap first stage, run on every slow step: it finds the moments at which a jump is possible. */
import type { MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS, type TimeRange } from '../../signals/signal';
import { getLatest } from '../../signals/statistics';
import { GRAVITY_MPS2 } from '../../units';

/** Both boots of the slowest waltz jump turn faster than this. */
const MIN_ROTATION_DPS = 200;
/** Only rates above this share of the peak belong to a rotation; its entry and exit are slower. */
const PEAK_RATE_SHARE = 0.45;
/** Above this peak rate the rotation alone times a burst, because swinging legs feign a fall. */
const FAST_ROTATION_DPS = 500;
/** Both boots of a 0.1 s hop lose up to 1 m/s of upward velocity. */
const MIN_FALL_MPS = 0.35;
/** Discounts the slow fall that an error of the vertical or of the sensor's scale feigns. */
const FALL_DISCOUNT_G = 0.2;
/** A burst has ended after this long without rotation or fall. */
const SETTLE_MS = 200;

const MPS_PER_G_STEP = (GRAVITY_MPS2 * SLOW_STEP_MS) / 1000;

export interface BurstTrigger {
    /** Returns each burst once, when it has ended. A burst is a time in which both boots rotate or fall. */
    update(): TimeRange | null;
    getOpenBurst(): TimeRange | null;
}

/** Adds one step to a boot's loss of upward velocity, which fades once the boot is supported. */
function accumulateFallMps(fallMps: number, upwardAccelG: number): number {
    const lossMps = -(upwardAccelG + FALL_DISCOUNT_G) * MPS_PER_G_STEP;
    return lossMps > 0 ? fallMps + lossMps : fallMps / 2;
}

export function createBurstTrigger(signals: MotionSignals): BurstTrigger {
    const first = signals.boots[0];
    const last = signals.boots[signals.boots.length - 1];
    let firstFallMps = 0;
    let lastFallMps = 0;
    let peakRateDps = 0;
    let burst: TimeRange | null = null;

    function update(): TimeRange | null {
        firstFallMps = accumulateFallMps(firstFallMps, getLatest(first.upwardAccelG));
        lastFallMps = accumulateFallMps(lastFallMps, getLatest(last.upwardAccelG));
        const isFalling = firstFallMps > MIN_FALL_MPS && lastFallMps > MIN_FALL_MPS;
        const rateDps = Math.min(getLatest(first.rotationDps), getLatest(last.rotationDps));
        const isRotating = rateDps > MIN_ROTATION_DPS && rateDps > PEAK_RATE_SHARE * peakRateDps;
        if (!burst && !isRotating && !isFalling) return null;

        const nowMs = signals.endMs;
        burst ??= { startMs: nowMs, endMs: nowMs };
        if (isRotating && rateDps > peakRateDps) peakRateDps = rateDps;
        if (isRotating || (isFalling && peakRateDps < FAST_ROTATION_DPS)) burst.endMs = nowMs;
        if (nowMs - burst.endMs < SETTLE_MS) return null;

        const endedBurst = burst;
        burst = null;
        peakRateDps = 0;
        return endedBurst;
    }

    return { update, getOpenBurst: () => burst };
}
