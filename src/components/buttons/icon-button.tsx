import type { LucideIcon } from 'lucide-react-native';
import { useUnistyles } from 'react-native-unistyles';

import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';
import { Pressable, type PressableProps } from '../primitives/pressable';
import { TONES, type Tone } from './tones';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
    icon: LucideIcon;
    /** Read by screen readers. */
    label: string;
    tone?: Tone;
    size?: 'small' | 'medium' | 'large';
    isFilled?: boolean;
}

export function IconButton({
    icon,
    label,
    tone = 'quiet',
    size = 'small',
    isFilled,
    ...props
}: IconButtonProps) {
    const { theme } = useUnistyles();

    return (
        <Pressable aria-label={label} {...props}>
            <Circle size={theme.controlSize[size]} color={TONES[tone].fill}>
                <Icon icon={icon} color={TONES[tone].content} isFilled={isFilled} />
            </Circle>
        </Pressable>
    );
}
