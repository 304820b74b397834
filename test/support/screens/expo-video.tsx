// Stand-in for the `expo-video` module in jest.
import { EventEmitter } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

class FakePlayer extends EventEmitter {
    status = 'readyToPlay';
    playing = false;
    playbackRate = 1;

    play() {
        this.playing = true;
    }

    pause() {
        this.playing = false;
    }
}

export function useVideoPlayer(_source, configurePlayer) {
    const [player] = useState(() => {
        const createdPlayer = new FakePlayer();
        configurePlayer(createdPlayer);
        return createdPlayer;
    });
    return player;
}

/** Keeps its props, `player` included, where a test can read them. */
export function VideoView(props) {
    return <View testID="video-view" {...props} />;
}
