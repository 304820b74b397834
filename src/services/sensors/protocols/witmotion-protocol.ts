import { runOptional, waitForDelay } from '@/services/platform/promises';

import { createSampleClock } from './sample-clock';
import {
    type CharacteristicAddress,
    createEmptyReadings,
    type GattClient,
    type SensorDriver,
    type SensorProtocol,
} from './sensor-protocol';
import { createPacketParser, type RegisterReply } from './witmotion-packets';
import {
    BATTERY_REGISTER,
    DEFAULT_OUTPUT_MODE,
    encodeReadCommand,
    encodeWriteCommands,
    estimateBatteryPct,
    formatVersion,
    OUTPUT_MODE_REGISTER,
    RATE_100_HZ,
    RATE_REGISTER,
    VERSION_REGISTER,
} from './witmotion-registers';

/** These UUIDs end in 9a34fb, not in the Bluetooth base UUID's 9b34fb: they have no short form. */
const SERVICE_UUID = '0000ffe5-0000-1000-8000-00805f9a34fb';
const STREAM: CharacteristicAddress = {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: '0000ffe4-0000-1000-8000-00805f9a34fb',
};
const COMMAND_INPUT: CharacteristicAddress = {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: '0000ffe9-0000-1000-8000-00805f9a34fb',
};

const SETUP_COMMANDS = [
    ...encodeWriteCommands(OUTPUT_MODE_REGISTER, DEFAULT_OUTPUT_MODE),
    ...encodeWriteCommands(RATE_REGISTER, RATE_100_HZ),
    ...[RATE_REGISTER, VERSION_REGISTER, BATTERY_REGISTER].map(encodeReadCommand),
];

/** The spacing that the manufacturer's SDK leaves between commands. */
const COMMAND_INTERVAL_MS = 100;
/** Writes are unacknowledged, so the setup is repeated until the rate reads back. */
const MAX_SETUP_ATTEMPT_COUNT = 3;
const BATTERY_POLL_INTERVAL_MS = 60_000;

function createWitmotionDriver(gatt: GattClient): SensorDriver {
    const readings = createEmptyReadings();
    const parseNotification = createPacketParser();
    const assignTimestamps = createSampleClock();
    let rateCode: number | null = null;
    let lastBatteryPollMs: number | null = null;

    function applyReply({ register, value, nextValue }: RegisterReply): void {
        if (register === RATE_REGISTER) rateCode = value;
        if (register === VERSION_REGISTER) readings.firmware = formatVersion(value, nextValue);
        // The register reads 0 while the sensor has no voltage measurement.
        if (register === BATTERY_REGISTER && value > 0) {
            readings.batteryPct = estimateBatteryPct(value);
        }
    }

    /** Driven by notifications, so that no timer outlives the connection. */
    function pollBattery(arrivalMs: number): void {
        lastBatteryPollMs ??= arrivalMs;
        if (Math.abs(arrivalMs - lastBatteryPollMs) < BATTERY_POLL_INTERVAL_MS) return;
        lastBatteryPollMs = arrivalMs;
        void runOptional(() => gatt.write(COMMAND_INPUT, encodeReadCommand(BATTERY_REGISTER)));
    }

    return {
        readings,
        async configure() {
            for (let attemptIndex = 0; attemptIndex < MAX_SETUP_ATTEMPT_COUNT; attemptIndex++) {
                for (const command of SETUP_COMMANDS) {
                    await gatt.write(COMMAND_INPUT, command);
                    await waitForDelay(COMMAND_INTERVAL_MS);
                }
                if (rateCode === RATE_100_HZ) return;
            }
            throw new Error(
                `rate register must read ${RATE_100_HZ} (100 Hz), received ${rateCode}`,
            );
        },
        decode(bytes, arrivalMs) {
            const { samples, replies, skippedByteCount } = parseNotification(bytes);
            if (skippedByteCount > 0) readings.invalidNotificationCount++;
            replies.forEach(applyReply);
            // Timestamps come from the sample count, so samples at another rate are unusable.
            if (rateCode !== RATE_100_HZ) return [];

            pollBattery(arrivalMs);
            return assignTimestamps(samples, arrivalMs);
        },
    };
}

export const witmotionProtocol: SensorProtocol = {
    stream: STREAM,
    advertisedNamePrefix: 'WT',
    createDriver: createWitmotionDriver,
};
