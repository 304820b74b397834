import { PermissionsAndroid, Platform } from 'react-native';

interface PermissionOptions {
    apiLevel?: number;
    /** The permissions granted from the start, without the `android.permission.` prefix. */
    granted?: string[];
    /** The skater's answer to a prompt. */
    isRequestAccepted?: boolean;
}

const removePrefix = (permission: string) => permission.replace('android.permission.', '');

/** Replaces Android's permission prompts. Undo it with `jest.restoreAllMocks`. */
export function installFakePermissions({
    apiLevel = 34,
    granted = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'POST_NOTIFICATIONS'],
    isRequestAccepted = true,
}: PermissionOptions = {}) {
    const permissions = { granted: [...granted], requested: [] as string[] };

    async function request(permission: string) {
        permissions.requested.push(removePrefix(permission));
        if (!isRequestAccepted) return 'never_ask_again' as const;
        permissions.granted.push(removePrefix(permission));
        return 'granted' as const;
    }

    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (permission) =>
        permissions.granted.includes(removePrefix(permission)),
    );
    jest.spyOn(PermissionsAndroid, 'request').mockImplementation(request);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) =>
        Object.fromEntries(
            await Promise.all(names.map(async (name) => [name, await request(name)])),
        ),
    );
    return permissions;
}
