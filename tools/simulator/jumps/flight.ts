import { RADIANS_PER_DEGREE } from '@/motion/units';

import type { Phase } from '../model/phase';
import type { Variation } from '../skater';
import { type FootPosition, SKATING_FOOT } from '../techniques/foot-positions';
import type { JumpStyle } from './jump-style';
import { chainLeg, interpolateLeg } from './leg-positions';

/** The blades are free within the first part of the flight, and skid until the rotation ends. */
const RELEASED = { tracking: 0, bite: [0, 0, 0, 0], anchor: [0, 0, 0, 0, 0, 0, 0, 0] };

const OPEN_LEFT_LEG = { ...SKATING_FOOT, forwardM: 0.08, outM: 0.13, liftM: 0.04, turnoutDeg: 12 };
const OPEN_RIGHT_LEG = { ...SKATING_FOOT, forwardM: -0.06, outM: 0.1, liftM: 0.02, turnoutDeg: 8 };
const CROSSED_LEFT_LEG = {
    ...SKATING_FOOT,
    forwardM: 0,
    outM: -0.05,
    liftM: 0.08,
    turnoutDeg: 22,
};
const CROSSED_RIGHT_LEG = { ...SKATING_FOOT, forwardM: -0.2, outM: 0.02, liftM: 0.02 };

/** Each boot at the ends of the first three quarters of the flight. */
type AirPaths = Record<'left' | 'right', FootPosition[]>;

/** A leg that points along the direction of travel, from which the body has turned by `turnDeg`. */
export function getStrideLeg(distanceM: number, turnDeg: number, style: JumpStyle): FootPosition {
    const reachM = distanceM * style.extension;
    const turnRad = turnDeg * RADIANS_PER_DEGREE;
    return {
        forwardM: reachM * Math.cos(turnRad),
        outM: 0.08 + 0.8 * Math.abs(reachM) * Math.sin(turnRad),
        liftM: 0.9 * reachM ** 2,
        turnoutDeg: 45 * Math.abs(reachM),
        pitchDeg: style.toePointDeg - 70 * reachM * Math.cos(turnRad),
        edgeDeg: 50 * Math.abs(reachM) * Math.sin(turnRad),
    };
}

/** A waltz jump is a stride: the right leg leads, the left trails, and the body turns between. */
function getStridePaths(style: JumpStyle): AirPaths {
    const getLeg = (distanceM: number, index: number) =>
        getStrideLeg(
            distanceM,
            style.preRotationDeg + ((index + 1) / 4) * style.flightRotationDeg,
            style,
        );
    return { left: [-0.3, -0.46, -0.44].map(getLeg), right: [0.56, 0.46, 0.22].map(getLeg) };
}

/** The legs close round the axis. A right leg that has swung up comes down gradually. */
function getSpinPaths(style: JumpStyle, rightLiftM: number): AirPaths {
    const { tightness, toePointDeg: pitchDeg } = style;
    const left = { ...interpolateLeg(OPEN_LEFT_LEG, CROSSED_LEFT_LEG, tightness), pitchDeg };
    const right = { ...interpolateLeg(OPEN_RIGHT_LEG, CROSSED_RIGHT_LEG, tightness), pitchDeg };
    return {
        left: [0, 0.02, 0.04].map((liftM) => ({ ...left, liftM: left.liftM + liftM })),
        right: [0.8, 0.45, 0.15].map((share) => ({
            ...right,
            outM: right.outM + (share * rightLiftM) / 2,
            liftM: right.liftM + share * rightLiftM,
        })),
    };
}

/** The left leg arrives in front, ready to check the landing. */
function getLeftArrival({ faultId, extension, tightness, toePointDeg }: JumpStyle): FootPosition {
    if (faultId === 'two_foot_landing') {
        return { ...SKATING_FOOT, outM: 0.2, pitchDeg: toePointDeg / 2 };
    }
    return {
        ...interpolateLeg(OPEN_LEFT_LEG, CROSSED_LEFT_LEG, tightness),
        forwardM: 0.08 + (0.25 - 0.25 * tightness) * extension,
        liftM: 0.05 + 0.1 * extension,
        pitchDeg: tightness * toePointDeg,
    };
}

/** `takeoff` is the phase before the flight. The right boot lands on its toe pick. */
export function buildFlight(style: JumpStyle, vary: Variation, takeoff: Phase): Phase {
    const rightLiftM = [takeoff.right?.liftM ?? 0].flat().at(-1) ?? 0;
    const paths =
        style.revolutionCount < 1 ? getStridePaths(style) : getSpinPaths(style, rightLiftM);
    const rightArrival = {
        ...SKATING_FOOT,
        forwardM: -0.08,
        outM: 0.02,
        pitchDeg: vary.byLevel([8, 22], [15, 28]),
    };
    const slowdown = vary.between(-0.05, 0.2);
    const rateShares = [1 + slowdown / 2, 1 + slowdown / 2, 1, 1 - slowdown];
    return {
        name: 'flight',
        durationS: style.flightS,
        isAirborne: true,
        blendS: style.flightS / 6,
        edges: [],
        turnDeg: rateShares.map((share) => (share * style.flightRotationDeg) / rateShares.length),
        hipHeightM: [1.01, 1.01, 1, 0.99],
        left: { ...chainLeg(...paths.left, getLeftArrival(style)), ...RELEASED },
        right: { ...chainLeg(...paths.right, rightArrival), ...RELEASED },
    };
}
