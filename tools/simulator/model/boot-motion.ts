import { quat } from 'gl-matrix';

import type { Foot } from '@/catalog/terms';
import type { Vector3 } from '@/motion/types';
import { RADIANS_PER_DEGREE } from '@/motion/units';

import type { Random } from '../random';
import type { Skater } from '../skater';
import { type BodyFrame, rotateVector, type Vector2 } from './body-motion';
import { createOscillation, type Oscillation } from './oscillation';
import type { FootValues } from './phase';
import { clamp, getAngleDeg, getSmoothStep } from './physics';
import { BODY_DIMENSIONS, type BootPose, type Contact, FOOT_SIDES, type Quaternion } from './pose';
import type { ChannelValues } from './timeline';

/** A blade under this height touches the ice. */
const CONTACT_HEIGHT_M = 0.008;
/** The ice stops steering a blade gradually, over this much lift. */
const RELEASE_HEIGHT_M = 0.04;
/** Under this speed the direction of a blade's path is undefined, and steering fades out. */
const MIN_STEERING_MPS = 0.15;
/** Likewise for a path at more than about 60° to the blade. */
const MAX_STEERING_SLOPE = 1.8;
/** Time constant of each of the two low-pass stages that give steering the inertia of a boot. */
const STEERING_LAG_S = 0.015;
/** The rate of the fastest swizzle. A blade whose path turns faster than this skids. */
const MAX_STEERING_DPS = 230;
/** Time constant with which a foot returns to its place after `bite` or `anchor` held it back. */
const LAG_RECOVERY_S = 0.2;
/** The rocker keeps the middle of the blade near the ice at small pitch angles. */
const ROCKER_HEIGHT_M = 0.012;
const TOE_PICK_PITCH_DEG = 14;
/** A blade skids when it moves sideways faster than this and at over 14° to its heading. */
const MIN_SKID_MPS = 0.2;
const MIN_SKID_SLOPE = 0.25;
/** Gives about 1 g for a step and 4 to 10 g for a jump landing. */
const IMPACT_G_PER_MPS = 4;
/** Rounded keyframes slow a boot just before contact, so the shock uses its recent peak descent. */
const DESCENT_MEMORY_S = 0.15;
/** Involuntary motion of a typical beginner. */
const ANKLE_NOISE_DEG = 0.55;
const FREE_FOOT_NOISE_DEG = 2.5;
const FREE_FOOT_HEIGHT_M = 0.12;

function getContact(liftM: number, pitchDeg: number, velocityMps: Vector2): Contact {
    if (liftM > CONTACT_HEIGHT_M) {
        return 'air';
    }
    if (pitchDeg > TOE_PICK_PITCH_DEG) {
        return 'toePick';
    }
    const skidLimitMps = Math.max(MIN_SKID_MPS, MIN_SKID_SLOPE * Math.abs(velocityMps.x));
    return Math.abs(velocityMps.y) > skidLimitMps ? 'skid' : 'glide';
}

/** Places one boot in the body frame, and applies the constraints of a blade on ice. */
export class BootMotion {
    private readonly getAnkleNoise: Oscillation;
    private readonly getYawNoise: Oscillation;
    private readonly getPitchNoise: Oscillation;
    private previousTargetM: Vector2 | null = null;
    private previousLiftM = 0;
    private peakDescentMps = 0;
    private steeringStagesDeg = [0, 0];
    private lagM: Vector2 = { x: 0, y: 0 };

    constructor(
        private readonly foot: Foot,
        private readonly skater: Skater,
        private readonly stepS: number,
        random: Random,
    ) {
        this.getAnkleNoise = createOscillation(random, [0.5, 2.6]);
        this.getYawNoise = createOscillation(random, [0.3, 1.3]);
        this.getPitchNoise = createOscillation(random, [0.3, 1.5]);
    }

    advance(frame: BodyFrame, channels: ChannelValues): BootPose {
        const values = channels[this.foot];
        const side = FOOT_SIDES[this.foot];
        const noiseScale = this.skater.unsteadiness * frame.activity;
        const freeNoiseDeg =
            FREE_FOOT_NOISE_DEG *
            this.skater.unsteadiness *
            getSmoothStep(values.liftM, FREE_FOOT_HEIGHT_M);
        const liftM = values.liftM * this.skater.sizeScale + channels.totals.flightHeightM;

        const targetM = this.getTargetM(frame, values);
        const targetVelocityMps = this.measureVelocityMps(targetM);
        const choreographedDeg =
            frame.headingDeg +
            side * values.turnoutDeg +
            freeNoiseDeg * this.getYawNoise(frame.timeS);
        // A skater at rest shuffles a foot sideways without turning it.
        const tracking =
            values.tracking * frame.activity * (1 - getSmoothStep(liftM, RELEASE_HEIGHT_M));
        const headingDeg =
            choreographedDeg + this.steer(targetVelocityMps, choreographedDeg, tracking);
        const velocityMps = this.holdBack(targetVelocityMps, headingDeg, values);

        const leanSlope = rotateVector(frame.leanSlope.x, frame.leanSlope.y, -headingDeg);
        const rollDeg =
            side * values.edgeDeg -
            getAngleDeg(leanSlope.y) +
            frame.wobbleDeg +
            (ANKLE_NOISE_DEG * noiseScale + freeNoiseDeg / 4) * this.getAnkleNoise(frame.timeS);
        const pitchDeg =
            values.pitchDeg +
            channels.body.rigidTilt * getAngleDeg(leanSlope.x) +
            frame.rockingDeg +
            (0.15 * noiseScale + freeNoiseDeg) * this.getPitchNoise(frame.timeS);
        const positionM: Vector3 = [
            targetM.x + this.lagM.x,
            targetM.y + this.lagM.y,
            liftM + this.getClearanceM(pitchDeg),
        ];
        const orientation: Quaternion = [0, 0, 0, 1];
        quat.fromEuler(orientation, rollDeg, pitchDeg, headingDeg);
        return {
            positionM,
            orientation,
            headingDeg,
            rollDeg,
            pitchDeg,
            contact: getContact(liftM, pitchDeg, velocityMps),
            glideMps: velocityMps.x,
            skidMps: velocityMps.y,
            impactG: this.measureImpactG(liftM) * values.impactGain,
        };
    }

    /** A lifted foot follows the lean axis, as it hangs from the leaning body. */
    private getTargetM({ pathM, headingDeg, leanSlope }: BodyFrame, values: FootValues): Vector2 {
        const { sizeScale } = this.skater;
        const offsetM = rotateVector(
            values.forwardM,
            FOOT_SIDES[this.foot] * values.outM,
            headingDeg,
        );
        return {
            x: pathM.x + sizeScale * (offsetM.x + values.liftM * leanSlope.x),
            y: pathM.y + sizeScale * (offsetM.y + values.liftM * leanSlope.y),
        };
    }

    private measureVelocityMps(targetM: Vector2): Vector2 {
        const previousM = this.previousTargetM ?? targetM;
        this.previousTargetM = targetM;
        return {
            x: (targetM.x - previousM.x) / this.stepS,
            y: (targetM.y - previousM.y) / this.stepS,
        };
    }

    /** Returns the angle that aligns the blade with its velocity, forward or backward. */
    private steer(velocityMps: Vector2, headingDeg: number, tracking: number): number {
        const { x: alongMps, y: acrossMps } = rotateVector(
            velocityMps.x,
            velocityMps.y,
            -headingDeg,
        );
        // across / along, regularized so that it fades to 0 when the blade moves sideways or stops.
        const slope =
            (acrossMps * alongMps ** 3) /
            (alongMps ** 4 + (acrossMps / MAX_STEERING_SLOPE) ** 4 + MIN_STEERING_MPS ** 4);
        const gain = 1 - Math.exp(-this.stepS / STEERING_LAG_S);
        const stagesDeg = this.steeringStagesDeg;
        const maxStepDeg = MAX_STEERING_DPS * this.stepS;
        stagesDeg[0] += clamp(
            gain * (tracking * getAngleDeg(slope) - stagesDeg[0]),
            -maxStepDeg,
            maxStepDeg,
        );
        stagesDeg[1] += gain * (stagesDeg[0] - stagesDeg[1]);
        return stagesDeg[1];
    }

    /** Applies `bite` and `anchor`, and returns the remaining velocity in blade axes. */
    private holdBack(velocityMps: Vector2, headingDeg: number, values: FootValues): Vector2 {
        const alongShare = 1 - values.anchor;
        const acrossShare = alongShare * (1 - values.bite);
        const freeMps = rotateVector(
            velocityMps.x - (acrossShare * this.lagM.x) / LAG_RECOVERY_S,
            velocityMps.y - (acrossShare * this.lagM.y) / LAG_RECOVERY_S,
            -headingDeg,
        );
        const bladeMps = { x: freeMps.x * alongShare, y: freeMps.y * acrossShare };
        const worldMps = rotateVector(bladeMps.x, bladeMps.y, headingDeg);
        this.lagM = {
            x: this.lagM.x + (worldMps.x - velocityMps.x) * this.stepS,
            y: this.lagM.y + (worldMps.y - velocityMps.y) * this.stepS,
        };
        return bladeMps;
    }

    /** Height of the blade's middle when its toe or heel rests on the ice. */
    private getClearanceM(pitchDeg: number): number {
        const halfLengthM = BODY_DIMENSIONS.bladeHalfLengthM * this.skater.sizeScale;
        const dropM = halfLengthM * Math.sin(pitchDeg * RADIANS_PER_DEGREE);
        return Math.hypot(dropM, ROCKER_HEIGHT_M) - ROCKER_HEIGHT_M;
    }

    private measureImpactG(liftM: number): number {
        const isTouchDown = this.previousLiftM > CONTACT_HEIGHT_M && liftM <= CONTACT_HEIGHT_M;
        this.peakDescentMps = Math.max(
            (this.previousLiftM - liftM) / this.stepS,
            this.peakDescentMps * Math.exp(-this.stepS / DESCENT_MEMORY_S),
        );
        this.previousLiftM = liftM;
        return isTouchDown ? IMPACT_G_PER_MPS * this.peakDescentMps : 0;
    }
}
