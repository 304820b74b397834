import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROFILES } from '@/catalog/profiles';
import { type Technique, TECHNIQUES } from '@/catalog/techniques';
import { TECHNIQUE_IDS } from '@/catalog/terms';
import { getVideoPhases } from '@/catalog/video-phases';
import { TRACINGS } from '@/components/art/tracing-paths';

import { getPosterPath, getVideoPath } from './video-format';

const MAX_TOTAL_BYTES = 12_000_000;

function hashFile(filePath: string): string {
    return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

/** Reads fixed-offset fields of an MP4 file whose `moov` box precedes its media data. */
function readVideoHeader(filePath: string) {
    const file = readFileSync(filePath);
    const header = file.subarray(file.indexOf('moov'), file.indexOf('mdat'));
    const readField = (boxType: string, offset: number, byteCount: number) =>
        header.readUIntBE(header.indexOf(boxType) + boxType.length + offset, byteCount);
    const durationS = readField('mdhd', 16, 4) / readField('mdhd', 12, 4);
    return {
        durationS,
        // `avc1` is the sample entry of H.264.
        size: [readField('avc1', 24, 2), readField('avc1', 26, 2)],
        framesPerSecond: Math.round(readField('stsz', 8, 4) / durationS),
        hasAudio: header.includes('soun'),
    };
}

test.each<[string, (technique: Technique) => unknown]>([
    ['video', ({ videoAsset }) => hashFile(path.join('assets/videos', videoAsset))],
    ['poster', ({ id }) => hashFile(getPosterPath(id))],
    ['icon', ({ id }) => TRACINGS[id]],
    ['cues', ({ cues }) => cues],
    ['captions', ({ id }) => getVideoPhases(id)],
    ['profile', ({ modelKey }) => PROFILES[modelKey]],
])('every catalog entry has its own %s', (_, getAsset) => {
    const assets = TECHNIQUES.map((technique) => JSON.stringify(getAsset(technique)));

    expect(assets).not.toContain(undefined);
    expect(new Set(assets).size).toBe(TECHNIQUES.length);
});

test('getDemonstration returns the files of the technique that it is given', () => {
    for (const filePath of TECHNIQUE_IDS.flatMap((id) => [getVideoPath(id), getPosterPath(id)])) {
        jest.doMock(path.resolve(filePath), () => path.basename(filePath));
    }
    const { getDemonstration } = require('@/catalog/assets');

    expect(TECHNIQUES.map(({ id }) => getDemonstration(id))).toEqual(
        TECHNIQUES.map(({ id, videoAsset }) => ({ video: videoAsset, poster: `${id}.jpg` })),
    );
});

test('the videos and posters together fit in 12 MB', () => {
    const totalBytes = TECHNIQUE_IDS.flatMap((id) => [getVideoPath(id), getPosterPath(id)])
        .map((filePath) => readFileSync(filePath).length)
        .reduce((sum, byteCount) => sum + byteCount);

    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

describe.each(TECHNIQUE_IDS)('the video of %s', (techniqueId) => {
    const { durationS, ...format } = readVideoHeader(getVideoPath(techniqueId));

    test('is silent 960 × 720 H.264 at 30 frames a second', () => {
        expect(format).toEqual({ size: [960, 720], framesPerSecond: 30, hasAudio: false });
    });

    test('lasts from 4 to 8 s', () => {
        expect(durationS).toBeGreaterThanOrEqual(4);
        expect(durationS).toBeLessThanOrEqual(8);
    });

    test('has a caption from its first frame', () => {
        expect(getVideoPhases(techniqueId)[0].startMs).toBe(0);
    });

    test('shows each caption for half a second or more', () => {
        const startsMs = getVideoPhases(techniqueId).map(({ startMs }) => startMs);
        const endsMs = [...startsMs.slice(1), 1000 * durationS];

        const shortestMs = Math.min(...endsMs.map((endMs, index) => endMs - startsMs[index]));

        expect(shortestMs).toBeGreaterThanOrEqual(500);
    });
});
