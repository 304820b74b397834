import { Mutex } from 'async-mutex';
import { PermissionsAndroid, Platform } from 'react-native';
import notifyKit, {
    AndroidForegroundServiceType,
    AndroidImportance,
} from 'react-native-notify-kit';

import { i18n } from '@/locale/i18n';

import type { ForegroundService } from '../platform-services';
import { hasBluetoothPermissions } from '../sensors/ble/bluetooth-permissions';
import { runOptional } from './promises';

const CHANNEL_ID = 'session';
const NOTIFICATION_ID = 'session';
/** The drawable that app.config.ts generates. */
const SMALL_ICON_NAME = 'notification_icon';
const ANDROID_13_API_LEVEL = 33;

/** The first call starts the service; later calls only post the notification again. */
async function displayServiceNotification(): Promise<void> {
    await notifyKit.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('device:sessionNotification.channel'),
        importance: AndroidImportance.LOW,
        badge: false,
    });
    await notifyKit.displayNotification({
        id: NOTIFICATION_ID,
        title: i18n.t('device:sessionNotification.title'),
        body: i18n.t('device:sessionNotification.body'),
        android: {
            channelId: CHANNEL_ID,
            smallIcon: SMALL_ICON_NAME,
            asForegroundService: true,
            foregroundServiceTypes: [
                AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
            ],
            ongoing: true,
            autoCancel: false,
            pressAction: { id: 'default', launchActivity: 'default' },
        },
    });
}

/** Resolves to true only if this call obtained the permission. */
async function requestNotificationPermission(): Promise<boolean> {
    const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
    if (Number(Platform.Version) < ANDROID_13_API_LEVEL) return false;
    if (await PermissionsAndroid.check(permission)) return false;
    return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
}

/** Call once, while the entry module is evaluated, since it registers the headless task. */
export function createForegroundService(): ForegroundService {
    const mutex = new Mutex();
    let isRunning = false;
    let headlessTask = Promise.resolve();
    let finishHeadlessTask = () => {};

    // React Native runs timers with the screen locked only while a headless task is pending.
    notifyKit.registerForegroundService(() => headlessTask);
    // A tap only opens the app, but the library warns about an event without a handler.
    notifyKit.onBackgroundEvent(() => Promise.resolve());

    /** The service runs without the permission; Android then only hides its notification. */
    async function revealNotification(): Promise<void> {
        if (!(await requestNotificationPermission())) return;
        await mutex.runExclusive(() => (isRunning ? displayServiceNotification() : undefined));
    }

    async function start(): Promise<void> {
        if (isRunning) return;
        // Android 14 throws in native code if a connectedDevice service starts without them.
        if (!(await hasBluetoothPermissions())) {
            throw new Error('the connectedDevice service requires the Bluetooth permissions');
        }
        headlessTask = new Promise((resolve) => {
            finishHeadlessTask = resolve;
        });
        await displayServiceNotification();
        isRunning = true;
        void runOptional(revealNotification);
    }

    async function stop(): Promise<void> {
        if (!isRunning) return;
        isRunning = false;
        finishHeadlessTask();
        await notifyKit.stopForegroundService();
    }

    return { start: () => mutex.runExclusive(start), stop: () => mutex.runExclusive(stop) };
}
