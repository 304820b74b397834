import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptRoute } from '@/components/attempts/attempt-route';
import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { useTechniqueName } from '@/components/technique/technique-row';
import { playSelectionHaptic } from '@/helpers/haptics';
import type { AttemptDetail } from '@/hooks/data-types';
import { useSetFavorite } from '@/hooks/use-attempts';

import { AttemptHeading } from './components/attempt-heading';
import { AttemptSheets, type AttemptSheetName } from './components/attempt-sheets';
import { MotionCard } from './components/motion-card';
import { SubscoreCard, TipsCard } from './components/score-cards';

function Analysis({ attempt }: { attempt: AttemptDetail }) {
    const { t } = useTranslation();
    const setFavorite = useSetFavorite();
    const [sheet, setSheet] = useState<AttemptSheetName | null>(null);
    const { id, techniqueId, favorite } = attempt;
    const name = useTechniqueName(techniqueId);

    function toggleFavorite() {
        playSelectionHaptic();
        setFavorite.mutate({ id, favorite: !favorite });
    }

    return (
        <Screen
            compactTitle={name}
            actions={
                <>
                    <IconButton
                        icon={Star}
                        label={t(favorite ? 'analysis.unfavorite' : 'analysis.favorite')}
                        tone={favorite ? 'accent' : 'quiet'}
                        isFilled={favorite}
                        onPress={toggleFavorite}
                    />
                    <IconButton
                        icon={Ellipsis}
                        label={t('analysis.more')}
                        onPress={() => setSheet('actions')}
                    />
                </>
            }
        >
            <AttemptHeading attempt={attempt} onRelabel={() => setSheet('relabel')} />
            {techniqueId === null ? (
                <>
                    <Card gap={4}>
                        <Text>{t('analysis.unrecognized.description')}</Text>
                        <Button
                            label={t('analysis.unrecognized.action')}
                            tone="accent"
                            onPress={() => setSheet('relabel')}
                        />
                    </Card>
                    <MotionCard attempt={attempt} />
                </>
            ) : (
                <>
                    <SubscoreCard attempt={attempt} techniqueId={techniqueId} />
                    <TipsCard tips={attempt.feedback} />
                    <MotionCard attempt={attempt} />
                    <Button
                        label={t('analysis.compare')}
                        icon={GitCompareArrows}
                        tone="secondary"
                        onPress={() => router.navigate(`/attempts/${id}/compare`)}
                    />
                </>
            )}
            <AttemptSheets attempt={attempt} sheet={sheet} onSheetChange={setSheet} />
        </Screen>
    );
}

export function AnalysisScreen() {
    return <AttemptRoute>{(attempt) => <Analysis attempt={attempt} />}</AttemptRoute>;
}
