import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '../primitives/pressable';
import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import type { ChoiceProps } from './choice';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
    /** The track's fill: `raised` where the control lies on a card. */
    surface?: 'card' | 'raised';
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
    surface = 'card',
}: SegmentedControlProps<Value>) {
    return (
        <HStack role="radiogroup" aria-label={label} style={styles.track(surface)}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selectedSegment]}
                    >
                        <Text variant="detailLabel" color={isSelected ? 'background' : 'text'}>
                            {option.label}
                        </Text>
                    </Pressable>
                );
            })}
        </HStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (surface: 'card' | 'raised') => ({
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[surface],
    }),
    segment: {
        flex: 1,
        minHeight: theme.controlSize.small,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.full,
    },
    selectedSegment: { backgroundColor: theme.colors.text },
}));
