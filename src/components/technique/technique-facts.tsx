import { useTranslation } from 'react-i18next';

import type { Technique } from '@/catalog/techniques';

import { Circle } from '../primitives/circle';
import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';

const DIFFICULTY_LEVELS = [1, 2, 3, 4, 5];

/** The category, and the difficulty as dots. */
export function TechniqueFacts({ technique: { category, difficulty } }: { technique: Technique }) {
    const { t } = useTranslation('common');

    return (
        <HStack gap={2}>
            <Text variant="detail" color="muted">
                {t(`category.${category}`)}
            </Text>
            <HStack accessible role="img" aria-label={t('difficulty', { difficulty })} gap={0.75}>
                {DIFFICULTY_LEVELS.map((level) => (
                    <Circle
                        key={level}
                        size={6}
                        color={level <= difficulty ? 'accentText' : 'border'}
                    />
                ))}
            </HStack>
        </HStack>
    );
}
