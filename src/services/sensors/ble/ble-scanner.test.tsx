import {
    createEdgewisePeripheral,
    createWitmotionPeripheral,
    type FakePeripheral,
} from '../../../../test/support/bluetooth/fake-peripherals';
import {
    countNativeListeners,
    ERROR_CODES,
} from '../../../../test/support/bluetooth/native-events';
import {
    advanceUntilSettled,
    createTestLink,
    destroyTestLink,
} from '../../../../test/support/bluetooth/test-link';
import { describePlatform } from '../../../../test/support/describe-platform';
import type { DiscoveredSensor, SensorLink } from '../sensor-link';

afterEach(destroyTestLink);

function createLinkNear(peripheral: FakePeripheral = createEdgewisePeripheral('left')) {
    const testLink = createTestLink();
    testLink.radio.powerOn(peripheral);
    return testLink;
}

/** Scans for `durationMs`, and returns the last advertisement. */
async function scanFor(link: SensorLink, durationMs: number): Promise<DiscoveredSensor | null> {
    let lastSensor: DiscoveredSensor | null = null;
    const stopScan = link.scan((sensor) => (lastSensor = sensor));
    await jest.advanceTimersByTimeAsync(durationMs);
    stopScan();
    return lastSensor;
}

async function scanTenTimesIn30Seconds(link: SensorLink) {
    const results = [];
    for (let index = 0; index < 10; index++) {
        results.push(await scanFor(link, 1000));
        await jest.advanceTimersByTimeAsync(2000);
    }
    return results;
}

test('an Edgewise sensor is found by its service, with its signal strength', async () => {
    const { link } = createLinkNear();

    expect(await scanFor(link, 100)).toEqual({ id: 'left', name: 'Boot sensor', rssiDbm: -60 });
});

test('a WitMotion sensor is found by its name', async () => {
    const { link } = createLinkNear(createWitmotionPeripheral('left'));

    expect(await scanFor(link, 100)).toMatchObject({ name: 'WT901BLE68' });
});

test('a sensor without a name gets a default one', async () => {
    const { link } = createLinkNear(createEdgewisePeripheral('left', { name: null }));

    expect(await scanFor(link, 100)).toMatchObject({ name: 'Skate sensor' });
});

test.each([
    ['of another device', { name: 'Headphones', advertisedServiceUuids: null }],
    ['without a signal measurement', { rssi: 127 }],
])('an advertisement %s is ignored', async (_description, overrides) => {
    const { link } = createLinkNear(createEdgewisePeripheral('other', overrides));

    expect(await scanFor(link, 100)).toBeNull();
});

test('the native scan stops with its last listener', async () => {
    const { link, radio } = createLinkNear();

    await scanFor(link, 100);

    expect(radio.isScanning).toBe(false);
});

test('ten scans in 30 s start the native scan five times', async () => {
    const { link, radio } = createLinkNear();

    await scanTenTimesIn30Seconds(link);

    expect(radio.scanStartTimesMs).toHaveLength(5);
});

test('each of ten scans in 30 s finds the sensor', async () => {
    const { link } = createLinkNear();

    expect(await scanTenTimesIn30Seconds(link)).not.toContain(null);
});

test('a scan that the start limit kept running stops when a start is available', async () => {
    const { link, radio } = createLinkNear();
    await scanTenTimesIn30Seconds(link);

    await jest.advanceTimersByTimeAsync(1000);

    expect(radio.isScanning).toBe(false);
});

test('a reconnection starts no scan', async () => {
    const { link, radio } = createLinkNear();
    await advanceUntilSettled(link.connect('left'));
    await link.disconnect('left');

    await advanceUntilSettled(link.connect('left'));

    expect(radio.scanStartTimesMs).toEqual([]);
});

test('a failed scan restarts with one native listener', async () => {
    const { link, radio } = createLinkNear();
    link.scan(() => {});
    await jest.advanceTimersByTimeAsync(100);

    radio.failScan(ERROR_CODES.scanStartFailed);
    await jest.advanceTimersByTimeAsync(3000);

    expect([radio.isScanning, countNativeListeners('ScanEvent')]).toEqual([true, 1]);
});

test('a scan resumes when Bluetooth is switched on again', async () => {
    const { link, radio } = createLinkNear();
    link.scan(() => {});
    await jest.advanceTimersByTimeAsync(100);

    await radio.setState('PoweredOff');
    await radio.setState('PoweredOn');

    expect(radio.isScanning).toBe(true);
});

describePlatform('android', () => {
    async function createLinkWithLocationOff() {
        const testLink = createLinkNear();
        testLink.radio.isLocationOff = true;
        await scanFor(testLink.link, 100);
        return testLink;
    }

    test('a scan with location off reports that status', async () => {
        const { events } = await createLinkWithLocationOff();

        expect(events.at(-1)).toEqual({ type: 'bluetoothStatus', status: 'locationOff' });
    });

    test('a saved sensor connects with location off', async () => {
        const { link } = await createLinkWithLocationOff();

        await expect(advanceUntilSettled(link.connect('left'))).resolves.toBeDefined();
    });

    test('scanning works again after location is switched on', async () => {
        const { link, radio } = await createLinkWithLocationOff();

        radio.isLocationOff = false;
        await link.getStatus();

        expect(await scanFor(link, 100)).not.toBeNull();
    });
});
