import type { Phase } from '../model/phase';
import { clamp, getCurveDps } from '../model/physics';
import type { Variation } from '../skater';
import { SKATING_FOOT } from '../techniques/foot-positions';
import type { JumpStyle } from './jump-style';
import { chainLeg, getFreeLeg } from './leg-positions';

const BESIDE = { ...SKATING_FOOT, outM: 0.2 };

/** The right blade drops from its toe pick onto RBO, and the rotation stops. */
function buildTouchDown(style: JumpStyle, vary: Variation): Phase {
    const flightRateDps = style.flightRotationDeg / style.flightS;
    const isTwoFooted = style.faultId === 'two_foot_landing';
    return {
        name: 'landing',
        blendS: 0.05,
        durationS: clamp((2.4 * style.postRotationDeg) / flightRateDps, 0.1, 0.18),
        edges: isTwoFooted ? ['LBI', 'RBO'] : ['RBO'],
        turnDeg: [0.65, 0.27, 0.08].map((share) => share * style.postRotationDeg),
        curveDps: getCurveDps(vary.byLevel([4, 10], [10, 20]), 0.75 * style.speedMps),
        leanGain: 0.6,
        hipHeightM: style.bentHipHeightM + 0.08,
        left: isTwoFooted
            ? BESIDE
            : {
                  ...getFreeLeg('front', (1.15 - 0.6 * style.tightness) * style.extension),
                  pitchDeg: -5,
              },
        right: { ...SKATING_FOOT, pitchDeg: [2, 0] },
    };
}

/** The free leg opens to the side and stretches behind, where it stays. */
function buildCheck(style: JumpStyle, swingS: number, holdS: number): Phase[] {
    const { extension } = style;
    const isTwoFooted = style.faultId === 'two_foot_landing';
    const edges: Phase['edges'] = isTwoFooted ? ['LBI', 'RBO'] : ['RBO'];
    const swing = chainLeg(
        {
            ...getFreeLeg('side', extension),
            forwardM: 0.42 * extension,
            outM: 0.14 + 0.46 * extension,
            pitchDeg: -25 * extension,
        },
        getFreeLeg('diagonal', extension),
        getFreeLeg('check', extension),
    );
    return [
        {
            name: 'check',
            durationS: swingS,
            edges,
            leanGain: 1,
            hipHeightM: [style.bentHipHeightM + 0.02, style.bentHipHeightM + 0.03],
            left: isTwoFooted ? { tracking: 1 } : swing,
            right: { tracking: [1, 1, 1] },
        },
        { name: 'landing_edge', durationS: holdS, edges, hipHeightM: style.bentHipHeightM + 0.06 },
    ];
}

/** The skater cannot hold RBO, and steps forward onto the left foot. */
function buildStepOut(style: JumpStyle, delayS: number): Phase[] {
    const turnedOut = { ...BESIDE, outM: 0.32, turnoutDeg: 60 };
    return [
        {
            name: 'step_out',
            durationS: delayS,
            edges: ['RBO'],
            turnDeg: 50,
            left: { ...turnedOut, liftM: [0.1, 0], impactGain: 1.5 },
        },
        {
            name: 'step_out',
            durationS: 0.5,
            edges: ['LF'],
            turnDeg: [80, 50],
            curveDps: 0,
            left: { ...SKATING_FOOT, tracking: 1, impactGain: 1 },
            right: { ...getFreeLeg('trailing', style.extension), tracking: 1 },
        },
        { name: 'step_out', durationS: 0.6, edges: ['LF'] },
    ];
}

export function buildLanding(style: JumpStyle, vary: Variation): Phase[] {
    const touchDown = buildTouchDown(style, vary);
    const check = buildCheck(style, vary.between(0.5, 0.75), vary.byLevel([0.5, 1], [0.8, 1.3]));
    const stepOut = buildStepOut(style, vary.between(0.15, 0.28));
    return [touchDown, ...(style.faultId === 'step_out' ? stepOut : check)];
}
