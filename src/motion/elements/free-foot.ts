import type { BootSignals, MotionSignals } from '../signals/motion-signals';
import { getMean } from '../signals/statistics';

/** A blade on the ice is level within the first angle; a free foot hangs beyond the second. */
const LEVEL_PITCH_DEG = 3;
const HANGING_PITCH_DEG = 10;
/** Only a blade on the ice vibrates, but a looser strap alone can double a sensor's reading. */
const EQUAL_VIBRATION_RATIO = 1.8;
const FREE_VIBRATION_RATIO = 3.2;
/** A free foot is usually quiet in itself too, so a contrast between loud boots counts less. */
const QUIET_VIBRATION_G = 0.01;
const GLIDING_VIBRATION_G = 0.025;
const LOUD_EVIDENCE_LOSS = 0.55;
/** Sensor noise, added to both boots so that two quiet boots compare as equal. */
const VIBRATION_FLOOR_G = 0.005;

interface BootContact {
    pitchDeg: number;
    vibrationG: number;
}

/** 0 up to `start`, 1 from `end`, and linear between them. */
export function getRamp(value: number, start: number, end: number): number {
    return value <= start ? 0 : value >= end ? 1 : (value - start) / (end - start);
}

/**
 * Evidence from 0 to 1 that `boot` is off the ice while `other` is on it. Either sign is enough,
 * since a free foot may be held level and a sensor may filter vibration out.
 */
function getLiftEvidence(boot: BootContact, other: BootContact | undefined): number {
    const pitchDeg = Math.abs(boot.pitchDeg) - Math.abs(other?.pitchDeg ?? 0);
    const pitchEvidence = getRamp(pitchDeg, LEVEL_PITCH_DEG, HANGING_PITCH_DEG);
    if (!other || pitchDeg < -LEVEL_PITCH_DEG) return pitchEvidence;
    const ratio = (other.vibrationG + VIBRATION_FLOOR_G) / (boot.vibrationG + VIBRATION_FLOOR_G);
    const contrast = getRamp(ratio, EQUAL_VIBRATION_RATIO, FREE_VIBRATION_RATIO);
    const loudness = getRamp(boot.vibrationG, QUIET_VIBRATION_G, GLIDING_VIBRATION_G);
    return Math.max(pitchEvidence, contrast * (1 - LOUD_EVIDENCE_LOSS * loudness));
}

function getContact(boot: BootSignals, startMs: number, endMs: number): BootContact {
    return {
        pitchDeg: getMean(boot.pitchDeg, startMs, endMs),
        vibrationG: getMean(boot.vibrationG, startMs, endMs),
    };
}

/** From -1 (the first of `signals.boots` is the free foot) to 1 (the second is); 0 on two feet. */
export function getLiftBalance(signals: MotionSignals, startMs: number, endMs: number): number {
    const [first, second] = signals.boots.map((boot) => getContact(boot, startMs, endMs));
    const firstEvidence = getLiftEvidence(first, second);
    return second ? getLiftEvidence(second, first) - firstEvidence : -firstEvidence;
}

/** The boot that carries the skater over the window, or the only boot with a sensor. */
export function findSkatingBoot(
    signals: MotionSignals,
    startMs: number,
    endMs: number,
): BootSignals {
    const { boots } = signals;
    return boots.length === 2 && getLiftBalance(signals, startMs, endMs) < 0 ? boots[1] : boots[0];
}
