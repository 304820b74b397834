import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BackButton } from '../buttons/back-button';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface ScreenFrameProps {
    /** A tab has no back button, and the tab bar keeps it clear of the home indicator. */
    isTab?: boolean;
    /** Replaces the back button. */
    leading?: ReactNode;
    actions?: ReactNode;
    /** Stays below the content while the content scrolls. */
    footer?: ReactNode;
    children: ReactNode;
}

/** The header buttons and the footer, around content that brings its own scroll view. */
export function ScreenFrame({
    isTab = false,
    leading = isTab ? null : <BackButton />,
    actions,
    footer,
    children,
}: ScreenFrameProps) {
    return (
        <View style={styles.frame(isTab)}>
            <HStack gap={2} style={styles.header}>
                <HStack isFlexible gap={4}>
                    {leading}
                </HStack>
                {actions}
            </HStack>
            {children}
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </View>
    );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
    return (
        <VStack gap={2} style={styles.footer}>
            {children}
        </VStack>
    );
}

export function ScreenTitle({ children }: { children: string }) {
    return (
        <Text role="heading" variant="title">
            {children}
        </Text>
    );
}

/** The padded column inside a screen's scroll view. */
export function ScreenContent({ title, children }: { title?: string; children: ReactNode }) {
    return (
        <VStack gap={3} style={styles.content}>
            {title !== undefined && <ScreenTitle>{title}</ScreenTitle>}
            {children}
        </VStack>
    );
}

export function Screen({ title, children, ...frameProps }: ScreenFrameProps & { title?: string }) {
    return (
        <ScreenFrame {...frameProps}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroller}>
                <ScreenContent title={title}>{children}</ScreenContent>
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    frame: (isTab: boolean) => ({
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingBottom: isTab ? 0 : runtime.insets.bottom,
        backgroundColor: theme.colors.background,
    }),
    header: {
        height: theme.space(15),
        paddingHorizontal: theme.gutter,
    },
    scroller: { flexGrow: 1 },
    content: { flexGrow: 1, paddingHorizontal: theme.gutter, paddingBottom: theme.space(6) },
    footer: {
        paddingHorizontal: theme.gutter,
        paddingTop: theme.space(2),
        paddingBottom: theme.space(3),
    },
}));
