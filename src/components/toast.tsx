import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { i18n } from '@/locale/i18n';

import { TextButton } from './buttons/text-button';
import { HStack } from './primitives/stack';
import { Text } from './primitives/text';

const NOTICE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;

/** Keeps a toast above the tab bar and a screen's main button. */
const BOTTOM_CLEARANCE_PT = 148;

interface ToastAction {
    label: string;
    onPress: () => void;
    /** Called when the toast closes, but not when another toast replaces it. */
    onHide: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
    // On a phone, `role="alert"` alone announces nothing.
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({
        type: 'notice',
        text1: message,
        props: { action },
        onHide: action?.onHide,
        visibilityTime: action ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
    });
}

export function showSaveError(): void {
    showToast(i18n.t('common:saveFailed'));
}

function renderNotice({ text1, props, isVisible }: ToastConfigParams<{ action?: ToastAction }>) {
    const { action } = props;

    // The library only slides a hidden toast off the screen, where screen readers still find it.
    if (!isVisible) {
        return null;
    }
    return (
        <HStack role="alert" gap={4} style={styles.notice}>
            <Text variant="detailLabel" color="background" style={styles.message}>
                {text1}
            </Text>
            {action && (
                <TextButton
                    label={action.label}
                    color="accentOnInverse"
                    onPress={() => {
                        Toast.hide();
                        action.onPress();
                    }}
                />
            )}
        </HStack>
    );
}

const toastConfig = { notice: renderNotice };

export function ToastHost() {
    const { rt: runtime } = useUnistyles();

    return (
        <Toast
            config={toastConfig}
            type="notice"
            position="bottom"
            bottomOffset={runtime.insets.bottom + BOTTOM_CLEARANCE_PT}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: {
        maxWidth: '92%',
        paddingHorizontal: theme.space(4.5),
        borderRadius: theme.radius.banner,
        backgroundColor: theme.colors.text,
    },
    message: { paddingVertical: theme.space(3) },
}));
