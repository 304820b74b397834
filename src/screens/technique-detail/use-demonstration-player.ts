import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsAppActive } from '@/hooks/use-is-app-active';

/** Often enough for a caption to change with a phase that lasts a few tenths of a second. */
const TIME_UPDATE_INTERVAL_S = 0.1;
const SLOW_PLAYBACK_RATE = 0.5;

function configurePlayer(player: VideoPlayer): void {
    player.loop = true;
    player.muted = true;
    // A looping video would otherwise keep the screen on indefinitely.
    player.keepScreenOnWhilePlaying = false;
    player.audioMixingMode = 'mixWithOthers';
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
}

function applyPlayback(player: VideoPlayer, shouldPlay: boolean, isSlow: boolean): void {
    // On iOS, setting the rate also starts playback, so the rate is set first.
    player.playbackRate = isSlow ? SLOW_PLAYBACK_RATE : 1;
    if (shouldPlay) {
        player.play();
    } else {
        player.pause();
    }
}

/** Loops `video` while its screen is visible. With Reduce Motion it waits for Play. */
export function useDemonstrationPlayer(video: number) {
    const player = useVideoPlayer(video, configurePlayer);
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
    const [isSlow, setIsSlow] = useState(false);
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();

    useEffect(() => {
        // A native player loads from its creation, and can be ready before `useEvent` subscribes.
        if (status === 'readyToPlay' || player.status === 'readyToPlay') {
            applyPlayback(player, isPlaying && isFocused && isAppActive, isSlow);
        }
    }, [player, status, isPlaying, isFocused, isAppActive, isSlow]);

    return {
        player,
        hasFailed: status === 'error',
        isPlaying,
        isSlow,
        togglePlaying: () => setIsPlaying(!isPlaying),
        toggleSlow: () => setIsSlow(!isSlow),
    };
}
