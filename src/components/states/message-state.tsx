import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { IllustrationName } from '../art/illustration';
import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { ThemedIllustration } from './themed-illustration';

interface MessageStateProps {
    illustration?: IllustrationName;
    title: string;
    description?: string;
    /** The buttons for the next step. */
    children?: ReactNode;
}

/** An empty, waiting or error state. */
export function MessageState({ illustration, title, description, children }: MessageStateProps) {
    return (
        <VStack gap={4} justify="center" style={styles.state}>
            {illustration && <ThemedIllustration name={illustration} />}
            <VStack gap={1.5}>
                <Text variant="heading" align="center">
                    {title}
                </Text>
                {description !== undefined && (
                    <Text color="muted" align="center">
                        {description}
                    </Text>
                )}
            </VStack>
            {children ? <VStack gap={2}>{children}</VStack> : null}
        </VStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    state: { flexGrow: 1, paddingVertical: theme.space(4), paddingHorizontal: theme.space(2) },
}));
