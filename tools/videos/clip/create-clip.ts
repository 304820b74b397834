import { Vector3 } from 'three';

import type { TechniqueId } from '@/catalog/terms';
import type { VideoPhase } from '@/catalog/video-phases';

import { DEMONSTRATION_RATE_HZ, simulateDemonstration } from '../../simulator/demonstration';
import type { SkaterPose } from '../../simulator/model/pose';
import { solveBodies } from '../body/solve-body';
import type { ArmAngles, Posture } from '../body/upper-body';
import { STORYBOARDS } from '../storyboards/storyboards';
import { FRAMES_PER_SECOND } from '../video-format';
import { planCameraPath } from './camera-path';
import { findCueIndices, listCueValues } from './cue-track';
import { interpolatePose } from './interpolate-pose';
import { smoothRows, smoothSeries } from '../smooth-series';

const MAX_FRAME_COUNT = 8 * FRAMES_PER_SECOND;
/** In video time, so that the arms move faster against the feet in slow motion. */
const POSTURE_SMOOTHING_S = 0.19;
const PLAYBACK_RATE_SMOOTHING_S = 0.07;
/** Averages out the sway of single strokes and the sudden start of a spin. */
const MOTION_SMOOTHING_S = 0.12;

/** The fractional pose index of each frame, from `startIndex` at the given rate for each pose. */
function listPoseIndices(playbackRates: number[], startIndex: number): number[] {
    const rates = smoothSeries(playbackRates, PLAYBACK_RATE_SMOOTHING_S * DEMONSTRATION_RATE_HZ);
    const indices: number[] = [];
    let index = startIndex;
    while (index <= rates.length - 1 && indices.length < MAX_FRAME_COUNT) {
        indices.push(index);
        index += (rates[Math.floor(index)] * DEMONSTRATION_RATE_HZ) / FRAMES_PER_SECOND;
    }
    return indices;
}

function smoothPostures(postures: Posture[]): Posture[] {
    const rows = postures.map(({ twistDeg, gazeDeg, bendDeg, left, right }) => [
        twistDeg,
        gazeDeg,
        bendDeg,
        ...left,
        ...right,
    ]);
    return smoothRows(rows, POSTURE_SMOOTHING_S * FRAMES_PER_SECOND).map(
        ([twistDeg, gazeDeg, bendDeg, ...arms]) => ({
            twistDeg,
            gazeDeg,
            bendDeg,
            left: arms.slice(0, arms.length / 2) as ArmAngles,
            right: arms.slice(arms.length / 2) as ArmAngles,
        }),
    );
}

/** The horizontal velocity and the rotation rate of the pelvis at each pose. */
function measureMotion(poses: SkaterPose[]) {
    const rows = poses.map(({ pelvis }) => [...pelvis.positionM, pelvis.headingDeg / 360]);
    const smoothed = smoothRows(rows, MOTION_SMOOTHING_S * DEMONSTRATION_RATE_HZ);
    return smoothed.map((_, index) => {
        const next = Math.max(index, 1);
        const [x, y, , spinRps] = smoothed[next].map(
            (value, column) => (value - smoothed[next - 1][column]) * DEMONSTRATION_RATE_HZ,
        );
        return { velocity: new Vector3(x, y, 0), spinRps: Math.abs(spinRps) };
    });
}

function listPhases(captions: string[]): VideoPhase[] {
    return captions
        .map((caption, index) => ({
            startMs: Math.round((1000 * index) / FRAMES_PER_SECOND),
            caption,
        }))
        .filter(({ caption }, index) => caption !== captions[index - 1]);
}

/** Everything that the renderer draws for `techniqueId`, frame by frame. */
export function createClip(techniqueId: TechniqueId) {
    const { cues, camera, poster } = STORYBOARDS[techniqueId];
    const poses = simulateDemonstration(techniqueId);
    const cueValues = listCueValues(poses, cues);
    const poseIndices = listPoseIndices(
        cueValues.map(({ playbackRate }) => playbackRate),
        findCueIndices(poses, cues[0])[0],
    );
    const frameValues = poseIndices.map((index) => cueValues[Math.floor(index)]);
    const postures = smoothPostures(frameValues.map(({ posture }) => posture));
    const motion = measureMotion(poses);
    const framePoses = poseIndices.map((index) => interpolatePose(poses, index));
    const frames = solveBodies(framePoses, postures).map((body, frameIndex) => ({
        ...motion[Math.floor(poseIndices[frameIndex])],
        pose: framePoses[frameIndex],
        body,
    }));
    const cameras = planCameraPath(frames, camera);
    const posterFrameIndices = findCueIndices(poses, poster).map((posterIndex) =>
        poseIndices.findIndex((index) => index >= posterIndex),
    );
    return {
        poses,
        frames: frames.map((frame, index) => ({ ...frame, camera: cameras[index] })),
        phases: listPhases(frameValues.map(({ caption }) => caption)),
        posterFrameIndex: Math.max(...posterFrameIndices),
    };
}
