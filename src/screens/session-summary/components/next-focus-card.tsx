import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import { Banner } from '@/components/layout/banner';
import { Chevron } from '@/components/layout/list-row';
import { Pressable } from '@/components/primitives/pressable';
import { openTechnique } from '@/helpers/navigation';
import type { SessionSummary } from '@/hooks/data-types';

export function NextFocusCard({ weakest }: { weakest: NonNullable<SessionSummary['weakest']> }) {
    const { t } = useTranslation();
    const { techniqueId, subscoreName, average } = weakest;

    return (
        <Pressable onPress={() => openTechnique(techniqueId)}>
            <Banner
                icon={Target}
                tone="warning"
                title={t('summary.nextFocus.title', { name: getTechnique(techniqueId).name })}
                description={t(`summary.nextFocus.${subscoreName}`, { average })}
                action={<Chevron />}
            />
        </Pressable>
    );
}
