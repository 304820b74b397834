import type { ColorName } from '@/theme/themes';

/** The fill of each kind of control, and the color of what lies on it. */
export const TONES = {
    accent: { fill: 'accent', content: 'onAccent' },
    primary: { fill: 'text', content: 'background' },
    secondary: { fill: 'raised', content: 'text' },
    quiet: { fill: 'card', content: 'text' },
    danger: { fill: 'danger', content: 'background' },
    onAccent: { fill: 'onAccentSubtle', content: 'onAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
