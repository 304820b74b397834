import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '@/catalog/terms';
import type { Profile } from '@/hooks/data-types';
import { useFlag } from '@/hooks/use-flag';
import { useUpdateProfile } from '@/hooks/use-profile';

import { ChoiceRow, SettingGroup } from './setting-rows';

const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

export function DisplaySettings({ profile }: { profile: Profile }) {
    const { t } = useTranslation('screens', { keyPrefix: 'settings' });
    const updateProfile = useUpdateProfile();
    const [theme, setTheme] = useFlag('theme');

    return (
        <SettingGroup title={t('display')}>
            <ChoiceRow
                icon={Ruler}
                label={t('units.title')}
                description={t('units.hint')}
                options={UNIT_SYSTEMS.map((value) => ({
                    value,
                    label: t(`units.${value}.label`),
                    description: t(`units.${value}.description`),
                }))}
                value={profile.units}
                onChange={(units) => updateProfile.mutate({ units })}
            />
            <ChoiceRow
                icon={SunMoon}
                label={t('theme.title')}
                options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
                value={theme}
                onChange={setTheme}
            />
        </SettingGroup>
    );
}
