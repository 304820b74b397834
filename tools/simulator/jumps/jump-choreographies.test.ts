import { FEET, type Foot, type TechniqueId } from '@/catalog/terms';
import { GRAVITY_MPS2 } from '@/motion/units';

import { DEMONSTRATION_RATE_HZ, simulateDemonstration } from '../demonstration';
import type { SkaterPose } from '../model/pose';
import { IDEAL_SENSORS } from '../sensors/conditions';
import { simulateElement } from '../simulate-element';

function listPoses(techniqueId: TechniqueId, phaseName: string): SkaterPose[] {
    return simulateDemonstration(techniqueId).filter((pose) => pose.phase.name === phaseName);
}

function listPickingFeet(pose: SkaterPose): Foot[] {
    return FEET.filter((foot) => pose[foot].contact === 'toePick');
}

test.each<[TechniqueId, Foot[]]>([
    ['waltz_jump', []],
    ['salchow', []],
    ['toe_loop', ['left']],
    ['loop', []],
    ['flip', ['right']],
    ['lutz', ['right']],
    ['axel', []],
])('early in the take-off of %s the toe picks %j are in the ice', (techniqueId, expectedFeet) => {
    const poses = listPoses(techniqueId, 'takeoff');

    expect(listPickingFeet(poses[Math.floor(poses.length / 3)])).toEqual(expectedFeet);
});

test('a bunny hop lands on the right toe pick', () => {
    const poses = listPoses('bunny_hop', 'toe_pick');

    expect(listPickingFeet(poses[Math.floor(poses.length / 2)])).toEqual(['right']);
});

test.each<[TechniqueId, number]>([
    ['flip', 1],
    ['lutz', -1],
])('the take-off edge of %s curves with the sign %d', (techniqueId, expectedSign) => {
    const poses = listPoses(techniqueId, 'knee_bend');
    const curveDeg = poses[poses.length - 1].pelvis.headingDeg - poses[0].pelvis.headingDeg;

    expect(Math.sign(curveDeg)).toBe(expectedSign);
});

test('the pelvis rises by g t² / 8 in flight', () => {
    const heightsM = listPoses('salchow', 'flight').map((pose) => pose.pelvis.positionM[2]);
    const flightS = heightsM.length / DEMONSTRATION_RATE_HZ;

    expect(Math.max(...heightsM) - heightsM[0]).toBeCloseTo((GRAVITY_MPS2 * flightS ** 2) / 8, 1);
});

test('a triple rotates at the 1,300 to 1,900 °/s of a real one', () => {
    const { rows } = simulateElement({
        techniqueId: 'loop',
        seed: 1,
        level: 'advanced',
        revolutionCount: 3,
        sensors: IDEAL_SENSORS,
    });

    const peakDps = Math.max(...rows.map(({ frame }) => Math.abs(frame.gyroZDps)));

    expect(peakDps).toBeGreaterThan(1300);
    expect(peakDps).toBeLessThan(1900);
});

test('a beginner jumps singles', () => {
    const counts = [1, 2, 3, 4].map(
        (seed) =>
            simulateElement({ techniqueId: 'flip', seed, level: 'beginner' }).labels.at(-1)
                ?.revolutionCount,
    );

    expect(counts).toEqual([1, 1, 1, 1]);
});

test('a revolutionCount that the jump does not have is refused', () => {
    expect(() => simulateElement({ techniqueId: 'axel', seed: 1, revolutionCount: 2 })).toThrow(
        'revolutionCount must be one of 1.5, 2.5, received 2',
    );
});
