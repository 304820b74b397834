import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { EdgewiseMark } from '@/components/art/edgewise-mark';
import { BackButton } from '@/components/buttons/back-button';
import { ScreenContent, ScreenFrame } from '@/components/layout/screen';
import { HStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useAndroidBack } from '@/hooks/use-android-back';

const STEPS = ['profile', 'handedness', 'pairing'] as const;

export type Step = (typeof STEPS)[number];

interface StepScreenProps {
    step: Step;
    onBack?: () => void;
    footer: ReactNode;
    children: ReactNode;
}

export function StepScreen({ step, onBack, footer, children }: StepScreenProps) {
    const { t } = useTranslation();
    const { theme } = useUnistyles();
    const stepIndex = STEPS.indexOf(step);

    useAndroidBack(onBack ?? null);

    return (
        <ScreenFrame
            leading={
                onBack ? (
                    <BackButton onPress={onBack} />
                ) : (
                    <EdgewiseMark size={40} color={theme.colors.accentText} />
                )
            }
            actions={
                <HStack gap={1}>
                    <Text variant="detail" color="muted" style={styles.counter}>
                        {t('onboarding.progress', { step: stepIndex + 1, stepCount: STEPS.length })}
                    </Text>
                    {STEPS.map((name, index) => (
                        <View key={name} style={styles.segment(index <= stepIndex)} />
                    ))}
                </HStack>
            }
            footer={footer}
        >
            <KeyboardAwareScrollView
                bottomOffset={theme.space(12)}
                keyboardShouldPersistTaps="handled"
            >
                <ScreenContent title={t(`onboarding.${step}.title`)}>
                    <Text color="muted">{t(`onboarding.${step}.description`)}</Text>
                    {children}
                </ScreenContent>
            </KeyboardAwareScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    counter: { marginRight: theme.space(2) },
    segment: (isReached: boolean) => ({
        width: theme.space(6),
        height: theme.space(1.5),
        borderRadius: theme.radius.full,
        backgroundColor: isReached ? theme.colors.accentText : theme.colors.raised,
    }),
}));
