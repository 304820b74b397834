import Hand from 'lucide-react-native/icons/hand';
import Medal from 'lucide-react-native/icons/medal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DIRECTIONS, getExpectedDirection, type Direction } from '@/catalog/terms';
import { listHandednessOptions, listLevelOptions } from '@/components/forms/profile-options';
import { NameSheet } from '@/components/sheets/name-sheet';
import { MAX_NICKNAME_LENGTH, nicknameRule } from '@/helpers/input-rules';
import type { Profile } from '@/hooks/data-types';
import { useUpdateProfile } from '@/hooks/use-profile';

import { ChoiceRow, SettingGroup, SettingRow } from './setting-rows';

export function SkaterSettings({ profile }: { profile: Profile }) {
    const { t } = useTranslation(['screens', 'common']);
    const updateProfile = useUpdateProfile();
    const [isEditingNickname, setIsEditingNickname] = useState(false);
    const closeNicknameSheet = () => setIsEditingNickname(false);
    const automaticDirection = t(`common:direction.${getExpectedDirection(profile.handedness)}`);

    return (
        <SettingGroup title={t('settings.skater')}>
            <SettingRow
                icon={UserRound}
                title={t('settings.nickname')}
                value={profile.nickname ?? t('settings.notSet')}
                onPress={() => setIsEditingNickname(true)}
            />
            <ChoiceRow
                icon={Medal}
                label={t('settings.level')}
                description={t('settings.levelHint')}
                options={listLevelOptions()}
                value={profile.level}
                onChange={(level) => updateProfile.mutate({ level })}
            />
            <ChoiceRow
                icon={Hand}
                label={t('settings.handedness')}
                options={listHandednessOptions()}
                value={profile.handedness}
                onChange={(handedness) => updateProfile.mutate({ handedness })}
            />
            <ChoiceRow<Direction | null>
                icon={RotateCcw}
                label={t('settings.spinDirection')}
                description={t('settings.spinDirectionHint')}
                options={[
                    {
                        value: null,
                        label: t('settings.automatic'),
                        description: t('settings.automaticHint', { direction: automaticDirection }),
                    },
                    ...DIRECTIONS.map((value) => ({
                        value,
                        label: t(`common:direction.${value}`),
                    })),
                ]}
                value={profile.spinDirection}
                onChange={(spinDirection) => updateProfile.mutate({ spinDirection })}
            />
            {isEditingNickname && (
                <NameSheet
                    title={t('settings.nicknameTitle')}
                    label={t('settings.nickname')}
                    initialName={profile.nickname ?? ''}
                    rule={nicknameRule}
                    characterLimit={MAX_NICKNAME_LENGTH}
                    isBusy={updateProfile.isPending}
                    onSubmit={(nickname) =>
                        updateProfile.mutate({ nickname }, { onSuccess: closeNicknameSheet })
                    }
                    onClose={closeNicknameSheet}
                />
            )}
        </SettingGroup>
    );
}
