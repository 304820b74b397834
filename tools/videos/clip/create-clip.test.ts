import { Vector3 } from 'three';

import { FEET, type Foot, TECHNIQUE_IDS } from '@/catalog/terms';
import { getVideoPhases } from '@/catalog/video-phases';

import { FOOT_SIDES, type SkaterPose } from '../../simulator/model/pose';
import {
    ANKLE_OFFSET,
    getAxis,
    getLimbOffset,
    SHIN_LENGTH,
    THIGH_LENGTH,
    transformPoint,
} from '../body/skeleton';
import { STORYBOARDS } from '../storyboards/storyboards';
import { FRAMES_PER_SECOND } from '../video-format';
import { createCamera, listExtremities } from './camera-path';
import { createClip } from './create-clip';

const TOLERANCE_M = 0.001;
const EDGE_PATTERN = /(left|right) (?:(forward|back) )?(inside|outside)/g;

const clips = TECHNIQUE_IDS.map((techniqueId) => ({ techniqueId, ...createClip(techniqueId) }));

/** The ways in which a caption may name the edge of `foot`, measured from the boot's motion. */
function describeEdge(pose: SkaterPose, foot: Foot): string[] {
    const { contact, glideMps, rollDeg } = pose[foot];
    const edge = FOOT_SIDES[foot] * rollDeg > 0 ? 'inside' : 'outside';
    const travel = glideMps > 0 ? 'forward' : 'back';
    return contact === 'air' ? [] : [`${foot} ${edge}`, `${foot} ${travel} ${edge}`];
}

describe.each(clips)('the clip of $techniqueId', ({ techniqueId, frames, phases }) => {
    const legs = frames.flatMap(({ body, pose }) =>
        FEET.map((foot) => ({ ...body[foot], simulatedBoot: pose[foot] })),
    );

    test('joins each thigh to its shin, and each shin to its boot, without stretching', () => {
        const gapsM = legs.flatMap(({ thigh, shin, boot }) => [
            transformPoint(thigh, getLimbOffset(THIGH_LENGTH)).distanceTo(shin.position),
            transformPoint(shin, getLimbOffset(SHIN_LENGTH)).distanceTo(
                transformPoint(boot, ANKLE_OFFSET),
            ),
        ]);

        expect(Math.max(...gapsM)).toBeLessThan(TOLERANCE_M);
    });

    test('never bends a knee backward', () => {
        const flexions = legs.map(({ thigh, shin }) => getAxis(thigh, 'x').dot(getAxis(shin, 'z')));

        expect(Math.min(...flexions)).toBeGreaterThan(-1e-6);
    });

    test('keeps a blade on the ice where the simulator puts it', () => {
        const offsetsM = legs
            .filter(({ simulatedBoot }) => simulatedBoot.contact !== 'air')
            .map(({ boot, simulatedBoot }) =>
                boot.position.distanceTo(new Vector3(...simulatedBoot.positionM)),
            );

        expect(Math.max(...offsetsM)).toBeLessThan(TOLERANCE_M);
    });

    test('keeps the whole skater in the picture', () => {
        const points = frames.flatMap(({ body, camera }) => {
            const view = createCamera(camera);
            return listExtremities(body).map((point) => point.project(view));
        });

        expect(Math.max(...points.flatMap(({ x, y }) => [x, -x, y, -y]))).toBeLessThan(1);
    });

    test('shows the skater at over half the height of the picture', () => {
        const heightShares = frames.map(({ body, camera }) => {
            const view = createCamera(camera);
            const heights = listExtremities(body).map((point) => point.project(view).y);
            return (Math.max(...heights) - Math.min(...heights)) / 2;
        });

        expect(Math.min(...heightShares)).toBeGreaterThan(0.5);
    });

    test('reaches every caption of its storyboard', () => {
        const expected = STORYBOARDS[techniqueId].cues.flatMap(({ caption }) => caption ?? []);

        expect(new Set(phases.map(({ caption }) => caption))).toEqual(new Set(expected));
    });

    test('has the captions that were rendered with the bundled video', () => {
        expect(getVideoPhases(techniqueId).map(({ caption }) => caption)).toEqual(
            phases.map(({ caption }) => caption),
        );
    });
});

test('a caption names an edge only while the skater is mostly on it', () => {
    const claims = clips.flatMap(({ techniqueId, frames, phases }) => {
        const startIndices = phases.map(({ startMs }) => (startMs * FRAMES_PER_SECOND) / 1000);
        return phases.flatMap(({ caption }, index) => {
            const shownFrames = frames.slice(startIndices[index], startIndices[index + 1]);
            return [...caption.toLowerCase().matchAll(EDGE_PATTERN)].map(([edge, foot]) => {
                const matchingFrames = shownFrames.filter(({ pose }) =>
                    describeEdge(pose, foot as Foot).includes(edge),
                );
                return { techniqueId, caption, share: matchingFrames.length / shownFrames.length };
            });
        });
    });

    expect(claims.length).toBeGreaterThan(TECHNIQUE_IDS.length);
    expect(claims.filter(({ share }) => share < 0.5)).toEqual([]);
});
