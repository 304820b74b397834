import type { EdgeCode } from '../../simulator/model/phase';
import type { Posture } from '../body/upper-body';

/** What the video shows. A cue changes some of these values, and the others hold. */
export interface CueValues {
    posture: Posture;
    /** Worded for the counter-clockwise skater; the app swaps left and right when it mirrors. */
    caption: string;
    /** Simulated seconds for each second of video. Under 1 is slow motion. */
    playbackRate: number;
}

/** A cue fires each time the simulator's demonstration goes through the phase named `phase`. */
export interface Cue extends Partial<CueValues> {
    phase: string;
    /** Limits the cue to the phases that use this edge. */
    edge?: EdgeCode;
    /** How far into the phase the cue fires, from 0 (the default) to under 1. */
    progress?: number;
}

/** What a video adds to the simulator's boots and pelvis. */
export interface Storyboard {
    /** The video starts when the first cue fires, and that cue sets every value. */
    cues: [Cue & CueValues, ...Cue[]];
    camera: {
        /** Counter-clockwise from the direction of travel: 0 is straight ahead of the skater. */
        bearingDeg: number;
        elevationDeg?: number;
    };
    /** The poster is the frame at which this fires for the last time. */
    poster: Pick<Cue, 'phase' | 'edge' | 'progress'>;
}
