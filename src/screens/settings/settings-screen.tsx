import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { EdgewiseMark } from '@/components/art/edgewise-mark';
import { Screen } from '@/components/layout/screen';
import { VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { QueryState } from '@/components/states/query-state';
import { useProfile } from '@/hooks/use-profile';

import { DataSettings } from './components/data-settings';
import { DisplaySettings } from './components/display-settings';
import { RinkSettings } from './components/rink-settings';
import { SkaterSettings } from './components/skater-settings';

export function SettingsScreen() {
    const { t } = useTranslation();
    const { colors } = useUnistyles().theme;
    const profileQuery = useProfile();

    return (
        <Screen isTab title={t('settings.title')}>
            <QueryState query={profileQuery}>
                {(profile) => (
                    <>
                        <SkaterSettings profile={profile} />
                        <RinkSettings />
                        <DisplaySettings profile={profile} />
                    </>
                )}
            </QueryState>
            <DataSettings />
            <VStack align="center" gap={1} style={styles.about}>
                <EdgewiseMark size={40} color={colors.muted} />
                <Text variant="detail" color="muted">
                    {t('settings.version', { version: Constants.expoConfig?.version })}
                </Text>
            </VStack>
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    about: { paddingTop: theme.space(4) },
}));
