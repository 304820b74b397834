import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '@/motion/units';

import type { Choreography, ChoreographyContext, Movement } from '../choreography';
import { FAULT_OSCILLATION_DEG, type FaultId, SHALLOW_EDGE_SCALE } from '../faults';
import { createCurveSampler, markElement, type Phase } from '../model/phase';
import { getAngleDeg, getSmoothStep } from '../model/physics';
import { FREE_FOOT_BESIDE, moveBothFeet, SKATING_FOOT } from './foot-positions';

const STOP_FAULT_IDS: readonly FaultId[] = ['wobble', 'shallow_edge', 'grabbing', 'weak_braking'];
const WEAK_BRAKING_SCALE = 0.55;
const MIN_BRAKING_G = 0.05;
const GRABBING_SHARE = 0.75;
const GRABBING_HZ = 2.3;
/** Braking builds up and fades over this time. */
const BRAKING_RAMP_S = 0.25;
const KEYFRAME_INTERVAL_S = 0.03;
/** A rounded ramp peaks at its mean rate; this margin spreads a foot's turn slightly further. */
const TURN_TIME_MARGIN = 1.05;

interface Braking {
    speedMps: number;
    /** The backward lean that balances the braking. */
    leanDeg: number;
    edgeScale: number;
    /** The channels of the skid phase. */
    skid: Pick<Phase, 'durationS' | 'blendS' | 'speedMps' | 'wobbleDeg'>;
}

function createBraking(
    { faultId }: ChoreographyContext,
    speedMps: number,
    drawnG: number,
): Braking {
    const brakingG = Math.max(
        MIN_BRAKING_G,
        drawnG * (faultId === 'weak_braking' ? WEAK_BRAKING_SCALE : 1),
    );
    const durationS = speedMps / (brakingG * GRAVITY_MPS2) + BRAKING_RAMP_S;
    const grabbingShare = faultId === 'grabbing' ? GRABBING_SHARE : 0;
    const { timing, sample } = createCurveSampler(durationS, KEYFRAME_INTERVAL_S);
    let impulse = 0;
    const impulses = sample((progress) => {
        const timeS = progress * durationS;
        const envelope = getSmoothStep(Math.min(timeS, durationS - timeS), BRAKING_RAMP_S);
        impulse += envelope * (1 + grabbingShare * Math.sin(2 * Math.PI * GRABBING_HZ * timeS));
        return impulse;
    });
    const wobbleDeg = faultId === 'wobble' ? FAULT_OSCILLATION_DEG : 0;
    return {
        speedMps,
        leanDeg: getAngleDeg(brakingG),
        edgeScale: faultId === 'shallow_edge' ? SHALLOW_EDGE_SCALE : 1,
        skid: {
            ...timing,
            speedMps: impulses.map((sum) => speedMps * (1 - sum / impulse)),
            wobbleDeg: [wobbleDeg, wobbleDeg, wobbleDeg, wobbleDeg, wobbleDeg, 0],
        },
    };
}

/** The body leans by the mean braking: it is too slow to follow a blade that grabs. */
function createStop(braking: Braking, variant: string, entry: Phase, stop: Phase[]): Movement {
    const stand: Phase = {
        name: 'stand',
        durationS: 0.6,
        leanForwardDeg: [0, 0],
        hipHeightM: 0.92,
    };
    return {
        entryTravel: 'forward',
        entrySpeedMps: braking.speedMps,
        phases: [{ ...entry, leanGain: 0 }, ...markElement({ variant }, stop), stand],
    };
}

/** Roll that a backward lean of `leanDeg` gives a blade at `angleDeg` to the direction of travel. */
function getLeanRollDeg(leanDeg: number, angleDeg: number): number {
    return leanDeg * Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

export const SNOWPLOW_STOP: Choreography = {
    hasDirection: false,
    faultIds: STOP_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const speedMps = vary.byLevel([1, 2], [3, 4]);
        const braking = createBraking(context, speedMps, vary.byLevel([0.05, 0.1], [0.2, 0.35]));
        const toeInDeg = vary.between(20, 45);
        const openS = (TURN_TIME_MARGIN * toeInDeg) / vary.byLevel([30, 80], [80, 150]);
        const edgeDeg = braking.edgeScale * vary.byLevel([5, 10], [10, 20]);
        const isOneFooted = vary.chance(0.2);
        const plowingFoot = {
            forwardM: 0.04,
            outM: vary.between(0.22, 0.34),
            turnoutDeg: -toeInDeg,
            edgeDeg: edgeDeg - getLeanRollDeg(braking.leanDeg, toeInDeg),
        };
        const edges: Phase['edges'] = [isOneFooted ? 'LF' : 'LFI', 'RFI'];
        return createStop(
            braking,
            isOneFooted ? 'one foot' : 'two feet',
            {
                name: 'glide',
                edges: ['LF', 'RF'],
                durationS: 0.6,
                ...moveBothFeet({ tracking: 0 }),
            },
            [
                {
                    name: 'heels out',
                    edges,
                    durationS: openS,
                    leanForwardDeg: -braking.leanDeg,
                    hipHeightM: 0.85,
                    left: isOneFooted ? { outM: 0.08 } : plowingFoot,
                    right: plowingFoot,
                },
                { name: 'skid', edges, ...braking.skid },
            ],
        );
    },
};

export const T_STOP: Choreography = {
    hasDirection: false,
    faultIds: STOP_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const speedMps = vary.byLevel([1.5, 2], [3, 4]);
        const braking = createBraking(context, speedMps, vary.byLevel([0.05, 0.1], [0.2, 0.3]));
        const turnoutDeg = vary.byLevel([70, 90], [80, 90]);
        const turnS = (TURN_TIME_MARGIN * turnoutDeg) / vary.byLevel([100, 200], [200, 300]);
        const edgeDeg = braking.edgeScale * vary.byLevel([3, 10], [15, 25]);
        const isDragged = vary.chance(0.15 * (1 - context.skater.skill));
        const insideEdgeDeg = isDragged ? edgeDeg : -edgeDeg;
        return createStop(
            braking,
            isDragged ? 'inside edge' : 'outside edge',
            {
                name: 'glide',
                edges: ['LF'],
                durationS: 0.7,
                left: SKATING_FOOT,
                right: { ...FREE_FOOT_BESIDE, forwardM: -0.1, liftM: [0, 0.05], tracking: 0 },
            },
            [
                {
                    name: 'turn the free foot',
                    edges: ['LF'],
                    durationS: turnS,
                    right: { forwardM: -0.25, outM: 0.04, turnoutDeg },
                },
                {
                    name: 'form the T',
                    edges: ['LF'],
                    durationS: 0.3,
                    leanForwardDeg: -braking.leanDeg,
                    hipHeightM: 0.88,
                    left: { forwardM: 0.04 },
                    right: {
                        forwardM: -0.19,
                        outM: 0,
                        liftM: 0,
                        edgeDeg: insideEdgeDeg + getLeanRollDeg(braking.leanDeg, turnoutDeg),
                    },
                },
                { name: 'skid', edges: ['LF'], ...braking.skid },
            ],
        );
    },
};

export const HOCKEY_STOP: Choreography = {
    hasDirection: true,
    faultIds: STOP_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const speedMps = vary.byLevel([2, 3], [4, 7]);
        const braking = createBraking(context, speedMps, vary.byLevel([0.15, 0.3], [0.5, 0.9]));
        const turnDeg = vary.byLevel([70, 90], [80, 92]);
        const turnS = (TURN_TIME_MARGIN * turnDeg) / vary.byLevel([150, 300], [350, 600]);
        const ankleDeg = vary.between(0, 4);
        // Both ankles roll against the lean when the edges are too shallow.
        const addedEdgeDeg = (braking.leanDeg + ankleDeg) * braking.edgeScale - braking.leanDeg;
        const leanDeg = -braking.leanDeg;
        return createStop(
            braking,
            'both feet',
            {
                name: 'rise',
                edges: ['LF', 'RF'],
                durationS: 0.6,
                hipHeightM: [0.86, 0.95],
                leanForwardDeg: [0, 0.3 * leanDeg],
                ...moveBothFeet({ tracking: [0, 0] }),
            },
            [
                {
                    name: 'turn both feet',
                    durationS: turnS,
                    turnDeg,
                    leanForwardDeg: 0.9 * leanDeg,
                    hipHeightM: 0.88,
                    left: { forwardM: -0.06, outM: 0.15, edgeDeg: -addedEdgeDeg },
                    right: { forwardM: 0.08, outM: 0.17, edgeDeg: addedEdgeDeg },
                },
                {
                    name: 'skid',
                    ...braking.skid,
                    leanForwardDeg: [leanDeg, leanDeg, leanDeg, 0.55 * leanDeg],
                    hipHeightM: [0.82, 0.8, 0.8, 0.83],
                },
            ],
        );
    },
};
