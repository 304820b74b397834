import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { SKILL_LEVELS } from '@/catalog/terms';
import { Button } from '@/components/buttons/button';
import { ChoiceList } from '@/components/forms/choice-list';
import { Field } from '@/components/forms/field';
import { listLevelOptions } from '@/components/forms/profile-options';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/layout/card';
import { ThemedIllustration } from '@/components/states/themed-illustration';
import { MAX_NICKNAME_LENGTH, nicknameRule } from '@/helpers/input-rules';
import type { Profile } from '@/hooks/data-types';
import { useUpdateProfile } from '@/hooks/use-profile';

import { StepScreen } from './step-screen';

const profileSchema = z.object({ nickname: nicknameRule, level: z.enum(SKILL_LEVELS) });

interface ProfileStepProps {
    profile: Profile;
    onBack?: () => void;
    onNext: () => void;
}

export function ProfileStep({ profile, onBack, onNext }: ProfileStepProps) {
    const { t } = useTranslation();
    const updateProfile = useUpdateProfile();
    const { control, handleSubmit } = useForm({
        mode: 'onChange',
        resolver: zodResolver(profileSchema),
        defaultValues: { nickname: profile.nickname ?? '', level: profile.level },
    });
    const nickname = useController({ control, name: 'nickname' });
    const level = useController({ control, name: 'level' });
    const submitProfile = handleSubmit((changes) =>
        updateProfile.mutate(changes, { onSuccess: onNext }),
    );

    return (
        <StepScreen
            step="profile"
            onBack={onBack}
            footer={
                <Button
                    label={t('onboarding.continue')}
                    tone="accent"
                    isBusy={updateProfile.isPending}
                    onPress={() => submitProfile()}
                />
            }
        >
            <ThemedIllustration name="welcome" width={168} />
            <TextField
                label={t('onboarding.profile.nickname')}
                placeholder={t('onboarding.profile.nicknamePlaceholder')}
                autoCapitalize="words"
                returnKeyType="done"
                characterLimit={MAX_NICKNAME_LENGTH}
                field={nickname.field}
                fieldState={nickname.fieldState}
            />
            <Field label={t('onboarding.profile.level')}>
                <Card hasRows>
                    <ChoiceList
                        label={t('onboarding.profile.level')}
                        options={listLevelOptions()}
                        value={level.field.value}
                        onChange={level.field.onChange}
                    />
                </Card>
            </Field>
        </StepScreen>
    );
}
