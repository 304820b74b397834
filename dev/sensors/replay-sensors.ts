import type { Foot } from '@/catalog/terms';
import type { DiscoveredSensor } from '@/services/sensors/sensor-link';

interface ReplaySensor extends DiscoveredSensor {
    batteryPct: number;
    /** Added to the phone's time, so that the two sensor clocks are unrelated. */
    clockOffsetMs: number;
}

/** By the boot that each is worn on, whichever foot the app assigns it to. */
export const REPLAY_SENSORS: Record<Foot, ReplaySensor> = {
    left: {
        id: 'replay-4f2a',
        name: 'Skate sensor 4F2A',
        rssiDbm: -54,
        batteryPct: 86,
        clockOffsetMs: 5_000,
    },
    right: {
        id: 'replay-91c7',
        name: 'Skate sensor 91C7',
        rssiDbm: -71,
        batteryPct: 81,
        clockOffsetMs: 10_800_000,
    },
};
