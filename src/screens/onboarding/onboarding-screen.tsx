import { useState } from 'react';

import { QueryState } from '@/components/states/query-state';
import { navigateBack } from '@/helpers/navigation';
import { useFlag } from '@/hooks/use-flag';
import { useProfile } from '@/hooks/use-profile';

import { HandednessStep } from './components/handedness-step';
import { PairingStep } from './components/pairing-step';
import { ProfileStep } from './components/profile-step';
import type { Step } from './components/step-screen';

interface OnboardingFlowProps {
    step: Step;
    onStepChange: (step: Step) => void;
    /** Leaves the flow, from the first step or at the end. The first launch has nowhere to go. */
    onExit?: () => void;
}

function OnboardingFlow({ step, onStepChange, onExit }: OnboardingFlowProps) {
    const profileQuery = useProfile();
    const [hasChosenHandedness, setHasChosenHandedness] = useState(step === 'pairing');

    return (
        <QueryState query={profileQuery}>
            {(profile) => (
                <>
                    {step === 'profile' && (
                        <ProfileStep
                            profile={profile}
                            onBack={onExit}
                            onNext={() => onStepChange('handedness')}
                        />
                    )}
                    {step === 'handedness' && (
                        <HandednessStep
                            // The stored default is not a choice, so it is not preselected.
                            initialHandedness={
                                hasChosenHandedness || profile.onboardingDone
                                    ? profile.handedness
                                    : undefined
                            }
                            onBack={() => onStepChange('profile')}
                            onNext={() => {
                                setHasChosenHandedness(true);
                                onStepChange('pairing');
                            }}
                        />
                    )}
                    {step === 'pairing' && (
                        <PairingStep onBack={() => onStepChange('handedness')} onFinish={onExit} />
                    )}
                </>
            )}
        </QueryState>
    );
}

/** The first launch. It resumes at the stored step, and the navigator leaves it once it is done. */
export function OnboardingScreen() {
    const [step, setStep] = useFlag('onboardingStep');

    return <OnboardingFlow step={step} onStepChange={setStep} />;
}

export function OnboardingReplayScreen() {
    const [step, setStep] = useState<Step>('profile');

    return <OnboardingFlow step={step} onStepChange={setStep} onExit={navigateBack} />;
}
