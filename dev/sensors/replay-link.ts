import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import { FEET, type Foot } from '@/catalog/terms';
import type { Clock } from '@/services/platform-services';
import { waitForDelay } from '@/services/platform/promises';
import { decodeEdgewiseNotification } from '@/services/sensors/protocols/edgewise-frame';
import type {
    BluetoothStatus,
    FrameListener,
    LinkEvent,
    SensorInfo,
    SensorLink,
} from '@/services/sensors/sensor-link';
import { subscribe } from '@/services/subscribe';

import { REPLAY_SENSORS } from './replay-sensors';
import { createReplayTransmitter } from './replay-transmitter';

const FIRMWARE = '1.4.2';
const LOW_BATTERY_PCT = 9;
const ADVERTISING_INTERVAL_MS = 300;
/** Long enough to see the connecting state. */
const CONNECT_DURATION_MS = 400;
const DEFAULT_CONNECT_TIMEOUT_MS = 10_000;

export interface LinkFaults {
    isAdvertising: boolean;
    refusesConnections: boolean;
    isBatteryLow: boolean;
}

interface LinkConditions extends LinkFaults {
    bluetoothStatus: BluetoothStatus;
    /** Out of range until `restoreSensors`. */
    droppedFeet: Foot[];
}

const NORMAL_CONDITIONS: LinkConditions = {
    bluetoothStatus: 'ready',
    isAdvertising: true,
    refusesConnections: false,
    isBatteryLow: false,
    droppedFeet: [],
};

export type ReplayLink = ReturnType<typeof createReplayLink>;

/** Two sensors that send recordings as bytes through the real decoder, with switchable faults. */
export function createReplayLink({ clock }: { clock: Clock }) {
    const conditions = createStore(() => NORMAL_CONDITIONS);
    const events = mitt<{ state: LinkEvent; frames: Parameters<FrameListener> }>();
    const connectedFeet = new Set<Foot>();
    const connectionAttempts = new Map<Foot, symbol>();
    const batteryPcts = new Map<string, number>();
    const transmitter = createReplayTransmitter({
        clock,
        getBatteryPct: (foot) =>
            conditions.getState().isBatteryLow ? LOW_BATTERY_PCT : REPLAY_SENSORS[foot].batteryPct,
        onNotification: receiveNotification,
    });
    /** As on a phone, status changes go unreported until the app first uses Bluetooth. */
    let isInUse = false;

    function receiveNotification(foot: Foot, bytes: Uint8Array, arrivalMs: number): void {
        const notification = connectedFeet.has(foot) ? decodeEdgewiseNotification(bytes) : null;
        if (notification === null) return;
        const { id } = REPLAY_SENSORS[foot];
        batteryPcts.set(id, notification.batteryPct);
        events.emit('frames', [id, notification.frames, arrivalMs]);
    }

    /** Location services are needed for scanning only. */
    function isRadioOn(): boolean {
        return ['ready', 'locationOff'].includes(conditions.getState().bluetoothStatus);
    }

    function isInRange(foot: Foot): boolean {
        return !conditions.getState().droppedFeet.includes(foot) && !transmitter.isSilent();
    }

    function setConnected(foot: Foot, isConnected: boolean): void {
        if (isConnected) connectedFeet.add(foot);
        else connectedFeet.delete(foot);
        transmitter.setRunning(connectedFeet.size > 0);
    }

    function dropConnection(foot: Foot): void {
        if (!connectedFeet.has(foot)) return;
        setConnected(foot, false);
        events.emit('state', { type: 'disconnected', sensorId: REPLAY_SENSORS[foot].id });
    }

    async function getStatus(): Promise<BluetoothStatus> {
        isInUse = true;
        return conditions.getState().bluetoothStatus;
    }

    async function connect(foot: Foot, timeoutMs: number): Promise<SensorInfo> {
        const attempt = Symbol('connection attempt');
        const deadlineMs = clock.getTimeMs() + timeoutMs;
        connectionAttempts.set(foot, attempt);
        for (;;) {
            await waitForDelay(CONNECT_DURATION_MS);
            const isRefused = !isRadioOn() || conditions.getState().refusesConnections;
            const isCancelled = connectionAttempts.get(foot) !== attempt;
            if (isRefused || isCancelled || clock.getTimeMs() >= deadlineMs) break;
            if (isInRange(foot)) {
                setConnected(foot, true);
                return { firmware: FIRMWARE, suggestedFoot: foot };
            }
        }
        throw new Error(`The ${foot} replay sensor did not connect (timeoutMs ${timeoutMs})`);
    }

    function findFoot(sensorId: string): Foot {
        const foot = FEET.find((candidate) => REPLAY_SENSORS[candidate].id === sensorId);
        if (!foot) throw new Error(`sensorId must name a replay sensor, received ${sensorId}`);
        return foot;
    }

    const link: SensorLink = {
        requestAccess: getStatus,
        getStatus,
        scan(onSensor) {
            const timer = setInterval(() => {
                const { bluetoothStatus, isAdvertising } = conditions.getState();
                if (bluetoothStatus !== 'ready' || !isAdvertising) return;
                for (const foot of FEET) {
                    const { id, name, rssiDbm } = REPLAY_SENSORS[foot];
                    if (isInRange(foot) && !connectedFeet.has(foot))
                        onSensor({ id, name, rssiDbm });
                }
            }, ADVERTISING_INTERVAL_MS);
            return () => clearInterval(timer);
        },
        connect: async (sensorId, timeoutMs = DEFAULT_CONNECT_TIMEOUT_MS) =>
            connect(findFoot(sensorId), timeoutMs),
        async disconnect(sensorId) {
            const foot = findFoot(sensorId);
            connectionAttempts.delete(foot);
            setConnected(foot, false);
        },
        onFrame: (listener) => subscribe(events, 'frames', (frames) => listener(...frames)),
        onState: (listener) => subscribe(events, 'state', listener),
        battery: (sensorId) => batteryPcts.get(sensorId) ?? null,
    };

    return {
        ...link,
        conditions,
        play: transmitter.stream.play,
        isPlaying: transmitter.stream.isPlaying,
        stopPlayback: transmitter.stream.stopPlayback,
        /** Withholds the frames for `durationMs`, then delivers them at once. */
        stall: transmitter.stall,
        /** Loses the frames for `durationMs`, without a `disconnected` event. */
        goSilent: transmitter.goSilent,
        endSilence: transmitter.endSilence,
        setFaults: (faults: Partial<LinkFaults>) => conditions.setState(faults),
        setBluetoothStatus(status: BluetoothStatus): void {
            conditions.setState({ bluetoothStatus: status });
            if (isInUse) events.emit('state', { type: 'bluetoothStatus', status });
            if (!isRadioOn()) FEET.forEach(dropConnection);
        },
        dropSensor(foot: Foot): void {
            conditions.setState(({ droppedFeet }) => ({
                droppedFeet: [...new Set([...droppedFeet, foot])],
            }));
            dropConnection(foot);
        },
        /** Disconnects both sensors and leaves them in range. */
        dropConnections: () => FEET.forEach(dropConnection),
        /** Brings dropped sensors back in range and ends a silence. */
        restoreSensors(): void {
            conditions.setState({ droppedFeet: [] });
            transmitter.endSilence();
        },
    };
}
