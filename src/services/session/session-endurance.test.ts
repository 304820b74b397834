import { FEET } from '@/catalog/terms';

import { createStandstillRows } from '../../../dev/sensors/frame-stream';
import { REPLAY_SENSORS } from '../../../dev/sensors/replay-sensors';
import {
    advanceTime,
    installFakeTimers,
    type SessionHarness,
    startRunningSession,
} from '../../../test/support/session-harness';
import type { FrameListener, LinkEvent, SensorLink } from '../sensors/sensor-link';

const DROP_COUNT = 50;
/** 50 of these make two hours. */
const DROP_INTERVAL_MS = 144_000;
const DROP_DURATION_MS = 8_000;
const NOTIFICATION_INTERVAL_MS = 200;

installFakeTimers();

/** Sends 100 frames a second per sensor without encoding them, which is too slow for two hours. */
function createPacketLink() {
    const frames = createStandstillRows(NOTIFICATION_INTERVAL_MS)
        .filter(({ foot }) => foot === 'left')
        .map(({ frame }) => frame);
    const frameListeners = new Set<FrameListener>();
    const stateListeners = new Set<(event: LinkEvent) => void>();
    const connectedIds = new Set<string>();
    let droppedId: string | null = null;
    setInterval(() => {
        for (const id of connectedIds)
            frameListeners.forEach((send) => send(id, frames, Date.now()));
    }, NOTIFICATION_INTERVAL_MS);

    const sensorLink: SensorLink = {
        requestAccess: async () => 'ready',
        getStatus: async () => 'ready',
        scan: () => () => {},
        async connect(id) {
            if (id === droppedId) throw new Error(`${id} is out of range`);
            connectedIds.add(id);
            return { firmware: null, suggestedFoot: null };
        },
        disconnect: async (id) => void connectedIds.delete(id),
        onFrame(listener) {
            frameListeners.add(listener);
            return () => frameListeners.delete(listener);
        },
        onState(listener) {
            stateListeners.add(listener);
            return () => stateListeners.delete(listener);
        },
        battery: () => null,
    };

    return {
        sensorLink,
        getListenerCount: () => frameListeners.size + stateListeners.size,
        async dropSensor(sensorId: string, durationMs: number) {
            droppedId = sensorId;
            connectedIds.delete(sensorId);
            stateListeners.forEach((send) => send({ type: 'disconnected', sensorId }));
            await advanceTime(durationMs);
            droppedId = null;
        },
    };
}

async function startLongSession() {
    const packetLink = createPacketLink();
    const harness = await startRunningSession({ sensorLink: packetLink.sensorLink });
    await advanceTime(NOTIFICATION_INTERVAL_MS);
    await harness.detectElement();
    const onStoreUpdate = jest.fn();
    harness.sensors.store.subscribe(onStoreUpdate);
    harness.session.store.subscribe(onStoreUpdate);
    return { harness, packetLink, onStoreUpdate };
}

function countServiceListeners({ sensors, session }: SessionHarness): number {
    return [...sensors.events.all.values(), ...session.events.all.values()].flat().length;
}

test('10 minutes of frames cause no store update', async () => {
    const { onStoreUpdate } = await startLongSession();

    await advanceTime(600_000);

    expect(onStoreUpdate).not.toHaveBeenCalled();
});

test('two hours with 50 drops save every attempt and accumulate nothing', async () => {
    const { harness, packetLink, onStoreUpdate } = await startLongSession();
    const countResources = () => ({
        timerCount: jest.getTimerCount(),
        listenerCount: packetLink.getListenerCount() + countServiceListeners(harness),
        pipelineCount: harness.createPipeline.mock.calls.length,
    });
    const initialResources = countResources();

    for (let dropIndex = 0; dropIndex < DROP_COUNT; dropIndex += 1) {
        await packetLink.dropSensor(REPLAY_SENSORS[FEET[dropIndex % 2]].id, DROP_DURATION_MS);
        await advanceTime(DROP_INTERVAL_MS - DROP_DURATION_MS);
        await harness.detectElement();
    }

    expect(await harness.listAttemptRows()).toHaveLength(1 + DROP_COUNT);
    expect(countResources()).toEqual(initialResources);
    // Each of the two stores changes when a sensor falls silent and when it returns.
    expect(onStoreUpdate).toHaveBeenCalledTimes(4 * DROP_COUNT);
});
