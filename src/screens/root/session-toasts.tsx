import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useSessionEvent } from '@/hooks/use-live-session';

/** Reports a session's important events while the skater is on another screen. */
export function SessionToasts() {
    const { t } = useTranslation('screens', { keyPrefix: 'live' });
    const isLiveScreenVisible = usePathname() === '/live';

    function notify(message: string) {
        if (!isLiveScreenVisible) {
            showToast(message);
        }
    }

    useSessionEvent('sensorLost', ({ foot }) =>
        notify(t('reconnecting.title', { sensors: t(`silentSensors.${foot}`) })),
    );
    useSessionEvent('pausedAutomatically', ({ pauseReason }) =>
        notify(t(`paused.${pauseReason}.title`)),
    );
    useSessionEvent('listCompleted', () => notify(t('listCompleted')));

    return null;
}
