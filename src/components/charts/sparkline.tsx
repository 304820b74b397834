import Svg, { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { DayRange } from '@/helpers/day-keys';
import type { TrendPoint } from '@/hooks/data-types';

import { SeriesLine } from './series-line';
import { layOutTrend } from './trend-geometry';

const AREA = { width: 60, height: 30, padding: 3 };

export function Sparkline({ points, range }: { points: TrendPoint[]; range: DayRange }) {
    const { colors } = useUnistyles().theme;

    if (points.length === 0) {
        return null;
    }
    const { path, markers } = layOutTrend(points, range, AREA);
    const lastMarker = markers[markers.length - 1];

    return (
        <Svg aria-hidden width={AREA.width} height={AREA.height}>
            <SeriesLine path={path} />
            <Circle cx={lastMarker.x} cy={lastMarker.y} r={2.5} fill={colors.accentText} />
        </Svg>
    );
}
