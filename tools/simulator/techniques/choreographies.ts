import type { TechniqueId } from '@/catalog/terms';

import type { Choreography } from '../choreography';
import { JUMP_CHOREOGRAPHIES } from '../jumps/jump-choreographies';
import { BACKWARD_CROSSOVERS, FORWARD_CROSSOVERS } from './crossovers';
import { EDGE_GLIDE } from './edge-glide';
import { SLALOM } from './slalom';

import { HOCKEY_STOP, SNOWPLOW_STOP, T_STOP } from './stops';
import { FORWARD_STROKING } from './stroking';
import { FORWARD_SWIZZLES } from './swizzles';
import { MOHAWK, THREE_TURN, TWO_FOOT_TURN } from './turns';
import { TWO_FOOT_SPIN } from './two-foot-spin';
import { UPRIGHT_SPIN } from './upright-spin';

const CHOREOGRAPHIES: Record<TechniqueId, Choreography> = {
    forward_stroking: FORWARD_STROKING,
    forward_swizzles: FORWARD_SWIZZLES,
    slalom: SLALOM,
    forward_crossovers: FORWARD_CROSSOVERS,
    backward_crossovers: BACKWARD_CROSSOVERS,
    edge_glide: EDGE_GLIDE,
    snowplow_stop: SNOWPLOW_STOP,
    t_stop: T_STOP,
    hockey_stop: HOCKEY_STOP,
    two_foot_turn: TWO_FOOT_TURN,
    three_turn: THREE_TURN,
    mohawk: MOHAWK,
    two_foot_spin: TWO_FOOT_SPIN,
    upright_spin: UPRIGHT_SPIN,
    ...JUMP_CHOREOGRAPHIES,
};

export function getChoreography(techniqueId: TechniqueId): Choreography {
    return CHOREOGRAPHIES[techniqueId];
}
