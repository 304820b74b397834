import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { SensorSetup } from '@/components/sensors/sensor-setup';
import { useUpdateProfile } from '@/hooks/use-profile';
import { usePairedSensors } from '@/hooks/use-sensors';
import { listPairedSensors } from '@/stores/sensor-store';

import { StepScreen } from './step-screen';

export function PairingStep({ onBack, onFinish }: { onBack: () => void; onFinish?: () => void }) {
    const { t } = useTranslation();
    const updateProfile = useUpdateProfile();
    const hasSensor = listPairedSensors(usePairedSensors()).length > 0;

    return (
        <StepScreen
            step="pairing"
            onBack={onBack}
            footer={
                <Button
                    label={t(hasSensor ? 'onboarding.pairing.finish' : 'onboarding.pairing.later')}
                    tone={hasSensor ? 'accent' : 'secondary'}
                    isBusy={updateProfile.isPending}
                    onPress={() =>
                        updateProfile.mutate({ onboardingDone: true }, { onSuccess: onFinish })
                    }
                />
            }
        >
            <SensorSetup />
        </StepScreen>
    );
}
