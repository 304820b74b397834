import type { ReactNode } from 'react';

import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

interface FieldProps {
    label: string;
    hint?: string;
    error?: string;
    children: ReactNode;
}

/** The label above a control, and its error below. */
export function Field({ label, hint, error, children }: FieldProps) {
    return (
        <VStack gap={2}>
            <HStack justify="space-between" gap={3}>
                <Text variant="detailLabel">{label}</Text>
                {hint !== undefined && (
                    <Text variant="detail" color={error ? 'danger' : 'muted'} isTabular>
                        {hint}
                    </Text>
                )}
            </HStack>
            {children}
            {error !== undefined && (
                <Text role="alert" variant="detail" color="danger">
                    {error}
                </Text>
            )}
        </VStack>
    );
}
