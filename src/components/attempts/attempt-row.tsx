import { useTranslation } from 'react-i18next';

import { formatDayAndTime, joinDetails } from '@/helpers/format';
import { openAttempt } from '@/helpers/navigation';
import type { Attempt } from '@/hooks/data-types';
import { useTodayKey } from '@/hooks/use-today-key';

import { ListRow } from '../layout/list-row';
import { RowScore } from '../technique/row-score';
import { TechniqueRow } from '../technique/technique-row';

/** The live line: the first tip, or what to do about an unrecognized movement. */
export function useFeedbackLine(attempt: Attempt): string {
    const { t } = useTranslation('common');
    return attempt.techniqueId === null ? t('attempt.unrecognizedHint') : attempt.feedback[0];
}

function AttemptScore({ attempt }: { attempt: Attempt }) {
    const { t } = useTranslation('common');
    const caption = joinDetails(
        attempt.isPersonalBest && t('attempt.best'),
        attempt.sensorCount === 1 && t('attempt.oneSensor'),
    );
    return <RowScore score={attempt.score} caption={caption || undefined} />;
}

/** An attempt among other techniques' attempts. `description` replaces its feedback line. */
export function AttemptRow({ attempt, description }: { attempt: Attempt; description?: string }) {
    const feedbackLine = useFeedbackLine(attempt);

    return (
        <TechniqueRow
            techniqueId={attempt.techniqueId}
            tileSize={44}
            description={description ?? feedbackLine}
            trailing={<AttemptScore attempt={attempt} />}
            onPress={() => openAttempt(attempt.id)}
        />
    );
}

/** An attempt among attempts of the same technique, where its time tells it apart. */
export function DatedAttemptRow({ attempt, onPress }: { attempt: Attempt; onPress: () => void }) {
    return (
        <ListRow
            title={formatDayAndTime(attempt.startedAtMs, useTodayKey())}
            description={useFeedbackLine(attempt)}
            trailing={<AttemptScore attempt={attempt} />}
            onPress={onPress}
        />
    );
}
