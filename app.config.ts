import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.edgewise.skating';
const DARK_BACKGROUND = '#0a0a0a';
const LIGHT_BACKGROUND = '#ffffff';

const ios: ExpoConfig['ios'] = {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // For tones and speech on a locked screen. The ble-plx plugin adds `bluetooth-central`.
    infoPlist: { UIBackgroundModes: ['audio'] },
    privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        // Apple's reason codes for APIs that React Native, Expo, SQLite and MMKV call.
        NSPrivacyAccessedAPITypes: Object.entries({
            FileTimestamp: 'C617.1', // Files inside the app's container.
            UserDefaults: 'CA92.1', // The app's own defaults.
            SystemBootTime: '35F9.1', // Elapsed time between events in the app.
            DiskSpace: 'E174.1', // Checking for space before a write.
        }).map(([category, reason]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: [reason],
        })),
    },
};

const android: ExpoConfig['android'] = {
    package: APPLICATION_ID,
    adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
        backgroundColor: DARK_BACKGROUND,
    },
    allowBackup: false,
    blockedPermissions: [
        // From Expo's template and expo-file-system.
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        // From react-native-notify-kit, for scheduled and heads-up notifications.
        'android.permission.ACCESS_NOTIFICATION_POLICY',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
    ],
};

const plugins: ExpoConfig['plugins'] = [
    ['expo-router', { root: 'src/routes' }],
    [
        'expo-splash-screen',
        {
            image: './assets/images/splash-icon-light.png',
            imageWidth: 160,
            backgroundColor: LIGHT_BACKGROUND,
            dark: {
                image: './assets/images/splash-icon-dark.png',
                backgroundColor: DARK_BACKGROUND,
            },
        },
    ],
    [
        'react-native-ble-plx',
        {
            modes: ['central'],
            neverForLocation: true,
            bluetoothAlwaysPermission:
                'Edgewise uses Bluetooth to connect to the sensors on your skates.',
        },
    ],
    [
        'react-native-notify-kit',
        {
            android: {
                foregroundService: { types: ['connectedDevice'] },
                icons: [
                    {
                        name: 'notification_icon',
                        path: './assets/images/notification-icon.png',
                        type: 'small',
                    },
                ],
            },
        },
    ],
    [
        'expo-audio',
        // `enableBackgroundPlayback` would add an Android media service that tones do not need.
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    './plugins/with-android-backup-exclusion.ts',
    './plugins/with-ios-backup-exclusion.ts',
    './plugins/with-offline-release.ts',
];

const config: ExpoConfig = {
    name: 'Edgewise',
    slug: 'edgewise',
    scheme: 'edgewise',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    updates: { enabled: false },
    experiments: { typedRoutes: false, reactCompiler: true },
    ios,
    android,
    plugins,
};

export default config;
