const PACKET_BYTE_COUNT = 20;

function encodePacket(type: number, words: number[]): number[] {
    const view = new DataView(new ArrayBuffer(PACKET_BYTE_COUNT));
    view.setUint8(0, 0x55);
    view.setUint8(1, type);
    words.forEach((word, index) => view.setUint16(2 + 2 * index, word, true));
    return [...new Uint8Array(view.buffer)];
}

/** One packet for each list of raw readings: acceleration x, y, z, then angular rate x, y, z. */
export function encodeMotionPackets(rawReadings: number[][]): Uint8Array {
    return Uint8Array.from(rawReadings.flatMap((readings) => encodePacket(0x61, readings)));
}

export function encodeRegisterReply(register: number, values: number[]): Uint8Array {
    return Uint8Array.from(encodePacket(0x71, [register, ...values]));
}
