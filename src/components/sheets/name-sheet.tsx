import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod/v3';

import { TextField } from '../forms/text-field';
import { FormSheet } from './form-sheet';

interface NameSheetProps<Name> {
    title: string;
    label: string;
    initialName: string;
    rule: z.ZodType<Name, z.ZodTypeDef, string>;
    characterLimit: number;
    isBusy: boolean;
    onSubmit: (name: Name) => void;
    onClose: () => void;
}

/** Edits one short line of text. */
export function NameSheet<Name>({
    label,
    initialName,
    rule,
    characterLimit,
    onSubmit,
    ...sheetProps
}: NameSheetProps<Name>) {
    const { control, handleSubmit } = useForm({
        mode: 'onChange',
        defaultValues: { name: initialName },
        resolver: zodResolver(z.object({ name: rule }), undefined, { raw: true }),
    });
    const { isDirty } = useFormState({ control });
    const submitName = handleSubmit(({ name }) => onSubmit(rule.parse(name)));

    return (
        <FormSheet {...sheetProps} isDirty={isDirty} onSubmit={submitName}>
            <Controller
                control={control}
                name="name"
                render={({ field, fieldState }) => (
                    <TextField
                        label={label}
                        characterLimit={characterLimit}
                        field={field}
                        fieldState={fieldState}
                        autoCapitalize="words"
                        returnKeyType="done"
                        onSubmitEditing={() => submitName()}
                    />
                )}
            />
        </FormSheet>
    );
}
