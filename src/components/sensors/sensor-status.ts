import { i18n } from '@/locale/i18n';
import type { PairedSensor } from '@/stores/sensor-store';
import type { ColorName } from '@/theme/themes';

/** The battery level of a connected sensor, or else the state of its connection. */
export function describeSensorStatus(sensor: PairedSensor | null): string {
    if (sensor === null) {
        return i18n.t('common:sensor.unpaired');
    }
    if (sensor.connection === 'connected' && sensor.batteryPct !== null) {
        return i18n.t('common:sensor.battery', { percent: sensor.batteryPct });
    }
    return i18n.t(`common:sensor.${sensor.connection}`);
}

export function getSensorStatusColor(sensor: PairedSensor | null): ColorName {
    if (sensor === null || sensor.connection === 'disconnected') {
        return 'muted';
    }
    return sensor.connection === 'connected' && !sensor.isBatteryLow ? 'accentText' : 'warning';
}
