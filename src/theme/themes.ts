const GRID_PT = 4;
const INK = '#0a0a0a';
const ACCENT = '#67e8f9';

const darkColors = {
    background: INK,
    card: '#171717',
    raised: '#262626',
    tabBar: '#111111',
    border: '#404040',
    text: '#ffffff',
    muted: '#a3a3a3',
    accent: ACCENT,
    onAccent: INK,
    /** Controls and ring tracks that lie on an accent fill. */
    onAccentSubtle: '#0a0a0a1f',
    accentText: ACCENT,
    accentSubtle: '#13292c',
    /** Accent text on a fill of the text color. */
    accentOnInverse: '#0e7490',
    /** Selected text stays readable on it in both themes. */
    selection: '#0891b2',
    secondSeries: '#c4b5fd',
    warning: '#fbbf24',
    warningSubtle: '#2b220d',
    danger: '#f87171',
};

const lightColors: typeof darkColors = {
    ...darkColors,
    background: '#ffffff',
    card: '#f5f5f5',
    raised: '#e5e5e5',
    tabBar: '#fafafa',
    border: '#c4c4c4',
    text: INK,
    muted: '#525252',
    accentText: '#0e7490',
    accentSubtle: '#e0fafe',
    accentOnInverse: ACCENT,
    secondSeries: '#6d28d9',
    warning: '#b45309',
    warningSubtle: '#fff8e6',
    // Red 600 falls just short of WCAG AA on a card.
    danger: '#c81e1e',
};

/** Each weight is its own font family, because Android cannot select a weight of a loaded font. */
const fontFamilies = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold',
};

function createTextStyle(
    fontSize: number,
    lineHeight: number,
    weight: keyof typeof fontFamilies,
    letterSpacing = 0,
) {
    return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing };
}

const shared = {
    space: (units: number) => units * GRID_PT,
    gutter: 16,
    radius: { tile: 16, field: 20, banner: 24, card: 32, full: 999 },
    controlSize: { small: 44, medium: 56, large: 64 },
    fontFamilies,
    typography: {
        display: createTextStyle(128, 132, 'extrabold', -5),
        title: createTextStyle(34, 41, 'extrabold', -1),
        subtitle: createTextStyle(28, 34, 'extrabold', -0.8),
        figure: createTextStyle(22, 28, 'bold', -0.4),
        heading: createTextStyle(20, 26, 'bold', -0.3),
        lead: createTextStyle(18, 26, 'regular'),
        label: createTextStyle(16, 22, 'semibold'),
        body: createTextStyle(16, 23, 'regular'),
        detailLabel: createTextStyle(14, 20, 'semibold'),
        detail: createTextStyle(14, 20, 'regular'),
        captionLabel: createTextStyle(12, 16, 'semibold'),
        caption: createTextStyle(12, 16, 'medium'),
        smallLabel: createTextStyle(10, 14, 'semibold', -0.2),
    },
};

export const themes = {
    dark: { ...shared, isDark: true, colors: darkColors },
    light: { ...shared, isDark: false, colors: lightColors },
};

export type ColorName = keyof typeof darkColors;
export type TextVariant = keyof typeof shared.typography;
