import { Linking } from 'react-native';

import { describePlatform } from '../../../test/support/describe-platform';
import { systemSettings } from './system-settings';

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
});

describePlatform('ios', () => {
    test("the Bluetooth button opens the app's settings", async () => {
        await systemSettings.openBluetoothSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});

describePlatform('android', () => {
    test.each([
        ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
        ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ] as const)('%s opens %s', async (methodName, expectedAction) => {
        await systemSettings[methodName]();

        expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
    });

    test("a missing settings page falls back to the app's settings", async () => {
        jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('no activity'));

        await systemSettings.openBluetoothSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});
