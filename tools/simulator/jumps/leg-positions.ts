/** Boot positions of the jumps. `extension` scales them; 1 is a fully stretched leg. */
import { extendFreeFoot, type FootPosition, SKATING_FOOT } from '../techniques/foot-positions';

const FULL_POSITIONS = {
    trailing: {
        forwardM: -0.42,
        outM: 0.18,
        liftM: 0.14,
        turnoutDeg: 35,
        pitchDeg: 28,
        edgeDeg: 18,
    },
    behind: { forwardM: -0.66, outM: 0.2, liftM: 0.3, turnoutDeg: 30, pitchDeg: 72, edgeDeg: 20 },
    diagonal: { forwardM: -0.3, outM: 0.52, liftM: 0.2, turnoutDeg: 35, pitchDeg: 14, edgeDeg: 38 },
    side: { forwardM: 0.08, outM: 0.52, liftM: 0.1, turnoutDeg: 15, pitchDeg: -6, edgeDeg: 30 },
    passing: { forwardM: -0.05, outM: 0.2, liftM: 0.05, turnoutDeg: 12, pitchDeg: 8, edgeDeg: 10 },
    front: { forwardM: 0.42, outM: 0.12, liftM: 0.12, turnoutDeg: 15, pitchDeg: -14, edgeDeg: 0 },
    knee: { forwardM: 0.14, outM: 0.14, liftM: 0.26, turnoutDeg: 5, pitchDeg: 14, edgeDeg: 5 },
    march: { forwardM: 0.3, outM: 0.1, liftM: 0.3, turnoutDeg: 0, pitchDeg: 18, edgeDeg: 0 },
    check: { forwardM: -0.6, outM: 0.3, liftM: 0.26, turnoutDeg: 55, pitchDeg: 30, edgeDeg: 45 },
} satisfies Record<string, FootPosition>;

type FreeLegName = keyof typeof FULL_POSITIONS;

const CHANNELS = Object.keys(SKATING_FOOT) as (keyof FootPosition)[];

function mapChannels<Value>(getValue: (channel: keyof FootPosition) => Value) {
    const entries = CHANNELS.map((channel) => [channel, getValue(channel)]);
    return Object.fromEntries(entries) as Record<keyof FootPosition, Value>;
}

export function interpolateLeg(from: FootPosition, to: FootPosition, share: number): FootPosition {
    return mapChannels((channel) => from[channel] + share * (to[channel] - from[channel]));
}

export function getFreeLeg(name: FreeLegName, extension: number): FootPosition {
    return extendFreeFoot(FULL_POSITIONS[name], extension);
}

/** Keyframes that pass through `positions` at the ends of equal parts of a phase. */
export function chainLeg(...positions: FootPosition[]): Record<keyof FootPosition, number[]> {
    return mapChannels((channel) => positions.map((position) => position[channel]));
}
