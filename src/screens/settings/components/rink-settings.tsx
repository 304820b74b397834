import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/forms/switch-row';
import { ListRow } from '@/components/layout/list-row';
import { Icon } from '@/components/primitives/icon';
import { useFlag } from '@/hooks/use-flag';
import { useOnDeviceVoice } from '@/hooks/use-on-device-voice';
import { usePairedSensors } from '@/hooks/use-sensors';
import { listPairedSensors } from '@/stores/sensor-store';

import { SettingGroup, SettingRow } from './setting-rows';

export function RinkSettings() {
    const { t } = useTranslation('screens', { keyPrefix: 'settings' });
    const sensors = usePairedSensors();
    const [isSoundOn, setIsSoundOn] = useFlag('isSoundOn');
    const [isSpeechOn, setIsSpeechOn] = useFlag('isSpeechOn');
    const hasVoice = Boolean(useOnDeviceVoice().data);
    const speechRow = { title: t('speech'), leading: <Icon icon={Speech} color="muted" /> };

    return (
        <SettingGroup title={t('rink')}>
            <SettingRow
                icon={Bluetooth}
                title={t('sensors')}
                value={t('pairedCount', { count: listPairedSensors(sensors).length })}
                onPress={() => router.navigate('/sensors')}
            />
            <SwitchRow
                title={t('sound')}
                description={t('soundHint')}
                leading={<Icon icon={Volume2} color="muted" />}
                value={isSoundOn}
                onChange={setIsSoundOn}
            />
            {hasVoice && isSoundOn ? (
                <SwitchRow
                    {...speechRow}
                    description={t('speechHint')}
                    value={isSpeechOn}
                    onChange={setIsSpeechOn}
                />
            ) : (
                <ListRow
                    {...speechRow}
                    description={t(hasVoice ? 'speechNeedsSound' : 'speechUnavailable')}
                />
            )}
        </SettingGroup>
    );
}
