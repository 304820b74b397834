import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import {
    MAX_TARGET_ATTEMPTS,
    MIN_TARGET_ATTEMPTS,
    targetAttemptsRule,
} from '@/helpers/input-rules';

import { IconButton } from '../buttons/icon-button';
import { HStack } from '../primitives/stack';
import { Field } from './field';
import { Input } from './input';

export const DEFAULT_TARGET_ATTEMPTS = 5;

interface TargetFieldProps {
    label?: string;
    field: { value: string | number; onChange: (text: string) => void };
    fieldState: ControllerFieldState;
}

export function TargetField({ label, field, fieldState }: TargetFieldProps) {
    const { t } = useTranslation('common');
    const fieldLabel = label ?? t('target.label');
    const target = targetAttemptsRule.safeParse(field.value).data;
    const limits = { min: MIN_TARGET_ATTEMPTS, max: MAX_TARGET_ATTEMPTS };

    function stepTarget(step: number) {
        field.onChange(String(target === undefined ? DEFAULT_TARGET_ATTEMPTS : target + step));
    }

    return (
        <Field label={fieldLabel} error={fieldState.error && t('target.outOfRange', limits)}>
            <HStack gap={2}>
                <IconButton
                    icon={Minus}
                    label={t('target.decrease')}
                    tone="secondary"
                    size="medium"
                    disabled={target === MIN_TARGET_ATTEMPTS}
                    onPress={() => stepTarget(-1)}
                />
                <Input
                    aria-label={fieldLabel}
                    inputMode="numeric"
                    selectTextOnFocus
                    value={String(field.value)}
                    onChangeText={field.onChange}
                    style={styles.input(fieldState.invalid)}
                />
                <IconButton
                    icon={Plus}
                    label={t('target.increase')}
                    tone="secondary"
                    size="medium"
                    disabled={target === MAX_TARGET_ATTEMPTS}
                    onPress={() => stepTarget(1)}
                />
            </HStack>
        </Field>
    );
}

const styles = StyleSheet.create((theme) => ({
    input: (isInvalid: boolean) => ({
        flex: 1,
        height: theme.controlSize.medium,
        textAlign: 'center',
        fontFamily: theme.fontFamilies.bold,
        fontSize: theme.typography.figure.fontSize,
        borderRadius: theme.radius.full,
        borderWidth: 1,
        borderColor: isInvalid ? theme.colors.danger : theme.colors.border,
        backgroundColor: theme.colors.background,
    }),
}));
