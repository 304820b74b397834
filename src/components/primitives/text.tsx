import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, TextVariant } from '@/theme/themes';

/** Large type is already legible, and would overflow a small screen at the full system scale. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1,
    title: 1.3,
    subtitle: 1.2,
    figure: 1.3,
};
const DEFAULT_MAX_FONT_SCALE = 1.8;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'auto' | 'center' | 'right';
    /** Gives digits equal widths, for numbers that change or line up. */
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'text',
    align = 'auto',
    isTabular = false,
    style,
    ...props
}: TextProps) {
    return (
        <NativeText
            // Unistyles applies a theme change natively, so React still holds the old theme's color.
            // It would skip an update to that same value, such as dark `text` to light `background`.
            key={color}
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
            style={[styles.text(variant, color, align), isTabular && styles.tabular, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName, textAlign: TextProps['align']) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
        textAlign,
        flexShrink: 1,
    }),
    tabular: { fontVariant: ['tabular-nums'] },
}));
