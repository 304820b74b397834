import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useAndroidBack } from '@/hooks/use-android-back';

import { IconButton } from '../buttons/icon-button';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface SheetProps {
    title: string;
    description?: string;
    /** Must unmount the sheet. */
    onClose: () => void;
    /** Ignores a swipe down and a tap on the backdrop, so that typed text is not lost by accident. */
    isPersistent?: boolean;
    children: ReactNode;
}

/** Slides in when it is mounted and out when it is unmounted. */
export function Sheet({ title, description, onClose, isPersistent = false, children }: SheetProps) {
    const { t } = useTranslation('common');
    const { theme, rt: runtime } = useUnistyles();
    const modalRef = useRef<BottomSheetModal>(null);

    useEffect(() => {
        // A sheet avoids the keyboard only for its own inputs, so it would open behind this one.
        Keyboard.dismiss();
        modalRef.current?.present();
    }, []);
    useAndroidBack(onClose);

    /** During the slide-out the library still shows the last content, with its callbacks. */
    function isUnmounted() {
        return modalRef.current === null;
    }

    function handleDismiss() {
        // The slide-out after an unmount also ends here, when `onClose` could close a newer sheet.
        if (!isUnmounted()) {
            onClose();
        }
    }

    function renderBackdrop(props: BottomSheetBackdropProps) {
        return (
            <BottomSheetBackdrop
                {...props}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                opacity={0.6}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                pressBehavior={isPersistent ? 'none' : 'close'}
            />
        );
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            // An accessible container would hide its controls from VoiceOver.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            stackBehavior="push"
            keyboardBlurBehavior="restore"
            topInset={runtime.insets.top + theme.space(6)}
            enablePanDownToClose={!isPersistent}
            onDismiss={handleDismiss}
            backdropComponent={renderBackdrop}
            backgroundComponent={null}
            handleComponent={null}
            style={{
                overflow: 'hidden',
                borderTopLeftRadius: theme.radius.card,
                borderTopRightRadius: theme.radius.card,
                backgroundColor: theme.colors.card,
            }}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <VStack
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    gap={4}
                    // Absorbs the second tap of a double tap, which would repeat the action.
                    onStartShouldSetResponderCapture={isUnmounted}
                    style={styles.content}
                >
                    <VStack gap={1}>
                        <HStack justify="space-between" gap={3}>
                            <Text role="heading" variant="figure">
                                {title}
                            </Text>
                            <IconButton
                                icon={X}
                                label={t('close')}
                                tone="secondary"
                                onPress={onClose}
                            />
                        </HStack>
                        {description !== undefined && <Text color="muted">{description}</Text>}
                    </VStack>
                    {children}
                </VStack>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    content: {
        paddingTop: theme.space(5),
        paddingHorizontal: theme.space(5),
        paddingBottom: runtime.insets.bottom + theme.space(5),
    },
}));
