import { View, type FlexStyle, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackProps extends ViewProps {
    /** In grid units. */
    gap?: number;
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
    /** Takes the space that its siblings leave. */
    isFlexible?: boolean;
}

export function VStack({ gap = 0, align, justify, isFlexible, style, ...props }: StackProps) {
    return (
        <View
            style={[styles.stack(gap, align, justify), isFlexible && styles.flexible, style]}
            {...props}
        />
    );
}

export function HStack({ align = 'center', style, ...props }: StackProps) {
    return <VStack align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    stack: (gap: number, alignItems: StackProps['align'], justify: StackProps['justify']) => ({
        gap: theme.space(gap),
        alignItems,
        justifyContent: justify,
    }),
    row: { flexDirection: 'row' },
    flexible: { flex: 1 },
}));
