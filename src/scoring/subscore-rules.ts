import { getTechnique } from '@/catalog/techniques';
import type { Family, SubscoreName, TechniqueId } from '@/catalog/terms';

/** Subscores at the four anchors of a rule. Between anchors the scale is linear. */
export const ANCHOR_SUBSCORES = [0, 50, 85, 100];

/** Measured values that earn `ANCHOR_SUBSCORES`. They descend where a lower value is better. */
type Anchors = [worst: number, beginner: number, advanced: number, best: number];

/** The measurement behind a subscore, and its scale. */
interface SubscoreRule {
    measurement: string;
    anchors: Anchors;
}

const FAMILY_RULES: Record<Family, Record<SubscoreName, SubscoreRule>> = {
    set: {
        balance: { measurement: 'asymmetryPct', anchors: [55, 11, 3, 0] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 7.5, 28, 40] },
        rhythm: { measurement: 'periodVariationPct', anchors: [50, 8, 2.5, 0] },
        power: { measurement: 'pushRateDps', anchors: [10, 57, 170, 250] },
    },
    glide: {
        balance: { measurement: 'wobbleDps', anchors: [70, 8, 2.5, 0] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 5.5, 22, 34] },
        rhythm: { measurement: 'yawVariationPct', anchors: [55, 8, 2.5, 0] },
        power: { measurement: 'holdMs', anchors: [500, 3200, 6300, 9000] },
    },
    stop: {
        balance: { measurement: 'wobbleDps', anchors: [60, 14, 6.5, 0] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 7.5, 18, 27] },
        rhythm: { measurement: 'brakingVariationPct', anchors: [100, 25, 5, 0] },
        power: { measurement: 'brakingG', anchors: [0.01, 0.08, 0.26, 0.4] },
    },
    turn: {
        balance: { measurement: 'exitHoldMs', anchors: [0, 700, 1100, 1200] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 6.5, 18, 28] },
        rhythm: { measurement: 'checkRotationDeg', anchors: [90, 14, 3, 0] },
        power: { measurement: 'peakYawRateDps', anchors: [80, 355, 660, 950] },
    },
    spin: {
        balance: { measurement: 'wobbleDps', anchors: [80, 8, 2, 0] },
        edge: { measurement: 'rockingDps', anchors: [80, 6, 1.5, 0] },
        rhythm: { measurement: 'rateDecayPct', anchors: [65, 14, 4, 0] },
        power: { measurement: 'revolutionCount', anchors: [0.75, 3, 8, 12] },
    },
    jump: {
        balance: { measurement: 'landingHoldMs', anchors: [0, 480, 720, 800] },
        edge: { measurement: 'takeoffEdgeDeg', anchors: [0, 9, 18, 32] },
        rhythm: { measurement: 'entryHoldMs', anchors: [200, 850, 1250, 1500] },
        power: { measurement: 'flightTimeMs', anchors: [50, 260, 500, 700] },
    },
};

/** Anchors of techniques whose typical values differ from their family's. */
const TECHNIQUE_ANCHORS: Partial<Record<TechniqueId, Partial<Record<SubscoreName, Anchors>>>> = {
    forward_stroking: { edge: [0, 16, 37, 50], power: [10, 100, 210, 320] },
    forward_swizzles: { edge: [0, 7.5, 19, 28], power: [10, 75, 160, 240] },
    forward_crossovers: {
        balance: [65, 18, 8, 0],
        edge: [0, 9, 38, 50],
        power: [10, 55, 130, 220],
    },
    backward_crossovers: {
        balance: [85, 38, 4, 0],
        edge: [0, 8, 40, 52],
        power: [10, 55, 95, 190],
    },
    hockey_stop: {
        balance: [70, 22, 11, 0],
        edge: [0, 15, 37, 48],
        power: [0.02, 0.23, 0.67, 0.95],
    },
    two_foot_turn: { edge: [0, 1.5, 10, 17] },
    mohawk: { edge: [0, 4.5, 16, 26], power: [60, 270, 530, 720] },
    upright_spin: { power: [0.75, 3.7, 18, 28] },
    // A bunny hop takes off from a flat blade, so less lean is better.
    bunny_hop: { edge: [16, 3, 0.7, 0], power: [30, 170, 300, 400] },
    waltz_jump: { edge: [0, 6.5, 17, 28], power: [50, 220, 430, 560] },
    toe_loop: { rhythm: [200, 700, 950, 1400] },
    flip: { edge: [0, 8, 15, 28], rhythm: [150, 680, 1050, 1500] },
    lutz: { edge: [0, 5.5, 13, 25], rhythm: [150, 750, 1250, 1500] },
    axel: { edge: [0, 6.5, 17, 28], power: [50, 340, 530, 720] },
};

export function getSubscoreRule(techniqueId: TechniqueId, name: SubscoreName): SubscoreRule {
    const { measurement, anchors } = FAMILY_RULES[getTechnique(techniqueId).family][name];
    return { measurement, anchors: TECHNIQUE_ANCHORS[techniqueId]?.[name] ?? anchors };
}
