/** The third stage: whether the skater left the ice. A boot on the ice neither rises nor falls. */
import { GRAVITY_MPS2 } from '../../units';
import type { Flight } from './locate-flight';

/** The least of each quantity. `fallG` is `fallMps` over the air time; free fall gives 1. */
type Minimums = Pick<Flight, 'riseMps' | 'fallMps' | 'impactMps' | 'rotationDeg'> & {
    fallG: number;
};

/** Only a spin turns as far on the ice, so any clear rise and fall will do. */
const FULL_TURN: Minimums = {
    rotationDeg: 200,
    riseMps: 0.6,
    fallMps: 1.1,
    fallG: 0.3,
    impactMps: -Infinity,
};
/** A waltz jump of 0.15 s rises and lands at 0.74 m/s. */
const HALF_TURN: Minimums = {
    rotationDeg: 50,
    riseMps: 0.55,
    fallMps: 1,
    fallG: 0.45,
    impactMps: 0.5,
};
/** A bunny hop of 0.1 s rises and lands at 0.49 m/s. */
const HOP: Minimums = { rotationDeg: 0, riseMps: 0.45, fallMps: 0.65, fallG: 0.35, impactMps: 0.5 };

/** A single boot also rises and falls in every step, so it has to move like a projectile. */
const ONE_BOOT_HALF_TURN: Minimums = {
    rotationDeg: 70,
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

/** A jump this soon after a landing is part of a combination, or the skater is stumbling. */
const RECOVERY_MS = 3000;
/** The second jump of a combination is not much lower than the first. */
const MIN_COMBINATION_FALL_SHARE = 0.8;
/** No skater takes off again sooner after a landing. */
const MIN_GROUND_MS = 200;

function meetsMinimums(flight: Flight, minimums: Minimums): boolean {
    const flightS = (flight.landingMs - flight.takeoffMs) / 1000;
    return (
        flight.rotationDeg >= minimums.rotationDeg &&
        flight.riseMps >= minimums.riseMps &&
        flight.fallMps >= minimums.fallMps &&
        flight.fallMps >= minimums.fallG * GRAVITY_MPS2 * flightS &&
        flight.impactMps >= minimums.impactMps
    );
}

export function isAirborne(flight: Flight, bootCount: number): boolean {
    if (flight.direction === null)
        return meetsMinimums(flight, bootCount === 2 ? HOP : ONE_BOOT_HOP);
    return (
        meetsMinimums(flight, FULL_TURN) ||
        meetsMinimums(flight, bootCount === 2 ? HALF_TURN : ONE_BOOT_HALF_TURN)
    );
}

/** True if `flight` is only a step or a stumble that comes with `jump`, before or after it. */
export function isSideEffect(flight: Flight, jump: Flight): boolean {
    const groundMs = Math.max(flight.takeoffMs - jump.landingMs, jump.takeoffMs - flight.landingMs);
    if (groundMs < MIN_GROUND_MS) return flight.rotationDeg <= jump.rotationDeg;
    if (groundMs > RECOVERY_MS || meetsMinimums(flight, FULL_TURN)) return false;
    return flight.fallMps < MIN_COMBINATION_FALL_SHARE * jump.fallMps;
}
