import Svg, { Path } from 'react-native-svg';

import { MARK_GRID_SIZE, MARK_PATH } from './mark-path';

interface EdgewiseMarkProps {
    size: number;
    color: string;
}

export function EdgewiseMark({ size, color }: EdgewiseMarkProps) {
    return (
        <Svg
            width={size}
            height={size}
            viewBox={`0 0 ${MARK_GRID_SIZE} ${MARK_GRID_SIZE}`}
            aria-hidden
        >
            <Path d={MARK_PATH} fill={color} />
        </Svg>
    );
}
