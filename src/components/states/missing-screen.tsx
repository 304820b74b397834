import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/helpers/navigation';

import { Button } from '../buttons/button';
import { Screen } from '../layout/screen';
import { MessageState } from './message-state';

/** For a route whose subject was deleted or never existed. */
export function MissingScreen({ title, description }: { title: string; description: string }) {
    const { t } = useTranslation('common');

    return (
        <Screen>
            <MessageState illustration="noResults" title={title} description={description}>
                <Button label={t('goBack')} onPress={navigateBack} />
            </MessageState>
        </Screen>
    );
}

export function NotFoundScreen() {
    const { t } = useTranslation('common');

    return <MissingScreen title={t('notFound.title')} description={t('notFound.description')} />;
}
