import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ChoiceProps } from '@/components/forms/choice';
import { Card } from '@/components/layout/card';
import { Chevron, ListRow } from '@/components/layout/list-row';
import { Section } from '@/components/layout/section';
import { Icon } from '@/components/primitives/icon';
import { HStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ChoiceSheet } from '@/components/sheets/choice-sheet';

export function SettingGroup({ title, children }: { title: string; children: ReactNode }) {
    return (
        <Section title={title}>
            <Card hasRows>{children}</Card>
        </Section>
    );
}

interface SettingRowProps {
    icon: LucideIcon;
    title: string;
    value?: string;
    onPress: () => void;
}

export function SettingRow({ icon, title, value, onPress }: SettingRowProps) {
    return (
        <ListRow
            title={title}
            aria-label={value === undefined ? title : `${title}, ${value}`}
            leading={<Icon icon={icon} color="muted" />}
            trailing={
                <HStack gap={1} style={styles.value}>
                    <Text variant="detail" color="muted" align="right" numberOfLines={2}>
                        {value}
                    </Text>
                    <Chevron />
                </HStack>
            }
            onPress={onPress}
        />
    );
}

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
    icon: LucideIcon;
    description?: string;
}

export function ChoiceRow<Value>({ icon, label, ...choiceProps }: ChoiceRowProps<Value>) {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = choiceProps.options.find(({ value }) => value === choiceProps.value);

    return (
        <>
            <SettingRow
                icon={icon}
                title={label}
                value={selectedOption?.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ChoiceSheet {...choiceProps} title={label} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    value: { maxWidth: '50%' },
});
