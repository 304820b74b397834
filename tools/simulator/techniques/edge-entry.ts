import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { Travel } from '../choreography';
import type { Phase } from '../model/phase';
import type { Variation } from '../skater';
import { SKATING_FOOT } from './foot-positions';

const PUSH_PROBABILITY = 0.5;
/** Share of the speed on the edge that the skater has before a push. */
const SPEED_SHARE_BEFORE_PUSH = 0.85;

interface Edge {
    foot: Foot;
    travel: Travel;
    speedMps: number;
    curveDps: number;
}

/** Moves from two feet onto an edge, with or without a push. The free foot has yet to lift. */
export function createEdgeEntry(vary: Variation, { foot, travel, speedMps, curveDps }: Edge) {
    const startsWithPush = vary.chance(PUSH_PROBABILITY);
    const push = vary.byLevel([0.5, 0.9], [0.8, 1.1]);
    // A forward push turns the toe out and ends behind; a backward push turns the heel out.
    const travelSign = travel === 'forward' ? 1 : -1;
    const pushingFoot = {
        forwardM: -0.15 * travelSign * push,
        outM: 0.15 + 0.15 * push,
        turnoutDeg: 28 * travelSign * push,
        edgeDeg: 14 * push,
        tracking: 0.4,
    };
    const phase: Phase = {
        name: startsWithPush ? 'push' : 'shift weight',
        durationS: vary.between(0.5, 0.8),
        speedMps,
        curveDps,
        hipHeightM: 0.87,
        [foot]: SKATING_FOOT,
        [getOtherFoot(foot)]: startsWithPush ? pushingFoot : { outM: 0.15 },
    };
    const entrySpeedMps = startsWithPush ? SPEED_SHARE_BEFORE_PUSH * speedMps : speedMps;
    return { phase, entry: { entryTravel: travel, entrySpeedMps, startsWithPush } };
}
