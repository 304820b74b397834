import { useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BackButton } from '../buttons/back-button';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** How far the content scrolls before its large title is out of sight. */
const TITLE_HEIGHT_PT = 36;

/** Gives `title` to the header once the scroll view that takes `scrollProps` has hidden it. */
export function useCompactTitle(title: string | undefined) {
    const [isScrolled, setIsScrolled] = useState(false);

    function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
        setIsScrolled(nativeEvent.contentOffset.y > TITLE_HEIGHT_PT);
    }

    return {
        compactTitle: isScrolled ? title : undefined,
        scrollProps: { onScroll, scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS },
    };
}

export interface ScreenFrameProps {
    /** A tab has no back button, and the tab bar keeps it clear of the home indicator. */
    isTab?: boolean;
    /** Replaces the back button. */
    leading?: ReactNode;
    compactTitle?: string;
    /** Shown in the header until the compact title replaces it. */
    greeting?: string;
    actions?: ReactNode;
    /** Stays below the content while the content scrolls. */
    footer?: ReactNode;
    children: ReactNode;
}

/** The header buttons and the footer, around content that brings its own scroll view. */
export function ScreenFrame({
    isTab = false,
    leading,
    compactTitle,
    greeting,
    actions,
    footer,
    children,
}: ScreenFrameProps) {
    return (
        <View style={styles.frame(isTab)}>
            <HStack gap={2} style={styles.header}>
                <HStack isFlexible gap={3}>
                    {leading === undefined && !isTab ? <BackButton /> : leading}
                    {compactTitle === undefined ? (
                        <Text color="muted" numberOfLines={1}>
                            {greeting}
                        </Text>
                    ) : (
                        <Text aria-hidden variant="heading" numberOfLines={1}>
                            {compactTitle}
                        </Text>
                    )}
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

interface ScreenProps extends ScreenFrameProps {
    title?: string;
}

/** `compactTitle` defaults to `title`; a screen that draws its own title passes it instead. */
export function Screen({ title, children, ...frameProps }: ScreenProps) {
    const { compactTitle, scrollProps } = useCompactTitle(frameProps.compactTitle ?? title);

    return (
        <ScreenFrame {...frameProps} compactTitle={compactTitle}>
            <ScrollView
                {...scrollProps}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.scroller}
            >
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
