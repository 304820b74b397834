import type { Choreography } from '../choreography';
import { createCurveSampler, type Phase } from '../model/phase';
import { clamp, getCurveDps } from '../model/physics';
import { drawSetStyle, markSets, SET_FAULT_IDS } from './set-phases';

const KEYFRAME_INTERVAL_S = 0.08;
/** The feet swing under the body, so the lean stays below that of a steady curve. */
const MIN_LEAN_GAIN = 0.45;
/** The inner foot leads through each curve. */
const LEAD_M = 0.06;
const KNEE_BEND_M = 0.07;

export const SLALOM: Choreography = {
    hasDirection: false,
    faultIds: SET_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const curveS = vary.byLevel([2, 3], [1.4, 2]) / 2;
        const drawnSwingDeg = vary.byLevel([15, 30], [40, 55]);
        const edgeDeg = vary.byLevel([4, 10], [20, 35]);
        const speedMps = vary.byLevel([1, 2], [3, 4]);
        const outM = vary.byLevel([0.09, 0.16], [0.07, 0.1]);
        const { periodScales, swingScales, edgeScale } = drawSetStyle(context);
        const steadyGain = getCurveDps(edgeDeg, speedMps) / ((Math.PI * drawnSwingDeg) / curveS);
        const leanGain = edgeScale * clamp(steadyGain, MIN_LEAN_GAIN, 1);
        // The path follows the right foot. A left foot that swings less than that must skid.
        const swingDeg = drawnSwingDeg * swingScales.right;
        const leftLagShare =
            context.faultId === 'weak_leg' ? 1 - swingScales.left / swingScales.right : 0;

        const repetitions = periodScales.map((periodScale, index): Phase[] => {
            const side = index % 2 === 0 ? 1 : -1;
            const { timing, sample } = createCurveSampler(
                curveS * periodScale,
                KEYFRAME_INTERVAL_S,
            );
            const depths = sample((progress) => Math.sin(Math.PI * progress));
            const headingsDeg = sample(
                (progress) => -side * swingDeg * Math.cos(Math.PI * progress),
            );
            return [
                {
                    name: side === 1 ? 'curve left' : 'curve right',
                    edges: side === 1 ? ['LFO', 'RFI'] : ['LFI', 'RFO'],
                    ...timing,
                    curveDps: depths.map(
                        (depth) => (side * depth * Math.PI * swingDeg) / timing.durationS,
                    ),

                    hipHeightM: depths.map((depth) => 0.93 - KNEE_BEND_M * depth ** 2),
                    left: {
                        forwardM: depths.map((depth) => side * LEAD_M * depth),
                        turnoutDeg: headingsDeg.map((headingDeg) => -leftLagShare * headingDeg),
                    },
                    right: { forwardM: depths.map((depth) => -side * LEAD_M * depth) },
                },
            ];
        });
        const entry: Phase = {
            name: 'glide',
            edges: ['LF', 'RF'],
            durationS: 0.6,
            leanGain,
            left: {
                outM,
                turnoutDeg: leftLagShare * swingDeg,
                tracking: leftLagShare === 0 ? 1 : 0,
            },
            right: { outM },
        };
        return {
            entryTravel: 'forward',
            entrySpeedMps: speedMps,
            phases: [entry, ...markSets(repetitions)],
        };
    },
};
