import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

import { Icon } from '../primitives/icon';
import { Pressable, type PressableProps } from '../primitives/pressable';
import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
    title: string;
    titleColor?: ColorName;
    description?: ReactNode;
    leading?: ReactNode;
    /** A pressable row shows a chevron unless this is given; null shows nothing. */
    trailing?: ReactNode;
}

export function ListRow({
    title,
    titleColor,
    description,
    leading,
    trailing,
    ...pressableProps
}: ListRowProps) {
    const isPressable = pressableProps.onPress !== undefined;
    const content = (
        <>
            {leading}
            <VStack isFlexible gap={0.5}>
                <Text variant="label" color={titleColor}>
                    {title}
                </Text>
                {typeof description === 'string' ? (
                    <Text variant="detail" color="muted">
                        {description}
                    </Text>
                ) : (
                    description
                )}
            </VStack>
            {trailing === undefined && isPressable ? <Chevron /> : trailing}
        </>
    );

    if (!isPressable) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Pressable style={styles.row} {...pressableProps}>
            {content}
        </Pressable>
    );
}

export function Chevron() {
    return <Icon icon={ChevronRight} color="muted" />;
}

const styles = StyleSheet.create((theme) => ({
    row: {
        minHeight: theme.controlSize.medium,
        paddingVertical: theme.space(2.5),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3.5),
    },
}));
