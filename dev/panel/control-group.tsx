import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

import type { DevPlatform } from '../dev-platform';

export interface ControlsProps {
    devPlatform: DevPlatform;
    onClose: () => void;
}

interface Control {
    label: string;
    /** Defaults to `label`. */
    accessibleLabel?: string;
    /** Marks the condition that is in effect. */
    isActive?: boolean;
    run: () => unknown;
}

interface ControlGroupProps {
    title: string;
    controls: Control[];
    /** Called after each control, so that its effect on the screen is visible. */
    onClose: () => void;
}

export function ControlGroup({ title, controls, onClose }: ControlGroupProps) {
    return (
        <VStack gap={2}>
            <Text variant="detailLabel" color="muted">
                {title}
            </Text>
            <HStack gap={2} style={styles.controls}>
                {controls.map(({ label, accessibleLabel = label, isActive, run }) => (
                    <Button
                        key={label}
                        label={label}
                        aria-label={accessibleLabel}
                        size="small"
                        tone={isActive ? 'accent' : 'secondary'}
                        onPress={() => {
                            run();
                            onClose();
                        }}
                    />
                ))}
            </HStack>
        </VStack>
    );
}

const styles = StyleSheet.create({
    controls: { flexWrap: 'wrap' },
});
