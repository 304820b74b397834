import type { SkaterPose } from '../../simulator/model/pose';
import type { Cue, CueValues, Storyboard } from '../storyboards/storyboard';

/** The index of each pose at which `cue` fires. Adjacent matching phases count as one. */
export function findCueIndices(poses: SkaterPose[], { phase, edge, progress = 0 }: Cue): number[] {
    const matches = poses.map(
        (pose) => pose.phase.name === phase && (!edge || pose.phase.edges?.includes(edge) === true),
    );
    const indices = matches.flatMap((isMatch, startIndex) => {
        if (!isMatch || matches[startIndex - 1]) return [];
        const endIndex = [...matches, false].indexOf(false, startIndex);
        return [startIndex + Math.floor(progress * (endIndex - startIndex))];
    });
    if (indices.length === 0) {
        const names = [...new Set(poses.map((pose) => pose.phase.name))].join(', ');
        throw new Error(
            `cue phase "${phase}" (edge ${edge ?? 'any'}) matches none of the phases ${names}`,
        );
    }
    return indices;
}

/** The values in force at each pose. Those of the first cue also hold before it fires. */
export function listCueValues(poses: SkaterPose[], cues: Storyboard['cues']): CueValues[] {
    const firings = cues.map((cue) => ({ cue, indices: findCueIndices(poses, cue) }));
    let values: CueValues = cues[0];
    return poses.map((_, index) => {
        for (const { cue, indices } of firings) {
            if (indices.includes(index)) values = { ...values, ...cue };
        }
        return values;
    });
}
