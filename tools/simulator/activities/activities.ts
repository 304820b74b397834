import type { Choreography } from '../choreography';
import {
    createFall,
    createForwardStep,
    createRest,
    createStumble,
    createToeLift,
    createWalking,
} from './interludes';
import {
    createBackwardSwizzles,
    createLegSwings,
    createLunge,
    createPivot,
    createSpreadEagle,
    createToeSteps,
    createTwizzle,
    createTwoFootHop,
} from './uncatalogued';

const UNCATALOGUED_MOVEMENTS = {
    lunge: createLunge,
    pivot: createPivot,
    twizzle: createTwizzle,
    backward_swizzles: createBackwardSwizzles,
    toe_steps: createToeSteps,
    two_foot_hop: createTwoFootHop,
    spread_eagle: createSpreadEagle,
    leg_swings: createLegSwings,
};

/** Everything that a skater does and the app should not count. */
export const ACTIVITIES = {
    ...UNCATALOGUED_MOVEMENTS,
    toe_lift: createToeLift,
    rest: createRest,
    walking: createWalking,
    stumble: createStumble,
    fall: createFall,
    step_forward: createForwardStep,
} satisfies Record<string, Choreography['build']>;

export type ActivityId = keyof typeof ACTIVITIES;

/** Deliberate movements outside the catalog. */
export const UNCATALOGUED_MOVEMENT_IDS = Object.keys(UNCATALOGUED_MOVEMENTS) as ActivityId[];
