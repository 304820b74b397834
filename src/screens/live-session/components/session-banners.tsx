import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Footprints from 'lucide-react-native/icons/footprints';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';
import { Banner } from '@/components/layout/banner';
import { useSessionEvent } from '@/hooks/use-live-session';
import { useBluetoothStatus } from '@/hooks/use-sensors';
import { useTodoList } from '@/hooks/use-todo-list';
import type { LiveSession } from '@/stores/session-store';

/** Long enough to skate back to the boards and read it. */
const COMPLETION_BANNER_MS = 10_000;

const PAUSE_BANNERS = {
    skater: { icon: Pause, tone: 'neutral' },
    interrupted: { icon: Pause, tone: 'neutral' },
    checkSensors: { icon: BluetoothOff, tone: 'warning' },
    saveFailed: { icon: HardDrive, tone: 'warning' },
} as const;

interface StatusBannerProps {
    session: LiveSession;
    /** Without attempts, the feed's own empty state asks the skater to stand still. */
    hasAttempts: boolean;
}

/** The most urgent thing to know about the session, if there is any. */
export function StatusBanner({ session, hasAttempts }: StatusBannerProps) {
    const { t } = useTranslation('screens', { keyPrefix: 'live' });
    const { pauseReason, silentFeet, sendingFeet, isCalibrating } = session;
    const sensors = t(`silentSensors.${silentFeet.length === 1 ? silentFeet[0] : 'both'}`);
    const isBluetoothOff = useBluetoothStatus() === 'poweredOff';

    if (isBluetoothOff && pauseReason !== 'saveFailed') {
        return (
            <Banner
                icon={BluetoothOff}
                tone="warning"
                title={t('bluetoothOff.title')}
                description={t('bluetoothOff.description')}
            />
        );
    }
    if (pauseReason !== null) {
        return (
            <Banner
                {...PAUSE_BANNERS[pauseReason]}
                title={t(`paused.${pauseReason}.title`)}
                description={t(`paused.${pauseReason}.description`, { sensors })}
            />
        );
    }
    if (silentFeet.length > 0) {
        return (
            <Banner
                icon={BluetoothSearching}
                tone="warning"
                title={t('reconnecting.title', { sensors })}
                description={t(
                    sendingFeet.length > 0 ? 'reconnecting.oneLeft' : 'reconnecting.hint',
                )}
            />
        );
    }
    if (isCalibrating && hasAttempts) {
        return <Banner icon={Crosshair} tone="accent" title={t('calibrating.title')} />;
    }
    if (sendingFeet.length === 1) {
        return (
            <Banner
                icon={Footprints}
                title={t('oneSensor.title')}
                description={t('oneSensor.description')}
            />
        );
    }
    return null;
}

/** Announces a finished item for a while, and a finished list for as long as it is finished. */
export function CompletionBanner() {
    const { t } = useTranslation('screens', { keyPrefix: 'live' });
    const items = useTodoList().data?.items ?? [];
    const [completedId, setCompletedId] = useState<TechniqueId | null>(null);

    useSessionEvent('itemCompleted', ({ techniqueId }) => setCompletedId(techniqueId));
    useEffect(() => {
        if (completedId === null) {
            return;
        }
        const timer = setTimeout(() => setCompletedId(null), COMPLETION_BANNER_MS);
        return () => clearTimeout(timer);
    }, [completedId]);

    if (items.length > 0 && items.every((item) => item.isDone)) {
        return <Banner icon={PartyPopper} tone="accent" title={t('listCompleted')} />;
    }
    if (completedId !== null) {
        const title = t('itemCompleted', { name: getTechnique(completedId).name });
        return <Banner icon={CircleCheck} tone="accent" title={title} />;
    }
    return null;
}
