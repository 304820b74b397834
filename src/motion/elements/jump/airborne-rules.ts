/** The third stage: whether the skater left the ice. A boot on the ice neither rises nor falls. */
import { GRAVITY_MPS2 } from '../../units';
import type { Flight } from './locate-flight';

/** The least of each quantity. `fallG` is `fallMps` over the air time; free fall gives 1. */
type Minimums = Pick<Flight, 'riseMps' | 'fallMps' | 'impactMps' | 'rotationDeg'> & {
    fallG: number;
};

/** Only a spin turns as far on the ice, so any clear rise and fall will do. */
const FULL_TURN: Minimums = {
    rotationDeg: 240,
    riseMps: 0.42,
    fallMps: 1.1,
    fallG: 0.3,
    impactMps: -Infinity,
};
/** A waltz jump of 0.15 s rises and lands at 0.74 m/s. */
const HALF_TURN: Minimums = {
    rotationDeg: 65,
    riseMps: 0.42,
    fallMps: 0.8,
    fallG: 0.42,
    impactMps: 0.5,
};
/** A bunny hop of 0.1 s rises and lands at 0.49 m/s. */
const HOP: Minimums = { rotationDeg: 0, riseMps: 0.4, fallMps: 0.8, fallG: 0.5, impactMps: 0.5 };

/** A single boot also rises and falls in every step, so it has to move like a projectile. */
const ONE_BOOT_HALF_TURN: Minimums = {
    rotationDeg: 90,
    riseMps: 1.1,
    fallMps: 1.7,
    fallG: 0.6,
    impactMps: 0.9,
};
const ONE_BOOT_HOP: Minimums = {
    rotationDeg: 0,
    riseMps: 0.7,
    fallMps: 1.2,
    fallG: 0.65,
    impactMps: 0.9,
};

/** Share of the take-off speed, g t / 2, that both boots must reach. */
const MIN_RISE_SHARE = 0.35;

/** The longest waltz jump, and the most that a free leg turns in an entry turn. */
const MAX_WALTZ_FLIGHT_MS = 560;
const MAX_SWING_ROTATION_DEG = 290;

/** One boot glides steadily into a jump; if both shake, a small flight is more of the same. */
const MIN_RISE_TO_NOISE_RATIO = 2.2;
/** More than this before a rotation is no noise: a fast hook tilts the estimated vertical. */
const MAX_HOOK_NOISE_MPS = 0.7;

/** A jump this soon after a landing is part of a combination, or the skater is stumbling. */
const RECOVERY_MS = 3000;
/** The second jump of a combination is lower than the first, but not under these shares of it. */
const MIN_FULL_TURN_FALL_SHARE = 0.4;
const MIN_HALF_TURN_FALL_SHARE = 0.7;
/** No skater takes off again sooner after a landing. */
const MIN_GROUND_MS = 200;

function meetsMinimums(flight: Flight, minimums: Minimums): boolean {
    const flightS = (flight.landingMs - flight.takeoffMs) / 1000;
    return (
        flight.rotationDeg >= minimums.rotationDeg &&
        flight.riseMps >= minimums.riseMps &&
        flight.riseMps >= (MIN_RISE_SHARE * GRAVITY_MPS2 * flightS) / 2 &&
        flight.fallMps >= minimums.fallMps &&
        flight.fallMps >= minimums.fallG * GRAVITY_MPS2 * flightS &&
        flight.impactMps >= minimums.impactMps
    );
}

/** Nobody stays this long in the air for so little rotation, but a free leg after a turn does. */
function isLegSwing({ takeoffMs, landingMs, rotationDeg }: Flight): boolean {
    return landingMs - takeoffMs > MAX_WALTZ_FLIGHT_MS && rotationDeg < MAX_SWING_ROTATION_DEG;
}

export function isAirborne(flight: Flight, bootCount: number): boolean {
    const isRotating = flight.direction !== null;
    if (bootCount === 1 && isLegSwing(flight)) return false;
    if (isRotating && meetsMinimums(flight, FULL_TURN)) return true;
    if (bootCount === 1)
        return meetsMinimums(flight, isRotating ? ONE_BOOT_HALF_TURN : ONE_BOOT_HOP);
    const noiseMps = isRotating
        ? Math.min(flight.noiseMps, MAX_HOOK_NOISE_MPS)
        : Math.max(flight.noiseMps, flight.exitNoiseMps);
    const isAboveNoise = flight.riseMps >= MIN_RISE_TO_NOISE_RATIO * noiseMps;
    return isAboveNoise && meetsMinimums(flight, isRotating ? HALF_TURN : HOP);
}

function getGroundMs(a: Flight, b: Flight): number {
    return Math.max(a.takeoffMs - b.landingMs, b.takeoffMs - a.landingMs);
}

/** True if `flight` is `reported` again, found in a second burst. */
export function isDuplicate(flight: Flight, reported: Flight): boolean {
    return (
        getGroundMs(flight, reported) < MIN_GROUND_MS &&
        flight.rotationDeg < 2 * reported.rotationDeg
    );
}

/** True if `flight` is only a step or a stumble that comes with `jump`, before or after it. */
export function isSideEffect(flight: Flight, jump: Flight): boolean {
    if (getGroundMs(flight, jump) < MIN_GROUND_MS) return flight.rotationDeg <= jump.rotationDeg;
    if (getGroundMs(flight, jump) > RECOVERY_MS) return false;
    const fallShare = flight.fallMps / jump.fallMps;
    if (meetsMinimums(flight, FULL_TURN)) return fallShare < MIN_FULL_TURN_FALL_SHARE;
    return fallShare < MIN_HALF_TURN_FALL_SHARE || meetsMinimums(jump, FULL_TURN);
}
