import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
    // A phone without a vibration motor rejects, which changes nothing for the skater.
    Haptics.selectionAsync().catch(() => undefined);
}
