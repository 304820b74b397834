import { FEET, type Foot, TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';

import { simulateDemonstration } from './demonstration';
import { rotateVector } from './model/body-motion';
import { getLegM } from './model/pelvis';
import { BODY_DIMENSIONS, FOOT_SIDES, type SkaterPose } from './model/pose';

const MIN_EDGE_DEG = 2;
const DEMONSTRATIONS = Object.fromEntries(
    TECHNIQUE_IDS.map((id) => [id, simulateDemonstration(id)]),
);

/** The edge that the geometry shows, independently of what the choreography declares. */
function measureEdge(pose: SkaterPose, foot: Foot): string {
    const { contact, glideMps, rollDeg } = pose[foot];
    if (contact === 'air') {
        return '';
    }
    const insideDeg = FOOT_SIDES[foot] * rollDeg;
    const edge = Math.abs(insideDeg) < MIN_EDGE_DEG ? '' : insideDeg > 0 ? 'I' : 'O';
    return `${foot === 'left' ? 'L' : 'R'}${glideMps >= 0 ? 'F' : 'B'}${edge}`;
}

function measureEdges(pose: SkaterPose): string {
    return FEET.map((foot) => measureEdge(pose, foot))
        .filter(Boolean)
        .join('+');
}

/** The middle pose of each phase. */
function listPhasePoses(techniqueId: TechniqueId): SkaterPose[] {
    const poses = DEMONSTRATIONS[techniqueId];
    const startIndexes = poses.flatMap((pose, index) =>
        pose.phase === poses[index - 1]?.phase ? [] : [index],
    );
    return startIndexes.map((startIndex, phaseIndex) => {
        const endIndex = startIndexes[phaseIndex + 1] ?? poses.length;
        return poses[Math.floor((startIndex + endIndex) / 2)];
    });
}

function findPhasePose(techniqueId: TechniqueId, phaseName: string): SkaterPose {
    return listPhasePoses(techniqueId).filter((pose) => pose.phase.name === phaseName)[0];
}

/** Position of the right boot in the axes of the left blade. */
function getRightBootOffsetM({ left, right }: SkaterPose) {
    const [x, y] = right.positionM.map((value, axis) => value - left.positionM[axis]);
    return rotateVector(x, y, -left.headingDeg);
}

test.each<[TechniqueId, Record<string, string>]>([
    ['forward_stroking', { push: 'LFO+RFI', extend: 'LFO' }],
    ['forward_swizzles', { 'toes out': 'LFI+RFI', 'toes in': 'LFI+RFI' }],
    ['slalom', { 'curve left': 'LFO+RFI', 'curve right': 'LFI+RFO' }],
    ['edge_glide', { hold: 'LFO' }],
    [
        'forward_crossovers',
        { push: 'LFO+RFI', 'cross over': 'LFO', 'push under': 'LFO+RFI', 'step in': 'RFI' },
    ],
    ['backward_crossovers', { push: 'LBI+RBO', 'cross in front': 'LBI+RBO', 'reach in': 'LBI' }],
    ['snowplow_stop', { skid: 'LFI+RFI' }],
    ['two_foot_turn', { 'entry curve': 'LFO+RFI', 'hold the exit': 'LBI+RBO' }],
    ['three_turn', { rise: 'LFO', 'hold the exit': 'LBI' }],
    ['mohawk', { 'heel to instep': 'RFI', 'hold the exit': 'LBI' }],
    ['two_foot_spin', { spin: 'LBI+RFI' }],
    ['bunny_hop', { knee_bend: 'LF', flight: '' }],
    ['waltz_jump', { knee_bend: 'LFO', flight: '', landing_edge: 'RBO' }],
    ['salchow', { approach: 'LFO', knee_bend: 'LBI', flight: '', landing_edge: 'RBO' }],
    ['toe_loop', { approach: 'RFI', knee_bend: 'RBO', flight: '', landing_edge: 'RBO' }],
    ['loop', { knee_bend: 'RBO', flight: '', landing_edge: 'RBO' }],
    ['flip', { approach: 'LFO', knee_bend: 'LBI', flight: '', landing_edge: 'RBO' }],
    ['lutz', { knee_bend: 'LBO', flight: '', landing_edge: 'RBO' }],
    ['axel', { approach: 'RBO', knee_bend: 'LFO', flight: '', landing_edge: 'RBO' }],
    ['upright_spin', { 'deep entry edge': 'LFO', spin: 'LBI', 'exit edge': 'RBO' }],
])('%s is skated on the edges %j', (techniqueId, expectedEdges) => {
    const edges = Object.keys(expectedEdges).map((name) => [
        name,
        measureEdges(findPhasePose(techniqueId, name)),
    ]);

    expect(Object.fromEntries(edges)).toEqual(expectedEdges);
});

test('a T-stop skids on the outside edge of the right foot, square behind the left', () => {
    const pose = findPhasePose('t_stop', 'skid');

    expect([pose.left.contact, pose.right.contact]).toEqual(['glide', 'skid']);
    expect(measureEdge(pose, 'right')).toMatch(/O$/);
    expect(pose.left.headingDeg - pose.right.headingDeg).toBeGreaterThan(80);
    expect(getRightBootOffsetM(pose).x).toBeLessThan(-BODY_DIMENSIONS.bladeHalfLengthM);
});

test('a hockey stop skids on the right inside and left outside edges', () => {
    const pose = findPhasePose('hockey_stop', 'skid');

    expect([pose.left.contact, pose.right.contact]).toEqual(['skid', 'skid']);
    expect(measureEdges(pose)).toMatch(/^L.O\+R.I$/);
});

test.each<TechniqueId>(['forward_crossovers', 'backward_crossovers'])(
    'the feet are crossed during the push under in %s',
    (techniqueId) => {
        expect(getRightBootOffsetM(findPhasePose(techniqueId, 'push under')).y).toBeGreaterThan(
            0.1,
        );
    },
);

test.each<TechniqueId>(['forward_swizzles', 'slalom', 'edge_glide'])(
    'no blade skids in %s',
    (techniqueId) => {
        const contacts = DEMONSTRATIONS[techniqueId].flatMap((pose) =>
            FEET.map((foot) => pose[foot].contact),
        );

        expect(contacts).not.toContain('skid');
    },
);

test.each(TECHNIQUE_IDS)('both legs reach their boots throughout %s', (techniqueId) => {
    const legLengthsM = DEMONSTRATIONS[techniqueId].flatMap((pose) =>
        FEET.map((foot) => Math.hypot(...getLegM(pose.pelvis, pose[foot], foot, 1))),
    );

    expect(Math.max(...legLengthsM)).toBeLessThanOrEqual(BODY_DIMENSIONS.legLengthM);
});

test.each(TECHNIQUE_IDS)(
    'a blade is on the ice in every phase of %s except flight',
    (techniqueId) => {
        const floatingPoses = listPhasePoses(techniqueId).filter(
            (pose) => !pose.phase.isAirborne && measureEdges(pose) === '',
        );

        expect(floatingPoses.map((pose) => pose.phase.name)).toEqual([]);
    },
);
