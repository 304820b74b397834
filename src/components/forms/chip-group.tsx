import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import { HStack } from '../primitives/stack';
import type { ChoiceProps } from './choice';

/** A row of choices that scrolls sideways, through the screen's gutters. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            <HStack role="radiogroup" aria-label={label} gap={2} style={styles.chips}>
                {options.map((option) => (
                    <Button
                        key={option.label}
                        role="radio"
                        aria-checked={option.value === value}
                        label={option.label}
                        size="small"
                        tone={option.value === value ? 'primary' : 'quiet'}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </HStack>
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    scroller: { marginHorizontal: -theme.gutter, flexGrow: 0 },
    chips: { paddingHorizontal: theme.gutter },
}));
