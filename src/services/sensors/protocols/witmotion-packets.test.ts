import * as fc from 'fast-check';

import {
    encodeMotionPackets,
    encodeRegisterReply,
} from '../../../../test/support/bluetooth/witmotion-bytes';
import { createPacketParser } from './witmotion-packets';

const FOUR_PACKETS = encodeMotionPackets([[1], [2], [3], [4]]);

function parseSamples(notifications: Uint8Array[]) {
    const parseNotification = createPacketParser();
    return notifications.flatMap((notification) => parseNotification(notification).samples);
}

test('a motion packet is scaled to mg and degrees per second', () => {
    const packet = encodeMotionPackets([[2048, -1024, -32768, 16384, -8192, -32768]]);

    expect(parseSamples([packet])).toEqual([
        {
            accelXMg: 1000,
            accelYMg: -500,
            accelZMg: -16_000,
            gyroXDps: 1000,
            gyroYDps: -500,
            gyroZDps: -2000,
        },
    ]);
});

test('an 80-byte value yields four samples', () => {
    expect(parseSamples([FOUR_PACKETS])).toHaveLength(4);
});

test('a split at any byte offset loses no sample', () => {
    for (let offset = 0; offset <= FOUR_PACKETS.length; offset++) {
        const parts = [FOUR_PACKETS.subarray(0, offset), FOUR_PACKETS.subarray(offset)];

        expect(parseSamples(parts)).toEqual(parseSamples([FOUR_PACKETS]));
    }
});

test('a stream that starts inside a packet resumes at the next one', () => {
    expect(parseSamples([FOUR_PACKETS.subarray(7)])).toEqual(parseSamples([FOUR_PACKETS]).slice(1));
});

test('a packet whose end was lost yields no sample', () => {
    const notifications = [FOUR_PACKETS.subarray(0, 5), FOUR_PACKETS];

    expect(parseSamples(notifications)).toEqual(parseSamples([FOUR_PACKETS]));
});

test('a register reply between motion packets is not a sample', () => {
    const bytes = Uint8Array.of(
        ...FOUR_PACKETS,
        ...encodeRegisterReply(0x64, [388, 7]),
        ...FOUR_PACKETS,
    );

    const { samples, replies } = createPacketParser()(bytes);

    expect([samples.length, replies]).toEqual([8, [{ register: 0x64, value: 388, nextValue: 7 }]]);
});

test('any bytes are parsed or skipped, except for a remainder shorter than a packet', () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0x55, 0x61, 0x71));
    const notifications = fc.array(fc.array(byte, { maxLength: 100, size: 'max' }));

    const property = fc.property(notifications, (values) => {
        const parseNotification = createPacketParser();
        let remainingByteCount = 0;
        for (const value of values) {
            const { samples, replies, skippedByteCount } = parseNotification(
                Uint8Array.from(value),
            );
            remainingByteCount +=
                value.length - 20 * (samples.length + replies.length) - skippedByteCount;

            expect(samples.flatMap(Object.values).every(Number.isFinite)).toBe(true);
            expect(remainingByteCount).toBeGreaterThanOrEqual(0);
            expect(remainingByteCount).toBeLessThan(20);
        }
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
});
