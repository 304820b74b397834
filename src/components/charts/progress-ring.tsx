import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

interface ProgressRingProps {
    /** From 0 to 1; larger values fill the ring. */
    fraction: number;
    size: number;
    color?: ColorName;
    trackColor?: ColorName;
    children: ReactNode;
}

export function ProgressRing({
    fraction,
    size,
    color = 'accentText',
    trackColor = 'raised',
    children,
}: ProgressRingProps) {
    const { colors } = useUnistyles().theme;
    const strokeWidth = Math.round(size / 12);
    const center = size / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    const ring = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

    return (
        <View>
            <Svg aria-hidden width={size} height={size}>
                <Circle {...ring} stroke={colors[trackColor]} />
                {fraction > 0 && (
                    <Circle
                        {...ring}
                        stroke={colors[color]}
                        strokeLinecap="round"
                        strokeDasharray={[fraction * circumference, circumference]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            <View style={styles.center}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
