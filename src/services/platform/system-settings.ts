import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../platform-services';

/** iOS has no public link to a system page, and some Android builds lack the activity. */
function openSettingsPage(androidAction: string): Promise<void> {
    if (Platform.OS !== 'android') return Linking.openSettings();
    return Linking.sendIntent(androidAction).catch(() => Linking.openSettings());
}

export const systemSettings: SystemSettings = {
    openAppSettings: () => Linking.openSettings(),
    openBluetoothSettings: () => openSettingsPage('android.settings.BLUETOOTH_SETTINGS'),
    openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
};
