import {
    countCharacters,
    nicknameRule,
    noteRule,
    parseNote,
    parseTargetAttempts,
    sensorNameRule,
    targetAttemptsRule,
} from './input-rules';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function getMessages(result: { error?: { issues: { message: string }[] } }) {
    return result.error?.issues.map((issue) => issue.message);
}

test('an emoji sequence and an accented letter count as one character each', () => {
    expect(countCharacters(`${FAMILY_EMOJI}e\u0301`)).toBe(2);
});

test.each([
    ['nickname', 30, nicknameRule],
    ['note', 200, noteRule],
    ['sensor name', 30, sensorNameRule],
])('a %s is limited to %i characters', (_, maxLength, rule) => {
    expect(rule.safeParse(FAMILY_EMOJI.repeat(maxLength)).success).toBe(true);
    expect(getMessages(rule.safeParse('a'.repeat(maxLength + 1)))).toEqual(['tooLong']);
});

test('surrounding spaces and a byte order mark are neither counted nor stored', () => {
    const nickname = 'a'.repeat(30);

    expect(nicknameRule.parse(`\uFEFF  ${nickname} \n`)).toBe(nickname);
});

test('a decomposed accent is stored composed', () => {
    expect(nicknameRule.parse('Zoe\u0308')).toBe('Zo\u00EB');
});

test('CRLF in a note is stored as LF', () => {
    expect(noteRule.parse('Knees\r\nArms')).toBe('Knees\nArms');
});

test('a blank optional text becomes null', () => {
    expect(noteRule.parse('   ')).toBeNull();
});

test('a blank sensor name is refused', () => {
    expect(getMessages(sensorNameRule.safeParse('  '))).toEqual(['required']);
});

test('one character with thousands of combining marks is refused', () => {
    expect(getMessages(nicknameRule.safeParse(`a${'\u0301'.repeat(5000)}`))).toEqual(['tooLong']);
});

test('the error for a huge text quotes only its start', () => {
    expect(() => parseNote('a'.repeat(10_000_000))).toThrow(
        new RangeError(`note must have at most 200 characters, received "${'a'.repeat(40)}"`),
    );
});

test.each([
    [1, 1],
    [100, 100],
    [' 12 ', 12],
    ['007', 7],
    ['１２', 12],
])('the target %p is accepted as %i', (input, expected) => {
    expect(targetAttemptsRule.parse(input)).toBe(expected);
});

test.each([0, 101, 2.5, NaN, '', 'ten', '-3', '2.5', '1e2', '0x10', '9'.repeat(20)])(
    'the target %p is out of range',
    (input) => {
        expect(getMessages(targetAttemptsRule.safeParse(input))?.[0]).toBe('outOfRange');
    },
);

test('the error for a target names the parameter and its value', () => {
    expect(() => parseTargetAttempts(0)).toThrow(
        'targetAttempts must be an integer from 1 to 100, received 0',
    );
});
