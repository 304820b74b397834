import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

import { Icon } from '../primitives/icon';
import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';

const BADGE_TONES = {
    accent: { fill: 'accentSubtle', content: 'accentText' },
    neutral: { fill: 'raised', content: 'text' },
} as const;

interface BadgeProps {
    label: string;
    icon?: LucideIcon;
    tone?: keyof typeof BADGE_TONES;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps) {
    const { fill, content } = BADGE_TONES[tone];

    return (
        <HStack gap={1.5} style={styles.badge(fill)}>
            {icon && <Icon icon={icon} size={15} color={content} />}
            <Text variant="detailLabel" color={content}>
                {label}
            </Text>
        </HStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    badge: (fill: ColorName) => ({
        paddingHorizontal: theme.space(3),
        paddingVertical: theme.space(1.5),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[fill],
    }),
}));
