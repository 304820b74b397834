import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';

const SIZE = 26;

/** The state of a selectable row. The row itself carries the role and the checked state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
    if (!isChecked) {
        return <View style={styles.outline} />;
    }
    return (
        <Circle size={SIZE} color="accent">
            <Icon icon={Check} size={16} color="onAccent" />
        </Circle>
    );
}

const styles = StyleSheet.create((theme) => ({
    outline: {
        width: SIZE,
        height: SIZE,
        borderRadius: theme.radius.full,
        borderWidth: 2,
        borderColor: theme.colors.border,
    },
}));
