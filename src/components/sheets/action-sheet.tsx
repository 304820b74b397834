import type { LucideIcon } from 'lucide-react-native';

import { ListRow } from '../layout/list-row';
import { Icon } from '../primitives/icon';
import { VStack } from '../primitives/stack';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
    label: string;
    icon: LucideIcon;
    isDestructive?: boolean;
    onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
    actions: SheetAction[];
}

/** Each action closes the sheet itself, or replaces it with the next one. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
    return (
        <Sheet {...sheetProps}>
            <VStack>
                {actions.map(({ label, icon, isDestructive, onPress }) => (
                    <ListRow
                        key={label}
                        title={label}
                        titleColor={isDestructive ? 'danger' : 'text'}
                        leading={<Icon icon={icon} color={isDestructive ? 'danger' : 'text'} />}
                        trailing={null}
                        onPress={() => onPress()}
                    />
                ))}
            </VStack>
        </Sheet>
    );
}
