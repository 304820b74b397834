import type { ChoreographyContext } from '../choreography';
import { FAULT_OSCILLATION_DEG, type FaultId } from '../faults';
import { type Phase, sampleKeyframes } from '../model/phase';
import { getSmoothStep } from '../model/physics';

export const SPIN_FAULT_IDS: readonly FaultId[] = ['wobble', 'rocking', 'stalling', 'slow_spin'];
const SLOW_SPIN_SCALE = 0.7;
/** Just over the two revolutions that separate a spin from a turn. */
const MIN_REVOLUTION_COUNT = 2.15;
/** Share of the peak rate that a stalling spin loses by its end. */
const STALLING_DECAY = 0.8;
const RATE_KEYFRAME_COUNT = 24;
const SPIN_BLEND_S = 0.3;

interface Rotation {
    revolutionCount: number;
    peakDps: number;
    /** Share of the peak rate with which the spin starts, before the limbs are drawn in. */
    initialShare: number;
}

/** The channels of the sustained rotation. `entryDeg` was already turned before it. */
export function createSpinPhase(
    context: ChoreographyContext,
    rotation: Rotation,
    entryDeg: number,
) {
    const { vary, faultId } = context;
    const rateScale = faultId === 'slow_spin' ? SLOW_SPIN_SCALE : 1;
    const revolutionCount =
        context.revolutionCount ??
        Math.max(MIN_REVOLUTION_COUNT, rateScale * rotation.revolutionCount);
    const usualDecay = vary.byLevel([0.1, 0.3], [0.05, 0.2]);
    const isStalling = faultId === 'stalling';
    const initialShare = isStalling ? 1 : rotation.initialShare;
    const shares = sampleKeyframes(
        RATE_KEYFRAME_COUNT,
        (progress) =>
            (initialShare + (1 - initialShare) * getSmoothStep(progress, 0.5)) *
            (1 - (isStalling ? STALLING_DECAY * progress : usualDecay * progress ** 2)),
    );
    const shareSum = shares.reduce((sum, share) => sum + share);
    const totalDeg = 360 * revolutionCount - entryDeg;
    const meanDps = (rateScale * rotation.peakDps * shareSum) / RATE_KEYFRAME_COUNT;
    const getOscillation = (id: FaultId) =>
        sampleKeyframes(8, (progress) =>
            faultId === id && progress < 1 ? FAULT_OSCILLATION_DEG : 0,
        );
    const phase: Phase = {
        name: 'spin',
        durationS: totalDeg / meanDps,
        blendS: SPIN_BLEND_S,
        turnDeg: shares.map((share) => (totalDeg * share) / shareSum),
        wobbleDeg: getOscillation('wobble'),
        rockingDeg: getOscillation('rocking'),
    };
    return { phase, revolutionCount };
}
