import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of the navigator's back action. Pass null to leave that action alone. */
export function useAndroidBack(onBack: (() => void) | null): void {
    useEffect(() => {
        if (Platform.OS !== 'android' || onBack === null) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}
