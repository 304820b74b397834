import type { Phase } from '../model/phase';
import type { Variation } from '../skater';
import { SKATING_FOOT } from '../techniques/foot-positions';
import type { JumpStyle } from './jump-style';
import { chainLeg, getFreeLeg, interpolateLeg } from './leg-positions';

/** The blades are free in the air, and the landing blade skids until the rotation ends. */
const RELEASED = { bite: [0, 0, 0, 0], anchor: [0, 0, 0, 0, 0, 0, 0, 0] };

const OPEN_LEG = { ...SKATING_FOOT, outM: 0.11, liftM: 0.03, turnoutDeg: 8 };
const CROSSED_LEFT_LEG = {
    ...SKATING_FOOT,
    forwardM: -0.08,
    outM: -0.09,
    liftM: 0.08,
    turnoutDeg: 22,
};
const CROSSED_RIGHT_LEG = { ...SKATING_FOOT, forwardM: -0.17, outM: 0.01, liftM: 0.02 };

/** Left boot over the four quarters of the flight. It ends in front, ready to check the landing. */
function getLeftPath(style: JumpStyle) {
    const { extension, tightness, toePointDeg, revolutionCount } = style;
    const air = { ...interpolateLeg(OPEN_LEG, CROSSED_LEFT_LEG, tightness), pitchDeg: toePointDeg };
    const end =
        style.faultId === 'two_foot_landing'
            ? { ...SKATING_FOOT, outM: 0.2, pitchDeg: toePointDeg / 2 }
            : {
                  ...air,
                  forwardM: (0.25 - 0.2 * tightness) * extension,
                  liftM: 0.05 + 0.1 * extension,
              };
    if (revolutionCount < 1) {
        // A waltz jump is a stride: the body turns between the legs, which stay apart.
        const trailing = { ...getFreeLeg('trailing', 0.7 * extension), pitchDeg: toePointDeg };
        const side = { ...getFreeLeg('side', 0.55 * extension), pitchDeg: toePointDeg };
        return [interpolateLeg(air, trailing, 0.6), interpolateLeg(trailing, side, 0.6), side, end];
    }
    return [interpolateLeg(air, end, 0.2), air, interpolateLeg(air, end, 0.4), end];
}

/** Right boot over the four quarters of the flight. It lands on its toe pick. */
function getRightPath(style: JumpStyle, takeoffLiftM: number, landingPitchDeg: number) {
    const air = {
        ...interpolateLeg(OPEN_LEG, CROSSED_RIGHT_LEG, style.tightness),
        pitchDeg: style.toePointDeg,
    };
    const end = { ...SKATING_FOOT, forwardM: -0.08, pitchDeg: landingPitchDeg };
    // A leg that has swung through comes down gradually.
    const lowered = (share: number) => ({
        ...air,
        forwardM: air.forwardM + share * takeoffLiftM * (1 - style.tightness),
        liftM: air.liftM + share * takeoffLiftM,
    });
    return [lowered(0.8), lowered(0.45), interpolateLeg(lowered(0.25), end, 0.4), end];
}

/** `takeoff` is the phase before the flight. */
export function buildFlight(style: JumpStyle, vary: Variation, takeoff: Phase): Phase {
    const takeoffLiftM = [takeoff.right?.liftM ?? 0].flat().at(-1) ?? 0;
    const slowdown = vary.between(-0.05, 0.2);
    const rateShares = [1 + slowdown / 2, 1 + slowdown / 2, 1, 1 - slowdown];
    return {
        name: 'flight',
        durationS: style.flightS,
        isAirborne: true,
        blendS: style.flightS / 6,
        edges: [],
        turnDeg: rateShares.map((share) => (share * style.flightRotationDeg) / rateShares.length),
        hipHeightM: [0.99, 0.97, 0.97, 0.97],
        left: { ...chainLeg(...getLeftPath(style)), ...RELEASED, tracking: 0 },
        right: {
            ...chainLeg(...getRightPath(style, takeoffLiftM, vary.byLevel([8, 22], [15, 28]))),
            ...RELEASED,
            tracking: 0,
        },
    };
}
