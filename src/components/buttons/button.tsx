import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';
import { Pressable, type PressableProps } from '../primitives/pressable';
import { Text } from '../primitives/text';
import { TONES, type Tone } from './tones';

const TEXT_VARIANTS = { small: 'detailLabel', medium: 'label', large: 'heading' } as const;

type ButtonSize = keyof typeof TEXT_VARIANTS;

interface ButtonProps extends Omit<PressableProps, 'children'> {
    label: string;
    icon?: LucideIcon;
    tone?: Tone;
    size?: ButtonSize;
    isBusy?: boolean;
    /** Shares the width of its row with the other flexible buttons. */
    isFlexible?: boolean;
}

export function Button({
    label,
    icon,
    tone = 'primary',
    size = 'medium',
    isBusy = false,
    isFlexible = false,
    onPress,
    ...props
}: ButtonProps) {
    const { theme } = useUnistyles();
    const color = TONES[tone].content;

    return (
        <Pressable
            aria-label={label}
            aria-busy={isBusy}
            onPress={isBusy ? undefined : onPress}
            style={[styles.button(tone, size), isFlexible && styles.flexible]}
            {...props}
        >
            {isBusy && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
            {!isBusy && icon && <Icon icon={icon} color={color} />}
            <Text variant={TEXT_VARIANTS[size]} color={color} align="center">
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: (tone: Tone, size: ButtonSize) => ({
        minHeight: theme.controlSize[size],
        paddingHorizontal: theme.space(size === 'small' ? 4 : 5),
        paddingVertical: theme.space(1),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[TONES[tone].fill],
    }),
    // Its row sets the width. Full padding would break a label inside a word at large font sizes.
    flexible: { flex: 1, paddingHorizontal: theme.space(2) },
}));
