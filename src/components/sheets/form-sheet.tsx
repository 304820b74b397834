import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/button';
import { ConfirmSheet } from './confirm-sheet';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps extends Omit<SheetProps, 'isPersistent'> {
    submitLabel?: string;
    isDirty: boolean;
    isBusy: boolean;
    onSubmit: () => void;
}

/**
 * A sheet with a submit button. It asks before it discards edits.
 *
 * Wrap each text input in a `Controller`. The sheet's portal delivers `children` one commit late,
 * and a phone resets the text and the cursor of an input whose `value` lags behind a keystroke.
 */
export function FormSheet({
    submitLabel,
    isDirty,
    isBusy,
    onSubmit,
    onClose,
    children,
    ...sheetProps
}: FormSheetProps) {
    const { t } = useTranslation('common');
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <Sheet
                {...sheetProps}
                isPersistent={isDirty}
                onClose={isDirty ? () => setIsConfirming(true) : onClose}
            >
                {children}
                <Button
                    label={submitLabel ?? t('save')}
                    tone="accent"
                    isBusy={isBusy}
                    onPress={() => onSubmit()}
                />
            </Sheet>
            {isConfirming && (
                <ConfirmSheet
                    title={t('discard.title')}
                    confirmLabel={t('discard.confirm')}
                    cancelLabel={t('discard.cancel')}
                    onConfirm={onClose}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
