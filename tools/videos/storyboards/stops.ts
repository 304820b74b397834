import { ARMS_FORWARD, ARMS_LOWERED, ARMS_OUT, counterRotate, LEFT_ARM_LEADING } from './postures';
import type { Storyboard } from './storyboard';

export const SNOWPLOW_STOP: Storyboard = {
    camera: { bearingDeg: -28 },
    poster: { phase: 'skid', progress: 0.35 },
    cues: [
        { phase: 'glide', posture: ARMS_OUT, caption: 'Glide on two feet', playbackRate: 0.75 },
        { phase: 'heels out', posture: ARMS_FORWARD, caption: 'Bend and press your heels out' },
        { phase: 'skid', progress: 0.25, caption: 'Skid on both inside edges' },
        { phase: 'stand', posture: ARMS_LOWERED, caption: 'Stop and stand tall' },
    ],
};

export const T_STOP: Storyboard = {
    camera: { bearingDeg: -58 },
    poster: { phase: 'skid', progress: 0.35 },
    cues: [
        {
            phase: 'glide',
            posture: ARMS_OUT,
            caption: 'Glide on the left foot',
            playbackRate: 0.75,
        },
        { phase: 'turn the free foot', caption: 'Right foot behind, in a T' },
        { phase: 'form the T', posture: { ...LEFT_ARM_LEADING, twistDeg: 0, gazeDeg: 0 } },
        { phase: 'skid', progress: 0.1, caption: 'Skid on the right outside edge' },
        { phase: 'stand', posture: ARMS_LOWERED, caption: 'Stop and stand tall' },
    ],
};

export const HOCKEY_STOP: Storyboard = {
    camera: { bearingDeg: 52 },
    poster: { phase: 'skid', progress: 0.35 },
    cues: [
        {
            phase: 'glide',
            posture: ARMS_OUT,
            caption: 'Glide on two feet and rise',
            playbackRate: 0.7,
        },
        { phase: 'rise', progress: 0.7, caption: 'Turn both feet to the left', playbackRate: 0.45 },
        { phase: 'turn both feet', progress: 0.5, posture: counterRotate(-48) },
        { phase: 'skid', progress: 0.1, caption: 'Right inside edge, left outside edge' },
        {
            phase: 'stand',
            posture: ARMS_LOWERED,
            caption: 'Stop and stand tall',
            playbackRate: 0.7,
        },
    ],
};
