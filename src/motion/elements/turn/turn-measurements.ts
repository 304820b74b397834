import type { MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { estimateSpeedMps } from '../../signals/skating-measures';
import { averageBoots, getMax, getMaxAbsolute, getMeanAbsolute } from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { findSkatingBoot, getLiftBalance } from '../free-foot';
import { getMeanYawRateDps } from '../rotation';
import { EDGE_WINDOW_MS } from './turn-geometry';

const MAX_EXIT_HOLD_MS = 1200;
const HOLD_STEP_MS = 3 * SLOW_STEP_MS;
/** Lift evidence above the first means that a foot is up, and below the second that it is down. */
const LIFTED_EVIDENCE = 0.8;
const LOWERED_EVIDENCE = 0.15;
/** A foot set down to catch the balance; gliding stays well below it. */
const TOUCH_DOWN_G = 2;
/** The skater should have stopped the rotation within this time after the cusp. */
const CHECK_MS = 700;

/** The exit ends when the free foot returns to the ice or either boot takes a shock. */
function measureExitHoldMs(signals: MotionSignals, coreEndMs: number): number {
    let hasFreeFoot = false;
    for (let heldMs = 0; heldMs < MAX_EXIT_HOLD_MS; heldMs += HOLD_STEP_MS) {
        const startMs = coreEndMs + heldMs;
        const endMs = startMs + HOLD_STEP_MS;
        const liftEvidence = Math.abs(getLiftBalance(signals, startMs, endMs));
        const hasShock = signals.boots.some(
            (boot) => getMax(boot.impactG, startMs, endMs) > TOUCH_DOWN_G,
        );
        const hasLowered = hasFreeFoot && liftEvidence < LOWERED_EVIDENCE;
        if (hasLowered || (heldMs > 0 && hasShock)) return heldMs;
        hasFreeFoot ||= liftEvidence > LIFTED_EVIDENCE;
    }
    return MAX_EXIT_HOLD_MS;
}

export function measureTurn(signals: MotionSignals, span: ElementSpan): Quantities {
    const { coreStartMs, coreEndMs } = span;
    const entryMs = coreStartMs - EDGE_WINDOW_MS;
    const exitMs = coreEndMs + EDGE_WINDOW_MS;
    const entryBoot = findSkatingBoot(signals, entryMs, coreStartMs);
    const exitBoot = findSkatingBoot(signals, coreEndMs, exitMs);
    const entryEdgeDeg = getMeanAbsolute(entryBoot.rollDeg, entryMs, coreStartMs);
    const exitEdgeDeg = getMeanAbsolute(exitBoot.rollDeg, coreEndMs, exitMs);
    const entryRateDps = getMeanYawRateDps(signals, entryMs - EDGE_WINDOW_MS, entryMs);
    const exitRateDps = getMeanYawRateDps(signals, coreEndMs, coreEndMs + CHECK_MS);
    return {
        exitHoldMs: measureExitHoldMs(signals, coreEndMs),
        edgeAngleDeg: (entryEdgeDeg + exitEdgeDeg) / 2,
        checkRotationDeg: Math.max(0, ((exitRateDps - entryRateDps) * CHECK_MS) / 1000),
        peakYawRateDps: averageBoots(signals, (boot) =>
            getMaxAbsolute(boot.yawRateDps, coreStartMs, coreEndMs),
        ),
        speedMps: estimateSpeedMps(
            entryBoot,
            entryMs - EDGE_WINDOW_MS / 2,
            coreStartMs - EDGE_WINDOW_MS / 2,
        ),
    };
}
