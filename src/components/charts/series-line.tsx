import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** The second series is dashed as well as colored, so that color is not the only cue. */
export function SeriesLine({ path, isSecond = false }: { path: string; isSecond?: boolean }) {
    const { colors } = useUnistyles().theme;

    return (
        <Path
            d={path}
            fill="none"
            stroke={isSecond ? colors.secondSeries : colors.accentText}
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isSecond ? [4, 5] : undefined}
        />
    );
}
