/** Widest corner rounding. Longer segments keep a linear middle part. */
export const MAX_BLEND_S = 0.35;

interface Keyframe {
    timeS: number;
    value: number;
    requestedBlendS: number | undefined;
    /** The next three fields are 0 until the following keyframe is known. */
    slope: number;
    slopeChange: number;
    blendS: number;
}

/**
 * Difference between a unit ramp max(x, 0) and its convolution with the biweight kernel
 * 15/16 (1 - x²)², at `distance` = |x| <= 1. The kernel is C1, so a rounded track is C3.
 */
function getCornerOffset(distance: number): number {
    const square = distance * distance;
    return (5 + square * (15 + square * (square - 5))) / 32 - distance / 2;
}

/** A piecewise-linear function with rounded corners, written and read in time order. */
export class KeyframeTrack {
    private readonly keyframes: Keyframe[];

    constructor(initialValue: number) {
        this.keyframes = [-2 * MAX_BLEND_S, 0].map((timeS) => createKeyframe(timeS, initialValue));
    }

    getLastValue(): number {
        return this.keyframes[this.keyframes.length - 1].value;
    }

    append(timeS: number, value: number, blendS?: number): void {
        const { keyframes } = this;
        const [beforeLast, last] = keyframes.slice(-2);
        if (timeS === last.timeS) {
            // A phase of zero duration sets the initial value.
            beforeLast.value = value;
            last.value = value;
            return;
        }
        if (value === last.value && value === beforeLast.value) {
            // Merged holds give the corners on both sides their full width.
            keyframes.pop();
        } else {
            last.requestedBlendS = blendS ?? last.requestedBlendS;
        }
        keyframes.push(createKeyframe(timeS, value, blendS));
        this.roundCorner(keyframes.length - 2);
    }

    /** `timeS` must not decrease between calls, and must be 3 * MAX_BLEND_S before later appends. */
    evaluate(timeS: number): number {
        const { keyframes } = this;
        while (keyframes.length > 3 && keyframes[1].timeS < timeS - MAX_BLEND_S) {
            keyframes.shift();
        }
        let linearValue = keyframes[0].value;
        let cornerOffset = 0;
        for (let index = 0; index < keyframes.length; index += 1) {
            const { timeS: keyTimeS, value, slope, slopeChange, blendS } = keyframes[index];
            const elapsedS = timeS - keyTimeS;
            if (elapsedS < -MAX_BLEND_S) {
                break;
            }
            if (elapsedS >= 0) {
                linearValue = value + slope * elapsedS;
            }
            if (Math.abs(elapsedS) < blendS) {
                cornerOffset += slopeChange * blendS * getCornerOffset(Math.abs(elapsedS) / blendS);
            }
        }
        return linearValue + cornerOffset;
    }

    private roundCorner(index: number): void {
        if (index === 0) {
            return;
        }
        const [previous, corner, next] = this.keyframes.slice(index - 1, index + 2);
        const shorterSegmentS = Math.min(corner.timeS - previous.timeS, next.timeS - corner.timeS);
        corner.slope = (next.value - corner.value) / (next.timeS - corner.timeS);
        corner.slopeChange = corner.slope - previous.slope;
        corner.blendS = Math.min(MAX_BLEND_S, corner.requestedBlendS ?? shorterSegmentS / 2);
    }
}

function createKeyframe(timeS: number, value: number, requestedBlendS?: number): Keyframe {
    return { timeS, value, requestedBlendS, slope: 0, slopeChange: 0, blendS: 0 };
}
