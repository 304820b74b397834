import {
    advanceTime,
    connectSensor,
    installFakeTimers,
    pairSensors,
    startSessionHarness,
} from '../../../test/support/session-harness';

installFakeTimers();

async function startScanning() {
    const harness = await startSessionHarness();
    const stopScan = harness.sensors.startScan();
    await advanceTime(1_000);
    const getScan = () => harness.sensors.store.getState().scan;
    const getNames = () => getScan().sensors.map(({ name }) => name);
    return { ...harness, stopScan, getScan, getNames };
}

test('each sensor is listed once, with its signal strength', async () => {
    const { getScan } = await startScanning();

    expect(getScan().sensors).toMatchObject([
        { name: 'Skate sensor 4F2A', signal: 'strong' },
        { name: 'Skate sensor 91C7', signal: 'fair' },
    ]);
});

test('repeated advertisements update the list once a second', async () => {
    const { sensors } = await startScanning();
    const onUpdate = jest.fn();
    sensors.store.subscribe(onUpdate);

    await advanceTime(10_000);

    expect(onUpdate).toHaveBeenCalledTimes(10);
});

test('a sensor that stops advertising leaves the list', async () => {
    const { link, getNames } = await startScanning();

    link.dropSensor('left');
    await advanceTime(7_000);

    expect(getNames()).toEqual(['Skate sensor 91C7']);
});

test('a sensor stays listed while its foot is being chosen', async () => {
    const { sensors, getNames } = await startScanning();

    await connectSensor(sensors, 'left');
    await advanceTime(20_000);

    expect(getNames()).toContain('Skate sensor 4F2A');
});

test('a paired sensor leaves the list at once', async () => {
    const { sensors, getNames } = await startScanning();

    await pairSensors(sensors, ['left']);

    expect(getNames()).toEqual(['Skate sensor 91C7']);
});

test('10 s without a sensor give noneFound, until one advertises', async () => {
    const { sensors, link } = await startSessionHarness();
    link.setFaults({ isAdvertising: false });
    sensors.startScan();

    await advanceTime(10_000);
    expect(sensors.store.getState().scan.status).toBe('noneFound');

    link.setFaults({ isAdvertising: true });
    await advanceTime(500);
    expect(sensors.store.getState().scan.status).toBe('searching');
});

test('the scan runs until its last subscriber has left', async () => {
    const { sensors, stopScan, getScan } = await startScanning();
    const stopSecondScan = sensors.startScan();

    stopScan();
    expect(getScan().status).toBe('searching');

    stopSecondScan();
    expect(getScan()).toEqual({ status: 'idle', sensors: [] });
});
