import { listPairedSensors, type NearbySensor, type SensorStore } from '@/stores/sensor-store';

import type { Clock } from '../platform-services';
import type { DiscoveredSensor, SensorLink, Unsubscribe } from './sensor-link';

/** A sensor advertises up to 10 times a second; known rows are refreshed at this interval. */
const REFRESH_INTERVAL_MS = 1_000;
/** A sensor that has not advertised for this long was switched off or has left. */
const EXPIRY_MS = 6_000;
const NONE_FOUND_AFTER_MS = 10_000;
/** Typical levels at arm's length and across a room. */
const STRONG_RSSI_DBM = -65;
const FAIR_RSSI_DBM = -80;

interface ScannerOptions {
    link: SensorLink;
    clock: Clock;
    store: SensorStore;
}

function toNearbySensor(sensor: DiscoveredSensor): NearbySensor {
    if (sensor.rssiDbm >= STRONG_RSSI_DBM) return { ...sensor, signal: 'strong' };
    return { ...sensor, signal: sensor.rssiDbm >= FAIR_RSSI_DBM ? 'fair' : 'weak' };
}

function runScan({ link, clock, store }: ScannerOptions): Unsubscribe {
    const advertisements = new Map<string, { sensor: NearbySensor; receivedAtMs: number }>();
    let lastNonEmptyMs = clock.getTimeMs();

    function publishSensors() {
        const nowMs = clock.getTimeMs();
        const { pairing, pairedSensors } = store.getState();
        // A sensor stops advertising once it is connected, and its row must outlast the pairing.
        const pairingId = pairing.step === 'idle' ? null : pairing.sensor.id;
        for (const [id, { receivedAtMs }] of advertisements) {
            if (nowMs - receivedAtMs >= EXPIRY_MS && id !== pairingId) advertisements.delete(id);
        }
        const pairedIds = listPairedSensors(pairedSensors).map(({ id }) => id);
        const sensors = [...advertisements.values()]
            .map(({ sensor }) => sensor)
            .filter(({ id }) => !pairedIds.includes(id));
        if (sensors.length > 0) lastNonEmptyMs = nowMs;
        const status = nowMs - lastNonEmptyMs >= NONE_FOUND_AFTER_MS ? 'noneFound' : 'searching';
        store.setState({ scan: { status, sensors } });
    }

    publishSensors();
    const timer = setInterval(publishSensors, REFRESH_INTERVAL_MS);
    const unsubscribeFromStore = store.subscribe((state, previous) => {
        if (state.pairedSensors !== previous.pairedSensors) publishSensors();
    });
    const stopLinkScan = link.scan((sensor) => {
        const isNew = !advertisements.has(sensor.id);
        advertisements.set(sensor.id, {
            sensor: toNearbySensor(sensor),
            receivedAtMs: clock.getTimeMs(),
        });
        if (isNew) publishSensors();
    });

    return () => {
        clearInterval(timer);
        unsubscribeFromStore();
        stopLinkScan();
        store.setState({ scan: { status: 'idle', sensors: [] } });
    };
}

/** Shares one scan between its callers: it runs until the last of them has unsubscribed. */
export function createSensorScanner(options: ScannerOptions) {
    let subscriberCount = 0;
    let stopScan: Unsubscribe;

    return {
        startScan(): Unsubscribe {
            subscriberCount += 1;
            if (subscriberCount === 1) stopScan = runScan(options);
            return () => {
                subscriberCount -= 1;
                if (subscriberCount === 0) stopScan();
            };
        },
    };
}
