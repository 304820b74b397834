import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SUBSCORE_NAMES, type SubscoreName } from '@/catalog/terms';

import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { ScoreBar } from './score-bar';

/** The lowest subscore is marked only below this, so that an excellent attempt shows no warning. */
const STRONG_SUBSCORE = 80;

interface SubscoreBarsProps {
    subscores: Record<SubscoreName, number | null>;
    /** Returns the measurement to show beside a subscore's name. */
    describeSubscore?: (name: SubscoreName) => string;
}

export function SubscoreBars({ subscores, describeSubscore }: SubscoreBarsProps) {
    const { t } = useTranslation('common');
    const lowest = Math.min(...SUBSCORE_NAMES.map((name) => subscores[name] ?? Infinity));

    const bars = SUBSCORE_NAMES.map((name) => {
        const score = subscores[name];
        const isWeakest = score === lowest && score < STRONG_SUBSCORE;
        return (
            <VStack
                key={name}
                accessible
                gap={2}
                style={styles.bar(describeSubscore !== undefined)}
            >
                <HStack justify="space-between" align="flex-start" gap={3}>
                    <Text variant="detailLabel">
                        {t(`subscore.${name}`)}
                        {describeSubscore && (
                            <Text variant="detail" color="muted">
                                {` ${describeSubscore(name)}`}
                            </Text>
                        )}
                    </Text>
                    <VStack>
                        <Text variant="detailLabel" isTabular>
                            {score ?? t('notAvailable')}
                        </Text>
                    </VStack>
                </HStack>
                <ScoreBar score={score} color={isWeakest ? 'warning' : 'accentText'} />
            </VStack>
        );
    });

    return (
        <HStack align="flex-end" style={styles.bars}>
            {bars}
        </HStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    bars: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: theme.space(4) },
    // Without measurements, two bars fit side by side.
    bar: (hasMeasurement: boolean) => ({ width: hasMeasurement ? '100%' : '46%' }),
}));
