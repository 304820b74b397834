import { zodResolver } from '@hookform/resolvers/zod';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { getTechnique } from '@/catalog/techniques';
import { IconButton } from '@/components/buttons/icon-button';
import { SwitchRow } from '@/components/forms/switch-row';
import { TargetField } from '@/components/forms/target-field';
import { TextField } from '@/components/forms/text-field';
import { ListRow } from '@/components/layout/list-row';
import { HStack, VStack } from '@/components/primitives/stack';
import { FormSheet } from '@/components/sheets/form-sheet';
import { MAX_NOTE_LENGTH, noteRule, targetAttemptsRule } from '@/helpers/input-rules';
import type { TodoItem } from '@/hooks/data-types';
import { useUpdateTodoItem } from '@/hooks/use-todo-list';

import type { ItemCommands } from '../use-item-commands';

const itemSchema = z.object({
    targetAttempts: targetAttemptsRule,
    note: noteRule,
    manualDone: z.boolean(),
});

interface ItemSheetProps {
    item: TodoItem;
    position: { position: number; itemCount: number };
    commands: ItemCommands;
    onClose: () => void;
}

export function ItemSheet({ item, position, commands, onClose }: ItemSheetProps) {
    const { t } = useTranslation();
    const updateItem = useUpdateTodoItem();
    const { control, handleSubmit } = useForm({
        mode: 'onChange',
        resolver: zodResolver(itemSchema),
        defaultValues: {
            targetAttempts: String(item.targetAttempts),
            note: item.note ?? '',
            manualDone: item.manualDone,
        },
    });
    const { isDirty } = useFormState({ control });
    const manualDone = useController({ control, name: 'manualDone' });

    return (
        <FormSheet
            title={getTechnique(item.techniqueId).name}
            isDirty={isDirty}
            isBusy={updateItem.isPending}
            onClose={onClose}
            onSubmit={handleSubmit((changes) =>
                updateItem.mutate({ id: item.id, ...changes }, { onSuccess: onClose }),
            )}
        >
            <Controller
                control={control}
                name="targetAttempts"
                render={({ field, fieldState }) => (
                    <TargetField field={field} fieldState={fieldState} />
                )}
            />
            <Controller
                control={control}
                name="note"
                render={({ field, fieldState }) => (
                    <TextField
                        multiline
                        label={t('editor.note')}
                        placeholder={t('editor.notePlaceholder')}
                        characterLimit={MAX_NOTE_LENGTH}
                        field={field}
                        fieldState={fieldState}
                    />
                )}
            />
            <VStack>
                <SwitchRow
                    title={t('editor.markDone')}
                    value={manualDone.field.value}
                    onChange={manualDone.field.onChange}
                />
                <ListRow
                    title={t('editor.position', position)}
                    trailing={
                        <HStack gap={2}>
                            <IconButton
                                icon={ArrowUp}
                                label={t('editor.moveUp')}
                                tone="secondary"
                                disabled={!commands.moveUp}
                                onPress={commands.moveUp}
                            />
                            <IconButton
                                icon={ArrowDown}
                                label={t('editor.moveDown')}
                                tone="secondary"
                                disabled={!commands.moveDown}
                                onPress={commands.moveDown}
                            />
                            <IconButton
                                icon={Trash}
                                label={t('editor.remove')}
                                tone="danger"
                                onPress={() => {
                                    onClose();
                                    commands.remove();
                                }}
                            />
                        </HStack>
                    }
                />
            </VStack>
        </FormSheet>
    );
}
