import type { TechniqueId } from '@/catalog/terms';

import {
    BACKWARD_CROSSOVERS,
    EDGE_GLIDE,
    FORWARD_CROSSOVERS,
    FORWARD_STROKING,
    FORWARD_SWIZZLES,
    SLALOM,
} from './basics';
import { AXEL, BUNNY_HOP, FLIP, LOOP, LUTZ, SALCHOW, TOE_LOOP, WALTZ_JUMP } from './jumps';
import { TWO_FOOT_SPIN, UPRIGHT_SPIN } from './spins';
import { HOCKEY_STOP, SNOWPLOW_STOP, T_STOP } from './stops';
import type { Storyboard } from './storyboard';
import { MOHAWK, THREE_TURN, TWO_FOOT_TURN } from './turns';

export const STORYBOARDS: Record<TechniqueId, Storyboard> = {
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
    bunny_hop: BUNNY_HOP,
    waltz_jump: WALTZ_JUMP,
    salchow: SALCHOW,
    toe_loop: TOE_LOOP,
    loop: LOOP,
    flip: FLIP,
    lutz: LUTZ,
    axel: AXEL,
};
