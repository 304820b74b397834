import Check from 'lucide-react-native/icons/check';

import type { TodoItem } from '@/hooks/data-types';

import { ProgressRing } from '../charts/progress-ring';
import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

const SIZE = 48;

/** "10/12" is the longest count that fits inside the ring at full size. */
const MAX_FITTING_LENGTH = 5;

export function formatTodoCount({ doneAttempts, targetAttempts }: TodoItem): string {
    return `${doneAttempts}/${targetAttempts}`;
}

/** A to-do item's progress, which becomes a check mark when the item is done. */
export function TodoRing({ item }: { item: TodoItem }) {
    if (item.isDone) {
        return (
            <Circle size={SIZE} color="accent">
                <Icon icon={Check} size={22} color="onAccent" />
            </Circle>
        );
    }
    const count = formatTodoCount(item);

    return (
        <ProgressRing size={SIZE} fraction={item.doneAttempts / item.targetAttempts}>
            <Text
                variant={count.length > MAX_FITTING_LENGTH ? 'smallLabel' : 'captionLabel'}
                maxFontSizeMultiplier={1.1}
            >
                {count}
            </Text>
        </ProgressRing>
    );
}
