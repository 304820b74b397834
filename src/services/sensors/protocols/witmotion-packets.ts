import type { SensorFrame } from '@/motion/types';

const PACKET_BYTE_COUNT = 20;
const SYNC_BYTE = 0x55;
const MOTION_PACKET_TYPE = 0x61;
const REGISTER_PACKET_TYPE = 0x71;

const ACCEL_OFFSET = 2;
const GYRO_OFFSET = 8;
const START_REGISTER_OFFSET = 2;
const REGISTER_VALUES_OFFSET = 4;

/** An int16 spans ±16 g and ±2000 °/s. */
const MG_PER_UNIT = 16_000 / 32_768;
const DPS_PER_UNIT = 2000 / 32_768;

/** WitMotion packets carry no timestamp. */
export type MotionSample = Omit<SensorFrame, 'timestampMs'>;

export interface RegisterReply {
    register: number;
    value: number;
    /** The value of `register + 1`. The remaining six registers of a reply are unused. */
    nextValue: number;
}

interface ParsedNotification {
    samples: MotionSample[];
    replies: RegisterReply[];
    skippedByteCount: number;
}

function isPacketStart(bytes: Uint8Array, offset: number): boolean {
    const type = bytes[offset + 1];
    return (
        bytes[offset] === SYNC_BYTE &&
        (type === MOTION_PACKET_TYPE || type === REGISTER_PACKET_TYPE)
    );
}

function readSample(view: DataView, offset: number): MotionSample {
    return {
        accelXMg: view.getInt16(offset + ACCEL_OFFSET, true) * MG_PER_UNIT,
        accelYMg: view.getInt16(offset + ACCEL_OFFSET + 2, true) * MG_PER_UNIT,
        accelZMg: view.getInt16(offset + ACCEL_OFFSET + 4, true) * MG_PER_UNIT,
        gyroXDps: view.getInt16(offset + GYRO_OFFSET, true) * DPS_PER_UNIT,
        gyroYDps: view.getInt16(offset + GYRO_OFFSET + 2, true) * DPS_PER_UNIT,
        gyroZDps: view.getInt16(offset + GYRO_OFFSET + 4, true) * DPS_PER_UNIT,
    };
}

function readReply(view: DataView, offset: number): RegisterReply {
    return {
        register: view.getUint16(offset + START_REGISTER_OFFSET, true),
        value: view.getUint16(offset + REGISTER_VALUES_OFFSET, true),
        nextValue: view.getUint16(offset + REGISTER_VALUES_OFFSET + 2, true),
    };
}

function concatenateBytes(head: Uint8Array, tail: Uint8Array): Uint8Array {
    const bytes = new Uint8Array(head.length + tail.length);
    bytes.set(head);
    bytes.set(tail, head.length);
    return bytes;
}

/** Notifications form a byte stream: one can hold several packets, or end inside a packet. */
export function createPacketParser(): (notification: Uint8Array) => ParsedNotification {
    let remainder: Uint8Array = new Uint8Array(0);

    return function parseNotification(notification) {
        // Packets have no checksum. Joining a remainder whose end was lost to a notification of
        // whole packets would decode header bytes as a violent movement.
        const isAligned =
            notification.length % PACKET_BYTE_COUNT === 0 && isPacketStart(notification, 0);
        const bytes = isAligned ? notification : concatenateBytes(remainder, notification);
        const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
        const skippedByteCount = isAligned ? remainder.length : 0;
        const parsed: ParsedNotification = { samples: [], replies: [], skippedByteCount };

        let offset = 0;
        while (offset + PACKET_BYTE_COUNT <= bytes.length) {
            if (!isPacketStart(bytes, offset)) {
                parsed.skippedByteCount++;
                offset++;
                continue;
            }
            if (bytes[offset + 1] === MOTION_PACKET_TYPE) {
                parsed.samples.push(readSample(view, offset));
            } else {
                parsed.replies.push(readReply(view, offset));
            }
            offset += PACKET_BYTE_COUNT;
        }
        remainder = bytes.subarray(offset);
        return parsed;
    };
}
