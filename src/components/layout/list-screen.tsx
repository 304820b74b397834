import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { VStack } from '../primitives/stack';
import { ScreenFrame, ScreenTitle, useCompactTitle, type ScreenFrameProps } from './screen';

/** A virtualized list between the screen's gutters. */
export function List<Item>(props: FlashListProps<Item>) {
    const { theme } = useUnistyles();

    return (
        <FlashList
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
                paddingHorizontal: theme.gutter,
                paddingBottom: theme.space(6),
            }}
            {...props}
        />
    );
}

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'> {
    title: string;
    list: FlashListProps<Item>;
    /** Scrolls with the title, above the first row. */
    children?: ReactNode;
}

export function ListScreen<Item>({ title, list, children, ...frameProps }: ListScreenProps<Item>) {
    const { compactTitle, scrollProps } = useCompactTitle(title);

    return (
        <ScreenFrame {...frameProps} compactTitle={compactTitle}>
            <List
                {...scrollProps}
                {...list}
                ListHeaderComponent={
                    <VStack gap={3} style={styles.header}>
                        <ScreenTitle>{title}</ScreenTitle>
                        {children}
                    </VStack>
                }
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { paddingBottom: theme.space(2) },
}));
