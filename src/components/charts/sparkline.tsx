import { interpolate } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { TrendPoint } from '@/hooks/data-types';

import { SeriesLine } from './series-line';
import { getScoreDomain } from './trend-geometry';

const WIDTH_PT = 60;
const HEIGHT_PT = 30;
const END_RADIUS_PT = 2.5;
const X_RANGE = [END_RADIUS_PT, WIDTH_PT - END_RADIUS_PT];
const Y_RANGE = [HEIGHT_PT - END_RADIUS_PT, END_RADIUS_PT];

/** More days than this would be a scribble at this size. */
const MAX_POINT_COUNT = 10;

/** The shape of the latest skated days' scores, evenly spaced and without an axis. */
export function Sparkline({ points }: { points: TrendPoint[] }) {
    const { colors } = useUnistyles().theme;

    if (points.length < 2) {
        return null;
    }
    const latestPoints = points.slice(-MAX_POINT_COUNT);
    const lastIndex = latestPoints.length - 1;
    const scoreDomain = getScoreDomain(latestPoints);
    const positions = latestPoints.map(({ averageScore }, index) => ({
        x: interpolate(index, [0, lastIndex], X_RANGE),
        y: interpolate(averageScore, scoreDomain, Y_RANGE),
    }));
    const end = positions[lastIndex];

    return (
        <Svg aria-hidden width={WIDTH_PT} height={HEIGHT_PT}>
            <SeriesLine points={positions} />
            <Circle cx={end.x} cy={end.y} r={END_RADIUS_PT} fill={colors.accentText} />
        </Svg>
    );
}
