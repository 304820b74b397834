import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

import { Icon } from '../primitives/icon';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

const BANNER_TONES = {
    accent: { fill: 'accentSubtle', icon: 'accentText' },
    warning: { fill: 'warningSubtle', icon: 'warning' },
    neutral: { fill: 'card', icon: 'muted' },
} as const;

interface BannerProps {
    icon: LucideIcon;
    title: string;
    description?: string;
    tone?: keyof typeof BANNER_TONES;
    action?: ReactNode;
}

/** A notice that stays on screen while its cause lasts. */
export function Banner({ icon, title, description, tone = 'neutral', action }: BannerProps) {
    return (
        <HStack aria-live="polite" gap={3} style={styles.banner(BANNER_TONES[tone].fill)}>
            <Icon icon={icon} size={22} color={BANNER_TONES[tone].icon} />
            <VStack isFlexible gap={0.5}>
                <Text variant="label">{title}</Text>
                {description !== undefined && (
                    <Text variant="detail" color="muted">
                        {description}
                    </Text>
                )}
            </VStack>
            {action}
        </HStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: (fill: ColorName) => ({
        paddingHorizontal: theme.space(4.5),
        paddingVertical: theme.space(3.5),
        borderRadius: theme.radius.banner,
        backgroundColor: theme.colors[fill],
    }),
}));
