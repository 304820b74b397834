import type { Posture } from '../body/upper-body';
import {
    ARMS_IN,
    ARMS_OUT,
    ARMS_PASSING,
    ARMS_ROUNDED,
    ARMS_SWUNG_BACK,
    LANDING,
    LEFT_ARM_LEADING,
    LOOKING_BACK_LEFT,
    LOOKING_BACK_RIGHT,
    RIGHT_ARM_LEADING,
    RUNNING_LEFT_FORWARD,
    RUNNING_RIGHT_FORWARD,
    WOUND_RIGHT,
} from './postures';
import type { Cue, Storyboard } from './storyboard';

const GLIDE_RATE = 0.9;
const TURN_RATE = 0.68;
/** A flight lasts a third of a second, too short to follow at full speed. */
const AIR_RATE = 0.33;

function createFlightCues(caption: string, posture: Posture): Cue[] {
    return [
        { phase: 'flight', caption, posture },
        { phase: 'flight', progress: 0.85, posture: ARMS_ROUNDED },
        { phase: 'landing', caption: 'Land on the right back outside edge' },
        { phase: 'check', posture: LANDING, playbackRate: TURN_RATE },
        {
            phase: 'landing_edge',
            caption: 'Arms out, left leg back, and hold',
            playbackRate: GLIDE_RATE,
        },
    ];
}

const SINGLE_FLIGHT = createFlightCues('One turn in the air', ARMS_IN);

const FORWARD_TAKEOFF: Cue[] = [
    { phase: 'knee_bend', progress: 0.3, posture: ARMS_SWUNG_BACK },
    { phase: 'takeoff', caption: 'Swing the right leg through', playbackRate: AIR_RATE },
    { phase: 'takeoff', progress: 0.25, posture: ARMS_PASSING },
    { phase: 'takeoff', progress: 0.65, posture: ARMS_ROUNDED },
];

function createPickCues(caption: string): Cue[] {
    return [
        { phase: 'knee_bend', progress: 0.3, posture: WOUND_RIGHT },
        { phase: 'knee_bend', progress: 0.85, caption, playbackRate: AIR_RATE },
        { phase: 'takeoff', progress: 0.2, posture: ARMS_ROUNDED },
    ];
}

function createThreeTurnCues(entryCaption: string, exitCaption: string): Storyboard['cues'] {
    return [
        {
            phase: 'approach',
            progress: 0.2,
            posture: RIGHT_ARM_LEADING,
            caption: entryCaption,
            playbackRate: GLIDE_RATE,
        },
        {
            phase: 'three_turn',
            progress: 0.5,
            posture: LEFT_ARM_LEADING,
            caption: exitCaption,
            playbackRate: TURN_RATE,
        },
    ];
}

const OUTSIDE_THREE_TURN = createThreeTurnCues(
    'Left forward outside three-turn',
    'Left back inside edge',
);

export const BUNNY_HOP: Storyboard = {
    camera: { bearingDeg: -62 },
    poster: { phase: 'flight', progress: 0.15 },
    cues: [
        {
            phase: 'push',
            posture: ARMS_OUT,
            caption: 'Glide forward on the left foot',
            playbackRate: GLIDE_RATE,
        },
        { phase: 'knee_bend', posture: RUNNING_RIGHT_FORWARD },
        { phase: 'takeoff', caption: 'Swing the right knee up and hop', playbackRate: AIR_RATE },
        { phase: 'takeoff', progress: 0.4, posture: RUNNING_LEFT_FORWARD },
        { phase: 'flight', progress: 0.75, caption: 'Land on the right toe pick' },
        { phase: 'toe_pick', progress: 0.5, posture: ARMS_OUT },
        {
            phase: 'glide',
            edge: 'LF',
            progress: 0.05,
            caption: 'Step onto the left foot and glide',
            playbackRate: TURN_RATE,
        },
    ],
};

export const WALTZ_JUMP: Storyboard = {
    camera: { bearingDeg: 105 },
    poster: { phase: 'flight', progress: 0.3 },
    cues: [
        {
            phase: 'push',
            posture: ARMS_OUT,
            caption: 'Left forward outside edge',
            playbackRate: GLIDE_RATE,
        },
        ...FORWARD_TAKEOFF,
        ...createFlightCues('Half a turn in the air', ARMS_ROUNDED),
    ],
};

export const AXEL: Storyboard = {
    camera: { bearingDeg: 105 },
    poster: { phase: 'flight', progress: 0.1 },
    cues: [
        {
            phase: 'approach',
            progress: 0.3,
            posture: LOOKING_BACK_LEFT,
            caption: 'Right back outside edge',
            playbackRate: 1,
        },
        {
            phase: 'step_forward',
            progress: 0.4,
            posture: ARMS_OUT,
            caption: 'Step to the left forward outside edge',
        },
        ...FORWARD_TAKEOFF,
        ...createFlightCues('One and a half turns in the air', ARMS_IN),
    ],
};

export const SALCHOW: Storyboard = {
    camera: { bearingDeg: 105 },
    poster: { phase: 'flight', progress: 0.45 },
    cues: [
        ...OUTSIDE_THREE_TURN,
        { phase: 'knee_bend', posture: WOUND_RIGHT },
        { phase: 'takeoff', caption: 'Swing the right leg round and jump', playbackRate: AIR_RATE },
        { phase: 'takeoff', progress: 0.2, posture: ARMS_OUT },
        { phase: 'takeoff', progress: 0.65, posture: ARMS_ROUNDED },
        ...SINGLE_FLIGHT,
    ],
};

export const TOE_LOOP: Storyboard = {
    camera: { bearingDeg: 78 },
    poster: { phase: 'toe_pick', progress: 0.7 },
    cues: [
        ...createThreeTurnCues('Right forward inside three-turn', 'Right back outside edge'),
        ...createPickCues('Tap the left toe pick behind you'),
        ...SINGLE_FLIGHT,
    ],
};

export const LOOP: Storyboard = {
    camera: { bearingDeg: 78 },
    poster: { phase: 'landing_edge', progress: 0.1 },
    cues: [
        {
            phase: 'approach',
            posture: LOOKING_BACK_RIGHT,
            caption: 'Glide backward',
            playbackRate: TURN_RATE,
        },
        { phase: 'takeoff_edge', caption: 'Right back outside edge, left foot in front' },
        { phase: 'knee_bend', posture: WOUND_RIGHT },
        { phase: 'takeoff', caption: 'Spring from the edge, with no tap', playbackRate: AIR_RATE },
        { phase: 'takeoff', progress: 0.5, posture: ARMS_ROUNDED },
        ...SINGLE_FLIGHT,
    ],
};

export const FLIP: Storyboard = {
    camera: { bearingDeg: 78 },
    poster: { phase: 'toe_pick' },
    cues: [
        ...OUTSIDE_THREE_TURN,
        ...createPickCues('Tap the right toe pick behind you'),
        ...SINGLE_FLIGHT,
    ],
};

export const LUTZ: Storyboard = {
    camera: { bearingDeg: 78 },
    poster: { phase: 'toe_pick' },
    cues: [
        {
            phase: 'approach',
            posture: LOOKING_BACK_RIGHT,
            caption: 'Long left back outside edge',
            playbackRate: GLIDE_RATE,
        },
        { phase: 'takeoff_edge', progress: 0.6, posture: LEFT_ARM_LEADING },
        ...createPickCues('Tap the right toe pick behind you'),
        ...SINGLE_FLIGHT,
    ],
};
