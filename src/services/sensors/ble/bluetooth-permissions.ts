import { type Permission, PermissionsAndroid, Platform } from 'react-native';

/** Android 12 replaced the location permission for scans with the two Bluetooth permissions. */
const ANDROID_12_API_LEVEL = 31;

/** iOS has no permission API for Bluetooth: it prompts when the `BleManager` is created. */
function listRuntimePermissions(): Permission[] {
    if (Platform.OS !== 'android') return [];

    const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
        PermissionsAndroid.PERMISSIONS;
    // Scanning needs BLUETOOTH_CONNECT too, because each result reads the device's name.
    return Platform.Version >= ANDROID_12_API_LEVEL
        ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
        : [ACCESS_FINE_LOCATION];
}

/** Always true on iOS, where a denial appears as the adapter state `Unauthorized`. */
export async function hasBluetoothPermissions(): Promise<boolean> {
    const results = await Promise.all(
        listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return results.every(Boolean);
}

export async function requestBluetoothPermissions(): Promise<void> {
    if (await hasBluetoothPermissions()) return;
    await PermissionsAndroid.requestMultiple(listRuntimePermissions());
}
