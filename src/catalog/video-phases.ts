import type { TechniqueId } from './terms';
import generatedPhases from './video-phases.json';

export interface VideoPhase {
    /** Position in the video at which the caption appears. The first phase starts at 0. */
    startMs: number;
    /** Worded for the counter-clockwise skater in the video. */
    caption: string;
}

/** `npm run videos` writes the JSON together with the videos. */
const VIDEO_PHASES: Record<TechniqueId, VideoPhase[]> = generatedPhases;

export function getVideoPhases(techniqueId: TechniqueId): VideoPhase[] {
    return VIDEO_PHASES[techniqueId];
}
