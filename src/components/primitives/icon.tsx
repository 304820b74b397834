import type { LucideIcon } from 'lucide-react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps) {
    const { theme } = useUnistyles();
    const stroke = theme.colors[color];

    return (
        <Glyph
            aria-hidden
            size={size}
            color={stroke}
            fill={isFilled ? stroke : 'none'}
            style={{ flexShrink: 0 }}
        />
    );
}
