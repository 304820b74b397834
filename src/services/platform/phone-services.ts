import { BleManager } from 'react-native-ble-plx';

import type { PlatformServices } from '../platform-services';
import { createBleLink } from '../sensors/ble/ble-link';
import { createForegroundService } from './foreground-service';
import { systemClock } from './system-clock';
import { systemSettings } from './system-settings';

export function createPhoneServices(): PlatformServices {
    return {
        sensorLink: createBleLink(() => new BleManager(), systemClock),
        clock: systemClock,
        foregroundService: createForegroundService(),
        systemSettings,
        databaseName: 'edgewise.db',
        flagStoreName: 'edgewise',
    };
}
