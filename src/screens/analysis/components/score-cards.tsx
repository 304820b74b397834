import { useTranslation } from 'react-i18next';

import type { SubscoreName, TechniqueId } from '@/catalog/terms';
import { TipRow } from '@/components/attempts/tip-row';
import { SubscoreBars } from '@/components/charts/subscore-bars';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/primitives/text';
import type { Attempt } from '@/hooks/data-types';
import { useUnits } from '@/hooks/use-units';
import { describeSubscore } from '@/scoring/describe-measurements';

interface SubscoreCardProps {
    attempt: Attempt;
    techniqueId: TechniqueId;
}

export function SubscoreCard({ attempt, techniqueId }: SubscoreCardProps) {
    const { t } = useTranslation();
    const units = useUnits();

    function describeMeasurement(name: SubscoreName) {
        return attempt[name] === null
            ? t('analysis.needsBothSensors')
            : describeSubscore(techniqueId, name, attempt.measurements, units);
    }

    return (
        <Card>
            <SubscoreBars subscores={attempt} describeSubscore={describeMeasurement} />
        </Card>
    );
}

export function TipsCard({ tips }: { tips: string[] }) {
    const { t } = useTranslation();

    return (
        <Card gap={3}>
            <Text role="heading" variant="label">
                {t('analysis.tips')}
            </Text>
            {tips.map((tip) => (
                <TipRow key={tip} tip={tip} />
            ))}
        </Card>
    );
}
