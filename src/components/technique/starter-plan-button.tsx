import { useTranslation } from 'react-i18next';

import { getStarterPlan } from '@/catalog/starter-plans';
import { useProfile } from '@/hooks/use-profile';
import { useAddTodoItems } from '@/hooks/use-todo-list';

import { Button } from '../buttons/button';

/** Fills today's list with a plan for the skater's level. */
export function StarterPlanButton() {
    const { t } = useTranslation('common');
    const level = useProfile().data?.level;
    const addItems = useAddTodoItems();

    return (
        level && (
            <Button
                label={t(`starterPlan.${level}`)}
                tone="secondary"
                size="small"
                isBusy={addItems.isPending}
                onPress={() => addItems.mutate(getStarterPlan(level))}
            />
        )
    );
}
