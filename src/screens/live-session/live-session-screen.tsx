import { Redirect, useIsFocused } from 'expo-router';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ScreenFooter } from '@/components/layout/screen';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useLiveSession, useSessionActions } from '@/hooks/use-live-session';
import { useServiceAction } from '@/hooks/use-service-action';
import type { LiveSession } from '@/stores/session-store';

import { LiveFeed } from './components/live-feed';
import { LiveHeader } from './components/live-header';
import { SessionControls } from './components/session-controls';

/** What holds only while the live session is the visible screen. */
function VisibleSessionEffects() {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return <StatusBar style="dark" />;
}

function EndSheet({ session, onClose }: { session: LiveSession; onClose: () => void }) {
    const { t } = useTranslation('screens', { keyPrefix: 'live.end' });
    const { end, discardAndEnd } = useSessionActions();
    const count = session.unsavedAttemptCount;
    const ending = useServiceAction(count > 0 ? discardAndEnd : end);

    return (
        <ConfirmSheet
            title={t('title')}
            description={count > 0 ? t('unsaved', { count }) : t('description')}
            confirmLabel={t(count > 0 ? 'discard' : 'confirm')}
            cancelLabel={t('cancel')}
            tone={count > 0 ? 'danger' : 'accent'}
            isBusy={ending.isPending}
            onConfirm={() => ending.mutate()}
            onClose={onClose}
        />
    );
}

export function LiveSessionScreen() {
    const session = useLiveSession();
    const isFocused = useIsFocused();
    const [sessionId] = useState(session?.id);
    const [isEnding, setIsEnding] = useState(false);

    if (session === null) {
        return <Redirect href={sessionId ? `/sessions/${sessionId}` : '/'} />;
    }
    return (
        <View style={styles.screen}>
            {isFocused && <VisibleSessionEffects />}
            <LiveHeader />
            <LiveFeed session={session} />
            <ScreenFooter>
                <SessionControls session={session} onEnd={() => setIsEnding(true)} />
            </ScreenFooter>
            {isEnding && <EndSheet session={session} onClose={() => setIsEnding(false)} />}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: {
        flex: 1,
        paddingBottom: runtime.insets.bottom,
        backgroundColor: theme.colors.background,
    },
}));
