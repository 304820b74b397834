import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '@/motion/units';

import type { Random } from '../random';
import type { Skater } from '../skater';
import { createOscillation, type Oscillation } from './oscillation';
import { getSlope, getSmoothStep } from './physics';
import type { ChannelValues } from './timeline';

/** Involuntary steering of a typical beginner. */
const CURVE_NOISE_DPS = 2.2;
/** Involuntary motion reaches its full size at this speed. */
const FULL_ACTIVITY_MPS = 0.6;
/** Converts a spin on the spot to the speed of a blade. */
const SPIN_RADIUS_M = 0.1;

export interface Vector2 {
    x: number;
    y: number;
}

/** The frame in which a choreography places the feet and the pelvis. */
export interface BodyFrame {
    timeS: number;
    pathM: Vector2;
    headingDeg: number;
    /** Horizontal offset of the lean axis per metre of height, in world axes. */
    leanSlope: Vector2;
    /** From 0 at rest to 1 in motion. */
    activity: number;
    /** The `wobbleDeg` and `rockingDeg` oscillations at this instant. */
    wobbleDeg: number;
    rockingDeg: number;
}

export function rotateVector(x: number, y: number, angleDeg: number): Vector2 {
    const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
    const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
    return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Integrates speed and turn rate into the path, and derives the lean that balances them. */
export class BodyMotion {
    private readonly getCurveNoise: Oscillation;
    private readonly getWobble: Oscillation;
    private readonly getRocking: Oscillation;
    private pathM: Vector2 = { x: 0, y: 0 };
    private courseDeg = 0;
    private previous: { speedMps: number; turnDeg: number } | null = null;

    constructor(
        private readonly skater: Skater,
        private readonly stepS: number,
        random: Random,
    ) {
        this.getCurveNoise = createOscillation(random, [0.15, 0.9]);
        this.getWobble = createOscillation(random, [2, 4]);
        this.getRocking = createOscillation(random, [2, 3]);
    }

    advance(timeS: number, { body, totals }: ChannelValues): BodyFrame {
        const { stepS } = this;
        const current = { speedMps: body.speedMps, turnDeg: totals.turnDeg };
        const previous = this.previous ?? current;
        this.previous = current;

        const spinRadPerS = ((current.turnDeg - previous.turnDeg) / stepS) * RADIANS_PER_DEGREE;
        const activity = getSmoothStep(
            Math.hypot(body.speedMps, spinRadPerS * SPIN_RADIUS_M),
            FULL_ACTIVITY_MPS,
        );
        const curveNoiseDps = CURVE_NOISE_DPS * this.skater.unsteadiness * activity;
        const curveDps = body.curveDps + curveNoiseDps * this.getCurveNoise(timeS);
        const travelDeg = this.courseDeg + totals.travelTurnDeg + (curveDps * stepS) / 2;
        const stepM = rotateVector(body.speedMps * stepS, 0, travelDeg);
        this.pathM = { x: this.pathM.x + stepM.x, y: this.pathM.y + stepM.y };
        this.courseDeg += curveDps * stepS;

        const forwardMps2 = (current.speedMps - previous.speedMps) / stepS;
        const leftMps2 = body.speedMps * curveDps * RADIANS_PER_DEGREE;
        return {
            timeS,
            pathM: this.pathM,
            headingDeg: this.courseDeg + totals.turnDeg,
            leanSlope: rotateVector(
                (body.leanGain * forwardMps2) / GRAVITY_MPS2 + getSlope(body.leanForwardDeg),
                (body.leanGain * leftMps2) / GRAVITY_MPS2 + getSlope(body.leanLeftDeg),
                travelDeg,
            ),
            activity,
            wobbleDeg: body.wobbleDeg * this.getWobble(timeS),
            rockingDeg: body.rockingDeg * this.getRocking(timeS),
        };
    }
}
