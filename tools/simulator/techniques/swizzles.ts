import type { Foot } from '@/catalog/terms';

import type { Choreography, ChoreographyContext, Movement, Travel } from '../choreography';
import { createCurveSampler, type Phase } from '../model/phase';
import { getSlope } from '../model/physics';
import { moveBothFeet } from './foot-positions';
import { drawSetStyle, markSets, SET_FAULT_IDS } from './set-phases';

/** Distance of each foot from the midline where the feet meet, and its largest travel from there. */
const CLOSED_OUT_M = 0.08;
const MAX_TRAVEL_M = 0.4;
const KEYFRAME_INTERVAL_S = 0.08;
const KNEE_BEND_M = 0.08;

/** Both feet move out and in on a cosine, so their tracings form a row of lemons. */
export function createSwizzles(context: ChoreographyContext, travel: Travel): Movement {
    const { vary, skater } = context;
    const periodS = vary.byLevel([1.8, 3], [1, 1.5]);
    const toeAngleDeg = vary.between(20, 40);
    const edgeDeg = vary.byLevel([5, 10], [15, 25]);
    const drawnSpeedMps = vary.byLevel([0.5, 1.2], [2, 3]);
    const { periodScales, swingScales, edgeScale } = drawSetStyle(context);
    // A foot's peak sideways speed, travel * pi / period, is the forward speed * tan(toe angle).
    const travelPerMps = (getSlope(toeAngleDeg) * periodS) / Math.PI / skater.sizeScale;
    const speedMps = Math.min(drawnSpeedMps, MAX_TRAVEL_M / travelPerMps);
    const travelLetter = travel === 'forward' ? 'F' : 'B';

    function createHalf(name: string, periodScale: number, startRad: number): Phase {
        const { timing, sample } = createCurveSampler(
            (periodS * periodScale) / 2,
            KEYFRAME_INTERVAL_S,
        );
        const openings = sample((progress) => (1 - Math.cos(startRad + Math.PI * progress)) / 2);
        const moveFoot = (foot: Foot) => ({
            outM: openings.map(
                (opening) => CLOSED_OUT_M + opening * swingScales[foot] * speedMps * travelPerMps,
            ),
            edgeDeg: openings.map((opening) => edgeScale * edgeDeg * (0.2 + 0.8 * opening)),
        });
        return {
            name,
            edges: [`L${travelLetter}I`, `R${travelLetter}I`],
            ...timing,
            speedMps: openings.map((opening) => speedMps * (1 + 0.1 * opening)),
            leanGain: 0.3,
            hipHeightM: openings.map((opening) => 0.93 - KNEE_BEND_M * opening),
            left: moveFoot('left'),
            right: moveFoot('right'),
        };
    }

    const repetitions = periodScales.map((periodScale) => [
        createHalf('toes out', periodScale, 0),
        createHalf('toes in', periodScale, Math.PI),
    ]);
    const entry: Phase = {
        name: 'heels together',
        durationS: 0.5,
        ...moveBothFeet({ outM: CLOSED_OUT_M }),
    };
    return {
        entryTravel: travel,
        entrySpeedMps: speedMps,
        phases: [entry, ...markSets(repetitions)],
    };
}

export const FORWARD_SWIZZLES: Choreography = {
    hasDirection: false,
    faultIds: SET_FAULT_IDS,
    build: (context) => createSwizzles(context, 'forward'),
};
