import { createEdgewisePeripheral } from '../../../../test/support/bluetooth/fake-peripherals';
import {
    advanceUntilSettled,
    createTestLink,
    destroyTestLink,
} from '../../../../test/support/bluetooth/test-link';
import { describePlatform } from '../../../../test/support/describe-platform';

afterEach(destroyTestLink);

test('the manager, and with it the iOS prompt, is not created before pairing', async () => {
    const { link, createManager } = createTestLink();

    link.battery('left');
    await link.disconnect('left');

    expect(createManager).not.toHaveBeenCalled();
});

test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
])('the adapter state %s gives the status %s', async (state, expectedStatus) => {
    const { link, radio } = createTestLink();
    radio.state = state;

    expect(await link.requestAccess()).toBe(expectedStatus);
});

test('a transient adapter state is awaited', async () => {
    const { link, radio } = createTestLink();
    radio.state = 'Unknown';
    setTimeout(() => radio.setState('PoweredOn'), 1000);

    expect(await advanceUntilSettled(link.getStatus())).toBe('ready');
});

test('an adapter state that stays transient gives the status unknown', async () => {
    const { link, radio } = createTestLink();
    radio.state = 'Resetting';

    expect(await advanceUntilSettled(link.getStatus())).toBe('unknown');
});

test('each change of status is one event', async () => {
    const { link, radio, events } = createTestLink();
    await link.getStatus();

    await radio.setState('PoweredOff');
    await link.getStatus();

    expect(events).toEqual([
        { type: 'bluetoothStatus', status: 'ready' },
        { type: 'bluetoothStatus', status: 'poweredOff' },
    ]);
});

describePlatform('ios', () => {
    test('pairing requests no Android permission', async () => {
        const { link, permissions } = createTestLink({ granted: [] });

        await link.requestAccess();

        expect(permissions.requested).toEqual([]);
    });
});

describePlatform('android', () => {
    test.each([
        [24, ['ACCESS_FINE_LOCATION']],
        [30, ['ACCESS_FINE_LOCATION']],
        [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ])('pairing on API level %i requests %j', async (apiLevel, expectedPermissions) => {
        const { link, permissions } = createTestLink({ apiLevel, granted: [] });

        expect(await link.requestAccess()).toBe('ready');
        expect(permissions.requested).toEqual(expectedPermissions);
    });

    test('a refusal is reported although the adapter is powered on', async () => {
        const { link } = createTestLink({ granted: [], isRequestAccepted: false });

        expect(await link.requestAccess()).toBe('permissionDenied');
    });

    test('reading the status shows no prompt', async () => {
        const { link, permissions } = createTestLink({ granted: [] });

        await link.getStatus();

        expect(permissions.requested).toEqual([]);
    });

    test('a permission granted in the system settings shows in the next status', async () => {
        const { link, permissions } = createTestLink({
            granted: [],
            isRequestAccepted: false,
        });
        await link.requestAccess();

        permissions.granted.push('BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT');

        expect(await link.getStatus()).toBe('ready');
    });

    test('a connection is refused without the permissions', async () => {
        const { link, radio } = createTestLink({ granted: [] });
        radio.powerOn(createEdgewisePeripheral('left'));

        await expect(advanceUntilSettled(link.connect('left'))).rejects.toThrow('permissionDenied');
    });
});
