import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Handedness } from '@/catalog/terms';
import { Button } from '@/components/buttons/button';
import { ChoiceList } from '@/components/forms/choice-list';
import { listHandednessOptions } from '@/components/forms/profile-options';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/primitives/text';
import { ThemedIllustration } from '@/components/states/themed-illustration';
import { useUpdateProfile } from '@/hooks/use-profile';

import { StepScreen } from './step-screen';

interface HandednessStepProps {
    initialHandedness: Handedness | undefined;
    onBack: () => void;
    onNext: () => void;
}

export function HandednessStep({ initialHandedness, onBack, onNext }: HandednessStepProps) {
    const { t } = useTranslation();
    const updateProfile = useUpdateProfile();
    const [handedness, setHandedness] = useState(initialHandedness);

    return (
        <StepScreen
            step="handedness"
            onBack={onBack}
            footer={
                <Button
                    label={t('onboarding.continue')}
                    tone={handedness ? 'accent' : 'secondary'}
                    disabled={!handedness}
                    isBusy={updateProfile.isPending}
                    onPress={() => updateProfile.mutate({ handedness }, { onSuccess: onNext })}
                />
            }
        >
            <ThemedIllustration name="handedness" width={228} />
            <Card hasRows>
                <ChoiceList
                    label={t('settings.handedness')}
                    options={listHandednessOptions()}
                    value={handedness}
                    onChange={setHandedness}
                />
            </Card>
            <Text variant="detail" color="muted" align="center">
                {t('onboarding.handedness.hint')}
            </Text>
        </StepScreen>
    );
}
