import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

/** `score` is from 0 to 100; null leaves the track empty. */
export function ScoreBar({ score, color }: { score: number | null; color: ColorName }) {
    return (
        <View style={styles.track}>
            <View style={styles.fill(score ?? 0, color)} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: {
        height: theme.space(1.5),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.raised,
    },
    fill: (score: number, color: ColorName) => ({
        width: `${score}%`,
        height: '100%',
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[color],
    }),
}));
