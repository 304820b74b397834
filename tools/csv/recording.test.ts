import fc from 'fast-check';

import { formatRecording, parseRecording } from './recording';
import { CsvError } from './table';

const HEADER =
    'timestamp_ms,foot,accel_x_mg,accel_y_mg,accel_z_mg,gyro_x_dps,gyro_y_dps,gyro_z_dps';
const ROW = '10,left,1,2,1000,0.5,-1.5,3';
const CLEAN = `${HEADER}\n${ROW}\n`;

test('a row becomes a frame whose arrival time defaults to its timestamp', () => {
    expect(parseRecording(CLEAN)).toEqual([
        {
            foot: 'left',
            arrivalMs: 10,
            frame: {
                timestampMs: 10,
                accelXMg: 1,
                accelYMg: 2,
                accelZMg: 1000,
                gyroXDps: 0.5,
                gyroYDps: -1.5,
                gyroZDps: 3,
            },
        },
    ]);
});

test('a formatted recording parses to the same rows', () => {
    const rows = parseRecording(`${HEADER},arrival_ms\n${ROW},5025\n`);

    expect(parseRecording(formatRecording(rows))).toEqual([
        { ...parseRecording(CLEAN)[0], arrivalMs: 5025 },
    ]);
});

test.each([
    ['a byte order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['upper case and stray spaces', CLEAN.toUpperCase().replaceAll(',', ' , ')],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title and blank rows', `Morning practice\n\n${CLEAN}\n,,,\n`],
    ['an unknown column', `note,${HEADER}\nwarm-up,${ROW}\n`],
])('%s give the same rows', (_, text) => {
    expect(parseRecording(text)).toEqual(parseRecording(CLEAN));
});

test.each([
    ['', 'row 1: expected a header with the column timestamp_ms'],
    [CLEAN.replace(',gyro_z_dps', ''), 'row 1: the header lacks the column gyro_z_dps'],
    [`${CLEAN}20,left,1,2`, 'row 3: expected 8 fields, received 4'],
    [CLEAN.replace('left', 'hand'), 'row 2: foot must be left or right, received "hand"'],
    [CLEAN.replace('1000', ''), 'row 2: accel_z_mg must be a number, received ""'],
    [CLEAN.replace('1000', '0x10'), 'row 2: accel_z_mg must be a number, received "0x10"'],
    [CLEAN.replace('1000', '"1,000"'), 'row 2: accel_z_mg must be a number, received "1,000"'],
])('malformed input %# names its row and cause', (text, message) => {
    expect(() => parseRecording(text)).toThrow(new CsvError(message));
});

test('any text either parses or throws a CsvError', () => {
    const property = fc.property(
        fc.string({ unit: fc.constantFrom(...'01,;"\n\r.-e', 'left') }),
        (text) => {
            try {
                return Array.isArray(parseRecording(CLEAN + text));
            } catch (error) {
                return error instanceof CsvError;
            }
        },
    );

    expect(fc.check(property, { seed: 1, numRuns: 300 }).failed).toBe(false);
});
