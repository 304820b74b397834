import { getTechnique } from '@/catalog/techniques';
import type { Family, SubscoreName, TechniqueId } from '@/catalog/terms';

/** Subscores at the four anchors of a rule. Between anchors the scale is linear. */
export const ANCHOR_SUBSCORES = [0, 60, 88, 100];

/** Measured values that earn `ANCHOR_SUBSCORES`. They descend where a lower value is better. */
type Anchors = [worst: number, beginner: number, advanced: number, best: number];

/** The measurement behind a subscore, and its scale. */
interface SubscoreRule {
    measurement: string;
    anchors: Anchors;
}

const FAMILY_RULES: Record<Family, Record<SubscoreName, SubscoreRule>> = {
    set: {
        balance: { measurement: 'asymmetryPct', anchors: [50, 14, 5, 0] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 7, 24, 38] },
        rhythm: { measurement: 'periodVariationPct', anchors: [35, 10, 4, 0] },
        power: { measurement: 'pushRateDps', anchors: [10, 60, 170, 260] },
    },
    glide: {
        balance: { measurement: 'wobbleDps', anchors: [50, 12, 5, 0] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 5, 21, 34] },
        rhythm: { measurement: 'yawVariationPct', anchors: [50, 14, 6, 0] },
        power: { measurement: 'holdMs', anchors: [500, 3000, 6000, 9000] },
    },
    stop: {
        balance: { measurement: 'wobbleDps', anchors: [60, 14, 6, 0] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 7, 16, 26] },
        rhythm: { measurement: 'brakingVariationPct', anchors: [70, 22, 10, 0] },
        power: { measurement: 'brakingG', anchors: [0.01, 0.075, 0.26, 0.4] },
    },
    turn: {
        balance: { measurement: 'exitHoldMs', anchors: [0, 700, 1100, 1400] },
        edge: { measurement: 'edgeAngleDeg', anchors: [0, 6, 18, 28] },
        rhythm: { measurement: 'checkRotationDeg', anchors: [90, 25, 8, 0] },
        power: { measurement: 'peakYawRateDps', anchors: [80, 340, 650, 950] },
    },
    spin: {
        balance: { measurement: 'wobbleDps', anchors: [80, 20, 8, 0] },
        edge: { measurement: 'rockingDps', anchors: [80, 20, 8, 0] },
        rhythm: { measurement: 'rateDecayPct', anchors: [65, 25, 10, 0] },
        power: { measurement: 'revolutionCount', anchors: [0.75, 3, 8, 12] },
    },
    jump: {
        balance: { measurement: 'landingHoldMs', anchors: [0, 500, 750, 850] },
        edge: { measurement: 'takeoffEdgeDeg', anchors: [0, 8, 20, 35] },
        rhythm: { measurement: 'entryHoldMs', anchors: [0, 600, 1100, 1600] },
        power: { measurement: 'flightTimeMs', anchors: [50, 240, 420, 650] },
    },
};

/** Anchors of techniques whose typical values differ from their family's. */
const TECHNIQUE_ANCHORS: Partial<Record<TechniqueId, Partial<Record<SubscoreName, Anchors>>>> = {
    forward_stroking: { edge: [0, 14, 36, 50], power: [10, 110, 220, 330] },
    forward_swizzles: { edge: [0, 7, 19, 28] },
    forward_crossovers: { edge: [0, 5, 30, 44], power: [10, 120, 210, 300] },
    backward_crossovers: { edge: [0, 5, 32, 48], power: [10, 100, 190, 280] },
    hockey_stop: { edge: [0, 14, 36, 48], power: [0.02, 0.22, 0.65, 0.95] },
    two_foot_turn: { edge: [0, 3, 12, 18] },
    mohawk: { power: [60, 270, 510, 720] },
    upright_spin: { power: [0.75, 3.5, 14, 26] },
    // A bunny hop takes off from a flat blade, so less lean is better.
    bunny_hop: { edge: [16, 5, 2, 0], power: [30, 150, 290, 400] },
    waltz_jump: { power: [50, 210, 410, 560] },
};

export function getSubscoreRule(techniqueId: TechniqueId, name: SubscoreName): SubscoreRule {
    const { measurement, anchors } = FAMILY_RULES[getTechnique(techniqueId).family][name];
    return { measurement, anchors: TECHNIQUE_ANCHORS[techniqueId]?.[name] ?? anchors };
}
