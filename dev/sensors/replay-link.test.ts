import type { SensorFrame } from '@/motion/types';

import {
    advanceTime,
    CONNECT_TIME_MS,
    installFakeTimers,
} from '../../test/support/session-harness';
import type { RecordingRow } from '../../tools/csv/recording';
import { createDevPlatform } from '../dev-platform';
import { createStandstillRows } from './frame-stream';
import { REPLAY_SENSORS } from './replay-sensors';

installFakeTimers();

/** The left sensor, connected, with the frames that it sends from now on. */
async function connectLeftSensor() {
    const { link, clock } = createDevPlatform();
    void link.connect(REPLAY_SENSORS.left.id);
    await advanceTime(CONNECT_TIME_MS);
    const frames: (SensorFrame & { arrivalMs: number })[] = [];
    link.onFrame((_, [frame], arrivalMs) => frames.push({ ...frame, arrivalMs }));
    const listSteps = (key: 'timestampMs' | 'arrivalMs' = 'timestampMs') => [
        ...new Set(frames.slice(1).map((frame, index) => frame[key] - frames[index][key])),
    ];
    return { link, clock, frames, listSteps };
}

/** 0.5 s of rotation, on a sensor clock that wraps halfway. */
function createSpinRows(): RecordingRow[] {
    return createStandstillRows(500).map((row) => ({
        ...row,
        frame: { ...row.frame, gyroZDps: 123.4, timestampMs: (row.arrivalMs - 250) >>> 0 },
    }));
}

test('an idle sensor sends standstill at 100 Hz', async () => {
    const { frames } = await connectLeftSensor();

    await advanceTime(2_000);

    expect(frames).toHaveLength(200);
    expect(frames[0]).toMatchObject({ accelZMg: 1000, gyroZDps: 0 });
});

test('a recording arrives whole, with timestamps that continue the standstill', async () => {
    const { link, frames, listSteps } = await connectLeftSensor();
    await advanceTime(200);

    void link.play(createSpinRows());
    await advanceTime(1_000);

    expect(frames.filter(({ gyroZDps }) => gyroZDps > 123)).toHaveLength(50);
    expect(listSteps()).toEqual([10]);
});

test('a gap can follow a recording', async () => {
    const { link, listSteps } = await connectLeftSensor();
    await advanceTime(200);

    void link.play(createSpinRows(), 400);
    await advanceTime(2_000);

    expect(listSteps()).toEqual([10, 410]);
});

test('stopping a playback returns to standstill without a gap', async () => {
    const { link, frames, listSteps } = await connectLeftSensor();
    void link.play(createSpinRows());
    await advanceTime(200);

    link.stopPlayback();
    await advanceTime(200);

    expect(frames.at(-1)?.gyroZDps).toBe(0);
    expect(listSteps()).toEqual([10]);
});

test('a stall delivers every withheld frame in one burst', async () => {
    const { link, listSteps } = await connectLeftSensor();
    await advanceTime(200);

    link.stall(3_000);
    await advanceTime(4_000);

    expect(listSteps()).toEqual([10]);
    expect(listSteps('arrivalMs')).toEqual([10, 3_000, 0]);
});

test('a silence loses its frames', async () => {
    const { link, listSteps } = await connectLeftSensor();
    await advanceTime(200);

    link.goSilent(3_000);
    await advanceTime(4_000);

    expect(listSteps()).toEqual([10, 3_000]);
});

test('advancing the clock leaves a gap and no backlog', async () => {
    const { clock, frames, listSteps } = await connectLeftSensor();
    await advanceTime(200);

    clock.advance(61_000);
    await advanceTime(200);

    expect(frames.length).toBeLessThanOrEqual(40);
    expect(Math.max(...listSteps())).toBeGreaterThan(61_000);
});

test('switching Bluetooth off disconnects the sensor', async () => {
    const { link } = await connectLeftSensor();
    const onState = jest.fn();
    link.onState(onState);

    link.setBluetoothStatus('poweredOff');

    expect(onState).toHaveBeenCalledWith({
        type: 'disconnected',
        sensorId: REPLAY_SENSORS.left.id,
    });
});

test('connecting to a dropped sensor fails at the timeout', async () => {
    const { link } = createDevPlatform();
    const onFailure = jest.fn();
    link.dropSensor('left');
    link.connect(REPLAY_SENSORS.left.id, 2_000).catch(onFailure);

    await advanceTime(1_900);
    expect(onFailure).not.toHaveBeenCalled();

    await advanceTime(100);
    expect(onFailure).toHaveBeenCalled();
});
