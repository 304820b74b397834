import Svg, { Path, type PathProps } from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH, SCENES } from './illustration-scenes';
import type { Shape } from './illustration-shapes';

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
    name: IllustrationName;
    width: number;
    color: string;
    secondaryColor: string;
    mutedColor: string;
}

function getPaint(variant: Shape['variant'], color: string): PathProps {
    const outline = { fill: 'none', stroke: color, strokeWidth: 2.2 };
    switch (variant) {
        case 'thin':
            return { ...outline, strokeWidth: 1.2, strokeOpacity: 0.6 };
        case 'dotted':
            return { ...outline, strokeDasharray: '0.01 6.25' };
        case 'tinted':
            return { ...outline, fill: color, fillOpacity: 0.12 };
        case 'filled':
            return { fill: color };
        default:
            return outline;
    }
}

/** Decorative line art for onboarding and for empty and error states. */
export function Illustration({
    name,
    width,
    color,
    secondaryColor,
    mutedColor,
}: IllustrationProps) {
    const toneColors = { primary: color, secondary: secondaryColor, muted: mutedColor };
    return (
        <Svg
            width={width}
            height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
            viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
            aria-hidden
        >
            {SCENES[name].map((shape, index) => (
                <Path
                    key={index}
                    d={shape.path}
                    transform={shape.transform}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    {...getPaint(shape.variant, toneColors[shape.tone])}
                />
            ))}
        </Svg>
    );
}
