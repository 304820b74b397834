import { StyleSheet } from 'react-native-unistyles';

import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { AXIS_WIDTH_PT } from './grid-line';

interface AxisLabelsProps {
    start: string;
    end: string;
    /** The value under the finger. */
    middle?: string;
}

export function AxisLabels({ start, middle, end }: AxisLabelsProps) {
    return (
        <HStack justify="space-between" gap={2} style={styles.labels}>
            <Text variant="caption" color="muted">
                {start}
            </Text>
            <Text variant="captionLabel" numberOfLines={1} isTabular>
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
