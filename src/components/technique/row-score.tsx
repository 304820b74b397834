import { NO_VALUE } from '@/helpers/format';

import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

/** The score at the end of a list row. */
export function RowScore({ score, caption }: { score: number | null; caption?: string }) {
    return (
        <VStack align="flex-end">
            <Text variant="heading" color={score === null ? 'muted' : 'text'} isTabular>
                {score ?? NO_VALUE}
            </Text>
            {caption !== undefined && (
                <Text variant="caption" color="muted">
                    {caption}
                </Text>
            )}
        </VStack>
    );
}
