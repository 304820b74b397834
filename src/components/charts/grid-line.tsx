import { Line, Text as SvgText } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** The strip at a chart's right edge that holds the values of its grid lines. */
export const AXIS_WIDTH_PT = 36;

export function GridLine({ y, plotWidth, label }: { y: number; plotWidth: number; label: string }) {
    const { colors, typography } = useUnistyles().theme;
    const { fontFamily, fontSize } = typography.caption;

    return (
        <>
            <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.raised} />
            <SvgText
                x={plotWidth + AXIS_WIDTH_PT}
                y={y + fontSize / 3}
                textAnchor="end"
                fill={colors.muted}
                fontFamily={fontFamily}
                fontSize={fontSize - 1}
            >
                {label}
            </SvgText>
        </>
    );
}
