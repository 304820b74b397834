import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

import { Pressable, type PressableProps } from '../primitives/pressable';
import { Text } from '../primitives/text';

interface TextButtonProps extends Omit<PressableProps, 'children'> {
    label: string;
    color?: ColorName;
}

export function TextButton({ label, color = 'accentText', ...props }: TextButtonProps) {
    return (
        <Pressable style={styles.button} {...props}>
            <Text variant="detailLabel" color={color}>
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: theme.controlSize.small,
        minWidth: theme.controlSize.small,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
