const OPPOSITE_WORDS: Record<string, string> = {
    left: 'right',
    right: 'left',
    Left: 'Right',
    Right: 'Left',
    clockwise: 'counter-clockwise',
    'counter-clockwise': 'clockwise',
    Clockwise: 'Counter-clockwise',
    'Counter-clockwise': 'Clockwise',
};

const SIDE_WORD_PATTERN = /\b([Ll]eft|[Rr]ight|[Cc]ounter-clockwise|[Cc]lockwise)\b/g;

/** Rewrites text written for a counter-clockwise skater so that it describes a clockwise one. */
export function mirrorSides(text: string): string {
    return text.replace(SIDE_WORD_PATTERN, (word) => OPPOSITE_WORDS[word]);
}
