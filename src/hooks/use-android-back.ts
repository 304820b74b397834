import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of the navigator's back action. Pass null to leave that action alone. */
export function useAndroidBack(onBack: (() => void) | null): void {
    const isEnabled = Platform.OS === 'android' && onBack !== null;
    // The newest listener wins, so subscribing again for a new `onBack` would overtake an open sheet.
    const handleBack = useEffectEvent(() => onBack?.());

    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
}
