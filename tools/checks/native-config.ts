import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import {
    findLibraryManifests,
    findLinkedPackages,
    generateNativeProject,
    mergePermissions,
    readPermissions,
} from './native-project';

/** docs/building.md gives the reason for each. */
const RELEASE_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
];

const projectDirectory = generateNativeProject();

describe('Android', () => {
    const getPath = (file: string) => path.join(projectDirectory, 'android/app/src', file);
    const mainManifestPath = getPath('main/AndroidManifest.xml');
    const sharedManifestPaths = [...findLibraryManifests(), mainManifestPath];

    function mergeBuildPermissions(buildType: 'debug' | 'release') {
        return mergePermissions([
            ...sharedManifestPaths,
            getPath(`${buildType}/AndroidManifest.xml`),
        ]);
    }

    async function readPermissionAttribute(name: string, attribute: string) {
        const permissions = await readPermissions(mainManifestPath);
        const attributes: Record<string, string | undefined> | undefined = permissions.find(
            ({ $ }) => $['android:name'] === `android.permission.${name}`,
        )?.$;
        return attributes?.[attribute];
    }

    async function readApplication() {
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(mainManifestPath);
        return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    }

    test('a release build has only the documented permissions, so no INTERNET', async () => {
        assert.deepEqual(await mergeBuildPermissions('release'), RELEASE_PERMISSIONS);
    });

    test('a development build keeps INTERNET for Metro', async () => {
        assert.ok((await mergeBuildPermissions('debug')).includes('INTERNET'));
    });

    test('the location permissions end at Android 11', async () => {
        for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']) {
            assert.equal(await readPermissionAttribute(name, 'android:maxSdkVersion'), '30');
        }
    });

    test('scans are declared as never for location', async () => {
        const flags = await readPermissionAttribute(
            'BLUETOOTH_SCAN',
            'android:usesPermissionFlags',
        );
        assert.equal(flags, 'neverForLocation');
    });

    test('the only service has the type connectedDevice', async () => {
        const { service = [] } = await readApplication();
        const types = service.map(({ $ }) => $['android:foregroundServiceType']);
        assert.deepEqual(types, ['connectedDevice']);
    });

    test('backup is disabled', async () => {
        assert.equal((await readApplication()).$['android:allowBackup'], 'false');
    });

    test('the extraction rules exclude every domain from backup and transfer', async () => {
        const resource = (await readApplication()).$['android:dataExtractionRules'] ?? '';
        const rules = await XML.readXMLAsync({
            path: getPath(`main/res/${resource.slice(1)}.xml`),
        });

        const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
        const expected = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }];
        assert.deepEqual(JSON.parse(JSON.stringify(rules)), {
            'data-extraction-rules': { 'cloud-backup': expected, 'device-transfer': expected },
        });
    });

    test('over-the-air updates are not linked', () => {
        assert.equal(findLinkedPackages('android').has('expo-updates'), false);
    });
});

describe('iOS', () => {
    const readText = (file: string) =>
        readFileSync(path.join(projectDirectory, 'ios/Edgewise', file), 'utf8');
    const infoPlist = plist.parse(readText('Info.plist'));
    const linkedPackages = findLinkedPackages('ios');

    test('the background modes are audio and Bluetooth central', () => {
        assert.deepEqual([...infoPlist.UIBackgroundModes].sort(), ['audio', 'bluetooth-central']);
    });

    test('the only permissions are Bluetooth and, for Metro, the local network', () => {
        const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
        assert.deepEqual(keys.sort(), [
            'NSBluetoothAlwaysUsageDescription',
            'NSLocalNetworkUsageDescription',
        ]);
    });

    test('a release build strips the local network permission', () => {
        // expo-dev-launcher's build phase removes the key only while it has the default text.
        assert.match(readText('../Edgewise.xcodeproj/project.pbxproj'), /Strip Local Network Keys/);
        assert.match(infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
    });

    test('the app has no entitlement, so no iCloud and no push notifications', () => {
        assert.deepEqual(Object.keys(plist.parse(readText('Edgewise.entitlements'))), []);
    });

    test('the Documents directory is not shared with the Files app', () => {
        assert.equal(infoPlist.UIFileSharingEnabled, undefined);
    });

    test('the data directories are excluded from backup before React Native starts', () => {
        assert.match(
            readText('AppDelegate.swift'),
            /\["SQLite", "mmkv"\].*isExcludedFromBackup = true.*startReactNative/s,
        );
    });

    test('the privacy manifest declares no collected data', () => {
        const manifest = plist.parse(readText('PrivacyInfo.xcprivacy'));
        assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    });

    test('the privacy manifest declares no tracking', () => {
        const manifest = plist.parse(readText('PrivacyInfo.xcprivacy'));
        assert.deepEqual(
            [manifest.NSPrivacyTracking, manifest.NSPrivacyTrackingDomains],
            [false, []],
        );
    });

    test('over-the-air updates are not linked', () => {
        assert.equal(linkedPackages.has('expo-updates'), false);
    });

    test('the notification library is not linked', () => {
        assert.equal(linkedPackages.has('react-native-notify-kit'), false);
    });
});
