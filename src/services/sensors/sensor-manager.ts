import mitt from 'mitt';

import { FEET, type Foot } from '@/catalog/terms';
import type { Database } from '@/db/database';
import { createToeLiftDetector } from '@/motion/calibration/toe-lift';
import type { Calibration, SensorFrame } from '@/motion/types';
import { createSensorStore, type ToeLiftStatus } from '@/stores/sensor-store';

import type { Clock } from '../platform-services';
import { subscribe } from '../subscribe';
import type { BluetoothStatus, LinkEvent, SensorLink, Unsubscribe } from './sensor-link';
import { createSensorPairing } from './sensor-pairing';
import { SensorRegistry } from './sensor-registry';
import { createSensorScanner } from './sensor-scanner';

/** How late a deadline may be noticed. */
const DEADLINE_CHECK_INTERVAL_MS = 250;

export interface FrameBatch {
    foot: Foot;
    frames: SensorFrame[];
    arrivalMs: number;
}

type SensorEvents = {
    frames: FrameBatch;
    /** A sensor's foot or toe axis changed, so earlier frames no longer describe that boot. */
    mountingChanged: undefined;
};

interface SensorManagerOptions {
    database: Database;
    link: SensorLink;
    clock: Clock;
}

export type SensorManager = Awaited<ReturnType<typeof startSensorManager>>;

/** Resolves once the saved sensors are loaded; they connect in the background. */
export async function startSensorManager({ database, link, clock }: SensorManagerOptions) {
    const store = createSensorStore();
    const events = mitt<SensorEvents>();
    const onAssignmentChange = () => events.emit('mountingChanged');
    const registry = new SensorRegistry({ database, link, clock, store, onAssignmentChange });
    const { handleDisconnect, ...pairing } = createSensorPairing({ link, store, registry });
    let hasRequestedAccess = false;
    let lastCheckMs = 0;

    function checkDeadlines(): void {
        lastCheckMs = clock.getTimeMs();
        for (const { supervisor } of registry.entries.values()) supervisor.checkDeadlines();
        registry.refreshBatteries();
    }

    function reconnectSensors(): void {
        for (const { supervisor } of registry.entries.values()) supervisor.startRetries();
    }

    function setBluetoothStatus(bluetoothStatus: BluetoothStatus): void {
        store.setState({ bluetoothStatus });
        if (bluetoothStatus === 'ready') reconnectSensors();
    }

    async function refreshBluetoothStatus(): Promise<void> {
        // On iOS the first use of the link shows the permission prompt, which belongs to pairing.
        if (hasRequestedAccess || registry.entries.size > 0) {
            setBluetoothStatus(await link.getStatus());
        }
    }

    function handleFrames(sensorId: string, frames: SensorFrame[], arrivalMs: number): void {
        const entry = registry.entries.get(sensorId);
        if (!entry) return;
        entry.supervisor.recordFrames(arrivalMs);
        events.emit('frames', { foot: entry.sensor.foot, frames, arrivalMs });
        // Timers can stop in the background, where one sensor's frames drive the other's retries.
        if (arrivalMs - lastCheckMs > DEADLINE_CHECK_INTERVAL_MS) checkDeadlines();
    }

    function handleLinkEvent(event: LinkEvent): void {
        if (event.type === 'bluetoothStatus') {
            setBluetoothStatus(event.status);
            return;
        }
        handleDisconnect(event.sensorId);
        registry.entries.get(event.sensorId)?.supervisor.handleDisconnect();
    }

    /** Listens to both sensors while the skater lifts the toe of `expectedFoot`. */
    function watchToeLift(
        expectedFoot: Foot,
        onStatus: (status: ToeLiftStatus) => void,
    ): Unsubscribe {
        function handleLift(foot: Foot, calibration: Calibration): void {
            if (foot !== expectedFoot) {
                onStatus('wrongFoot');
                return;
            }
            unsubscribe();
            registry.saveCalibration(foot, calibration);
            events.emit('mountingChanged');
            onStatus('confirmed');
        }
        const [left, right] = FEET.map((foot) =>
            createToeLiftDetector((calibration) => handleLift(foot, calibration)),
        );
        const unsubscribe = subscribe(events, 'frames', ({ foot, frames }) => {
            for (const frame of frames) (foot === 'left' ? left : right).pushFrame(frame);
        });
        return unsubscribe;
    }

    await registry.load();
    const subscriptions = [link.onFrame(handleFrames), link.onState(handleLinkEvent)];
    const timer = setInterval(checkDeadlines, DEADLINE_CHECK_INTERVAL_MS);
    void refreshBluetoothStatus();

    return {
        store,
        events,
        actions: {
            ...pairing,
            reconnectSensors,
            async requestAccess(): Promise<void> {
                hasRequestedAccess = true;
                setBluetoothStatus(await link.requestAccess());
            },
            swapFeet: () => registry.swapFeet(),
            renameSensor: (sensorId: string, name: string) => registry.renameSensor(sensorId, name),
            forgetSensor: (sensorId: string) => registry.forgetSensor(sensorId),
        },
        ...createSensorScanner({ link, clock, store }),
        watchToeLift,
        getCalibrations: () => registry.getCalibrations(),
        saveCalibration: (foot: Foot, calibration: Calibration) =>
            registry.saveCalibration(foot, calibration),
        /** They reconnect at the next `handleForeground`. */
        disconnectSensors(): void {
            for (const { supervisor } of registry.entries.values()) void supervisor.disconnect();
        },
        /** Android reports a changed permission only when asked. */
        handleForeground(): Promise<void> {
            checkDeadlines();
            return refreshBluetoothStatus();
        },
        /** Disconnects the sensors whose rows are gone, and any that is being paired. */
        reloadSensors(): Promise<void> {
            pairing.cancelPairing();
            return registry.load();
        },
        async stop(): Promise<void> {
            clearInterval(timer);
            for (const unsubscribe of subscriptions) unsubscribe();
            pairing.cancelPairing();
            await registry.unload();
        },
    };
}
