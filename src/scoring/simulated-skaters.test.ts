import type { SkillLevel, TechniqueId } from '@/catalog/terms';

import { detectElements } from '../../tools/analyze/detect-elements';
import { findMostOverlapping, getElementRange } from '../../tools/analyze/overlap';
import { FAULT_SUBSCORES, type FaultId } from '../../tools/simulator/faults';
import { simulateElement } from '../../tools/simulator/simulate-element';
import { getChoreography } from '../../tools/simulator/techniques/choreographies';
import { BEGINNER_CONTEXT } from '../../test/support/scoring-inputs';
import { scoreAttempt } from './score-attempt';
import { getCorrection } from './tips';

/** One technique of each family. `npm run evaluate` covers all of them, on more seeds. */
const TECHNIQUE_IDS: TechniqueId[] = [
    'forward_stroking',
    'edge_glide',
    'snowplow_stop',
    'three_turn',
    'upright_spin',
    'flip',
];

function scoreSimulation(techniqueId: TechniqueId, level: SkillLevel, faultId: FaultId | null) {
    const { rows, labels } = simulateElement({
        techniqueId,
        seed: 1,
        level,
        direction: 'counterclockwise',
        faultId,
    });
    const element = findMostOverlapping(detectElements(rows), labels[0], getElementRange);
    if (!element) throw new Error(`no element was detected for ${techniqueId}, fault ${faultId}`);
    const input = { ...element, techniqueId };
    return { input, ...scoreAttempt(input, BEGINNER_CONTEXT) };
}

describe.each(TECHNIQUE_IDS)('%s', (techniqueId) => {
    const advanced = scoreSimulation(techniqueId, 'advanced', null);

    test('a beginner without a fault scores from 50 to 75', () => {
        const { score } = scoreSimulation(techniqueId, 'beginner', null);

        expect(score).toBeGreaterThanOrEqual(50);
        expect(score).toBeLessThanOrEqual(75);
    });

    test('an advanced skater without a fault scores above 75', () => {
        expect(advanced.score).toBeGreaterThan(75);
    });

    describe.each(getChoreography(techniqueId).faultIds)('the fault %s', (faultId) => {
        const name = FAULT_SUBSCORES[faultId];
        const faulty = scoreSimulation(techniqueId, 'advanced', faultId);

        test(`lowers ${name}`, () => {
            expect(faulty[name]).toBeLessThan(Number(advanced[name]));
        });

        test(`raises the tip for ${name}`, () => {
            expect(faulty.feedback).toContain(getCorrection(faulty.input, name));
        });
    });
});
