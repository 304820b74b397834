import type { ArmAngles, Posture } from '../body/upper-body';

const SIDE: ArmAngles = [12, -14, 14, 0];
const FRONT: ArmAngles = [56, -2, 18, 0];
const BACK: ArmAngles = [-16, -14, 10, 0];

function createPosture(left: ArmAngles, right = left, trunk: Partial<Posture> = {}): Posture {
    return { left, right, twistDeg: 0, gazeDeg: 0, bendDeg: 4, ...trunk };
}

export const ARMS_OUT = createPosture(SIDE);
export const ARMS_FORWARD = createPosture([48, -12, 20, 0]);
export const ARMS_LOWERED = createPosture([12, -52, 16, 0]);

/** Shoulders turned to the left, with the right arm leading: how a turn is prepared. */
export const RIGHT_ARM_LEADING = createPosture(BACK, FRONT, { twistDeg: 22, gazeDeg: -14 });
export const WOUND_LEFT = createPosture(BACK, FRONT, { twistDeg: 46, gazeDeg: 8 });

/** Shoulders turned to the right, against the rotation: it stops a turn, or winds up a jump. */
export const LEFT_ARM_LEADING = createPosture(FRONT, BACK, { twistDeg: -24, gazeDeg: 16 });
export const WOUND_RIGHT = createPosture([66, -6, 34, 0], [-24, -16, 10, 0], {
    twistDeg: -42,
    gazeDeg: 20,
    bendDeg: 8,
});
export const LOOKING_BACK_RIGHT = createPosture([44, -4, 16, 0], BACK, {
    twistDeg: -38,
    gazeDeg: -52,
});
export const LOOKING_BACK_LEFT = createPosture(BACK, [44, -4, 16, 0], {
    twistDeg: 30,
    gazeDeg: 50,
});

/** The hips turn under shoulders that keep facing along the line of travel. */
export function counterRotate(twistDeg: number): Posture {
    return { ...ARMS_OUT, twistDeg, gazeDeg: twistDeg / 2 };
}

export const ARMS_SWUNG_BACK = createPosture([-62, -48, 14, -40], undefined, { bendDeg: 10 });
export const ARMS_PASSING = createPosture([30, -72, 30, 20]);
export const ARMS_ROUNDED = createPosture([56, -16, 56, 12], undefined, { bendDeg: 1 });
/** The forearms cross in front of the chest, one above the other. */
export const ARMS_IN = createPosture([52, -50, 112, -6], [58, -56, 100, -20], { gazeDeg: 8 });

export const RUNNING_LEFT_FORWARD = createPosture([78, -26, 56, 60], [-55, -48, 20, -30]);
export const RUNNING_RIGHT_FORWARD = createPosture([-55, -48, 20, -30], [78, -26, 56, 60]);

export const LANDING = createPosture([28, 2, 12, 0], [-2, -6, 10, 0], {
    twistDeg: -10,
    gazeDeg: 8,
    bendDeg: 2,
});
