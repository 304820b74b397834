import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import { MessageState } from './message-state';

interface Query<Data> {
    data: Data | undefined;
    isError: boolean;
    refetch: () => unknown;
}

interface QueryStateProps<Data> {
    query: Query<Data>;
    children?: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, and the loading or error state until then. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
    const { t } = useTranslation('common');
    const { theme } = useUnistyles();

    if (query.data !== undefined) {
        return children?.(query.data);
    }
    if (query.isError) {
        return (
            <MessageState
                illustration="error"
                title={t('loadFailed.title')}
                description={t('loadFailed.description')}
            >
                <Button label={t('retry')} onPress={() => query.refetch()} />
            </MessageState>
        );
    }
    return (
        <ActivityIndicator
            aria-label={t('loading')}
            color={theme.colors.muted}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    spinner: { flexGrow: 1, padding: theme.space(10) },
}));
