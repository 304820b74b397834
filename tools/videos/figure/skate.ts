import {
    type BufferGeometry,
    CatmullRomCurve3,
    ExtrudeGeometry,
    type Material,
    MathUtils,
    Path,
    Shape,
    SplineCurve,
    TubeGeometry,
    Vector2,
    Vector3,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import type { Foot } from '@/catalog/terms';

import { ANKLE_OFFSET, type BoneSelector } from '../body/skeleton';
import {
    blendFields,
    createCapsule,
    createEllipsoid,
    createLoft,
    type Field,
    subtractField,
} from './fields';
import { createMaterial, FOOT_COLORS, MATERIALS } from './materials';
import { createRigidPart, createSkinnedPart, type Part } from './part';
import { polygonize } from './polygonize';

/** Twice a real blade's thickness, so that it stays visible from the front. */
const BLADE_THICKNESS = 0.008;
const SOLE_THICKNESS = 0.013;
const HEEL_BASE_HEIGHT = 0.052;
const HEEL_FRONT_X = -0.036;
const BOOT_TOP_HEIGHT = 0.265;
const LACE_CROSSING_COUNT = 13;

/** Pairs of x and z, from the tail along the rocker, up the toe pick and back along the plates. */
const BLADE_OUTLINE = [
    -0.153, 0.004, -0.068, 0.001, 0.012, 0, 0.082, 0.001, 0.122, 0.006, 0.142, 0.011, 0.152, 0.007,
    0.152, 0.017, 0.162, 0.016, 0.159, 0.025, 0.169, 0.026, 0.163, 0.033, 0.172, 0.037, 0.142,
    0.056, 0.027, 0.056, 0.03, 0.026, 0.017, 0.016, -0.048, 0.016, -0.06, 0.026, -0.06, 0.056,
    -0.084, 0.056, -0.084, 0.026, -0.098, 0.016, -0.146, 0.015,
];

function toPoints(coordinates: number[]): Vector2[] {
    return Array.from({ length: coordinates.length / 2 }, (_, index) =>
        new Vector2().fromArray(coordinates, 2 * index),
    );
}

/** Height of the insole, which rises from the ball of the foot to the heel. */
function getInsoleHeight(x: number): number {
    return MathUtils.lerp(0.1, 0.063, MathUtils.smoothstep(x, -0.063, 0.062));
}

const last = blendFields(
    0.03,
    createEllipsoid([-0.058, 0, 0.115], [0.046, 0.034, 0.05]),
    createCapsule([-0.028, 0, 0.135], [0.062, 0, 0.075], 0.037, 0.036),
    createEllipsoid([0.087, 0, 0.068], [0.062, 0.038, 0.03]),
    createLoft([
        [0.15, -0.04, 0.041, 0.035],
        [0.2, -0.041, 0.042, 0.036],
        [0.28, -0.043, 0.049, 0.042],
    ]),
);

const upper = subtractField(0.006, last, ({ x, z }) =>
    Math.min(z - getInsoleHeight(x) + 0.003, BOOT_TOP_HEIGHT + 0.15 * (x - ANKLE_OFFSET.x) - z),
);

/** The outline of the last at the insole, extruded down into the sole and the stacked heel. */
const sole: Field = ({ x, y, z }) => {
    const insoleHeight = getInsoleHeight(x);
    const outline = last(new Vector3(x, y, insoleHeight + 0.004)) - 0.002;
    const plate = Math.max(outline, insoleHeight - SOLE_THICKNESS - z);
    const heel = Math.max(
        outline + 0.1 * (insoleHeight - z),
        x - HEEL_FRONT_X,
        HEEL_BASE_HEIGHT - z,
    );
    return Math.max(Math.min(plate, heel), z - insoleHeight);
};

function createBlade(): BufferGeometry {
    const shape = new Shape(toPoints(BLADE_OUTLINE));
    shape.holes.push(
        new Path().absellipse(0.072, 0.034, 0.028, 0.017, 0, 2 * Math.PI),
        new Path().absellipse(0.128, 0.037, 0.015, 0.013, 0, 2 * Math.PI),
    );
    return new ExtrudeGeometry(shape, {
        depth: BLADE_THICKNESS,
        bevelEnabled: false,
        curveSegments: 5,
    })
        .translate(0, 0, -BLADE_THICKNESS / 2)
        .rotateX(Math.PI / 2);
}

/** One lace that zigzags up the tongue; `sign` picks the side on which it starts. */
function createLace(sign: number): BufferGeometry {
    const tongue = new SplineCurve(
        toPoints([0.09, 0.107, 0.037, 0.139, 0.005, 0.19, 0.004, 0.262]),
    );
    const points = tongue
        .getSpacedPoints(LACE_CROSSING_COUNT)
        .map(({ x, y }, index) => new Vector3(x, sign * (index % 2 ? 0.017 : -0.017), y));
    return new TubeGeometry(new CatmullRomCurve3(points), 2 * LACE_CROSSING_COUNT, 0.003, 3);
}

export function createSkate(side: Foot): Part[] {
    const selectBoot: BoneSelector = (pose) => pose[side].boot;
    const createFlexiblePart = (geometry: BufferGeometry, material: Material) =>
        createSkinnedPart([selectBoot, (pose) => pose[side].shin], geometry, material, ({ z }) => {
            const shinShare = MathUtils.smoothstep(z - ANKLE_OFFSET.z, -0.015, 0.06);
            return [1 - shinShare, shinShare];
        });
    const meshBoot = (field: Field, cellSize: number) =>
        polygonize(field, [-0.15, -0.07, 0.03], [0.18, 0.07, 0.3], cellSize);
    const sensor = new RoundedBoxGeometry(0.046, 0.04, 0.018, 1, 0.007)
        .rotateY(0.55)
        .translate(0.057, 0, 0.134);
    const color = FOOT_COLORS[side];
    return [
        createFlexiblePart(meshBoot(upper, 0.011), MATERIALS.leather),
        createFlexiblePart(createLace(1), MATERIALS.laces),
        createFlexiblePart(createLace(-1), MATERIALS.laces),
        createRigidPart(selectBoot, meshBoot(sole, 0.008), MATERIALS.sole),
        createRigidPart(selectBoot, createBlade(), MATERIALS.steel),
        createRigidPart(
            selectBoot,
            sensor,
            createMaterial({ color, emissive: color, emissiveIntensity: 0.25 }),
        ),
    ];
}
