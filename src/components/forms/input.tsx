import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput, type FocusEvent, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** A bare text input in the theme's type and colors. Inside a sheet, it lifts the sheet. */
export function Input({ style, ...props }: TextInputProps) {
    const { theme } = useUnistyles();
    const sheet = useBottomSheetInternal(true);

    function handleFocus({ nativeEvent: { target } }: FocusEvent) {
        // A sheet follows the keyboard only once it knows that one of its inputs has the focus.
        sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
    }

    return (
        <TextInput
            placeholderTextColor={theme.colors.muted}
            selectionColor={theme.colors.selection}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={1.5}
            onFocus={handleFocus}
            style={[styles.input, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    input: {
        minWidth: 0,
        fontFamily: theme.fontFamilies.regular,
        fontSize: theme.typography.body.fontSize,
        color: theme.colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
