import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptDetail } from '@/hooks/data-types';
import { useAttempt } from '@/hooks/use-attempts';

import { Screen } from '../layout/screen';
import { MissingScreen } from '../states/missing-screen';
import { QueryState } from '../states/query-state';

/** Renders `children` with the attempt that the route names, once it is read and if it exists. */
export function AttemptRoute({ children }: { children: (attempt: AttemptDetail) => ReactElement }) {
    const { t } = useTranslation('common', { keyPrefix: 'attempt.deleted' });
    const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
    const attempt = useAttempt(attemptId);

    if (attempt.data === undefined) {
        return (
            <Screen>
                <QueryState query={attempt} />
            </Screen>
        );
    }
    if (attempt.data === null) {
        return <MissingScreen title={t('title')} description={t('description')} />;
    }
    return children(attempt.data);
}
