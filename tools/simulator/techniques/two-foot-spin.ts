import type { Choreography } from '../choreography';
import { markElement, type Phase } from '../model/phase';
import { moveBothFeet } from './foot-positions';
import { createSpinPhase, SPIN_FAULT_IDS } from './spin-phase';

export const TWO_FOOT_SPIN: Choreography = {
    hasDirection: true,
    faultIds: SPIN_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const rotation = {
            revolutionCount: vary.byLevel([2, 4], [6, 10]),
            peakDps: vary.byLevel([270, 470], [570, 920]),
            initialShare: vary.byLevel([0.8, 1], [0.6, 0.85]),
        };
        const outM = vary.between(0.1, 0.17);
        const edgeDeg = vary.between(0, 8);
        const windUpDeg = vary.between(5, 25);
        const { phase, revolutionCount } = createSpinPhase(context, rotation, 0);
        const windUp: Phase = {
            name: 'wind up',
            durationS: 0.8,
            turnDeg: -windUpDeg,
            hipHeightM: 0.85,
            ...moveBothFeet({ outM: outM + 0.05, turnoutDeg: -6, edgeDeg, tracking: 0 }),
        };
        const spin: Phase = {
            ...phase,
            edges: ['LBI', 'RFI'],
            hipHeightM: [0.93, 0.95, 0.95, 0.93],
            // The left foot spins on its ball and the right foot nearer its heel.
            left: { outM: [outM, outM, outM], pitchDeg: [2, 2, 2] },
            right: { outM: [outM, outM, outM], pitchDeg: [-1, -1, -1] },
        };
        return {
            entryTravel: 'forward',
            entrySpeedMps: 0,
            phases: [
                windUp,
                ...markElement({ revolutionCount }, [spin]),
                { name: 'check', durationS: 0.7, hipHeightM: 0.88 },
            ],
        };
    },
};
