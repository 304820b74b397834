import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/helpers/navigation';

import { IconButton } from './icon-button';

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }) {
    const { t } = useTranslation('common');

    return <IconButton icon={ChevronLeft} label={t('back')} onPress={onPress} />;
}
