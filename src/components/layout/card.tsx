import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { VStack } from '../primitives/stack';

interface CardProps extends ComponentProps<typeof VStack> {
    /** Reduces the vertical padding, since list rows bring their own. */
    hasRows?: boolean;
}

export function Card({ hasRows = false, style, ...props }: CardProps) {
    return <VStack style={[styles.card(hasRows), style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    card: (hasRows: boolean) => ({
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(hasRows ? 2 : 5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    }),
}));
