import Svg, { Circle, G, Path } from 'react-native-svg';

import type { TechniqueId } from '@/catalog/terms';

import { TRACING_GRID_SIZE, TRACINGS } from './tracing-paths';

interface TracingIconProps {
    techniqueId: TechniqueId;
    size: number;
    color: string;
}

/** The tracing that a technique leaves on the ice. Decorative: a label always stands beside it. */
export function TracingIcon({ techniqueId, size, color }: TracingIconProps) {
    const { edge, faint, flight, picks = [], snow } = TRACINGS[techniqueId];
    return (
        <Svg
            width={size}
            height={size}
            viewBox={`0 0 ${TRACING_GRID_SIZE} ${TRACING_GRID_SIZE}`}
            aria-hidden
        >
            <G
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                {faint && <Path d={faint} strokeOpacity={0.55} />}
                <Path d={edge} />
                {flight && <Path d={flight} strokeDasharray="0.01 3.7" />}
                {snow && <Path d={snow} />}
            </G>
            {picks.map(([x, y]) => (
                <Circle key={`${x},${y}`} cx={x} cy={y} r={2.1} fill={color} />
            ))}
        </Svg>
    );
}
