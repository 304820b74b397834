import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/list-row';
import { Separator } from '@/components/layout/separator';
import { Icon } from '@/components/primitives/icon';
import { VStack } from '@/components/primitives/stack';
import { Sheet } from '@/components/sheets/sheet';
import { TechniqueRow } from '@/components/technique/technique-row';
import { TodoRing } from '@/components/technique/todo-ring';
import { useCurrentTodoItem, useSessionActions } from '@/hooks/use-live-session';
import { useTodoList } from '@/hooks/use-todo-list';

/** Picks the current item, and holds the session's less frequent actions. */
export function SessionOptionsSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation('screens', { keyPrefix: 'live.options' });
    const items = useTodoList().data?.items ?? [];
    const currentItemId = useCurrentTodoItem()?.item.id;
    const { pickTodoItem, recalibrate } = useSessionActions();
    const actions = [
        { title: t('editPlan'), icon: ListChecks, run: () => router.navigate('/plan') },
        { title: t('sensors'), icon: Bluetooth, run: () => router.navigate('/sensors') },
        { title: t('recalibrate'), icon: Crosshair, run: recalibrate },
    ];

    function closeAndRun(action: () => void) {
        onClose();
        action();
    }

    return (
        <Sheet title={t('title')} onClose={onClose}>
            <VStack gap={1}>
                {items.map((item) => (
                    <TechniqueRow
                        key={item.id}
                        techniqueId={item.techniqueId}
                        titleColor={item.id === currentItemId ? 'accentText' : 'text'}
                        description={item.id === currentItemId ? t('current') : item.note}
                        trailing={<TodoRing item={item} />}
                        onPress={() => closeAndRun(() => pickTodoItem(item.id))}
                    />
                ))}
                {items.length > 0 && <Separator />}
                {actions.map(({ title, icon, run }) => (
                    <ListRow
                        key={title}
                        title={title}
                        leading={<Icon icon={icon} />}
                        onPress={() => closeAndRun(run)}
                    />
                ))}
            </VStack>
        </Sheet>
    );
}
