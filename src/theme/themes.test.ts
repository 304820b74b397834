import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
        const channel = parseInt(pair, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
    const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'muted', 'accentText', 'secondSeries', 'warning', 'danger'];
const PAIRS = [
    ...TEXT_COLORS.flatMap((name) => [
        [name, 'background'],
        [name, 'card'],
    ]),
    ['onAccent', 'accent'],
    ['accentText', 'accentSubtle'],
    ['accentOnInverse', 'text'],
    ['muted', 'warningSubtle'],
    ['muted', 'raised'],
];

describe.each(['dark', 'light'])('in the %s theme', (themeName) => {
    const { colors } = themes[themeName];

    test.each(PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
        expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
        );
    });
});
