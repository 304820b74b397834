import * as fc from 'fast-check';

import { decodeEdgewiseNotification } from './edgewise-frame';

/** The example frame of docs/sensors.md. */
const FRAME_HEX = '40e20100' + '0cfe1400e803' + '7d00f6ff204e' + '51' + '01' + '0000';

function decodeHex(hex: string) {
    return decodeEdgewiseNotification(Buffer.from(hex, 'hex'));
}

test('a frame decodes to signed little-endian readings, the battery and the foot', () => {
    expect(decodeHex(FRAME_HEX)).toEqual({
        frames: [
            {
                timestampMs: 123_456,
                accelXMg: -500,
                accelYMg: 20,
                accelZMg: 1000,
                gyroXDps: 12.5,
                gyroYDps: -1,
                gyroZDps: 2000,
            },
        ],
        batteryPct: 81,
        foot: 'right',
    });
});

test('the timestamp is unsigned', () => {
    expect(decodeHex('ffffffff' + FRAME_HEX.slice(8))?.frames[0].timestampMs).toBe(2 ** 32 - 1);
});

test('only bit 0 of the flags selects the foot', () => {
    expect(decodeHex(FRAME_HEX.slice(0, 34) + 'fe0000')?.foot).toBe('left');
});

test('a battery level above 100 is limited to 100', () => {
    expect(decodeHex(FRAME_HEX.slice(0, 32) + 'ff010000')?.batteryPct).toBe(100);
});

test('a 21-byte value is one frame', () => {
    expect(decodeHex(FRAME_HEX + '00')).toEqual(decodeHex(FRAME_HEX));
});

test('an 80-byte value is four frames in order', () => {
    const hex = ['01', '02', '03', '04']
        .map((byte) => `${byte}000000${FRAME_HEX.slice(8)}`)
        .join('');

    expect(decodeHex(hex)?.frames.map((frame) => frame.timestampMs)).toEqual([1, 2, 3, 4]);
});

test.each([0, 19, 22, 41, 42])('a %i-byte value is invalid', (length) => {
    expect(decodeEdgewiseNotification(new Uint8Array(length))).toBeNull();
});

test('any bytes decode to null or to finite readings', () => {
    const bytes = fc
        .oneof(fc.nat(517), fc.constantFrom(20, 21, 80, 240))
        .chain((length) => fc.uint8Array({ minLength: length, maxLength: length }));

    const property = fc.property(bytes, (notification) => {
        const frames = decodeEdgewiseNotification(notification)?.frames ?? [];
        expect(frames.flatMap(Object.values).every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});
