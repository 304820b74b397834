import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { SensorSetup } from '@/components/sensors/sensor-setup';

export function SensorsScreen() {
    const { t } = useTranslation();

    return (
        <Screen title={t('sensors.title')}>
            <SensorSetup />
        </Screen>
    );
}
