/** The take-offs from an edge alone, without a toe pick. */
import type { Variation } from '../skater';
import { type FootPosition, SKATING_FOOT } from '../techniques/foot-positions';
import { getStrideLeg } from './flight';
import type { JumpStyle } from './jump-style';
import { chainLeg, getFreeLeg, interpolateLeg } from './leg-positions';
import { buildPivot, buildTakeoffEdge, CARVING_BITE, type Takeoff } from './takeoff-phases';

const MAX_CROSSED_LIFT_M = 0.08;

/** A blade that hooks round with the body, and rolls up to its toe pick as it leaves. */
function buildHook(vary: Variation) {
    const toeRollDeg = vary.between(5, 38);
    const bite = vary.between(0.55, 0.95);
    return {
        tracking: [0, 0, 0, 0],
        bite: [bite, bite, bite, bite],
        pitchDeg: [0, 0, 0.3 * toeRollDeg, toeRollDeg],
    };
}

/** Waltz jump and axel: from LFO, as the right leg swings through from behind. */
export const buildForwardTakeoff: Takeoff = (style, vary) => {
    const { extension } = style;
    const swingEnd =
        style.revolutionCount > 1
            ? getFreeLeg('knee', extension)
            : getStrideLeg(0.5, style.preRotationDeg, style);
    return [
        ...buildTakeoffEdge(style, {
            edge: 'LFO',
            curveDps: style.curveDps,
            heldLeg: getFreeLeg('trailing', extension),
            bentLeg: getFreeLeg('behind', extension * vary.between(0.7, 1.1)),
        }),
        {
            ...buildPivot(style, vary, style.tempo * vary.between(0.3, 0.42)),
            edges: ['LFO'],
            left: buildHook(vary),
            right: chainLeg(getFreeLeg('trailing', extension), getFreeLeg('passing', 1), swingEnd),
        },
    ];
};

/** The right leg at the bottom of the knee bend, and then in each third of the push. */
function drawSalchowSwing({ extension }: JumpStyle, vary: Variation): FootPosition[] {
    const wideSwing = [
        getFreeLeg('diagonal', extension),
        getFreeLeg('side', extension),
        getFreeLeg('front', 0.55 * extension),
        getFreeLeg('knee', extension),
    ];
    const trailing = getFreeLeg('trailing', extension);
    const hangingToeDeg = vary.between(5, 25);
    const narrowSwing = [
        trailing,
        {
            ...trailing,
            forwardM: 0.6 * trailing.forwardM,
            pitchDeg: trailing.pitchDeg + hangingToeDeg,
        },
        { ...getFreeLeg('passing', 1), pitchDeg: hangingToeDeg },
        getFreeLeg('knee', 0.3),
    ];
    const smallSwing = wideSwing.map((leg) => interpolateLeg(trailing, leg, 0.35));
    return vary.choose([wideSwing, wideSwing, narrowSwing, smallSwing]);
}

/** From LBI, as the right leg swings round: in a wide arc, or from behind and close by. */
export const buildSalchowTakeoff: Takeoff = (style, vary) => {
    const [bentLeg, ...swing] = drawSalchowSwing(style, vary);
    return [
        ...buildTakeoffEdge(style, {
            edge: 'LBI',
            curveDps: style.curveDps,
            heldLeg: getFreeLeg('trailing', style.extension),
            bentLeg,
        }),
        {
            ...buildPivot(style, vary, style.tempo * vary.between(0.34, 0.48)),
            edges: ['LBI'],
            left: buildHook(vary),
            right: chainLeg(...swing),
        },
    ];
};

/** From RBO, with the left foot crossed in front: on the ice for some skaters, above it for others. */
export const buildLoopTakeoff: Takeoff = (style, vary) => {
    // A rushed skater has no time to set the left blade down.
    const liftM = Math.max(
        style.tempo < 1 ? MAX_CROSSED_LIFT_M / 2 : 0,
        vary.between(-0.06, MAX_CROSSED_LIFT_M),
    );
    const crossed = {
        ...SKATING_FOOT,
        forwardM: vary.between(0.25, 0.38),
        outM: -0.03,
        liftM,
        pitchDeg: (liftM / MAX_CROSSED_LIFT_M) * style.toePointDeg,
    };
    return [
        ...buildTakeoffEdge(style, {
            edge: 'RBO',
            curveDps: style.curveDps,
            heldLeg: { ...crossed, outM: 0.08 },
            bentLeg: crossed,
        }),
        {
            ...buildPivot(style, vary, style.tempo * vary.between(0.3, 0.44)),
            edges: ['RBO'],
            left: {
                ...chainLeg(
                    crossed,
                    { ...crossed, liftM: liftM + 0.02 },
                    {
                        ...crossed,
                        forwardM: 0.16,
                        outM: 0.06,
                        liftM: 0.14 * style.extension + 0.04,
                        pitchDeg: 5,
                    },
                ),
                tracking: [0, 0, 0],
                bite: liftM > 0 ? 0 : CARVING_BITE,
            },
            right: buildHook(vary),
        },
    ];
};
