import { REPLAY_SENSORS } from '../../../dev/sensors/replay-sensors';
import {
    advanceTime,
    CONNECT_TIME_MS,
    connectSensor,
    installFakeTimers,
    pairSensors,
    startSessionHarness,
} from '../../../test/support/session-harness';

installFakeTimers();

test("the frame's foot flag preselects the foot", async () => {
    const { sensors } = await startSessionHarness();

    await connectSensor(sensors, 'right');

    expect(sensors.store.getState().pairing).toMatchObject({ suggestedFoot: 'right' });
});

test('the free foot is preselected when the flagged one is taken', async () => {
    const { sensors } = await startSessionHarness();
    await connectSensor(sensors, 'left');
    await sensors.actions.assignFoot('right');

    await connectSensor(sensors, 'right');

    expect(sensors.store.getState().pairing).toMatchObject({ suggestedFoot: 'left' });
});

test("frames belong to the skater's chosen foot, whatever their flag says", async () => {
    const { sensors } = await startSessionHarness();
    await connectSensor(sensors, 'left');
    await sensors.actions.assignFoot('right');
    const feet = new Set<string>();
    sensors.events.on('frames', ({ foot }) => feet.add(foot));

    await advanceTime(100);

    expect([...feet]).toEqual(['right']);
});

test('an assigned sensor is connected, with its battery and firmware', async () => {
    const { sensors, getPairedSensors } = await startSessionHarness();

    await pairSensors(sensors, ['right']);

    expect(getPairedSensors().right).toMatchObject({
        connection: 'connected',
        batteryPct: 81,
        firmware: '1.4.2',
    });
});

test('assigning a foot that is taken replaces its sensor', async () => {
    const { sensors, getPairedSensors } = await startSessionHarness();
    await pairSensors(sensors, ['left']);
    await connectSensor(sensors, 'right');

    await sensors.actions.assignFoot('left');

    expect(getPairedSensors()).toMatchObject({
        left: { id: REPLAY_SENSORS.right.id },
        right: null,
    });
});

test('a refused connection fails the pairing', async () => {
    const { sensors, link } = await startSessionHarness();
    link.setFaults({ refusesConnections: true });

    await connectSensor(sensors, 'left');

    expect(sensors.store.getState().pairing.step).toBe('failed');
});

test('a drop before the foot is chosen fails the pairing', async () => {
    const { sensors, link } = await startSessionHarness();
    await connectSensor(sensors, 'left');

    link.dropSensor('left');

    expect(sensors.store.getState().pairing.step).toBe('failed');
});

test('a cancelled connection is not shown as a failure', async () => {
    const { sensors } = await startSessionHarness();
    void sensors.actions.pairSensor({ ...REPLAY_SENSORS.left, signal: 'strong' });

    sensors.actions.cancelPairing();
    await advanceTime(CONNECT_TIME_MS);

    expect(sensors.store.getState().pairing.step).toBe('idle');
});

test('closing the foot choice while it is saved keeps the connection', async () => {
    const { sensors, getPairedSensors } = await startSessionHarness();
    await connectSensor(sensors, 'left');

    void sensors.actions.assignFoot('left');
    sensors.actions.cancelPairing();
    await advanceTime(3_000);

    expect(getPairedSensors().left?.connection).toBe('connected');
});

test('a failed write returns to the choice of foot', async () => {
    const { sensors, setDiskFull } = await startSessionHarness();
    await connectSensor(sensors, 'left');
    setDiskFull(true);

    await expect(sensors.actions.assignFoot('left')).rejects.toThrow();

    expect(sensors.store.getState().pairing.step).toBe('choosingFoot');
});
