import { useEventListener } from 'expo';
import { VideoView, type VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getDemonstration } from '@/catalog/assets';
import type { Technique } from '@/catalog/techniques';
import { getVideoPhases } from '@/catalog/video-phases';
import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Banner } from '@/components/layout/banner';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { mirrorSides } from '@/helpers/mirror-sides';

import { useDemonstrationPlayer } from '../use-demonstration-player';

const FILL_PARENT = { width: '100%', height: '100%' } as const;

interface DemonstrationProps {
    technique: Technique;
    isMirrored: boolean;
}

function PhaseCaption({
    technique,
    isMirrored,
    player,
}: DemonstrationProps & { player: VideoPlayer }) {
    const phases = getVideoPhases(technique.id);
    const [{ caption }, setPhase] = useState(phases[0]);

    useEventListener(player, 'timeUpdate', ({ currentTime }) => {
        setPhase(phases.findLast(({ startMs }) => startMs <= currentTime * 1000) ?? phases[0]);
    });

    return (
        <Text variant="detailLabel" numberOfLines={2}>
            {isMirrored ? mirrorSides(caption) : caption}
        </Text>
    );
}

export function Demonstration({ technique, isMirrored }: DemonstrationProps) {
    const { t } = useTranslation('screens', { keyPrefix: 'detail.video' });
    const { video, poster } = getDemonstration(technique.id);
    const { player, hasFailed, isPlaying, isSlow, togglePlaying, toggleSlow } =
        useDemonstrationPlayer(video);
    const [hasFirstFrame, setHasFirstFrame] = useState(false);

    if (hasFailed) {
        return <Banner icon={VideoOff} title={t('failed')} description={t('failedHint')} />;
    }
    return (
        <View style={styles.card}>
            <View
                testID="demonstration"
                accessible
                role="img"
                aria-label={t('label', { name: technique.name })}
                style={[styles.picture, isMirrored && styles.mirrored]}
            >
                <VideoView
                    player={player}
                    nativeControls={false}
                    playsInline
                    contentFit="cover"
                    allowsVideoFrameAnalysis={false}
                    // Android applies neither a transform nor a clip to the default surface view.
                    surfaceType="textureView"
                    onFirstFrameRender={() => setHasFirstFrame(true)}
                    style={FILL_PARENT}
                />
                {!hasFirstFrame && (
                    <View testID="poster" style={styles.poster}>
                        <Image alt="" source={poster} style={FILL_PARENT} />
                    </View>
                )}
            </View>
            <HStack gap={2} style={styles.controls}>
                <VStack isFlexible>
                    <PhaseCaption technique={technique} isMirrored={isMirrored} player={player} />
                </VStack>
                <Button
                    role="switch"
                    aria-checked={isSlow}
                    aria-label={t('halfSpeed')}
                    label={t('halfSpeedShort')}
                    size="small"
                    tone={isSlow ? 'accent' : 'secondary'}
                    onPress={toggleSlow}
                />
                <IconButton
                    icon={isPlaying ? Pause : Play}
                    label={t(isPlaying ? 'pause' : 'play')}
                    tone="primary"
                    onPress={togglePlaying}
                />
            </HStack>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        overflow: 'hidden',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    picture: { aspectRatio: 4 / 3 },
    mirrored: { transform: [{ scaleX: -1 }] },
    poster: { position: 'absolute', inset: 0 },
    controls: { padding: theme.space(3), paddingLeft: theme.space(5) },
}));
