import { CubicInterpolant, MathUtils, Vector3 } from 'three';

import { toMatrix, type Transform } from '../body/skeleton';

/** Approximate signed distance in meters from a point to a solid: negative inside. */
export type Field = (point: Vector3) => number;
export type Triple = [x: number, y: number, z: number];

/** An elliptical cross-section at height `z`, centered on (`centerX`, 0). */
type Section = [z: number, centerX: number, radiusX: number, radiusY: number];

export function createEllipsoid([x, y, z]: Triple, radii: Triple): Field {
    const minRadius = Math.min(...radii);
    return (point) =>
        (Math.hypot((point.x - x) / radii[0], (point.y - y) / radii[1], (point.z - z) / radii[2]) -
            1) *
        minRadius;
}

export function createCapsule(
    start: Triple,
    end: Triple,
    startRadius: number,
    endRadius = startRadius,
): Field {
    const origin = new Vector3(...start);
    const axis = new Vector3(...end).sub(origin);
    const offset = new Vector3();
    return (point) => {
        offset.subVectors(point, origin);
        const fraction = MathUtils.clamp(offset.dot(axis) / axis.lengthSq(), 0, 1);
        const radius = MathUtils.lerp(startRadius, endRadius, fraction);
        return offset.addScaledVector(axis, -fraction).length() - radius;
    };
}

/** A smooth solid through `sections`, in ascending `z`, with rounded ends. */
export function createLoft(sections: Section[]): Field {
    const heights = Float64Array.from(sections, ([z]) => z);
    const profile = new CubicInterpolant(
        heights,
        Float64Array.from(sections.flatMap((section) => section.slice(1))),
        3,
    );
    return (point) => {
        const z = MathUtils.clamp(point.z, heights[0], heights[heights.length - 1]);
        const [centerX, radiusX, radiusY] = profile.evaluate(z);
        const minRadius = Math.min(radiusX, radiusY);
        const x = (point.x - centerX) / radiusX;
        return (Math.hypot(x, point.y / radiusY, (point.z - z) / minRadius) - 1) * minRadius;
    };
}

/** Polynomial smooth minimum: it rounds the crease where `a` and `b` differ by less than `radius`. */
function getSmoothMinimum(a: number, b: number, radius: number): number {
    const overlap = Math.max(radius - Math.abs(a - b), 0) / radius;
    return Math.min(a, b) - (overlap * overlap * radius) / 4;
}

/** The union of `fields`, with fillets of about `radius`. */
export function blendFields(radius: number, ...fields: Field[]): Field {
    return (point) =>
        fields.reduce((distance, field) => getSmoothMinimum(distance, field(point), radius), 1);
}

/** `field` without the inside of `cutter`, with edges rounded by about `radius`. */
export function subtractField(radius: number, field: Field, cutter: Field): Field {
    return (point) => -getSmoothMinimum(-field(point), cutter(point), radius);
}

/** Moves `field` from the frame of `bone` into the frame that `bone` is given in. */
export function transformField(bone: Transform, field: Field): Field {
    const inverse = toMatrix(bone).invert();
    const localPoint = new Vector3();
    return (point) => field(localPoint.copy(point).applyMatrix4(inverse));
}
