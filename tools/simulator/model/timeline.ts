import { FEET, type Foot } from '@/catalog/terms';
import { GRAVITY_MPS2 } from '@/motion/units';

import { KeyframeTrack, MAX_BLEND_S } from './keyframe-track';
import {
    type BodyValues,
    type FootValues,
    type Keyframes,
    NEUTRAL_BODY,
    NEUTRAL_FOOT,
    type Phase,
    sampleKeyframes,
} from './phase';

/** A corner starts one blend before its keyframe, and its width depends on the next two blends. */
const LOOKAHEAD_S = 3 * MAX_BLEND_S;
/** The parabola is sampled densely enough for its rounded corners to merge into a constant 1 g. */
const FLIGHT_KEYFRAME_INTERVAL_S = 0.01;
/** A boot gains or loses its vertical speed within twice this time. */
const FLIGHT_BLEND_S = 0.04;

/** Every channel at one instant. */
export interface ChannelValues extends Record<Foot, FootValues> {
    phase: Phase;
    body: BodyValues;
    /** Cumulative rotations and the height of the flight parabola. */
    totals: { turnDeg: number; travelTurnDeg: number; flightHeightM: number };
}

class TrackGroup<Name extends string> {
    private readonly tracks: { name: Name; track: KeyframeTrack }[];
    private readonly values: Record<Name, number>;

    constructor(initialValues: Record<Name, number>) {
        this.values = { ...initialValues };
        this.tracks = (Object.keys(initialValues) as Name[]).map((name) => ({
            name,
            track: new KeyframeTrack(initialValues[name]),
        }));
    }

    /** `getKeyframes` returns undefined for a channel that holds its `lastValue`. */
    append(
        startS: number,
        { durationS, blendS }: Phase,
        getKeyframes: (name: Name, lastValue: number) => Keyframes | undefined,
    ): void {
        for (const { name, track } of this.tracks) {
            const keyframes = getKeyframes(name, track.getLastValue());
            const values = [keyframes ?? track.getLastValue()].flat();
            const channelBlendS = name === 'flightHeightM' ? FLIGHT_BLEND_S : blendS;
            values.forEach((value, index) => {
                const timeS = startS + durationS * ((index + 1) / values.length);
                track.append(timeS, value, keyframes === undefined ? undefined : channelBlendS);
            });
        }
    }

    /** The returned object is reused by the next call. */
    evaluate(timeS: number): Record<Name, number> {
        for (const { name, track } of this.tracks) {
            this.values[name] = track.evaluate(timeS);
        }
        return this.values;
    }
}

function accumulate(startValue: number, increments?: Keyframes): number[] | undefined {
    let total = startValue;
    return increments === undefined
        ? undefined
        : [increments].flat().map((step) => (total += step));
}

function sampleFlight({ isAirborne, durationS }: Phase): number[] | undefined {
    if (!isAirborne) {
        return undefined;
    }
    return sampleKeyframes(
        Math.ceil(durationS / FLIGHT_KEYFRAME_INTERVAL_S),
        (progress) => (GRAVITY_MPS2 / 2) * durationS ** 2 * progress * (1 - progress),
    );
}

/** Turns a lazy sequence of phases into channel values, in bounded memory. */
export class Timeline {
    private readonly body = new TrackGroup(NEUTRAL_BODY);
    private readonly totals = new TrackGroup({ turnDeg: 0, travelTurnDeg: 0, flightHeightM: 0 });
    private readonly feet = {
        left: new TrackGroup(NEUTRAL_FOOT),
        right: new TrackGroup(NEUTRAL_FOOT),
    };
    private readonly pendingPhases: { phase: Phase; endS: number }[] = [];
    private endS = 0;

    constructor(private readonly phases: Iterator<Phase>) {}

    /** Returns null after the last phase. `timeS` must not decrease between calls. */
    evaluate(timeS: number): ChannelValues | null {
        this.readPhasesUntil(timeS + LOOKAHEAD_S);
        const { pendingPhases } = this;
        while (pendingPhases.length > 0 && pendingPhases[0].endS <= timeS) {
            pendingPhases.shift();
        }
        if (pendingPhases.length === 0) {
            return null;
        }
        return {
            phase: pendingPhases[0].phase,
            body: this.body.evaluate(timeS),
            totals: this.totals.evaluate(timeS),
            left: this.feet.left.evaluate(timeS),
            right: this.feet.right.evaluate(timeS),
        };
    }

    private readPhasesUntil(timeS: number): void {
        while (this.endS < timeS) {
            const next = this.phases.next();
            if (next.done) {
                return;
            }
            this.appendPhase(next.value);
        }
    }

    private appendPhase(phase: Phase): void {
        const startS = this.endS;
        if (!(phase.durationS > 0 || (phase.durationS === 0 && startS === 0))) {
            throw new RangeError(
                `durationS of phase "${phase.name}" must be positive, received ${phase.durationS}`,
            );
        }
        this.body.append(startS, phase, (name) => phase[name]);
        this.totals.append(startS, phase, (name, lastValue) =>
            name === 'flightHeightM' ? sampleFlight(phase) : accumulate(lastValue, phase[name]),
        );
        for (const foot of FEET) {
            this.feet[foot].append(startS, phase, (name) => phase[foot]?.[name]);
        }
        this.endS = startS + phase.durationS;
        this.pendingPhases.push({ phase, endS: this.endS });
    }
}
