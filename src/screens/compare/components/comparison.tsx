import { useTranslation } from 'react-i18next';

import { SUBSCORE_NAMES, type SubscoreName, type TechniqueId } from '@/catalog/terms';
import { ScoreBar } from '@/components/charts/score-bar';
import { ScoreRing } from '@/components/charts/score-ring';
import { Card } from '@/components/layout/card';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { QueryState } from '@/components/states/query-state';
import { formatDayAndTime, formatDifference } from '@/helpers/format';
import type { Attempt } from '@/hooks/data-types';
import { useAttempt } from '@/hooks/use-attempts';
import { useTodayKey } from '@/hooks/use-today-key';
import { useUnits } from '@/hooks/use-units';
import { describeSubscore } from '@/scoring/describe-measurements';
import type { ColorName, TextVariant } from '@/theme/themes';

import { OverlaidTraces } from './overlaid-traces';

interface AttemptPair {
    attempt: Attempt;
    reference: Attempt;
}

interface DifferenceProps extends AttemptPair {
    field: SubscoreName | 'score';
    variant: TextVariant;
}

function Difference({ attempt, reference, field, variant }: DifferenceProps) {
    const { t } = useTranslation('common');
    const [value, referenceValue] = [attempt[field], reference[field]];
    const difference = value === null || referenceValue === null ? null : value - referenceValue;

    return (
        <Text variant={variant} color={(difference ?? 0) < 0 ? 'warning' : 'text'} isTabular>
            {difference === null ? t('notAvailable') : formatDifference(difference)}
        </Text>
    );
}

function ScoreColumn({
    attempt,
    label,
    color,
}: {
    attempt: Attempt;
    label: string;
    color: ColorName;
}) {
    return (
        <VStack isFlexible align="center" gap={2}>
            <ScoreRing score={attempt.score} color={color} />
            <VStack>
                <Text variant="detailLabel" color={color} align="center">
                    {label}
                </Text>
                <Text variant="caption" color="muted" align="center">
                    {formatDayAndTime(attempt.startedAtMs, useTodayKey())}
                </Text>
            </VStack>
        </VStack>
    );
}

interface SubscoreComparisonProps extends AttemptPair {
    name: SubscoreName;
    techniqueId: TechniqueId;
}

function SubscoreComparison({ name, techniqueId, attempt, reference }: SubscoreComparisonProps) {
    const { t } = useTranslation('common');
    const units = useUnits();

    function describeValue(comparedAttempt: Attempt) {
        const value = comparedAttempt[name];
        return value === null
            ? t('notAvailable')
            : `${value} · ${describeSubscore(techniqueId, name, comparedAttempt.measurements, units)}`;
    }

    return (
        <VStack accessible gap={1.5}>
            <HStack justify="space-between">
                <Text variant="label">{t(`subscore.${name}`)}</Text>
                <Difference attempt={attempt} reference={reference} field={name} variant="label" />
            </HStack>
            <ScoreBar score={attempt[name]} color="accentText" />
            <ScoreBar score={reference[name]} color="secondSeries" />
            <HStack justify="space-between" align="flex-start" gap={3}>
                <Text variant="caption" color="accentText">
                    {describeValue(attempt)}
                </Text>
                <Text variant="caption" color="secondSeries" align="right">
                    {describeValue(reference)}
                </Text>
            </HStack>
        </VStack>
    );
}

interface ComparisonProps {
    attempt: Attempt;
    techniqueId: TechniqueId;
    referenceId: string;
    isReferenceBest: boolean;
}

export function Comparison({
    attempt,
    techniqueId,
    referenceId,
    isReferenceBest,
}: ComparisonProps) {
    const { t } = useTranslation(['screens', 'common']);
    const referenceQuery = useAttempt(referenceId);
    const attemptLabel = t('compare.thisAttempt');
    const referenceLabel = t(isReferenceBest ? 'common:personalBest' : 'compare.otherAttempt');

    function renderPair(reference: Attempt) {
        const pair = { attempt, reference };
        return (
            <>
                <Card>
                    <HStack>
                        <ScoreColumn attempt={attempt} label={attemptLabel} color="accentText" />
                        <Difference {...pair} field="score" variant="figure" />
                        <ScoreColumn
                            attempt={reference}
                            label={referenceLabel}
                            color="secondSeries"
                        />
                    </HStack>
                </Card>
                <Card gap={4}>
                    {SUBSCORE_NAMES.map((name) => (
                        <SubscoreComparison
                            key={name}
                            {...pair}
                            name={name}
                            techniqueId={techniqueId}
                        />
                    ))}
                </Card>
                <OverlaidTraces
                    {...pair}
                    attemptLabel={attemptLabel}
                    referenceLabel={referenceLabel}
                />
            </>
        );
    }

    return (
        <QueryState query={referenceQuery}>
            {(reference) => reference && renderPair(reference)}
        </QueryState>
    );
}
