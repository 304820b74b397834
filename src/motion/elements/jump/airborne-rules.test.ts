import { isAirborne, isDuplicate, isSideEffect } from './airborne-rules';
import type { Flight } from './locate-flight';

const DOUBLE: Flight = {
    takeoffMs: 1000,
    landingMs: 1400,
    direction: 'counterclockwise',
    isMirrored: false,
    rotationDeg: 600,
    riseMps: 2,
    fallMps: 3.9,
    impactMps: 2,
    noiseMps: 0.1,
    exitNoiseMps: 0.1,
};

const HOP: Flight = {
    ...DOUBLE,
    landingMs: 1120,
    direction: null,
    rotationDeg: 5,
    riseMps: 0.6,
    fallMps: 1.1,
    impactMps: 0.6,
};

function delayFlight(flight: Flight, delayMs: number): Flight {
    return {
        ...flight,
        takeoffMs: flight.takeoffMs + delayMs,
        landingMs: flight.landingMs + delayMs,
    };
}

test('a fast rotation in which one boot does not rise is on the ice', () => {
    expect(isAirborne({ ...DOUBLE, riseMps: 0.2 }, 2)).toBe(false);
});

test('a hop of 0.12 s is airborne', () => {
    expect(isAirborne(HOP, 2)).toBe(true);
});

test('the same hop is a step if only one boot shows it', () => {
    expect(isAirborne(HOP, 1)).toBe(false);
});

test('the same hop is noise if both boots shake as much before it', () => {
    expect(isAirborne({ ...HOP, noiseMps: 0.5 }, 2)).toBe(false);
});

test('a hop 1 s after a double is a stumble', () => {
    expect(isSideEffect(delayFlight(HOP, 1400), DOUBLE)).toBe(true);
});

test('a hop 5 s after a double is an element of its own', () => {
    expect(isSideEffect(delayFlight(HOP, 5400), DOUBLE)).toBe(false);
});

test('a lower single 1 s after a double is the second jump of a combination', () => {
    const single = { ...DOUBLE, rotationDeg: 280, fallMps: 2.4 };

    expect(isSideEffect(delayFlight(single, 1400), DOUBLE)).toBe(false);
});

test('a flight that overlaps a reported one is a duplicate', () => {
    expect(isDuplicate(delayFlight(DOUBLE, 100), DOUBLE)).toBe(true);
});

test('a jump that overlaps a reported hop is no duplicate', () => {
    expect(isDuplicate(delayFlight(DOUBLE, 100), HOP)).toBe(false);
});
