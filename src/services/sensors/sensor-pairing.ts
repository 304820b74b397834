import { type Foot, getOtherFoot } from '@/catalog/terms';
import type { NearbySensor, PairedSensors, Pairing, SensorStore } from '@/stores/sensor-store';

import type { SensorLink } from './sensor-link';
import type { SensorRegistry } from './sensor-registry';

/** The skater is watching a spinner, and the sensor was advertising a moment ago. */
const PAIRING_TIMEOUT_MS = 10_000;

interface PairingOptions {
    link: SensorLink;
    store: SensorStore;
    registry: SensorRegistry;
}

/** The foot that the sensor claims, unless that one is taken and the other is free. */
function suggestFoot(claimedFoot: Foot | null, pairedSensors: PairedSensors): Foot {
    const foot = claimedFoot ?? 'left';
    const otherFoot = getOtherFoot(foot);
    return pairedSensors[foot] && !pairedSensors[otherFoot] ? otherFoot : foot;
}

/** Connects one discovered sensor at a time, and saves it once the skater has chosen a foot. */
export function createSensorPairing({ link, store, registry }: PairingOptions) {
    let firmware: string | null = null;

    const getPairing = () => store.getState().pairing;
    const setPairing = (pairing: Pairing) => store.setState({ pairing });

    function cancelPairing(): void {
        const pairing = getPairing();
        if (pairing.step === 'idle') return;
        setPairing({ step: 'idle' });
        void link.disconnect(pairing.sensor.id);
    }

    async function pairSensor(sensor: NearbySensor): Promise<void> {
        const previous = getPairing();
        if (previous.step !== 'idle' && previous.sensor.id !== sensor.id) cancelPairing();
        const connecting: Pairing = { step: 'connecting', sensor };
        setPairing(connecting);

        const info = await link.connect(sensor.id, PAIRING_TIMEOUT_MS).catch(() => null);
        if (getPairing() !== connecting) return;
        if (info === null) {
            setPairing({ step: 'failed', sensor });
            return;
        }
        firmware = info.firmware;
        const suggestedFoot = suggestFoot(info.suggestedFoot, store.getState().pairedSensors);
        setPairing({ step: 'choosingFoot', sensor, suggestedFoot });
    }

    async function assignFoot(foot: Foot): Promise<void> {
        const pairing = getPairing();
        if (pairing.step !== 'choosingFoot') return;
        const { id, name } = pairing.sensor;
        // From here the registry owns the connection, so `cancelPairing` must not close it.
        setPairing({ step: 'idle' });
        try {
            await registry.addSensor({ id, name, foot, firmware });
        } catch (error) {
            setPairing(pairing);
            throw error;
        }
    }

    function handleDisconnect(sensorId: string): void {
        const pairing = getPairing();
        if (pairing.step === 'choosingFoot' && pairing.sensor.id === sensorId) {
            setPairing({ step: 'failed', sensor: pairing.sensor });
        }
    }

    return { pairSensor, assignFoot, cancelPairing, handleDisconnect };
}
