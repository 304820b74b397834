import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { AXIS_WIDTH_PT } from './grid-line';

/** Sideways travel that starts a scrub; a vertical drag of this length scrolls the screen. */
const DRAG_THRESHOLD_PT = 8;

interface ScrubAreaProps {
    label: string;
    height: number;
    /** Receives the finger's position as a fraction of the plot's width, and null when it lifts. */
    onScrub: (fraction: number | null) => void;
    children: (plotWidth: number) => ReactNode;
}

/** A chart's full-width canvas, which reports where a finger rests or drags on it. */
export function ScrubArea({ label, height, onScrub, children }: ScrubAreaProps) {
    const [width, setWidth] = useState(0);
    const plotWidth = width - AXIS_WIDTH_PT;

    function reportPosition({ x }: { x: number }) {
        onScrub(Math.min(Math.max(x / plotWidth, 0), 1));
    }

    const pan = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onBegin(reportPosition)
        .onUpdate(reportPosition)
        .onFinalize(() => onScrub(null));

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <View
                accessible
                role="img"
                aria-label={label}
                style={{ height }}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                {width > 0 && (
                    <Svg width={width} height={height}>
                        {children(plotWidth)}
                    </Svg>
                )}
            </View>
        </GestureDetector>
    );
}
