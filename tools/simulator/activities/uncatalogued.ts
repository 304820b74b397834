import { RADIANS_PER_DEGREE } from '@/motion/units';

import type { ChoreographyContext, Movement } from '../choreography';
import { mirrorPhase, type Phase } from '../model/phase';
import {
    FREE_FOOT_AT_HEEL,
    lowerFreeFoot,
    moveBothFeet,
    SKATING_FOOT,
} from '../techniques/foot-positions';
import { createSwizzles } from '../techniques/swizzles';

export function repeatPhases(count: number, createPhases: (index: number) => Phase[]): Phase[] {
    return Array.from({ length: count }, (_, index) => createPhases(index)).flat();
}

export function createForwardMovement(entrySpeedMps: number, phases: Phase[]): Movement {
    return { entryTravel: 'forward', entrySpeedMps, phases };
}

/** A deep glide on the left foot, with the right boot dragged on its side. */
export function createLunge({ vary }: ChoreographyContext): Movement {
    const speedMps = vary.byLevel([1.5, 2.5], [3, 4.5]);
    const trailing = {
        forwardM: -0.65,
        outM: 0.1,
        turnoutDeg: vary.between(45, 75),
        edgeDeg: vary.between(50, 75),
    };
    return createForwardMovement(speedMps, [
        {
            name: 'sink',
            durationS: vary.between(0.8, 1.2),
            hipHeightM: 0.55,
            left: { ...SKATING_FOOT, forwardM: 0.2 },
            right: { ...trailing, liftM: [0.05, 0.05, 0.02], tracking: 0 },
        },
        { name: 'lunge', durationS: vary.between(1, 2.5), speedMps: 0.8 * speedMps },
        {
            name: 'rise',
            durationS: 1.1,
            hipHeightM: 0.9,
            left: SKATING_FOOT,
            right: lowerFreeFoot(),
        },
    ]);
}

/** The left toe pick stays in the ice while the right foot circles it. */
export function createPivot({ vary }: ChoreographyContext): Movement {
    const turnDeg = vary.between(330, 640);
    return createForwardMovement(0, [
        {
            name: 'plant the pick',
            durationS: 0.8,
            hipHeightM: 0.84,
            left: {
                outM: 0,
                forwardM: -0.08,
                liftM: [0.04, 0],
                pitchDeg: vary.between(35, 55),
                tracking: 0,
            },
            right: { outM: vary.between(0.35, 0.5), edgeDeg: 15, tracking: 0 },
        },
        { name: 'pivot', durationS: turnDeg / vary.byLevel([90, 150], [150, 230]), turnDeg },
        { name: 'rise', durationS: 0.6, hipHeightM: 0.9 },
    ]);
}

/** One quick revolution on the right foot while travelling. */
export function createTwizzle({ vary }: ChoreographyContext): Movement {
    const speedMps = vary.byLevel([1.2, 2], [2.5, 4]);
    return createForwardMovement(speedMps, [
        {
            name: 'entry edge',
            durationS: 0.8,
            curveDps: 20,
            left: FREE_FOOT_AT_HEEL,
            right: { ...SKATING_FOOT, tracking: [1, 0, 0] },
        },
        {
            name: 'twizzle',
            durationS: 360 / vary.byLevel([350, 500], [550, 800]),
            turnDeg: 360,
            speedMps: 0.8 * speedMps,
        },
        { name: 'feet together', durationS: 0.7, left: lowerFreeFoot() },
    ]);
}

export function createBackwardSwizzles(context: ChoreographyContext): Movement {
    const movement = createSwizzles(
        { ...context, repetitionCount: context.vary.integer(4, 7) },
        'backward',
    );
    return {
        ...movement,
        phases: movement.phases.map((phase) => ({ ...phase, element: undefined })),
    };
}

/** Steps on the toe picks, to the left and back again. */
export function createToeSteps({ vary }: ChoreographyContext): Movement {
    const stepS = vary.between(0.35, 0.6);
    const pitchDeg = vary.between(25, 45);
    const step: Phase[] = [
        { name: 'step', durationS: stepS, swayM: 0.1, left: { outM: 0.32, liftM: [0.09, 0] } },
        { name: 'step', durationS: stepS, swayM: 0.2, right: { outM: -0.12, liftM: [0.09, 0] } },
        { name: 'step', durationS: stepS, swayM: 0.1, right: { outM: 0.1, liftM: [0.09, 0] } },
        { name: 'step', durationS: stepS, swayM: 0, left: { outM: 0.1, liftM: [0.09, 0] } },
    ];
    return createForwardMovement(0, [
        { name: 'rise', durationS: 0.5, ...moveBothFeet({ pitchDeg, tracking: 0 }) },
        ...repeatPhases(vary.integer(1, 3), (index) =>
            index % 2 === 0 ? step : step.map(mirrorPhase),
        ),
    ]);
}

/** A straight hop from two feet to two feet. */
export function createTwoFootHop({ vary }: ChoreographyContext): Movement {
    return createForwardMovement(vary.between(0, 1.5), [
        { name: 'bend', durationS: 0.5, hipHeightM: 0.8 },
        { name: 'spring', durationS: 0.2, hipHeightM: 0.96, ...moveBothFeet({ pitchDeg: 12 }) },
        { name: 'flight', durationS: vary.byLevel([0.12, 0.22], [0.22, 0.35]), isAirborne: true },
        { name: 'land', durationS: 0.22, hipHeightM: 0.82, ...moveBothFeet({ pitchDeg: 0 }) },
    ]);
}

/** Both feet turned out on one line, on inside edges. */
export function createSpreadEagle({ vary }: ChoreographyContext): Movement {
    const speedMps = vary.byLevel([1.2, 2], [2.5, 4]);
    const radiusM = vary.between(2.5, 5);
    const openS = vary.between(0.6, 0.9);
    return createForwardMovement(speedMps, [
        {
            name: 'open',
            durationS: openS,
            turnDeg: 90,
            curveDps: speedMps / radiusM / RADIANS_PER_DEGREE,
            left: { outM: 0.3, liftM: [0.06, 0.06, 0], turnoutDeg: 85, tracking: [0, 0, 0] },
            right: { outM: 0.3, turnoutDeg: 85, tracking: [0, 0, 0] },
        },
        { name: 'spread eagle', durationS: vary.between(1.5, 3), speedMps: 0.85 * speedMps },
        {
            name: 'close',
            durationS: openS,
            turnDeg: -90,
            left: { outM: 0.1, liftM: [0.06, 0.06, 0], turnoutDeg: 0 },
            right: { outM: 0.1, turnoutDeg: 0 },
        },
    ]);
}

/** A warm-up at the boards: the right leg swings forward and back. */
export function createLegSwings({ vary }: ChoreographyContext): Movement {
    const swingS = vary.between(0.5, 0.8);
    const size = vary.between(0.6, 1.1);
    const swing = (forwardM: number, pitchDeg: number): Phase => ({
        name: 'swing',
        durationS: swingS,
        right: { forwardM: size * forwardM, liftM: [0.04, 0.3 * size], pitchDeg: size * pitchDeg },
    });
    return createForwardMovement(0, [
        { name: 'lift', durationS: 0.5, swayM: 0.08, right: { liftM: 0.06, tracking: 0 } },
        ...repeatPhases(vary.integer(3, 6), () => [swing(0.55, -45), swing(-0.5, 60)]),
        { name: 'feet together', durationS: 0.9, right: lowerFreeFoot() },
    ]);
}
