import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useFeedbackLine } from '@/components/attempts/attempt-row';
import { Badge } from '@/components/layout/badge';
import { Pressable } from '@/components/primitives/pressable';
import { HStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useTechniqueName } from '@/components/technique/technique-row';
import { joinDetails } from '@/helpers/format';
import { openAttempt } from '@/helpers/navigation';
import type { Attempt } from '@/hooks/data-types';
import { useUnits } from '@/hooks/use-units';
import { listStatistics } from '@/scoring/describe-measurements';

const FADE_DURATION_MS = 150;

/** The last detection, large enough to read from two metres. */
export function LatestAttempt({ attempt }: { attempt: Attempt }) {
    const { t } = useTranslation('common');
    const { techniqueId, measurements, score } = attempt;
    const name = useTechniqueName(techniqueId);
    const feedbackLine = useFeedbackLine(attempt);
    const units = useUnits();
    const headline = techniqueId && listStatistics(techniqueId, measurements, units).at(0);

    return (
        <Pressable
            testID="latest-attempt"
            aria-live="polite"
            onPress={() => openAttempt(attempt.id)}
            style={styles.attempt}
        >
            <HStack gap={2} justify="center">
                {attempt.isPersonalBest && <Badge icon={Trophy} label={t('personalBest')} />}
                {attempt.sensorCount === 1 && (
                    <Badge tone="neutral" label={t('attempt.oneSensor')} />
                )}
            </HStack>
            {/* The fade tells two attempts with the same score apart. */}
            <Animated.View key={attempt.id} entering={FadeIn.duration(FADE_DURATION_MS)}>
                <Text variant="display" color={score === null ? 'muted' : 'text'} align="center">
                    {score ?? '?'}
                </Text>
            </Animated.View>
            <Text variant="heading" align="center">
                {joinDetails(name, headline?.phrase)}
            </Text>
            <Text variant="lead" color="muted" align="center">
                {feedbackLine}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    attempt: { gap: theme.space(1), paddingBottom: theme.space(4) },
}));
