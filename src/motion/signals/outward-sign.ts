import type { BootSignals, MotionSignals } from './motion-signals';

/** The sign of a yaw that turns the boot's toe out, and of a roll onto its inside edge. */
export function getOutwardSign(signals: MotionSignals, boot: BootSignals): number {
    return boot === signals.left ? 1 : -1;
}
