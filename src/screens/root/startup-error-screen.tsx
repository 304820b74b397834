import { useTranslation } from 'react-i18next';

import { FailureScreen } from './components/failure-screen';

interface StartupErrorScreenProps {
    isDatabaseNewer: boolean;
    onRetry: () => void;
}

export function StartupErrorScreen({ isDatabaseNewer, onRetry }: StartupErrorScreenProps) {
    const { t } = useTranslation();
    const cause = isDatabaseNewer ? 'newerData' : 'openFailed';

    return (
        <FailureScreen
            title={t(`root.${cause}.title`)}
            description={t(`root.${cause}.description`)}
            onRetry={onRetry}
        />
    );
}
