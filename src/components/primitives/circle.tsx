import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

interface CircleProps extends ViewProps {
    size: number;
    color?: ColorName;
}

/** A filled circle that centers its children. */
export function Circle({ size, color = 'raised', style, ...props }: CircleProps) {
    return <View style={[styles.circle(size, color), style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    circle: (size: number, color: ColorName) => ({
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: theme.colors[color],
        alignItems: 'center',
        justifyContent: 'center',
    }),
}));
