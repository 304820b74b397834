export const RATE_REGISTER = 0x03;
/** The low word of the version; the next register holds the high word. */
export const VERSION_REGISTER = 0x2e;
export const BATTERY_REGISTER = 0x64;
/** Any value but 0 changes the fields of a motion packet without changing its header. */
export const OUTPUT_MODE_REGISTER = 0x96;

export const RATE_100_HZ = 0x09;
export const DEFAULT_OUTPUT_MODE = 0;

const READ_ADDRESS_REGISTER = 0x27;
const UNLOCK_REGISTER = 0x69;
const UNLOCK_KEY = 0xb588;

/** Lower voltage bound of each charge level, as the manufacturer's iOS SDK maps them. */
const BATTERY_LEVELS = [
    { minCentivolts: 396, batteryPct: 100 },
    { minCentivolts: 393, batteryPct: 90 },
    { minCentivolts: 387, batteryPct: 75 },
    { minCentivolts: 382, batteryPct: 60 },
    { minCentivolts: 379, batteryPct: 50 },
    { minCentivolts: 377, batteryPct: 40 },
    { minCentivolts: 373, batteryPct: 30 },
    { minCentivolts: 370, batteryPct: 20 },
    { minCentivolts: 368, batteryPct: 15 },
    { minCentivolts: 350, batteryPct: 10 },
    { minCentivolts: 340, batteryPct: 5 },
];

function encodeCommand(register: number, value: number): Uint8Array {
    return Uint8Array.of(0xff, 0xaa, register, value & 0xff, value >> 8);
}

/** A write takes effect only after an unlock. Nothing is saved to the sensor's flash. */
export function encodeWriteCommands(register: number, value: number): Uint8Array[] {
    return [encodeCommand(UNLOCK_REGISTER, UNLOCK_KEY), encodeCommand(register, value)];
}

export function encodeReadCommand(register: number): Uint8Array {
    return encodeCommand(READ_ADDRESS_REGISTER, register);
}

export function estimateBatteryPct(centivolts: number): number {
    return BATTERY_LEVELS.find((level) => centivolts >= level.minCentivolts)?.batteryPct ?? 0;
}

/** With bit 31 set, bits 30-14, 13-8 and 7-0 are the three parts; otherwise it is `lowWord`. */
export function formatVersion(lowWord: number, highWord: number): string {
    if ((highWord & 0x8000) === 0) return String(lowWord);

    const version = ((highWord & 0x7fff) << 16) | lowWord;
    return [version >> 14, (version >> 8) & 0x3f, version & 0xff].join('.');
}
