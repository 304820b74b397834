import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '@/services/platform-services';

import { createDevClock } from './dev-clock';
import { createReplayLink } from './sensors/replay-link';

export type DevPlatform = ReturnType<typeof createDevPlatform>;

/** The stand-ins for a phone's services, with the controls that drive them. */
export function createDevPlatform() {
    const clock = createDevClock();
    const link = createReplayLink({ clock });
    const foregroundServiceStore = createStore(() => ({ isRunning: false }));
    const automaticSkaterStore = createStore(() => ({ isEnabled: true }));
    // Stands in for a skater who opens the system settings, corrects the setting and returns.
    const correctSetting = async () => link.setBluetoothStatus('ready');

    const platform: PlatformServices = {
        sensorLink: link,
        clock,
        foregroundService: {
            start: async () => foregroundServiceStore.setState({ isRunning: true }),
            stop: async () => foregroundServiceStore.setState({ isRunning: false }),
        },
        systemSettings: {
            openAppSettings: correctSetting,
            openBluetoothSettings: correctSetting,
            openLocationSettings: correctSetting,
        },
        databaseName: 'edgewise-dev.db',
        flagStoreName: 'edgewise-dev',
    };

    return { platform, link, clock, foregroundServiceStore, automaticSkaterStore };
}
