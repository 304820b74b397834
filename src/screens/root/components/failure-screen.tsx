import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Screen } from '@/components/layout/screen';
import { MessageState } from '@/components/states/message-state';

interface FailureScreenProps {
    title: string;
    description: string;
    onRetry: () => void;
}

/** Stands in for the whole app, so it also has to lift the splash screen. */
export function FailureScreen({ title, description, onRetry }: FailureScreenProps) {
    const { t } = useTranslation('common');

    useEffect(() => SplashScreen.hide(), []);

    return (
        <Screen leading={null}>
            <MessageState illustration="error" title={title} description={description}>
                <Button label={t('retry')} onPress={() => onRetry()} />
            </MessageState>
        </Screen>
    );
}
