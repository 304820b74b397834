import { useTranslation } from 'react-i18next';

import type { Technique } from '@/catalog/techniques';
import { RowScore } from '@/components/technique/row-score';
import { TechniqueBrowser } from '@/components/technique/technique-browser';
import { TechniqueFacts } from '@/components/technique/technique-facts';
import { TechniqueRow } from '@/components/technique/technique-row';
import { openTechnique } from '@/helpers/navigation';
import { useTechniqueScores } from '@/hooks/use-progress';

export function TechniquesScreen() {
    const { t } = useTranslation(['screens', 'common']);
    const scores = useTechniqueScores().data;

    function renderTechnique(technique: Technique) {
        const bestScore = scores?.[technique.id]?.bestScore;
        return (
            <TechniqueRow
                techniqueId={technique.id}
                tileSize={56}
                description={<TechniqueFacts technique={technique} />}
                trailing={
                    bestScore === undefined ? undefined : (
                        <RowScore score={bestScore} caption={t('common:attempt.best')} />
                    )
                }
                onPress={() => openTechnique(technique.id)}
            />
        );
    }

    return (
        <TechniqueBrowser isTab title={t('techniques.title')} renderTechnique={renderTechnique} />
    );
}
