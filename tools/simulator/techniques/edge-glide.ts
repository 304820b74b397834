import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { Choreography, Travel } from '../choreography';
import { FAULT_OSCILLATION_DEG, SHALLOW_EDGE_SCALE } from '../faults';
import { createCurveSampler, type EdgeCode, markElement, type Phase } from '../model/phase';
import { createEdgeEntry } from './edge-entry';
import {
    drawExtension,
    extendFreeFoot,
    FREE_FOOT_AT_HEEL,
    FREE_FOOT_BEHIND,
    FREE_FOOT_IN_FRONT,
    lowerFreeFoot,
} from './foot-positions';

/** The four edges that curve counter-clockwise. Their mirror images are the other four. */
const EDGES: { edge: EdgeCode; foot: Foot; travel: Travel }[] = [
    { edge: 'LFO', foot: 'left', travel: 'forward' },
    { edge: 'RFI', foot: 'right', travel: 'forward' },
    { edge: 'RBO', foot: 'right', travel: 'backward' },
    { edge: 'LBI', foot: 'left', travel: 'backward' },
];

/** Just over the 2 s from which an edge is an attempt. */
const MIN_HOLD_S = 2.3;
const EARLY_TOUCH_DOWN_SCALE = 0.55;
const LIFT_S = 0.5;
const LOWER_S = 0.6;
/** Deceleration of a gliding blade. */
const FRICTION_MPS2 = 0.06;
const UNEVEN_CURVE_SHARE = 0.45;
const UNEVEN_CURVE_HZ = 0.6;
const KEYFRAME_INTERVAL_S = 0.12;

export const EDGE_GLIDE: Choreography = {
    hasDirection: true,
    faultIds: ['wobble', 'shallow_edge', 'uneven_curve', 'early_touch_down'],
    build({ vary, faultId }) {
        // Forward edges are practised twice as often as backward ones.
        const { edge, foot, travel } = vary.choose([EDGES[0], EDGES[1], ...EDGES]);
        const freePosition = vary.choose([FREE_FOOT_BEHIND, FREE_FOOT_AT_HEEL, FREE_FOOT_IN_FRONT]);
        const extension = drawExtension(vary);
        // Lean is proportional to speed times turn rate, so a shallow edge reduces both.
        const circleScale = faultId === 'shallow_edge' ? Math.sqrt(SHALLOW_EDGE_SCALE) : 1;
        const speedMps = circleScale * vary.byLevel([1.5, 2], [3, 5]);
        const curveDps = circleScale * vary.byLevel([20, 45], [40, 75]);
        const holdScale = faultId === 'early_touch_down' ? EARLY_TOUCH_DOWN_SCALE : 1;
        const holdS = Math.max(MIN_HOLD_S, holdScale * vary.byLevel([MIN_HOLD_S, 4], [4, 8]));
        const hipHeightM = vary.byLevel([0.9, 0.95], [0.87, 0.93]);
        const unevenShare = faultId === 'uneven_curve' ? UNEVEN_CURVE_SHARE : 0;
        const freeFoot = getOtherFoot(foot);
        const { timing, sample } = createCurveSampler(
            holdS - LIFT_S - LOWER_S,
            KEYFRAME_INTERVAL_S,
        );

        const { phase, entry } = createEdgeEntry(vary, { foot, travel, speedMps, curveDps });
        const hold: Phase[] = [
            {
                name: 'lift',
                edges: [edge],
                durationS: LIFT_S,
                hipHeightM,
                wobbleDeg: faultId === 'wobble' ? FAULT_OSCILLATION_DEG : 0,
                [freeFoot]: extendFreeFoot(freePosition, extension),
            },
            {
                name: 'hold',
                edges: [edge],
                ...timing,
                speedMps: speedMps - FRICTION_MPS2 * timing.durationS,
                curveDps: sample((progress) => {
                    const angleRad = 2 * Math.PI * UNEVEN_CURVE_HZ * timing.durationS * progress;
                    return curveDps * (1 + unevenShare * Math.sin(angleRad));
                }),
            },
            {
                name: 'feet together',
                edges: [edge],
                durationS: LOWER_S,
                [freeFoot]: lowerFreeFoot(),
            },
        ];
        return { ...entry, phases: [phase, ...markElement({ variant: edge }, hold)] };
    },
};
