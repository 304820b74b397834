export const FEET = ['left', 'right'] as const;
export type Foot = (typeof FEET)[number];

export const HANDEDNESS_VALUES = ['left', 'right'] as const;
export type Handedness = (typeof HANDEDNESS_VALUES)[number];

/** Direction of rotation or travel around a curve, seen from above. */
export const DIRECTIONS = ['counterclockwise', 'clockwise'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SUBSCORE_NAMES = ['balance', 'edge', 'rhythm', 'power'] as const;
export type SubscoreName = (typeof SUBSCORE_NAMES)[number];

/** Sections of the techniques library. */
export const CATEGORIES = ['basics', 'stops', 'turns', 'spins', 'jumps'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Techniques of one family share a detector, a feature set and their subscore measurements. */
export const FAMILIES = ['set', 'glide', 'stop', 'turn', 'spin', 'jump'] as const;
export type Family = (typeof FAMILIES)[number];

export const TECHNIQUE_IDS = [
    'forward_stroking',
    'forward_swizzles',
    'slalom',
    'forward_crossovers',
    'backward_crossovers',
    'edge_glide',
    'snowplow_stop',
    't_stop',
    'hockey_stop',
    'two_foot_turn',
    'three_turn',
    'mohawk',
    'two_foot_spin',
    'upright_spin',
    'bunny_hop',
    'waltz_jump',
    'salchow',
    'toe_loop',
    'loop',
    'flip',
    'lutz',
    'axel',
] as const;
export type TechniqueId = (typeof TECHNIQUE_IDS)[number];

export function getOtherFoot(foot: Foot): Foot {
    return foot === 'left' ? 'right' : 'left';
}

/** `spinDirection` is the skater's explicit setting; null follows `handedness`. */
export function getExpectedDirection(
    handedness: Handedness,
    spinDirection: Direction | null = null,
): Direction {
    return spinDirection ?? (handedness === 'left' ? 'clockwise' : 'counterclockwise');
}
