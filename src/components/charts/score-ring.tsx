import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NO_VALUE } from '@/helpers/format';
import type { ColorName } from '@/theme/themes';

import { Text } from '../primitives/text';
import { ProgressRing } from './progress-ring';

export function ScoreRing({ score, color }: { score: number | null; color?: ColorName }) {
    const { t } = useTranslation('common');

    return (
        <View
            accessible
            role="img"
            aria-label={score === null ? t('noScore') : t('score', { score })}
        >
            <ProgressRing size={84} fraction={(score ?? 0) / 100} color={color}>
                <Text
                    variant="subtitle"
                    color={score === null ? 'muted' : 'text'}
                    maxFontSizeMultiplier={1.1}
                >
                    {score ?? NO_VALUE}
                </Text>
            </ProgressRing>
        </View>
    );
}
