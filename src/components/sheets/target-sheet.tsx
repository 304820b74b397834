import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { targetAttemptsRule } from '@/helpers/input-rules';

import { DEFAULT_TARGET_ATTEMPTS, TargetField } from '../forms/target-field';
import { FormSheet } from './form-sheet';

const targetSchema = z.object({ targetAttempts: targetAttemptsRule });

interface TargetSheetProps {
    title: string;
    description?: string;
    submitLabel: string;
    initialTarget?: number;
    isBusy: boolean;
    onSubmit: (targetAttempts: number) => void;
    onClose: () => void;
}

export function TargetSheet({
    initialTarget = DEFAULT_TARGET_ATTEMPTS,
    onSubmit,
    ...sheetProps
}: TargetSheetProps) {
    const { control, handleSubmit } = useForm({
        mode: 'onChange',
        defaultValues: { targetAttempts: String(initialTarget) },
        resolver: zodResolver(targetSchema),
    });

    return (
        <FormSheet
            {...sheetProps}
            isDirty={false}
            onSubmit={handleSubmit(({ targetAttempts }) => onSubmit(targetAttempts))}
        >
            <Controller
                control={control}
                name="targetAttempts"
                render={({ field, fieldState }) => (
                    <TargetField field={field} fieldState={fieldState} />
                )}
            />
        </FormSheet>
    );
}
