import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';
import { CheckMark } from '@/components/forms/check-mark';
import { VStack } from '@/components/primitives/stack';
import { Sheet } from '@/components/sheets/sheet';
import { TechniqueRow } from '@/components/technique/technique-row';
import type { AttemptDetail } from '@/hooks/data-types';
import { usePersonalExamples, useRelabelAttempt } from '@/hooks/use-attempts';
import { rankTechniques } from '@/motion/classifier/rank-techniques';

export function RelabelSheet({
    attempt,
    onClose,
}: {
    attempt: AttemptDetail;
    onClose: () => void;
}) {
    const { t } = useTranslation('screens', { keyPrefix: 'analysis.relabel' });
    const examples = usePersonalExamples();
    const relabelAttempt = useRelabelAttempt();

    function selectTechnique(techniqueId: TechniqueId) {
        if (techniqueId === attempt.techniqueId) {
            onClose();
        } else {
            relabelAttempt.mutate({ id: attempt.id, techniqueId }, { onSuccess: onClose });
        }
    }

    // The examples change the order, and rows must not move under the skater's finger.
    if (examples.isPending) {
        return null;
    }
    return (
        <Sheet title={t('title')} description={t('description')} onClose={onClose}>
            <VStack role="radiogroup" aria-label={t('title')}>
                {rankTechniques(attempt.features, examples.data ?? []).map(({ techniqueId }) => (
                    <TechniqueRow
                        key={techniqueId}
                        role="radio"
                        aria-label={getTechnique(techniqueId).name}
                        aria-checked={techniqueId === attempt.techniqueId}
                        techniqueId={techniqueId}
                        tileSize={44}
                        trailing={<CheckMark isChecked={techniqueId === attempt.techniqueId} />}
                        onPress={() => selectTechnique(techniqueId)}
                    />
                ))}
            </VStack>
        </Sheet>
    );
}
