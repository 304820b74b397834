import type { Choreography, ChoreographyContext } from '../choreography';
import { mirrorPhase, type Phase } from '../model/phase';
import { getCurveDps } from '../model/physics';
import { SKATING_FOOT } from './foot-positions';
import { drawSetStyle, markSets, SET_FAULT_IDS } from './set-phases';

/** The gliding foot stays under this turn rate, however slow the skater is. */
const MAX_GLIDE_CURVE_DPS = 22;
/** Speed that friction takes between two pushes, and that the next push restores. */
const GLIDE_LOSS_MPS = 0.15;
/** Under this speed the pushing blade is set at an angle, as it has no path to follow. */
const MIN_CARVING_MPS = 1.2;
/** A leg reverses over about twice this time, however short the glide between two pushes is. */
const STROKE_BLEND_S = 0.14;

interface Stroke {
    periodS: number;
    pushS: number;
    /** 1 carves the push; a lower value lets the blade slip as it turns out. */
    pushTracking: number;
    speedMps: number;
    /** Turn rate of the path on the gliding foot. */
    curveDps: number;
    /** The knee of the pushing leg is straight from about 0.75. */
    extension: number;
    turnoutDeg: number;
    /** Share of the turnout that is reached on the ice. At speed, most of it follows the release. */
    pushTurnoutShare: number;
    pushEdgeDeg: number;
    toePushDeg: number;
    hipHeightM: number;
    isStandingStart: boolean;
}

/** The right foot pushes, and the left foot glides. */
function createStroke(stroke: Stroke): Phase[] {
    const { periodS, speedMps, extension, turnoutDeg, pushEdgeDeg, hipHeightM } = stroke;
    const pushS = Math.min(stroke.pushS, 0.4 * periodS);
    const extendS = Math.min(0.25, 0.2 * periodS);
    const gatherS = Math.min(0.6, 0.35 * periodS);
    const widthM = 0.1 + 0.4 * extension;
    const phases: Phase[] = [
        {
            name: 'push',
            edges: ['LFO', 'RFI'],
            durationS: pushS,
            speedMps,
            curveDps: stroke.curveDps,
            hipHeightM: hipHeightM - 0.03,
            left: { ...SKATING_FOOT, outM: 0.02, liftM: [0, 0, 0], tracking: 1 },
            right: {
                forwardM: -0.33 * extension,
                outM: widthM - 0.08 * extension,
                turnoutDeg: stroke.pushTurnoutShare * turnoutDeg,
                pitchDeg: [0, stroke.toePushDeg],
                edgeDeg: pushEdgeDeg,
                tracking: [stroke.pushTracking, 0.4 * stroke.pushTracking],
            },
        },
        {
            name: 'extend',
            edges: ['LFO'],
            durationS: extendS,
            right: {
                forwardM: -0.66 * extension,
                outM: widthM,
                liftM: 0.03 + 0.08 * extension,
                turnoutDeg: [turnoutDeg, turnoutDeg],
                pitchDeg: Math.max(stroke.toePushDeg, 32 * extension),
                tracking: 0,
            },
        },
        {
            name: 'glide',
            edges: ['LFO'],
            durationS: periodS - pushS - extendS - gatherS,
            hipHeightM: hipHeightM - 0.02,
        },
        {
            name: 'feet together',
            edges: ['LF'],
            durationS: gatherS,
            speedMps: speedMps - GLIDE_LOSS_MPS,
            curveDps: 0,
            hipHeightM,
            left: { outM: 0.07, tracking: stroke.pushTracking },
            right: { ...SKATING_FOOT, outM: 0.06, liftM: 0.03 },
        },
    ];
    if (stroke.isStandingStart) {
        phases.unshift({
            name: 'turn the foot out',
            durationS: 0.35,
            left: { outM: 0.06, tracking: [0, 0] },
            right: { turnoutDeg: 0.6 * turnoutDeg, tracking: [0, 0] },
        });
    }
    return phases.map((phase) => ({ ...phase, blendS: STROKE_BLEND_S }));
}

/** Alternating strokes that take the skater from `startMps` towards `targetMps`. */
export function createStrokes(
    context: ChoreographyContext,
    startMps: number,
    targetMps: number,
): Phase[][] {
    const { vary } = context;
    const isPowerStroking = vary.chance(0.25 * context.skater.skill);
    const glidingPeriodS = vary.byLevel([0.8, 1.2], [1.2, 2]);
    const powerPeriodS = vary.between(0.6, 0.9);
    const extension = vary.byLevel([0.35, 0.75], [0.75, 0.88]);
    const turnoutDeg = vary.byLevel([24, 40], [40, 56]);
    const pushEdgeDeg = vary.byLevel([10, 20], [28, 42]);
    const glideEdgeDeg = vary.byLevel([0, 4], [4, 13]);
    const hipHeightM = vary.byLevel([0.9, 0.95], [0.85, 0.9]);
    const usualGainMps = vary.byLevel([0.5, 0.7], [1, 1.4]);
    const pushS = vary.byLevel([0.35, 0.55], [0.2, 0.45]);
    const pushTurnoutShare = vary.byLevel([0.55, 0.85], [0.05, 0.3]);
    const pushTracking = vary.between(0.3, 1);
    const lapCurveDps = vary.between(-5, 5);
    const { periodScales, swingScales, edgeScale, toePushDeg } = drawSetStyle(context);
    const glideCurveDps = Math.min(MAX_GLIDE_CURVE_DPS, getCurveDps(glideEdgeDeg, targetMps));
    const gainMps = Math.max(usualGainMps, (targetMps - startMps) / periodScales.length);

    return periodScales.map((periodScale, index) => {
        const isRightPush = index % 2 === 0;
        const initialMps = Math.min(targetMps, startMps + index * gainMps);
        const isSlow = initialMps < MIN_CARVING_MPS;
        const swingScale = isRightPush ? swingScales.right : swingScales.left;
        const phases = createStroke({
            periodS: periodScale * (isPowerStroking ? powerPeriodS : glidingPeriodS),
            pushS: initialMps < targetMps ? 2 * pushS : pushS,
            pushTracking: isSlow ? 0 : pushTracking,
            pushTurnoutShare,
            speedMps: Math.min(targetMps, startMps + (index + 1) * gainMps) + GLIDE_LOSS_MPS,
            curveDps: edgeScale * glideCurveDps + (isRightPush ? lapCurveDps : -lapCurveDps),
            extension: extension * swingScale,
            turnoutDeg: turnoutDeg * swingScale,
            pushEdgeDeg: edgeScale * (pushEdgeDeg - glideEdgeDeg / 2),
            toePushDeg,
            hipHeightM,
            isStandingStart: index === 0 && isSlow,
        });
        return isRightPush ? phases : phases.map(mirrorPhase);
    });
}

export const FORWARD_STROKING: Choreography = {
    hasDirection: false,
    faultIds: [...SET_FAULT_IDS, 'toe_push'],
    build(context) {
        const speedMps = context.vary.byLevel([1.5, 2.5], [4, 6]);
        const entrySpeedMps = Math.min(speedMps, context.arrivalSpeedMps ?? speedMps);
        return {
            entryTravel: 'forward',
            entrySpeedMps,
            phases: markSets(createStrokes(context, entrySpeedMps, speedMps)),
        };
    },
};
