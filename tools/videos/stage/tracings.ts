import {
    BufferGeometry,
    Color,
    DoubleSide,
    Float32BufferAttribute,
    Mesh,
    MeshBasicMaterial,
    Vector3,
} from 'three';

import { type Family, FEET } from '@/catalog/terms';

import { BODY_DIMENSIONS, type BootPose, type SkaterPose } from '../../simulator/model/pose';
import { toTransform, transformPoint } from '../body/skeleton';
import { FOOT_COLORS } from '../figure/materials';

/** Far wider than a real tracing, so that it reads on a phone. */
const LINE_HALF_WIDTH_M = 0.016;
/** The blade turns on the ball of the foot, which gives a turn its cusp and a spin its rings. */
const CONTACT_OFFSET_M = 0.07;
const PICK_MARK_RADIUS_M = 0.04;
const SKID_HALF_LENGTH_M = 0.12;
const SKID_OPACITY = 0.4;
const HEIGHT_ABOVE_ICE_M = 0.002;

/** The four corners of the mark that a blade leaves between two poses. */
interface Mark {
    corners: Vector3[];
    opacity: number;
}

/** The point of the ice under the blade, `offsetM` ahead of its middle. */
export function getIcePoint(boot: BootPose, offsetM: number): Vector3 {
    return transformPoint(toTransform(boot), new Vector3(offsetM, 0, 0)).setZ(HEIGHT_ABOVE_ICE_M);
}

function createLineMark(previous: BootPose, current: BootPose): Mark {
    const [start, end] = [previous, current].map((boot) => getIcePoint(boot, CONTACT_OFFSET_M));
    const across = new Vector3(start.y - end.y, end.x - start.x, 0).setLength(LINE_HALF_WIDTH_M);
    // Overlapping the previous mark closes the wedge that opens on the outside of a curve.
    start.addScaledVector(start.clone().sub(end).normalize(), LINE_HALF_WIDTH_M / 4);
    return {
        corners: [start, end].flatMap((point) => [
            point.clone().add(across),
            point.clone().sub(across),
        ]),
        opacity: 1,
    };
}

function createSkidMark(previous: BootPose, current: BootPose): Mark {
    return {
        corners: [previous, current].flatMap((boot) => [
            getIcePoint(boot, SKID_HALF_LENGTH_M),
            getIcePoint(boot, -SKID_HALF_LENGTH_M),
        ]),
        opacity: SKID_OPACITY,
    };
}

function createPickMark(boot: BootPose): Mark {
    const radius = PICK_MARK_RADIUS_M;
    const offsets = [
        [radius, 0],
        [0, radius],
        [0, -radius],
        [-radius, 0],
    ];
    const center = getIcePoint(boot, BODY_DIMENSIONS.bladeHalfLengthM);
    return { corners: offsets.map(([x, y]) => new Vector3(x, y, 0).add(center)), opacity: 1 };
}

/** Only a stop's skid is drawn as a band, and only a jump's pick as a mark: turns leave a line. */
function listMarks(previous: BootPose, current: BootPose, family: Family): Mark[] {
    if (current.contact === 'air') return [];
    if (current.contact === 'skid' && family === 'stop') return [createSkidMark(previous, current)];
    if (current.contact === 'toePick' && family === 'jump') return [createPickMark(current)];
    return [createLineMark(previous, current)];
}

/** The marks of both blades, in time order, so that a draw range reveals them. */
export function createTracings(poses: SkaterPose[], family: Family) {
    const marks = poses.slice(1).flatMap((pose, index) =>
        FEET.flatMap((foot) =>
            listMarks(poses[index][foot], pose[foot], family).map((mark) => ({
                ...mark,
                foot,
                timeS: pose.timeS,
            })),
        ),
    );
    const cornerOrder = [0, 1, 2, 2, 1, 3];
    const colors = marks.flatMap(({ foot, opacity }) =>
        cornerOrder.flatMap(() => [...new Color(FOOT_COLORS[foot]).toArray(), opacity]),
    );
    const geometry = new BufferGeometry()
        .setFromPoints(marks.flatMap(({ corners }) => cornerOrder.map((index) => corners[index])))
        .setAttribute('color', new Float32BufferAttribute(colors, 4));
    const material = new MeshBasicMaterial({
        vertexColors: true,
        transparent: true,
        depthWrite: false,
        side: DoubleSide,
        forceSinglePass: true,
    });
    return {
        object: new Mesh(geometry, material),
        setTime(timeS: number) {
            const markCount = marks.filter((mark) => mark.timeS <= timeS).length;
            geometry.setDrawRange(0, markCount * cornerOrder.length);
        },
    };
}
