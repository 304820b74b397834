import { decodeEdgewiseNotification } from '@/services/sensors/protocols/edgewise-frame';

import { encodeFrame } from './frame-encoder';

const FRAME = {
    timestampMs: 2 ** 32 - 1,
    accelXMg: -1200,
    accelYMg: 35,
    accelZMg: 16000,
    gyroXDps: -0.5,
    gyroYDps: 412.5,
    gyroZDps: -2000,
};

test('the app decodes what was encoded', () => {
    const bytes = encodeFrame(FRAME, { foot: 'right', batteryPct: 81 });

    expect(decodeEdgewiseNotification(bytes)).toEqual({
        frames: [FRAME],
        foot: 'right',
        batteryPct: 81,
    });
});

test('a reading beyond the int16 range saturates', () => {
    const bytes = encodeFrame({ ...FRAME, accelZMg: 40000 }, { foot: 'left', batteryPct: 81 });

    expect(decodeEdgewiseNotification(bytes)?.frames[0].accelZMg).toBe(32767);
});
