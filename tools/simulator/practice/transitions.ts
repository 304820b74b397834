import type { ChoreographyContext, Movement } from '../choreography';
import {
    type FootKeyframes,
    mirrorPhase,
    NEUTRAL_BODY,
    NEUTRAL_FOOT,
    type Phase,
} from '../model/phase';
import { wrapDegrees } from '../model/physics';
import { lowerFreeFoot } from '../techniques/foot-positions';
import { createStrokes } from '../techniques/stroking';

/** Friction and drag on two feet. At 0.025 g it is half of the gentlest stop. */
const COASTING_MPS2 = 0.25;
/** One more would make the strokes a set. */
const MAX_PUSH_COUNT = 3;
const SPEED_GAIN_PER_PUSH_MPS = 0.75;
const SETTLE_S = 0.9;

/** What the previous phases leave to the next movement. */
export interface SkatingState {
    speedMps: number;
    /** The body's heading against the direction of travel: 0 forward, 180 backward. */
    yawDeg: number;
    liftsM: { left: number; right: number };
}

export function isAtRest(state: SkatingState): boolean {
    return state.speedMps === 0;
}

export function isTravellingBackward(state: SkatingState): boolean {
    return Math.abs(wrapDegrees(state.yawDeg)) > 90;
}

/** The first phase of a recording that starts in motion. */
export function createFlyingStart({ entryTravel, entrySpeedMps }: Movement): Phase {
    const turnDeg = entryTravel === 'backward' ? 180 : 0;
    return { name: 'glide', durationS: 0, speedMps: entrySpeedMps, turnDeg };
}

export function createGlide(durationS: number): Phase {
    return { name: 'glide', durationS };
}

/** Returns from any pose to a straight two-foot glide, or to standing. */
export function createSettling(state: SkatingState): Phase {
    const settleFoot = (liftM: number): FootKeyframes =>
        liftM > 0 ? { ...NEUTRAL_FOOT, ...lowerFreeFoot(), outM: NEUTRAL_FOOT.outM } : NEUTRAL_FOOT;
    const skewDeg = wrapDegrees(2 * state.yawDeg) / 2;
    return {
        name: isAtRest(state) ? 'stand' : 'glide',
        durationS: SETTLE_S,
        ...NEUTRAL_BODY,
        speedMps: state.speedMps,
        turnDeg: isAtRest(state) ? 0 : -skewDeg,
        left: settleFoot(state.liftsM.left),
        right: settleFoot(state.liftsM.right),
    };
}

/** Points the direction of travel of a skater at rest forward or backward. Nothing moves. */
export function createTravelChange(state: SkatingState, isBackward: boolean): Phase[] {
    const changeDeg = wrapDegrees(state.yawDeg - (isBackward ? 180 : 0));
    const travelTurnDeg = [0, changeDeg, 0];
    return Math.abs(changeDeg) < 1e-6 ? [] : [{ name: 'stand', durationS: 0.75, travelTurnDeg }];
}

/** Alternating half swizzles. */
function createBackwardPushes(
    { vary }: ChoreographyContext,
    pushCount: number,
    startMps: number,
    targetMps: number,
): Phase[] {
    const durationS = vary.byLevel([1, 1.4], [0.8, 1.1]);
    const edgeDeg = vary.byLevel([6, 12], [15, 25]);
    return Array.from({ length: pushCount }, (_, index) => {
        const speedMps = startMps + ((targetMps - startMps) * (index + 1)) / pushCount;
        const widthM = Math.min(0.3, 0.1 * speedMps * durationS);
        const push: Phase = {
            name: 'push',
            durationS,
            speedMps,
            right: { outM: [NEUTRAL_FOOT.outM + widthM, NEUTRAL_FOOT.outM], edgeDeg: [edgeDeg, 0] },
        };
        return index % 2 === 0 ? push : mirrorPhase(push);
    });
}

/** Coasts down or pushes up to the entry speed, without enough pushes to make a set. */
export function createSpeedChange(
    context: ChoreographyContext,
    state: SkatingState,
    { entrySpeedMps: targetMps, startsWithPush }: Movement,
): Phase[] {
    const gainMps = targetMps - state.speedMps;
    if (gainMps === 0) {
        return [];
    }
    if (gainMps < 0) {
        const durationS = Math.max(0.5, -gainMps / COASTING_MPS2);
        const curveDps = Math.min(1, targetMps) * context.vary.between(-8, 8);
        return [
            { name: 'glide', durationS, speedMps: targetMps, curveDps: [curveDps, curveDps, 0] },
        ];
    }
    const maxPushCount = startsWithPush ? MAX_PUSH_COUNT - 1 : MAX_PUSH_COUNT;
    const pushCount = Math.min(maxPushCount, Math.ceil(gainMps / SPEED_GAIN_PER_PUSH_MPS));
    if (isTravellingBackward(state)) {
        return createBackwardPushes(context, pushCount, state.speedMps, targetMps);
    }
    return createStrokes(
        { ...context, repetitionCount: pushCount },
        state.speedMps,
        targetMps,
    ).flat();
}
