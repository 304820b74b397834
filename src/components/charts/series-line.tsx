import { Polyline } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

interface SeriesLineProps {
    points: { x: number; y: number }[];
    isSecond?: boolean;
}

/** The second series is dashed as well as colored, so that color is not the only cue. */
export function SeriesLine({ points, isSecond = false }: SeriesLineProps) {
    const { colors } = useUnistyles().theme;

    return (
        <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={isSecond ? colors.secondSeries : colors.accentText}
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isSecond ? [4, 5] : undefined}
        />
    );
}
