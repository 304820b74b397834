import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Melody, SAMPLE_RATE_HZ, synthesizeMelody } from './synthesis';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');

/** MIDI note numbers. Phone speakers reproduce little below A4 (440 Hz). */
const A4 = 69;
const C5 = 72;
const D_SHARP_5 = 75;
const E5 = 76;
const G5 = 79;
const C6 = 84;
const E6 = 88;
const G6 = 91;

/** A higher score adds a higher note of one chord, so the band is audible without a reference. */
const MELODIES: Record<string, Melody> = {
    unrecognized: { notes: [A4], stepSeconds: 0 },
    'score-low': { notes: [E5], stepSeconds: 0 },
    'score-fair': { notes: [E5, G5], stepSeconds: 0.09 },
    'score-good': { notes: [E5, G5, C6], stepSeconds: 0.08 },
    'score-great': { notes: [E5, G5, C6, E6], stepSeconds: 0.07 },
    'item-completed': { notes: [C6, C6, G5, G6], stepSeconds: 0.11 },
    'sensor-lost': { notes: [D_SHARP_5, C5, A4], stepSeconds: 0.18 },
};

function writeWavFile(filePath: string, samples: Float32Array): void {
    const inputOptions = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', 'pipe:'];
    const outputOptions = ['-c:a', 'pcm_s16le', '-bitexact', '-y', filePath];
    execFileSync('ffmpeg', ['-loglevel', 'error', ...inputOptions, ...outputOptions], {
        input: samples,
    });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, melody] of Object.entries(MELODIES)) {
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.wav`);
    writeWavFile(filePath, synthesizeMelody(melody));
    console.log(`${name}.wav: ${statSync(filePath).size} bytes`);
}
