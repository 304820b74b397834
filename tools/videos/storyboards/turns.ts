import { ARMS_OUT, LOOKING_BACK_RIGHT, RIGHT_ARM_LEADING, WOUND_LEFT } from './postures';
import type { Storyboard } from './storyboard';

/** Higher than usual, to show the cusp in the tracing. */
const ELEVATION_DEG = 22;

export const TWO_FOOT_TURN: Storyboard = {
    camera: { bearingDeg: 42, elevationDeg: ELEVATION_DEG },
    poster: { phase: 'hold the exit', progress: 0.1 },
    cues: [
        {
            phase: 'glide',
            posture: ARMS_OUT,
            caption: 'Curve forward on two feet',
            playbackRate: 0.8,
        },
        {
            phase: 'entry curve',
            progress: 0.55,
            posture: WOUND_LEFT,
            caption: 'Turn your shoulders first',
        },
        { phase: 'rise', progress: 0.6, caption: 'Rise and turn both feet', playbackRate: 0.5 },
        { phase: 'turn', progress: 0.5, posture: LOOKING_BACK_RIGHT },
        { phase: 'check', progress: 0.4, caption: 'Check, and glide backward', playbackRate: 0.75 },
    ],
};

export const THREE_TURN: Storyboard = {
    camera: { bearingDeg: 62, elevationDeg: ELEVATION_DEG },
    poster: { phase: 'check', progress: 0.6 },
    cues: [
        {
            phase: 'shift weight',
            posture: RIGHT_ARM_LEADING,
            caption: 'Left forward outside edge',
            playbackRate: 0.8,
        },
        { phase: 'entry edge', progress: 0.6, posture: WOUND_LEFT },
        { phase: 'rise', caption: 'Rise and turn on the ball of the foot', playbackRate: 0.45 },
        { phase: 'turn', progress: 0.5, posture: LOOKING_BACK_RIGHT },
        { phase: 'check', progress: 0.2, caption: 'Check on the left back inside edge' },
        { phase: 'hold the exit', playbackRate: 0.8 },
    ],
};

export const MOHAWK: Storyboard = {
    camera: { bearingDeg: 55, elevationDeg: ELEVATION_DEG },
    poster: { phase: 'change feet' },
    cues: [
        {
            phase: 'shift weight',
            posture: RIGHT_ARM_LEADING,
            caption: 'Right forward inside edge',
            playbackRate: 0.85,
        },
        {
            phase: 'heel to instep',
            posture: WOUND_LEFT,
            caption: 'Left heel to the right instep',
            playbackRate: 0.45,
        },
        { phase: 'open', progress: 0.5, posture: ARMS_OUT },
        { phase: 'change feet', caption: 'Step onto the left foot' },
        { phase: 'close', progress: 0.5, posture: LOOKING_BACK_RIGHT },
        { phase: 'check', caption: 'Check on the left back inside edge', playbackRate: 0.85 },
    ],
};
