import { BufferGeometry, Float32BufferAttribute, Vector3 } from 'three';

import type { Field, Triple } from './fields';

const AXIS_INDICES = [0, 1, 2];
const PROJECTION_STEP_COUNT = 3;

function getGradient(field: Field, point: Vector3, step: number): Vector3 {
    const sample = (axis: number, offset: number) =>
        field(point.clone().setComponent(axis, point.getComponent(axis) + offset));
    return new Vector3().fromArray(
        AXIS_INDICES.map((axis) => (sample(axis, step) - sample(axis, -step)) / (2 * step)),
    );
}

/** Moves `point` onto the surface by Newton's method. */
function projectOntoSurface(field: Field, point: Vector3, cellSize: number): Vector3 {
    for (let step = 0; step < PROJECTION_STEP_COUNT; step++) {
        const gradient = getGradient(field, point, cellSize / 4);
        const correction = gradient.multiplyScalar(-field(point) / gradient.lengthSq());
        point.add(correction.clampLength(0, cellSize / 2));
    }
    return point;
}

/**
 * Meshes the surface of `field` by naive surface nets: one vertex in each grid cell that the
 * surface passes through, and one quad around each grid edge that it crosses. The surface must lie
 * more than one `cellSize` inside the box from `min` to `max`.
 */
export function polygonize(field: Field, min: Triple, max: Triple, cellSize: number) {
    const counts = AXIS_INDICES.map((axis) => Math.ceil((max[axis] - min[axis]) / cellSize) + 1);
    const strides = [1, counts[0], counts[0] * counts[1]];
    const getCoordinate = (node: number, axis: number) =>
        Math.floor(node / strides[axis]) % counts[axis];
    const getPosition = (node: number) =>
        new Vector3().fromArray(
            AXIS_INDICES.map((axis) => min[axis] + getCoordinate(node, axis) * cellSize),
        );
    const isInside = Array.from(
        { length: counts[0] * counts[1] * counts[2] },
        (_, node) => field(getPosition(node)) < 0,
    );

    const vertices: Vector3[] = [];
    const vertexIndexByCell = new Map<number, number>();
    function getVertexIndex(cell: number): number {
        const existingIndex = vertexIndexByCell.get(cell);
        if (existingIndex !== undefined) return existingIndex;
        vertexIndexByCell.set(cell, vertices.length);
        const center = getPosition(cell).addScalar(cellSize / 2);
        return vertices.push(projectOntoSurface(field, center, cellSize)) - 1;
    }

    const indices: number[] = [];
    isInside.forEach((isNodeInside, node) => {
        for (const axis of AXIS_INDICES) {
            const isLastNode = getCoordinate(node, axis) === counts[axis] - 1;
            if (isLastNode || isNodeInside === isInside[node + strides[axis]]) continue;
            const u = strides[(axis + 1) % 3];
            const v = strides[(axis + 2) % 3];
            const [a, b, c, d] = [node, node - u, node - u - v, node - v].map(getVertexIndex);
            indices.push(...(isNodeInside ? [a, b, c, a, c, d] : [a, c, b, a, d, c]));
        }
    });

    const normals = vertices.flatMap((vertex) =>
        getGradient(field, vertex, cellSize / 2)
            .normalize()
            .toArray(),
    );
    return new BufferGeometry()
        .setFromPoints(vertices)
        .setAttribute('normal', new Float32BufferAttribute(normals, 3))
        .setIndex(indices);
}
