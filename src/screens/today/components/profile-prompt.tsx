import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Banner } from '@/components/layout/banner';

export function ProfilePrompt() {
    const { t } = useTranslation();

    return (
        <Banner
            icon={UserRound}
            title={t('today.profilePrompt.title')}
            action={
                <Button
                    label={t('today.profilePrompt.action')}
                    size="small"
                    onPress={() => router.navigate('/setup')}
                />
            }
        />
    );
}
