import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { TextButton } from '@/components/buttons/text-button';
import { ScoreRing } from '@/components/charts/score-ring';
import { Badge } from '@/components/layout/badge';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useTechniqueName } from '@/components/technique/technique-row';
import { formatDayAndTime, joinDetails } from '@/helpers/format';
import type { Attempt } from '@/hooks/data-types';
import { useTodayKey } from '@/hooks/use-today-key';

export function AttemptHeading({
    attempt,
    onRelabel,
}: {
    attempt: Attempt;
    onRelabel: () => void;
}) {
    const { t } = useTranslation(['screens', 'common']);
    const name = useTechniqueName(attempt.techniqueId);
    const time = formatDayAndTime(attempt.startedAtMs, useTodayKey());
    // Rounding down keeps a confidence just under the threshold from reading as the threshold.
    const certainty = attempt.relabeled
        ? t('analysis.relabeled')
        : t('analysis.confidence', { percent: Math.floor(attempt.confidence * 100) });

    return (
        <VStack gap={1}>
            <HStack gap={3}>
                <VStack isFlexible gap={0.5}>
                    <Text role="heading" variant="subtitle">
                        {name}
                    </Text>
                    <Text variant="detail" color="muted">
                        {joinDetails(time, certainty)}
                    </Text>
                </VStack>
                <ScoreRing score={attempt.score} />
            </HStack>
            <HStack style={styles.badges}>
                {attempt.isPersonalBest && <Badge icon={Trophy} label={t('common:personalBest')} />}
                {attempt.sensorCount === 1 && (
                    <Badge tone="neutral" label={t('common:attempt.oneSensor')} />
                )}
                {attempt.direction && (
                    <Badge
                        tone="neutral"
                        icon={attempt.direction === 'clockwise' ? RotateCw : RotateCcw}
                        label={t(`common:direction.${attempt.direction}`)}
                    />
                )}
                <TextButton label={t('analysis.relabel.action')} onPress={onRelabel} />
            </HStack>
        </VStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    badges: { flexWrap: 'wrap', columnGap: theme.space(2) },
}));
