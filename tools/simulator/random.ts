import { randomLcg, randomNormal } from 'd3-random';

export type Range = readonly [minimum: number, maximum: number];

export interface Random {
    between(minimum: number, maximum: number): number;
    /** Both ends are included. */
    integer(minimum: number, maximum: number): number;
    chance(probability: number): boolean;
    choose<Option>(options: readonly Option[]): Option;
}

/** Multiplicative hash. An LCG gives correlated sequences for neighbouring seeds without it. */
function hashSeed(seed: number, streamName: string): number {
    let hash = 0;
    for (const character of `${streamName}:${seed}:`) {
        hash = Math.imul(hash ^ character.charCodeAt(0), 0x9e3779b1);
        hash ^= hash >>> 15;
    }
    return (hash >>> 0) / 2 ** 32;
}

/** Uniform numbers in [0, 1). Each `streamName` is an independent sequence of `seed`. */
export function createSource(seed: number, streamName: string): () => number {
    return randomLcg(hashSeed(seed, streamName));
}

export function createNormalSource(seed: number, streamName: string): () => number {
    return randomNormal.source(createSource(seed, streamName))();
}

/** Every method draws exactly one number from `source`. */
export function wrapSource(source: () => number): Random {
    return {
        between: (minimum, maximum) => minimum + (maximum - minimum) * source(),
        integer: (minimum, maximum) => minimum + Math.floor((maximum - minimum + 1) * source()),
        chance: (probability) => source() < probability,
        choose: (options) => options[Math.floor(options.length * source())],
    };
}

export function createRandom(seed: number, streamName: string): Random {
    return wrapSource(createSource(seed, streamName));
}
