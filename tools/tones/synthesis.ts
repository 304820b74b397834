export const SAMPLE_RATE_HZ = 22_050;

/** Long enough to avoid a click at the start and the end of a note. */
const FADE_SECONDS = 0.005;
const DECAY_SECONDS = 0.07;
/** After 4 time constants the note is 35 dB down. */
const NOTE_SECONDS = 4 * DECAY_SECONDS;
const PEAK_AMPLITUDE = 0.8;
/** Amplitudes of harmonics 1 to 3. The upper two carry over a rink's low-frequency noise. */
const HARMONIC_AMPLITUDES = [1, 0.3, 0.1];

export interface Melody {
    /** MIDI note numbers, in playing order. */
    notes: number[];
    stepSeconds: number;
}

function getFrequencyHz(midiNote: number): number {
    return 440 * 2 ** ((midiNote - 69) / 12);
}

/** A struck bar: each harmonic decays exponentially, the higher ones faster. */
function sampleNote(midiNote: number, seconds: number): number {
    const fadeGain = Math.min(1, seconds / FADE_SECONDS, (NOTE_SECONDS - seconds) / FADE_SECONDS);
    if (fadeGain <= 0) return 0;

    const phase = 2 * Math.PI * getFrequencyHz(midiNote) * seconds;
    return HARMONIC_AMPLITUDES.reduce((sum, amplitude, index) => {
        const harmonic = index + 1;
        const decayGain = Math.exp((-harmonic * seconds) / DECAY_SECONDS);
        return sum + fadeGain * decayGain * amplitude * Math.sin(harmonic * phase);
    }, 0);
}

/** Returns mono samples at `SAMPLE_RATE_HZ`, normalized to `PEAK_AMPLITUDE`. */
export function synthesizeMelody({ notes, stepSeconds }: Melody): Float32Array {
    const durationSeconds = (notes.length - 1) * stepSeconds + NOTE_SECONDS;
    const length = Math.ceil(durationSeconds * SAMPLE_RATE_HZ);
    const samples = Float32Array.from({ length }, (_, sampleIndex) =>
        notes.reduce(
            (sum, note, noteIndex) =>
                sum + sampleNote(note, sampleIndex / SAMPLE_RATE_HZ - noteIndex * stepSeconds),
            0,
        ),
    );
    const peak = Math.max(...samples.map(Math.abs));
    return samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}
