import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/list-row';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { ThemedIllustration } from '@/components/states/themed-illustration';
import { useDeleteAllData } from '@/hooks/use-delete-all-data';

import { SettingGroup, SettingRow } from './setting-rows';

export function DataSettings() {
    const { t } = useTranslation('screens', { keyPrefix: 'settings' });
    const deleteAllData = useDeleteAllData();
    const [sheet, setSheet] = useState<'privacy' | 'delete' | null>(null);
    const closeSheet = () => setSheet(null);

    function showEmptyToday() {
        closeSheet();
        router.navigate('/');
    }

    return (
        <SettingGroup title={t('data')}>
            <SettingRow
                icon={ShieldCheck}
                title={t('privacy.action')}
                onPress={() => setSheet('privacy')}
            />
            <SettingRow
                icon={Compass}
                title={t('replay')}
                onPress={() => router.navigate('/setup')}
            />
            <ListRow
                title={t('deleteAll.action')}
                titleColor="danger"
                leading={<Icon icon={Trash} color="danger" />}
                trailing={null}
                onPress={() => setSheet('delete')}
            />
            {sheet === 'privacy' && (
                <Sheet title={t('privacy.title')} onClose={closeSheet}>
                    <ThemedIllustration name="privacy" />
                    {t('privacy.paragraphs', { returnObjects: true }).map((paragraph) => (
                        <Text key={paragraph}>{paragraph}</Text>
                    ))}
                </Sheet>
            )}
            {sheet === 'delete' && (
                <ConfirmSheet
                    title={t('deleteAll.title')}
                    description={t('deleteAll.description')}
                    confirmLabel={t('deleteAll.confirm')}
                    isBusy={deleteAllData.isPending}
                    onConfirm={() => deleteAllData.mutate(undefined, { onSuccess: showEmptyToday })}
                    onClose={closeSheet}
                />
            )}
        </SettingGroup>
    );
}
