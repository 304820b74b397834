import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/button';
import type { Tone } from '../buttons/tones';
import { VStack } from '../primitives/stack';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
    confirmLabel: string;
    cancelLabel?: string;
    tone?: Tone;
    isBusy?: boolean;
    onConfirm: () => void;
}

export function ConfirmSheet({
    confirmLabel,
    cancelLabel,
    tone = 'danger',
    isBusy,
    onConfirm,
    ...sheetProps
}: ConfirmSheetProps) {
    const { t } = useTranslation('common');

    return (
        <Sheet {...sheetProps}>
            <VStack gap={2}>
                <Button label={confirmLabel} tone={tone} isBusy={isBusy} onPress={onConfirm} />
                <Button
                    label={cancelLabel ?? t('cancel')}
                    tone="secondary"
                    onPress={sheetProps.onClose}
                />
            </VStack>
        </Sheet>
    );
}
