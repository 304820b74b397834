import { useLocalSearchParams } from 'expo-router';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import { useTranslation } from 'react-i18next';

import { TECHNIQUES, type Technique } from '@/catalog/techniques';
import { Badge } from '@/components/layout/badge';
import { Card } from '@/components/layout/card';
import { NumberedList } from '@/components/layout/numbered-list';
import { Screen, ScreenTitle } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { NotFoundScreen } from '@/components/states/missing-screen';
import { TechniqueFacts } from '@/components/technique/technique-facts';
import { mirrorSides } from '@/helpers/mirror-sides';
import { useProfile } from '@/hooks/use-profile';

import { AddToTodayButton } from './components/add-to-today-button';
import { Demonstration } from './components/demonstration';
import { TechniqueResults } from './components/technique-results';

function TechniqueDetail({ technique }: { technique: Technique }) {
    const { t } = useTranslation();
    const expectedDirection = useProfile().data?.expectedDirection;
    const isMirrored = technique.sided && expectedDirection === 'clockwise';
    const adaptSides = (text: string) => (isMirrored ? mirrorSides(text) : text);

    return (
        <Screen compactTitle={technique.name} footer={<AddToTodayButton technique={technique} />}>
            <VStack gap={1}>
                <ScreenTitle>{technique.name}</ScreenTitle>
                <HStack justify="space-between" gap={3}>
                    <TechniqueFacts technique={technique} />
                    {isMirrored && (
                        <Badge icon={FlipHorizontal2} label={t('detail.video.mirrored')} />
                    )}
                </HStack>
            </VStack>
            <Demonstration technique={technique} isMirrored={isMirrored} />
            <Text color="muted">{adaptSides(technique.summary)}</Text>
            <Section title={t('detail.cues')}>
                <Card>
                    <NumberedList items={technique.cues.map(adaptSides)} />
                </Card>
            </Section>
            <TechniqueResults techniqueId={technique.id} />
        </Screen>
    );
}

export function TechniqueDetailScreen() {
    const { techniqueId } = useLocalSearchParams<{ techniqueId: string }>();
    const technique = TECHNIQUES.find(({ id }) => id === techniqueId);

    return technique ? <TechniqueDetail technique={technique} /> : <NotFoundScreen />;
}
