import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

// Each rule serves a form and a repository. An issue's message is a code that the form translates:
// 'required', 'tooLong' or 'outOfRange'.

export const MAX_NICKNAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SENSOR_NAME_LENGTH = 30;
export const MIN_TARGET_ATTEMPTS = 1;
export const MAX_TARGET_ATTEMPTS = 100;

/** Twice the longest emoji sequence. Longer input is refused before it is segmented. */
const MAX_CODE_UNITS_PER_CHARACTER = 32;

/** Keeps an error message readable when the rejected value is very long. */
const MAX_QUOTED_VALUE_LENGTH = 40;

function normalizeText(text: string): string {
    return text.replace(/\r\n?/g, '\n').trim().normalize('NFC');
}

/** Counts grapheme clusters of the text as it would be stored, so one emoji is one character. */
export function countCharacters(text: string): number {
    return countGraphemes(normalizeText(text));
}

function createTextRule(maxLength: number) {
    return z
        .string()
        .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER, 'tooLong')
        .pipe(z.string().refine((text) => countCharacters(text) <= maxLength, 'tooLong'))
        .transform(normalizeText);
}

function createOptionalTextRule(maxLength: number) {
    return createTextRule(maxLength).transform((text) => text || null);
}

/** Accepts decimal digits only: `Number` alone would also accept "1e2" and "0x10". */
function parseDigits(text: string): number {
    const digits = text.normalize('NFKC').trim();
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const nicknameRule = createOptionalTextRule(MAX_NICKNAME_LENGTH);

export const noteRule = createOptionalTextRule(MAX_NOTE_LENGTH);

export const sensorNameRule = createTextRule(MAX_SENSOR_NAME_LENGTH).pipe(
    z.string().min(1, 'required'),
);

export const targetAttemptsRule = z
    .union([z.string().transform(parseDigits), z.number()], {
        errorMap: () => ({ message: 'outOfRange' }),
    })
    .refine(
        (count) =>
            Number.isInteger(count) && count >= MIN_TARGET_ATTEMPTS && count <= MAX_TARGET_ATTEMPTS,
        'outOfRange',
    );

function parseInput<Output>(
    rule: z.ZodType<Output, z.ZodTypeDef, unknown>,
    value: unknown,
    requirement: string,
) {
    const result = rule.safeParse(value);
    if (!result.success) {
        const received =
            typeof value === 'string' ? `"${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}"` : value;
        throw new RangeError(`${requirement}, received ${received}`);
    }
    return result.data;
}

export function parseNickname(value: string | null): string | null {
    const requirement = `nickname must have at most ${MAX_NICKNAME_LENGTH} characters`;
    return parseInput(nicknameRule, value ?? '', requirement);
}

export function parseNote(value: string | null): string | null {
    const requirement = `note must have at most ${MAX_NOTE_LENGTH} characters`;
    return parseInput(noteRule, value ?? '', requirement);
}

export function parseSensorName(value: string): string {
    const requirement = `name must have 1 to ${MAX_SENSOR_NAME_LENGTH} characters`;
    return parseInput(sensorNameRule, value, requirement);
}

export function parseTargetAttempts(value: number): number {
    const requirement = `targetAttempts must be an integer from ${MIN_TARGET_ATTEMPTS} to ${MAX_TARGET_ATTEMPTS}`;
    return parseInput(targetAttemptsRule, value, requirement);
}
