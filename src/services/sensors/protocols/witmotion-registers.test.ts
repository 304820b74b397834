import {
    encodeReadCommand,
    encodeWriteCommands,
    estimateBatteryPct,
    formatVersion,
} from './witmotion-registers';

const formatHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

test('a write is preceded by the unlock command', () => {
    expect(encodeWriteCommands(0x03, 0x09).map(formatHex)).toEqual(['ffaa6988b5', 'ffaa030900']);
});

test('a read names its register as the value', () => {
    expect(formatHex(encodeReadCommand(0x64))).toBe('ffaa276400');
});

test.each([
    [420, 100],
    [396, 100],
    [395, 90],
    [340, 5],
    [339, 0],
])('%i centivolts are %i percent', (centivolts, expectedPct) => {
    expect(estimateBatteryPct(centivolts)).toBe(expectedPct);
});

test('a version with bit 31 set has three parts', () => {
    expect(formatVersion(0x0116, 0x89d8)).toBe('10080.1.22');
});

test('a version without bit 31 is its low word', () => {
    expect(formatVersion(0x0116, 0x09d8)).toBe('278');
});
