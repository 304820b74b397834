import CirclePlay from 'lucide-react-native/icons/circle-play';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/sheets/action-sheet';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useTechniqueName } from '@/components/technique/technique-row';
import { navigateBackAfter, openTechnique } from '@/helpers/navigation';
import type { AttemptDetail } from '@/hooks/data-types';
import { useDeleteAttempt } from '@/hooks/use-attempts';

import { RelabelSheet } from './relabel-sheet';

export type AttemptSheetName = 'actions' | 'relabel' | 'delete';

interface AttemptSheetsProps {
    attempt: AttemptDetail;
    sheet: AttemptSheetName | null;
    onSheetChange: (sheet: AttemptSheetName | null) => void;
}

export function AttemptSheets({ attempt, sheet, onSheetChange }: AttemptSheetsProps) {
    const { t } = useTranslation('screens', { keyPrefix: 'analysis' });
    const { id, techniqueId } = attempt;
    const name = useTechniqueName(techniqueId);
    const deleteAttempt = useDeleteAttempt();
    const closeSheet = () => onSheetChange(null);

    function listActions(): SheetAction[] {
        const actions: SheetAction[] = [
            { label: t('relabel.action'), icon: Tag, onPress: () => onSheetChange('relabel') },
            {
                label: t('delete.action'),
                icon: Trash,
                isDestructive: true,
                onPress: () => onSheetChange('delete'),
            },
        ];
        if (techniqueId !== null) {
            actions.unshift({
                label: t('watch'),
                icon: CirclePlay,
                onPress: () => {
                    closeSheet();
                    openTechnique(techniqueId);
                },
            });
        }
        return actions;
    }

    switch (sheet) {
        case 'actions':
            return <ActionSheet title={name} actions={listActions()} onClose={closeSheet} />;
        case 'relabel':
            return <RelabelSheet attempt={attempt} onClose={closeSheet} />;
        case 'delete':
            return (
                <ConfirmSheet
                    title={t('delete.title')}
                    description={t('delete.description')}
                    confirmLabel={t('delete.confirm')}
                    isBusy={deleteAttempt.isPending}
                    onConfirm={() => navigateBackAfter(deleteAttempt.mutateAsync(id))}
                    onClose={closeSheet}
                />
            );
        case null:
            return null;
    }
}
