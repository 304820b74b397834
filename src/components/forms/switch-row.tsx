import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

import { playSelectionHaptic } from '@/helpers/haptics';

import { ListRow } from '../layout/list-row';
import { Circle } from '../primitives/circle';

const THUMB_SIZE_PT = 22;
const THUMB_TRAVEL_PT = 20;
const TRACK_PADDING_PT = 4;
const SLIDE_DURATION_MS = 150;

function Toggle({ isOn }: { isOn: boolean }) {
    const { colors, radius } = useUnistyles().theme;
    const transitionDuration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;

    return (
        <Animated.View
            style={{
                width: THUMB_SIZE_PT + THUMB_TRAVEL_PT + 2 * TRACK_PADDING_PT,
                padding: TRACK_PADDING_PT,
                paddingLeft: TRACK_PADDING_PT + (isOn ? THUMB_TRAVEL_PT : 0),
                borderRadius: radius.full,
                backgroundColor: isOn ? colors.accent : colors.raised,
                transitionProperty: 'paddingLeft',
                transitionDuration,
            }}
        >
            <Circle size={THUMB_SIZE_PT} color={isOn ? 'onAccent' : 'muted'} />
        </Animated.View>
    );
}

interface SwitchRowProps {
    title: string;
    description?: string;
    leading?: ReactNode;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it easy to hit with cold hands. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
    return (
        <ListRow
            {...rowProps}
            role="switch"
            aria-label={rowProps.title}
            aria-checked={value}
            accessibilityHint={rowProps.description}
            trailing={<Toggle isOn={value} />}
            onPress={() => {
                playSelectionHaptic();
                onChange(!value);
            }}
        />
    );
}
