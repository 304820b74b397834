import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Screen } from '@/components/layout/screen';
import { MessageState } from '@/components/states/message-state';

interface FailureScreenProps {
    title: string;
    description: string;
    onRetry: () => void;
}

/** Replaces the navigator, so it also hides the splash screen and styles the status bar. */
export function FailureScreen({ title, description, onRetry }: FailureScreenProps) {
    const { t } = useTranslation('common');
    const { theme } = useUnistyles();

    useEffect(() => SplashScreen.hide(), []);

    return (
        <Screen leading={null}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <MessageState illustration="error" title={title} description={description}>
                <Button label={t('retry')} onPress={() => onRetry()} />
            </MessageState>
        </Screen>
    );
}
