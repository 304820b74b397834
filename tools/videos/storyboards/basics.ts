import {
    ARMS_FORWARD,
    ARMS_OUT,
    counterRotate,
    LOOKING_BACK_RIGHT,
    RIGHT_ARM_LEADING,
} from './postures';
import type { Storyboard } from './storyboard';

export const FORWARD_STROKING: Storyboard = {
    camera: { bearingDeg: -32 },
    poster: { phase: 'glide', edge: 'LFO' },
    cues: [
        {
            phase: 'push',
            edge: 'RFI',
            posture: counterRotate(-6),
            caption: 'Push from the right inside edge',
            playbackRate: 0.7,
        },
        { phase: 'extend', edge: 'LFO', caption: 'Glide on the left foot' },
        {
            phase: 'push',
            edge: 'LFI',
            posture: counterRotate(6),
            caption: 'Push from the left inside edge',
        },
        { phase: 'extend', edge: 'RFO', caption: 'Glide on the right foot' },
        { phase: 'feet together', posture: ARMS_OUT },
    ],
};

export const FORWARD_SWIZZLES: Storyboard = {
    camera: { bearingDeg: -22 },
    poster: { phase: 'toes in' },
    cues: [
        {
            phase: 'toes out',
            posture: ARMS_FORWARD,
            caption: 'Bend, toes out on both inside edges',
            playbackRate: 1,
        },
        { phase: 'toes in', posture: ARMS_OUT, caption: 'Rise and draw your toes in' },
    ],
};

export const SLALOM: Storyboard = {
    camera: { bearingDeg: -14 },
    poster: { phase: 'curve left', progress: 0.5 },
    cues: [
        {
            phase: 'curve left',
            posture: ARMS_OUT,
            caption: 'Left outside edge, right inside edge',
            playbackRate: 0.7,
        },
        { phase: 'curve left', progress: 0.65, posture: counterRotate(-22) },
        { phase: 'curve right', caption: 'Left inside edge, right outside edge' },
        { phase: 'curve right', progress: 0.3, posture: ARMS_OUT },
        { phase: 'curve right', progress: 0.65, posture: counterRotate(22) },
    ],
};

export const FORWARD_CROSSOVERS: Storyboard = {
    camera: { bearingDeg: 10 },
    poster: { phase: 'push under', progress: 0.5 },
    cues: [
        {
            phase: 'push',
            posture: { ...RIGHT_ARM_LEADING, twistDeg: 32 },
            caption: 'Push onto the left outside edge',
            playbackRate: 0.585,
        },
        { phase: 'cross over', progress: 0.15, caption: 'Cross the right foot over' },
        { phase: 'push under', caption: 'Right inside edge, left foot pushes under' },
    ],
};

export const BACKWARD_CROSSOVERS: Storyboard = {
    camera: { bearingDeg: 162 },
    poster: { phase: 'push under', progress: 0.5 },
    cues: [
        {
            phase: 'push',
            posture: LOOKING_BACK_RIGHT,
            caption: 'Push onto the right back outside edge',
            playbackRate: 0.62,
        },
        { phase: 'cross in front', progress: 0.1, caption: 'Draw the left foot across in front' },
        { phase: 'push under', caption: 'Left inside edge, right foot pushes under' },
    ],
};

export const EDGE_GLIDE: Storyboard = {
    camera: { bearingDeg: -36 },
    poster: { phase: 'hold', progress: 0.6 },
    cues: [
        {
            phase: 'glide',
            posture: ARMS_OUT,
            caption: 'Glide, then lean into the circle',
            playbackRate: 1,
        },
        { phase: 'lift', posture: RIGHT_ARM_LEADING, caption: 'Left forward outside edge' },
        { phase: 'hold', progress: 0.4, caption: 'Hold one line from blade to head' },
        { phase: 'feet together', posture: ARMS_OUT },
    ],
};
