import { Vector3 } from 'three';

import { createEllipsoid } from './fields';
import { listVertices } from './part';
import { polygonize } from './polygonize';

const unitSphere = createEllipsoid([0, 0, 0], [1, 1, 1]);
const geometry = polygonize(unitSphere, [-1.3, -1.3, -1.3], [1.3, 1.3, 1.3], 0.12);
const vertices = listVertices(geometry);

test('every vertex lies on the surface', () => {
    const errors = vertices.map((vertex) => Math.abs(vertex.length() - 1));

    expect(Math.max(...errors)).toBeLessThan(0.001);
});

test('the triangles face outward and enclose the volume of the solid', () => {
    const corners = Array.from(geometry.getIndex()!.array, (index) => vertices[index]);
    let signedVolume = 0;
    for (let index = 0; index < corners.length; index += 3) {
        const [a, b, c] = corners.slice(index, index + 3);
        signedVolume += a.dot(new Vector3().crossVectors(b, c)) / 6;
    }

    expect(signedVolume).toBeCloseTo((4 * Math.PI) / 3, 1);
});
