import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

interface SectionProps {
    title: string;
    trailing?: ReactNode;
    children?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
    return (
        <VStack gap={1}>
            <HStack justify="space-between" gap={3} style={styles.header}>
                <Text role="heading" variant="heading">
                    {title}
                </Text>
                {trailing}
            </HStack>
            {children}
        </VStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { minHeight: theme.controlSize.small },
}));
