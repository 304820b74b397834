import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Button } from '@/components/buttons/button';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { ScreenContent, ScreenFrame } from '@/components/layout/screen';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { MessageState } from '@/components/states/message-state';
import { QueryState } from '@/components/states/query-state';
import { StarterPlanButton } from '@/components/technique/starter-plan-button';
import { playSelectionHaptic } from '@/helpers/haptics';
import type { TodoItem, TodoList } from '@/hooks/data-types';
import { useSetRepeatDaily, useTodoList } from '@/hooks/use-todo-list';

import { EditorRow } from './components/editor-row';
import { ItemSheet } from './components/item-sheet';
import { useItemCommands } from './use-item-commands';

const ROW_GAP_PT = 8;

export function PlanEditorScreen() {
    const { t } = useTranslation();
    const todoList = useTodoList();
    const setRepeatDaily = useSetRepeatDaily();
    const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
    const [editedItemId, setEditedItemId] = useState<string | null>(null);
    const items = todoList.data?.items ?? [];
    const { getCommands, reorderItems } = useItemCommands(items);
    const editedItem = items.find((item) => item.id === editedItemId);

    function renderItem({ item }: { item: TodoItem }) {
        return (
            <EditorRow
                item={item}
                commands={getCommands(item)}
                onPress={() => setEditedItemId(item.id)}
            />
        );
    }

    function renderList({ repeatsDaily }: TodoList) {
        return (
            <>
                <Card hasRows>
                    <SwitchRow
                        title={t('editor.repeatDaily')}
                        description={t('editor.repeatDailyHint')}
                        leading={<Icon icon={Repeat} />}
                        value={repeatsDaily}
                        onChange={(value) => setRepeatDaily.mutate(value)}
                    />
                </Card>
                {items.length === 0 ? (
                    <MessageState
                        illustration="emptyPlan"
                        title={t('editor.empty.title')}
                        description={t('editor.empty.description')}
                    >
                        <StarterPlanButton />
                    </MessageState>
                ) : (
                    <>
                        <Sortable.Grid
                            customHandle
                            data={items}
                            rowGap={ROW_GAP_PT}
                            overDrag="vertical"
                            activeItemScale={1.03}
                            dragActivationDelay={0}
                            scrollableRef={scrollViewRef}
                            renderItem={renderItem}
                            onOrderChange={playSelectionHaptic}
                            onDragEnd={({ data }) => reorderItems(data)}
                        />
                        <Text variant="detail" color="muted" align="center">
                            {t('editor.gestureHint')}
                        </Text>
                    </>
                )}
            </>
        );
    }

    return (
        <ScreenFrame
            footer={
                <Button
                    label={t('editor.add')}
                    icon={Plus}
                    onPress={() => router.navigate('/plan/add')}
                />
            }
        >
            <Animated.ScrollView ref={scrollViewRef}>
                <ScreenContent title={t('editor.title')}>
                    <QueryState query={todoList}>{renderList}</QueryState>
                </ScreenContent>
            </Animated.ScrollView>
            {editedItem && (
                <ItemSheet
                    item={editedItem}
                    position={{ position: items.indexOf(editedItem) + 1, itemCount: items.length }}
                    commands={getCommands(editedItem)}
                    onClose={() => setEditedItemId(null)}
                />
            )}
        </ScreenFrame>
    );
}
