import { StyleSheet } from 'react-native-unistyles';

import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { AXIS_WIDTH_PT } from './grid-line';

interface AxisLabelsProps {
    start: string;
    end: string;
    /** Shown between the ends: what a shaded band means, or the value under the finger. */
    middle?: string;
    isMiddleEmphasized?: boolean;
}

export function AxisLabels({ start, middle, end, isMiddleEmphasized = false }: AxisLabelsProps) {
    return (
        <HStack justify="space-between" gap={2} style={styles.labels}>
            <Text variant="caption" color="muted">
                {start}
            </Text>
            <Text
                variant={isMiddleEmphasized ? 'captionLabel' : 'caption'}
                color={isMiddleEmphasized ? 'text' : 'muted'}
                numberOfLines={1}
                isTabular
            >
                {middle}
            </Text>
            <Text variant="caption" color="muted">
                {end}
            </Text>
        </HStack>
    );
}

const styles = StyleSheet.create({
    labels: { paddingRight: AXIS_WIDTH_PT },
});
