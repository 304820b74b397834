import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { TurboModuleRegistry } from 'react-native';
import notifyKit from 'react-native-notify-kit';

import { installFakePermissions } from '../../../test/support/bluetooth/fake-permissions';
import { describePlatform } from '../../../test/support/describe-platform';
import { createForegroundService } from './foreground-service';

/** Only the native half is replaced, so the library's own validation runs. */
const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
};

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
});

describePlatform('ios', () => {
    test('the native module, which is not linked, is never loaded', async () => {
        const service = createForegroundService();

        await service.start();
        await service.stop();

        expect(TurboModuleRegistry.getEnforcing).not.toHaveBeenCalled();
    });
});

describePlatform('android', () => {
    const CONNECTED_DEVICE_TYPE = 16;

    async function startService(options?: Parameters<typeof installFakePermissions>[0]) {
        const permissions = installFakePermissions(options);
        const registration = jest.spyOn(notifyKit, 'registerForegroundService');
        const service = createForegroundService();
        await service.start();
        await waitForNextTask();
        const runHeadlessTask = () => registration.mock.calls[0][0]({});
        return { service, permissions, runHeadlessTask };
    }

    test('the service starts with the type connectedDevice', async () => {
        await startService();

        expect(nativeModule.displayNotification).toHaveBeenCalledWith(
            expect.objectContaining({
                title: 'Session in progress',
                android: expect.objectContaining({
                    asForegroundService: true,
                    foregroundServiceTypes: [CONNECTED_DEVICE_TYPE],
                }),
            }),
        );
    });

    test('a second start changes nothing', async () => {
        const { service } = await startService();

        await service.start();

        expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
    });

    test('the headless task that keeps timers running lasts until the stop', async () => {
        const { service, runHeadlessTask } = await startService();
        const steps: string[] = [];
        const task = runHeadlessTask().then(() => steps.push('task finished'));

        await waitForNextTask();
        steps.push('stop');
        await Promise.all([service.stop(), task]);

        expect(steps).toEqual(['stop', 'task finished']);
    });

    test('a stop during the start ends the service', async () => {
        installFakePermissions();
        const service = createForegroundService();

        await Promise.all([service.start(), service.stop()]);

        expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    test('the service does not start without the Bluetooth permissions', async () => {
        await expect(startService({ granted: [] })).rejects.toThrow('Bluetooth permissions');
    });

    const granted = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'];

    test('the service runs when the notification permission is refused', async () => {
        await startService({ granted, isRequestAccepted: false });

        expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
    });

    test('the notification is posted again once its permission is granted', async () => {
        await startService({ granted });

        expect(nativeModule.displayNotification).toHaveBeenCalledTimes(2);
    });

    test('Android 12 shows no notification prompt', async () => {
        const { permissions } = await startService({ granted, apiLevel: 32 });

        expect(permissions.requested).toEqual([]);
    });
});
