import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';

import type { DevPlatform } from '../dev-platform';
import { useAutomaticSkater } from '../skater/use-automatic-skater';
import { useAutomaticToeLift } from '../skater/use-automatic-toe-lift';
import { ControlPanel } from './control-panel';

/** The component that `registerApp` renders above the screens. */
export function createDevOverlay(devPlatform: DevPlatform) {
    return function DevOverlay() {
        const [isOpen, setIsOpen] = useState(false);
        useAutomaticSkater(devPlatform);
        useAutomaticToeLift(devPlatform);

        return (
            <>
                <Pressable
                    aria-label="Developer controls"
                    testID="developer-controls"
                    onPress={() => setIsOpen(true)}
                    style={styles.handle}
                >
                    <View style={styles.grip} />
                </Pressable>
                {isOpen && (
                    <ControlPanel devPlatform={devPlatform} onClose={() => setIsOpen(false)} />
                )}
            </>
        );
    };
}

const styles = StyleSheet.create((theme) => ({
    // Stays within the screen's gutter, where it covers no control.
    handle: {
        position: 'absolute',
        top: '42%',
        right: 0,
        width: theme.gutter,
        height: theme.controlSize.large,
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
    grip: {
        width: theme.space(1),
        height: theme.space(10),
        borderTopLeftRadius: theme.radius.full,
        borderBottomLeftRadius: theme.radius.full,
        backgroundColor: theme.colors.border,
    },
}));
