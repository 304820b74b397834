import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { StyleSheet } from 'react-native-unistyles';

import { Circle } from '@/components/primitives/circle';
import { Icon } from '@/components/primitives/icon';
import { HStack, VStack } from '@/components/primitives/stack';
import { TechniqueRow } from '@/components/technique/technique-row';
import { joinDetails } from '@/helpers/format';
import type { TodoItem } from '@/hooks/data-types';

import type { ItemCommands } from '../use-item-commands';

const COMMAND_NAMES = ['moveUp', 'moveDown', 'remove'] as const;

function renderRemoveAction() {
    return (
        <View style={styles.removeAction}>
            <Circle size={44} color="danger">
                <Icon icon={Trash} color="background" />
            </Circle>
        </View>
    );
}

interface EditorRowProps {
    item: TodoItem;
    commands: ItemCommands;
    onPress: () => void;
}

export function EditorRow({ item, commands, onPress }: EditorRowProps) {
    const { t } = useTranslation(['screens', 'common']);
    const availableCommands = COMMAND_NAMES.filter((name) => commands[name] !== undefined);

    return (
        <Swipeable
            overshootRight={false}
            renderRightActions={renderRemoveAction}
            onSwipeableOpen={commands.remove}
        >
            <HStack style={styles.card}>
                <VStack isFlexible>
                    <TechniqueRow
                        techniqueId={item.techniqueId}
                        description={joinDetails(
                            item.isDone && t('editor.done'),
                            t('common:attemptCount', { count: item.targetAttempts }),
                            item.note,
                        )}
                        trailing={null}
                        accessibilityActions={availableCommands.map((name) => ({
                            name,
                            label: t(`editor.${name}`),
                        }))}
                        onAccessibilityAction={({ nativeEvent }) =>
                            commands[nativeEvent.actionName as keyof ItemCommands]?.()
                        }
                        onPress={onPress}
                    />
                </VStack>
                <Sortable.Handle>
                    <View testID={`drag-handle-${item.techniqueId}`} style={styles.handle}>
                        <Icon icon={GripVertical} color="muted" />
                    </View>
                </Sortable.Handle>
            </HStack>
        </Swipeable>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        paddingLeft: theme.space(3.5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.banner,
        backgroundColor: theme.colors.card,
    },
    handle: { padding: theme.space(4.5) },
    removeAction: { width: theme.space(28), alignItems: 'center', justifyContent: 'center' },
}));
