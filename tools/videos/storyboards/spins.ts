import { ARMS_IN, ARMS_OUT, ARMS_ROUNDED, LANDING, WOUND_RIGHT } from './postures';
import type { Storyboard } from './storyboard';

export const TWO_FOOT_SPIN: Storyboard = {
    camera: { bearingDeg: -20 },
    poster: { phase: 'spin', progress: 0.52 },
    cues: [
        {
            phase: 'glide',
            posture: ARMS_OUT,
            caption: 'Bend and wind up to the right',
            playbackRate: 0.8,
        },
        { phase: 'wind up', posture: WOUND_RIGHT },
        { phase: 'spin', posture: ARMS_OUT, caption: 'Spin to the left on both feet' },
        { phase: 'spin', progress: 0.2, posture: ARMS_ROUNDED },
        { phase: 'spin', progress: 0.35, posture: ARMS_IN, caption: 'Draw your arms in' },
        { phase: 'spin', progress: 0.9, posture: ARMS_OUT, caption: 'Open your arms to stop' },
    ],
};

export const UPRIGHT_SPIN: Storyboard = {
    camera: { bearingDeg: -20 },
    poster: { phase: 'spin', progress: 0.52 },
    cues: [
        {
            phase: 'deep entry edge',
            posture: WOUND_RIGHT,
            caption: 'Deep left forward outside edge',
            playbackRate: 0.9,
        },
        { phase: 'deep entry edge', progress: 0.75, posture: ARMS_OUT },
        { phase: 'turn', caption: 'Three-turn, right leg swings round' },
        {
            phase: 'spin',
            progress: 0.15,
            posture: ARMS_ROUNDED,
            caption: 'Spin on the left back inside edge',
            playbackRate: 1,
        },
        { phase: 'spin', progress: 0.35, posture: ARMS_IN },
        { phase: 'spin', progress: 0.5, caption: 'Arms and free foot close in' },
        { phase: 'spin', progress: 0.92, posture: LANDING },
        { phase: 'push out', caption: 'Exit on the right back outside edge' },
    ],
};
