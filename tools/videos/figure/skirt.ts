import {
    Color,
    DoubleSide,
    Float32BufferAttribute,
    Line3,
    MathUtils,
    Mesh,
    PlaneGeometry,
    Vector3,
} from 'three';

import { FEET } from '@/catalog/terms';

import { type BodyPose, toMatrix } from '../body/skeleton';
import { createMaterial, DRESS_COLOR, DRESS_TRIM_COLOR } from './materials';

const COLUMN_COUNT = 96;
const PLEAT_COUNT = 12;
const PLEAT_DEPTH = 0.014;
/** The yoke follows the hips rigidly: its rows are z, center x, radius x and radius y. */
const YOKE_ROWS = [
    [0.125, 0.002, 0.074, 0.107],
    [0.09, -0.003, 0.091, 0.129],
    [0.05, -0.008, 0.103, 0.148],
];
const PANEL_ROW_COUNT = 7;
const PANEL_LENGTH = 0.215;
/** A thigh's radius and the depth of a pleat. */
const THIGH_CLEARANCE = 0.088;
/** A column's flare is its angle away from the pelvis's downward axis. */
const REST_FLARE_RAD = 0.2;
const WIND_FLARE_RAD_PER_MPS = 0.04;
/** The flare that gravity would add on the low side of a horizontal pelvis. */
const GRAVITY_FLARE_RAD = 0.5;
const MAX_SPIN_FLARE_RAD = 0.6;
const FULL_FLARE_SPIN_RPS = 1.3;
const MAX_FLUTTER_RAD = 0.75;
const FLUTTER_RAD_PER_S = 9;
const FLUTTER_WAVE_COUNT = 3;
const MAX_FLARE_RAD = 1.9;
const FLARE_STEP_RAD = 0.01;
/** Cloth drapes: the flare falls by at most this much from one column to the next. */
const MAX_FLARE_SLOPE_RAD = 0.035;
const SMOOTHING_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** What moves the skirt apart from the legs. */
export interface Airflow {
    /** Velocity of the air relative to the skater, in the world frame, in m/s. */
    wind: Vector3;
    spinRps: number;
    timeS: number;
}

function getYokePoint([z, centerX, radiusX, radiusY]: number[], azimuthRad: number): Vector3 {
    return new Vector3(centerX + radiusX * Math.cos(azimuthRad), radiusY * Math.sin(azimuthRad), z);
}

function getPanelPoint(azimuthRad: number, flareRad: number, fraction: number): Vector3 {
    const spread = Math.sin(flareRad);
    return getYokePoint(YOKE_ROWS[YOKE_ROWS.length - 1], azimuthRad).addScaledVector(
        new Vector3(
            spread * Math.cos(azimuthRad),
            spread * Math.sin(azimuthRad),
            -Math.cos(flareRad),
        ),
        fraction * PANEL_LENGTH,
    );
}

/** Lowers a column from `MAX_FLARE_RAD` until it rests on a thigh or reaches `freeFlareRad`. */
function findFlare(azimuthRad: number, freeFlareRad: number, thighs: Line3[]): number {
    const closestPoint = new Vector3();
    const touchesThigh = (point: Vector3) =>
        thighs.some(
            (thigh) =>
                thigh.closestPointToPoint(point, true, closestPoint).distanceTo(point) <
                THIGH_CLEARANCE,
        );
    for (let flareRad = MAX_FLARE_RAD; flareRad > freeFlareRad; flareRad -= FLARE_STEP_RAD) {
        const probes = [0.4, 0.7, 1].map((fraction) =>
            getPanelPoint(azimuthRad, flareRad, fraction),
        );
        if (probes.some(touchesThigh)) return flareRad;
    }
    return freeFlareRad;
}

function drapeFlares(flares: number[]): number[] {
    const draped = flares.map((_, column) =>
        Math.max(
            ...flares.map((flareRad, otherColumn) => {
                const gap = Math.abs(column - otherColumn);
                return flareRad - MAX_FLARE_SLOPE_RAD * Math.min(gap, COLUMN_COUNT - gap);
            }),
        ),
    );
    return draped.map(
        (_, column) =>
            SMOOTHING_OFFSETS.reduce(
                (sum, offset) => sum + draped[(column + offset + COLUMN_COUNT) % COLUMN_COUNT],
                0,
            ) / SMOOTHING_OFFSETS.length,
    );
}

/** The skirt's vertices in the pelvis frame, row by row from the waist to the hem. */
function computeVertices(pose: BodyPose, { wind, spinRps, timeS }: Airflow): Vector3[] {
    const toPelvis = toMatrix(pose.pelvis).invert();
    const thighs = FEET.map((side) =>
        new Line3(pose[side].thigh.position, pose[side].shin.position)
            .clone()
            .applyMatrix4(toPelvis),
    );
    const pull = wind
        .clone()
        .multiplyScalar(WIND_FLARE_RAD_PER_MPS)
        .setZ(-GRAVITY_FLARE_RAD)
        .applyQuaternion(pose.pelvis.rotation.clone().invert());
    const spinFlareRad = MAX_SPIN_FLARE_RAD * Math.tanh((spinRps / FULL_FLARE_SPIN_RPS) ** 2);
    // The last column repeats the first and closes the surface.
    const azimuths = Array.from(
        { length: COLUMN_COUNT + 1 },
        (_, column) => (2 * Math.PI * column) / COLUMN_COUNT,
    );
    const flares = drapeFlares(
        azimuths.slice(0, -1).map((azimuthRad) => {
            const pullRad = pull.x * Math.cos(azimuthRad) + pull.y * Math.sin(azimuthRad);
            return findFlare(azimuthRad, REST_FLARE_RAD + spinFlareRad + pullRad, thighs);
        }),
    );
    // A wave runs through the pleats, stronger in faster air.
    const flutterRad = Math.min(0.25 * (wind.length() + spinRps), MAX_FLUTTER_RAD);
    const panelRows = Array.from({ length: PANEL_ROW_COUNT }, (_, row) =>
        azimuths.map((azimuthRad, column) => {
            const fraction = (row + 1) / PANEL_ROW_COUNT;
            const ripple =
                flutterRad *
                Math.sin(FLUTTER_RAD_PER_S * timeS + FLUTTER_WAVE_COUNT * (azimuthRad - fraction));
            const pleat =
                (PLEAT_DEPTH / PANEL_LENGTH) * Math.sin(PLEAT_COUNT * azimuthRad + ripple);
            return getPanelPoint(azimuthRad, flares[column % COLUMN_COUNT] + pleat, fraction);
        }),
    );
    const yokeRows = YOKE_ROWS.map((row) => azimuths.map((azimuth) => getYokePoint(row, azimuth)));
    return [...yokeRows, ...panelRows].flat();
}

export function createSkirt() {
    const rowCount = YOKE_ROWS.length + PANEL_ROW_COUNT;
    const geometry = new PlaneGeometry(1, 1, COLUMN_COUNT, rowCount - 1);
    const colors = Array.from({ length: rowCount * (COLUMN_COUNT + 1) }, (_, index) => {
        const row = Math.floor(index / (COLUMN_COUNT + 1));
        const trimShare = MathUtils.smoothstep(row, YOKE_ROWS.length, rowCount + 1);
        return new Color(DRESS_COLOR).lerp(new Color(DRESS_TRIM_COLOR), trimShare).toArray();
    });
    geometry.setAttribute('color', new Float32BufferAttribute(colors.flat(), 3));
    const mesh = new Mesh(geometry, createMaterial({ vertexColors: true, side: DoubleSide }));
    return {
        mesh,
        setPose(pose: BodyPose, airflow: Airflow) {
            geometry.setFromPoints(computeVertices(pose, airflow)).computeVertexNormals();
            mesh.position.copy(pose.pelvis.position);
            mesh.quaternion.copy(pose.pelvis.rotation);
        },
    };
}
