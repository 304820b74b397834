import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { countCharacters } from '@/helpers/input-rules';

import { Field } from './field';
import { Input } from './input';

interface TextFieldProps extends TextInputProps {
    label: string;
    /** Shown beside the count. Typing is not cut off, so that pasted text is never truncated. */
    characterLimit: number;
    field: { value: string; onChange: (text: string) => void };
    fieldState: ControllerFieldState;
}

export function TextField({ label, characterLimit, field, fieldState, ...props }: TextFieldProps) {
    const { t } = useTranslation('common');
    const errorCode = fieldState.error?.message;
    const errorKey = errorCode === 'required' ? 'input.required' : 'input.tooLong';

    return (
        <Field
            label={label}
            hint={`${countCharacters(field.value)}/${characterLimit}`}
            error={errorCode && t(errorKey, { limit: characterLimit })}
        >
            <Input
                aria-label={label}
                value={field.value}
                onChangeText={field.onChange}
                style={[
                    styles.input,
                    props.multiline && styles.multiline,
                    fieldState.invalid && styles.invalid,
                ]}
                {...props}
            />
        </Field>
    );
}

const styles = StyleSheet.create((theme) => ({
    input: {
        minHeight: theme.controlSize.medium,
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(3.5),
        borderRadius: theme.radius.field,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.background,
    },
    multiline: { minHeight: theme.space(21), maxHeight: theme.space(32), textAlignVertical: 'top' },
    invalid: { borderColor: theme.colors.danger },
}));
