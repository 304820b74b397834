import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './components/failure-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
    const { t } = useTranslation();

    return (
        <FailureScreen
            title={t('root.crash.title')}
            description={t('root.crash.description')}
            onRetry={retry}
        />
    );
}
