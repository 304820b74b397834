import type { Family } from '@/catalog/terms';

import type { ElementFamily } from './element-family';
import { GLIDE_FAMILY } from './glide/glide-family';
import { JUMP_FAMILY } from './jump/jump-family';
import { SET_FAMILY } from './set/set-family';
import { SPIN_FAMILY } from './spin/spin-family';
import { STOP_FAMILY } from './stop/stop-family';
import { TURN_FAMILY } from './turn/turn-family';

export const ELEMENT_FAMILIES: Record<Family, ElementFamily> = {
    set: SET_FAMILY,
    glide: GLIDE_FAMILY,
    stop: STOP_FAMILY,
    turn: TURN_FAMILY,
    spin: SPIN_FAMILY,
    jump: JUMP_FAMILY,
};
