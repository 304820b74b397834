import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { TechniqueId } from '@/catalog/terms';

import { TracingIcon } from '../art/tracing-icon';
import { Icon } from '../primitives/icon';

interface TechniqueTileProps {
    /** Null stands for an unrecognized movement. */
    techniqueId: TechniqueId | null;
    size?: number;
}

export function TechniqueTile({ techniqueId, size = 48 }: TechniqueTileProps) {
    const { colors } = useUnistyles().theme;

    return (
        <View style={styles.tile(size)}>
            {techniqueId === null ? (
                <Icon icon={CircleQuestionMark} size={size * 0.46} color="muted" />
            ) : (
                <TracingIcon
                    techniqueId={techniqueId}
                    size={size * 0.68}
                    color={colors.accentText}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tile: (size: number) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.raised,
    }),
}));
