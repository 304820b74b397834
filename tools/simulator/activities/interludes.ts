import type { ChoreographyContext, Movement } from '../choreography';
import { mirrorPhase, type Phase } from '../model/phase';
import {
    FREE_FOOT_AT_HEEL,
    FREE_FOOT_BESIDE,
    lowerFreeFoot,
    moveBothFeet,
    SKATING_FOOT,
} from '../techniques/foot-positions';
import { createStepForward } from '../techniques/turn-phases';
import { createForwardMovement, repeatPhases } from './uncatalogued';

/** The pairing check: the left toe rises while the heel stays down. */
export function createToeLift({ vary }: ChoreographyContext): Movement {
    return createForwardMovement(0, [
        { name: 'stand still', durationS: 0.6 },
        {
            name: 'lift the toe',
            durationS: vary.between(0.35, 0.6),
            left: { pitchDeg: -vary.between(24, 34) },
        },
        { name: 'hold', durationS: 0.6 },
        { name: 'lower the toe', durationS: 0.5, left: { pitchDeg: 0 } },
    ]);
}

/** Standing, with an occasional shift of one foot. */
export function createRest({ vary }: ChoreographyContext): Movement {
    const phases = repeatPhases(vary.integer(2, 6), () => {
        const shift: Phase = {
            name: 'shift a foot',
            durationS: vary.between(0.5, 1.2),
            swayM: vary.between(0, 0.06),
            right: {
                forwardM: vary.between(-0.15, 0.15),
                outM: vary.between(0.08, 0.2),
                liftM: [vary.choose([0, 0.04]), 0],
                turnoutDeg: vary.between(-5, 30),
                edgeDeg: vary.between(-6, 10),
            },
        };
        const stand: Phase = { name: 'stand', durationS: vary.between(1, 5) };
        return [vary.chance(0.5) ? shift : mirrorPhase(shift), stand];
    });
    return createForwardMovement(0, [
        { name: 'stand', durationS: 1, ...moveBothFeet({ tracking: 0 }) },
        ...phases,
    ]);
}

/** Short, stiff-ankled steps on the mats, with a corner now and then. */
export function createWalking({ vary }: ChoreographyContext): Movement {
    const stepS = vary.between(0.5, 0.7);
    const stepM = vary.between(0.3, 0.5);
    const pitchDeg = vary.between(12, 35);
    const liftM = vary.between(0.05, 0.1);
    const createStep = (curveDps: number): Phase[] => [
        {
            name: 'swing',
            durationS: 0.75 * stepS,
            speedMps: stepM / stepS,
            curveDps,
            swayM: 0.03,
            left: { forwardM: -0.25 * stepM, pitchDeg: [0, 0, 0, 0], anchor: [1, 1, 1, 1] },
            right: {
                forwardM: 0.75 * stepM,
                liftM: [liftM, 0.7 * liftM, 0],
                pitchDeg: [pitchDeg, 0, -0.4 * pitchDeg],
                anchor: [0, 0, 0, 0],
            },
        },
        {
            name: 'double support',
            durationS: 0.25 * stepS,
            left: { forwardM: -0.5 * stepM, pitchDeg: 0.5 * pitchDeg },
            right: { forwardM: 0.5 * stepM, pitchDeg: 0, anchor: 1 },
        },
    ];
    const steps = repeatPhases(vary.integer(2, 5), () => {
        const curveDps = vary.choose([0, 0, 50, -50]);
        return repeatPhases(vary.integer(2, 4), () => [
            ...createStep(curveDps),
            ...createStep(-curveDps).map(mirrorPhase),
        ]);
    });
    return createForwardMovement(0, [
        {
            name: 'stand',
            durationS: 0.6,
            leanGain: 0,
            ...moveBothFeet({ tracking: 0, turnoutDeg: 8 }),
        },
        ...steps,
        {
            name: 'halt',
            durationS: stepS,
            speedMps: 0,
            curveDps: 0,
            left: { forwardM: 0 },
            right: { forwardM: 0, liftM: [liftM, 0], pitchDeg: 0, anchor: [0, 0] },
        },
    ]);
}

/** The right toe pick catches, and a few quick steps regain balance. */
export function createStumble({ vary }: ChoreographyContext): Movement {
    const speedMps = vary.byLevel([1.2, 2.2], [2.5, 4]);
    const recovery = repeatPhases(vary.integer(2, 4), (index) => {
        const step: Phase = {
            name: 'recover',
            blendS: 0.12,
            durationS: vary.between(0.24, 0.38),
            curveDps: vary.between(-40, 40),
            left: { forwardM: -0.08, turnoutDeg: 10, edgeDeg: vary.between(-8, 12) },
            right: {
                forwardM: vary.between(0, 0.25),
                outM: vary.between(0.12, 0.28),
                liftM: [vary.between(0.06, 0.14), 0],
                turnoutDeg: vary.between(0, 30),
                pitchDeg: [vary.between(-15, 20), 0],
            },
        };
        return [index % 2 === 0 ? step : mirrorPhase(step)];
    });
    return createForwardMovement(speedMps, [
        { name: 'glide', durationS: 0.4, leanGain: 0.3, ...moveBothFeet({ tracking: 0.3 }) },
        {
            name: 'catch the pick',
            durationS: 0.22,
            speedMps: 0.8 * speedMps,
            leanForwardDeg: 10,
            hipHeightM: 0.85,
            right: { forwardM: -0.3, pitchDeg: vary.between(25, 45) },
        },
        ...recovery,
    ]);
}

/** The feet slide out forward; the skater sits on the ice, kneels and gets up. */
export function createFall({ vary }: ChoreographyContext): Movement {
    const speedMps = vary.byLevel([1, 2], [2, 3.5]);
    const turnDeg = vary.between(-60, 60);
    const sprawl = () => ({
        forwardM: vary.between(0.5, 0.65),
        outM: vary.between(0.1, 0.3),
        liftM: [vary.between(0.05, 0.25), 0],
        turnoutDeg: vary.between(0, 40),
        pitchDeg: -vary.between(45, 70),
        edgeDeg: -vary.between(0, 40),
    });
    return createForwardMovement(speedMps, [
        {
            name: 'lose balance',
            durationS: 0.5,
            leanGain: 0,
            wobbleDeg: 5,
            ...moveBothFeet({ tracking: 0 }),
        },
        {
            name: 'fall',
            durationS: 0.55,
            turnDeg,
            wobbleDeg: 0,
            hipHeightM: 0.15,
            left: sprawl(),
            right: sprawl(),
        },
        { name: 'slide', durationS: 0.4 * speedMps + 0.3, speedMps: 0 },
        { name: 'sit', durationS: vary.between(1.5, 4) },
        {
            name: 'kneel',
            durationS: 1.8,
            hipHeightM: 0.5,
            ...moveBothFeet({
                forwardM: -0.4,
                outM: 0.12,
                turnoutDeg: 0,
                pitchDeg: 75,
                edgeDeg: 0,
            }),
        },
        { name: 'get up', durationS: 1.1, left: { forwardM: 0.1, liftM: [0.08, 0], pitchDeg: 0 } },
        { name: 'get up', durationS: 1.3, hipHeightM: 0.9, right: lowerFreeFoot() },
    ]);
}

/** How a skater who travels backward returns to skating forward. It is not an attempt. */
export function createForwardStep({ vary, arrivalSpeedMps = 1.5 }: ChoreographyContext): Movement {
    const step = createStepForward({
        peakDps: vary.byLevel([180, 300], [280, 450]),
        openDeg: vary.between(45, 70),
        exitPosition: FREE_FOOT_AT_HEEL,
    });
    return {
        entryTravel: 'backward',
        entrySpeedMps: arrivalSpeedMps,
        phases: [
            {
                name: 'shift weight',
                durationS: 0.5,
                curveDps: vary.between(5, 30),
                left: { ...FREE_FOOT_BESIDE, liftM: [0, FREE_FOOT_BESIDE.liftM] },
                right: SKATING_FOOT,
            },
            ...step,
            { name: 'feet together', durationS: 0.5, curveDps: 0, right: lowerFreeFoot() },
        ],
    };
}
