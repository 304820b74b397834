import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useSensorActions } from '@/hooks/use-sensors';
import { useSystemSettings } from '@/hooks/use-system-settings';
import type { BluetoothStatus } from '@/services/sensors/sensor-link';

import { Button } from '../buttons/button';
import { Card } from '../layout/card';
import { MessageState } from '../states/message-state';
import { showToast } from '../toast';

type BlockingStatus = Exclude<BluetoothStatus, 'ready'>;

/** Why sensors cannot be searched for yet, with the one action that helps. */
export function BluetoothNotice({ status }: { status: BlockingStatus }) {
    const { t } = useTranslation('screens', { keyPrefix: 'sensors.bluetooth' });
    const { requestAccess } = useSensorActions();
    const systemSettings = useSystemSettings();
    const actions = {
        unknown: requestAccess,
        permissionDenied: () => systemSettings.openAppSettings(),
        poweredOff: () => systemSettings.openBluetoothSettings(),
        locationOff: () => systemSettings.openLocationSettings(),
    };
    // iOS has no link to its Bluetooth switch, so the text has to say where it is.
    const needsDirections = status === 'poweredOff' && Platform.OS === 'ios';

    return (
        <Card hasRows>
            <MessageState
                illustration={status === 'unknown' ? 'wearSensors' : 'bluetoothOff'}
                title={t(`${status}.title`)}
                description={t(needsDirections ? 'poweredOff.directions' : `${status}.description`)}
            >
                {status !== 'unsupported' && (
                    <Button
                        label={t(`${status}.action`)}
                        tone={status === 'unknown' ? 'accent' : 'primary'}
                        onPress={() => actions[status]().catch(() => showToast(t('actionFailed')))}
                    />
                )}
            </MessageState>
        </Card>
    );
}
