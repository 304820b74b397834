import {
    Pressable as NativePressable,
    type PressableProps as NativePressableProps,
    type ViewProps,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
    style?: ViewProps['style'];
}

/** A button that dims while it is pressed or disabled. */
export function Pressable({ style, disabled, ...props }: PressableProps) {
    return (
        <NativePressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
