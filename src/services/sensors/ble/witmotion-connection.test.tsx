import { createWitmotionPeripheral } from '../../../../test/support/bluetooth/fake-peripherals';
import {
    advanceUntilSettled,
    createTestLink,
    destroyTestLink,
} from '../../../../test/support/bluetooth/test-link';

afterEach(destroyTestLink);

function createLinkNearWitmotion(lostWriteCount = 0) {
    const testLink = createTestLink();
    const peripheral = createWitmotionPeripheral('left', lostWriteCount);
    testLink.radio.powerOn(peripheral);
    const connectLeft = () => advanceUntilSettled(testLink.link.connect('left'));
    return { ...testLink, registers: peripheral.registers, connectLeft };
}

test('setup selects 100 Hz and the default output mode', async () => {
    const { registers, connectLeft } = createLinkNearWitmotion();

    await connectLeft();

    expect(registers).toMatchObject({ 0x03: 0x09, 0x96: 0 });
});

test('connecting resolves to the firmware version and no foot', async () => {
    const { connectLeft } = createLinkNearWitmotion();

    expect(await connectLeft()).toEqual({ firmware: '10080.1.22', suggestedFoot: null });
});

test('the stream delivers 100 frames a second', async () => {
    const { frames, connectLeft } = createLinkNearWitmotion();
    await connectLeft();

    frames.length = 0;
    await jest.advanceTimersByTimeAsync(1000);

    expect(frames).toHaveLength(100);
});

test('setup is repeated when its commands are lost', async () => {
    const { registers, connectLeft } = createLinkNearWitmotion(4);

    await connectLeft();

    expect(registers[0x03]).toBe(0x09);
});

test('a sensor that never confirms the rate is refused', async () => {
    const { connectLeft } = createLinkNearWitmotion(Infinity);

    await expect(connectLeft()).rejects.toThrow(
        'rate register must read 9 (100 Hz), received null',
    );
});

test('samples at an unconfirmed rate are not delivered', async () => {
    const { frames, connectLeft } = createLinkNearWitmotion(Infinity);

    await connectLeft().catch(() => {});

    expect(frames).toEqual([]);
});

test('the battery level is known once connected', async () => {
    const { link, connectLeft } = createLinkNearWitmotion();

    await connectLeft();

    expect(link.battery('left')).toBe(75);
});

test.each([
    [369, 15],
    [0, 75],
])('a reading of %i centivolts a minute later gives %i percent', async (centivolts, expected) => {
    const { link, registers, connectLeft } = createLinkNearWitmotion();
    await connectLeft();

    registers[0x64] = centivolts;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(link.battery('left')).toBe(expected);
});
