import { FEET, type Foot } from '@/catalog/terms';

import {
    createRingBuffer,
    FAST_STEP_MS,
    SLOW_STEP_MS,
    type Signal,
    type TimeRange,
} from './signal';

/** Each channel's sign under a left-right reflection. docs/axes-and-signs.md defines them. */
const FAST_CHANNEL_SIGNS = {
    accelXG: 1,
    accelYG: -1,
    accelZG: 1,
    gyroXDps: -1,
    gyroYDps: 1,
    gyroZDps: -1,
};

const SLOW_CHANNEL_SIGNS = {
    /** Positive when the boot leans to the right. */
    rollDeg: -1,
    /** Positive when the toe points down. */
    pitchDeg: 1,
    /** Unwrapped, positive counter-clockwise, with an arbitrary zero for each boot. */
    headingDeg: -1,
    /** Rate of `headingDeg`: rotation about the vertical, not about the boot's z axis. */
    yawRateDps: -1,
    rollRateDps: -1,
    pitchRateDps: 1,
    /** Magnitude of the angular rate. */
    rotationDps: 1,
    /** Accelerometer means in boot axes, gravity included. */
    forceXG: 1,
    forceYG: -1,
    forceZG: 1,
    /** Acceleration along the boot's heading, across it and vertically, gravity removed. */
    forwardAccelG: 1,
    leftwardAccelG: -1,
    upwardAccelG: 1,
    /** Mean absolute change of `accelZG` from one sample to the next. */
    vibrationG: 1,
    /** Peak magnitude of the acceleration. */
    impactG: 1,
};

const CHANNEL_SIGNS = { ...FAST_CHANNEL_SIGNS, ...SLOW_CHANNEL_SIGNS };
type Channel = keyof typeof CHANNEL_SIGNS;

export type BootBuffers = Record<Channel, Float64Array>;
export type BootSignals = Record<Channel, Signal>;

/** Both boots over one run: a stretch without a gap, with a constant set of sensors. */
export interface MotionSignals {
    /** A foot without a sensor reads NaN. */
    readonly left: BootSignals;
    readonly right: BootSignals;
    /** The boots that have a sensor. */
    readonly boots: BootSignals[];
    readonly startMs: number;
    readonly endMs: number;
    /** The same movement with the feet exchanged and every rotation reversed. */
    readonly mirrored: MotionSignals;
}

function getStepMs(channel: Channel): number {
    return channel in FAST_CHANNEL_SIGNS ? FAST_STEP_MS : SLOW_STEP_MS;
}

function mapChannels<Value>(createValue: (channel: Channel) => Value): Record<Channel, Value> {
    const channels = Object.keys(CHANNEL_SIGNS) as Channel[];
    const entries = channels.map((channel) => [channel, createValue(channel)]);
    return Object.fromEntries(entries) as Record<Channel, Value>;
}

export function createBootBuffers(): BootBuffers {
    return mapChannels((channel) => createRingBuffer(getStepMs(channel)));
}

const ABSENT_BUFFERS = mapChannels(() => Float64Array.of(NaN));

function createBootSignals(buffers: BootBuffers, range: TimeRange, isMirrored: boolean) {
    return mapChannels<Signal>((channel) => ({
        values: buffers[channel],
        indexMask: buffers[channel].length - 1,
        stepMs: getStepMs(channel),
        sign: isMirrored ? CHANNEL_SIGNS[channel] : 1,
        range,
    }));
}

/** Creates a view of `buffers` that follows `range` as the caller advances it. */
export function createMotionSignals(
    buffers: Partial<Record<Foot, BootBuffers>>,
    range: TimeRange,
): MotionSignals {
    function createView(isMirrored: boolean, getMirrored: () => MotionSignals): MotionSignals {
        const sourceFeet = isMirrored ? [...FEET].reverse() : FEET;
        const [left, right] = sourceFeet.map((foot) =>
            createBootSignals(buffers[foot] ?? ABSENT_BUFFERS, range, isMirrored),
        );
        return {
            left,
            right,
            boots: [left, right].filter((_, index) => buffers[sourceFeet[index]]),
            get startMs() {
                return range.startMs;
            },
            get endMs() {
                return range.endMs;
            },
            get mirrored() {
                return getMirrored();
            },
        };
    }

    const direct: MotionSignals = createView(false, () => mirrored);
    const mirrored: MotionSignals = createView(true, () => direct);
    return direct;
}
