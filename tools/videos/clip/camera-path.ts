import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

import { FEET } from '@/catalog/terms';

import { type BodyPose, transformPoint } from '../body/skeleton';
import type { Storyboard } from '../storyboards/storyboard';
import { FRAMES_PER_SECOND, VIDEO_HEIGHT_PX, VIDEO_WIDTH_PX } from '../video-format';
import { filterExtremes, smoothRows, smoothSeries } from '../smooth-series';

const FIELD_OF_VIEW_DEG = 25;
/** High enough to show the shape of a tracing, and low enough to show which edge is down. */
const DEFAULT_ELEVATION_DEG = 17;
const TARGET_SMOOTHING_S = 0.4;
const COURSE_SMOOTHING_S = 1;
const FRAMING_SMOOTHING_S = 0.7;
/** Under this speed the direction of travel is noise, and the camera keeps the last one. */
const MIN_COURSE_SPEED_MPS = 0.8;
/** The skater's extremities stay within this share of the picture's width and height. */
const MAX_FRAME_FILL = 0.92;
const MIN_DISTANCE_M = 4.4;
const DISTANCE_STEP_M = 0.05;
/** Aiming below the skater's middle leaves room for the tracing under the blades. */
const TARGET_HEIGHT_SHARE = 0.45;

interface CameraPlacement {
    position: Vector3;
    target: Vector3;
}

export function createCamera({ position, target }: CameraPlacement): PerspectiveCamera {
    const camera = new PerspectiveCamera(
        FIELD_OF_VIEW_DEG,
        VIDEO_WIDTH_PX / VIDEO_HEIGHT_PX,
        1,
        80,
    );
    camera.up.set(0, 0, 1);
    camera.position.copy(position);
    camera.lookAt(target);
    camera.updateMatrixWorld();
    return camera;
}

/** The top of the head, the fingertips and both ends of each blade. */
export function listExtremities(body: BodyPose): Vector3[] {
    return [
        transformPoint(body.head, new Vector3(-0.05, 0, 0.24)),
        ...FEET.flatMap((side) => [
            transformPoint(body[side].hand, new Vector3(0, 0, -0.16)),
            transformPoint(body[side].boot, new Vector3(0.17, 0, 0)),
            transformPoint(body[side].boot, new Vector3(-0.15, 0, 0)),
        ]),
    ];
}

/** The unwrapped direction of travel in radians, from one velocity for each frame. */
function listCourses(velocities: Vector3[]): number[] {
    let courseRad = Math.atan2(velocities[0].y, velocities[0].x);
    return velocities.map(({ x, y }) => {
        if (Math.hypot(x, y) > MIN_COURSE_SPEED_MPS) {
            const turnRad = Math.atan2(y, x) - courseRad;
            courseRad += Math.atan2(Math.sin(turnRad), Math.cos(turnRad));
        }
        return courseRad;
    });
}

function getDirection(azimuthRad: number, elevationRad: number): Vector3 {
    return new Vector3(
        Math.cos(azimuthRad) * Math.cos(elevationRad),
        Math.sin(azimuthRad) * Math.cos(elevationRad),
        Math.sin(elevationRad),
    );
}

function placeCamera(target: Vector3, direction: Vector3, distanceM: number): CameraPlacement {
    return { target, position: target.clone().addScaledVector(direction, distanceM) };
}

function findFittingDistance(points: Vector3[], target: Vector3, direction: Vector3): number {
    const isCropped = (distanceM: number) => {
        const camera = createCamera(placeCamera(target, direction, distanceM));
        return points
            .map((point) => point.clone().project(camera))
            .some(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) > MAX_FRAME_FILL);
    };
    let distanceM = MIN_DISTANCE_M;
    while (isCropped(distanceM)) distanceM += DISTANCE_STEP_M;
    return distanceM;
}

/** A smooth series that stays near or above the peaks of `values`. */
function getUpperEnvelope(values: number[]): number[] {
    const sigma = FRAMING_SMOOTHING_S * FRAMES_PER_SECOND;
    return smoothSeries(filterExtremes(values, Math.round(1.5 * sigma), Math.max), sigma);
}

/** A camera that follows the skater, as close as it can be without cropping the body. */
export function planCameraPath(
    frames: { body: BodyPose; velocity: Vector3 }[],
    { bearingDeg, elevationDeg = DEFAULT_ELEVATION_DEG }: Storyboard['camera'],
): CameraPlacement[] {
    const extremities = frames.map(({ body }) => listExtremities(body));
    const heights = getUpperEnvelope(extremities.map(([headTop]) => headTop.z));
    const targets = smoothRows(
        frames.map(({ body }) => body.pelvis.position.toArray()),
        TARGET_SMOOTHING_S * FRAMES_PER_SECOND,
    ).map(([x, y], index) => new Vector3(x, y, TARGET_HEIGHT_SHARE * heights[index]));
    const directions = smoothSeries(
        listCourses(frames.map(({ velocity }) => velocity)),
        COURSE_SMOOTHING_S * FRAMES_PER_SECOND,
    ).map((courseRad) =>
        getDirection(courseRad + MathUtils.degToRad(bearingDeg), MathUtils.degToRad(elevationDeg)),
    );
    const distances = getUpperEnvelope(
        targets.map((target, index) =>
            findFittingDistance(extremities[index], target, directions[index]),
        ),
    );
    return targets.map((target, index) => placeCamera(target, directions[index], distances[index]));
}
