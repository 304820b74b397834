import type { SkaterPose } from '../../simulator/model/pose';
import { findCueIndices } from './cue-track';

/** One pose for each word of `sequence`: a phase name, with an optional edge after a colon. */
function createPoses(sequence: string): SkaterPose[] {
    return sequence.split(' ').map((word) => {
        const [name, ...edges] = word.split(':');
        return { phase: { name, edges } } as SkaterPose;
    });
}

test('a cue fires once in each repetition of its phase', () => {
    const poses = createPoses('push push glide push push');

    expect(findCueIndices(poses, { phase: 'push' })).toEqual([0, 3]);
});

test('progress delays a cue by a share of its phase', () => {
    const poses = createPoses('push glide glide glide glide');

    expect(findCueIndices(poses, { phase: 'glide', progress: 0.5 })).toEqual([3]);
});

test('a cue with an edge skips the phases on other edges', () => {
    const poses = createPoses('glide:LFO push glide:RFO');

    expect(findCueIndices(poses, { phase: 'glide', edge: 'RFO' })).toEqual([2]);
});

test('a cue that matches no phase is reported with the phases that exist', () => {
    expect(() => findCueIndices(createPoses('push glide'), { phase: 'skid' })).toThrow(
        'cue phase "skid" (edge any) matches none of the phases push, glide',
    );
});
