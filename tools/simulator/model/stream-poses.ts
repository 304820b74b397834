import { createRandom } from '../random';
import type { Skater } from '../skater';
import { BodyMotion } from './body-motion';
import { BootMotion } from './boot-motion';
import { placePelvis } from './pelvis';
import type { Phase } from './phase';
import type { SkaterPose } from './pose';
import { Timeline } from './timeline';

/** Runs before time 0, so that velocities and filters have settled in the first pose. */
const WARM_UP_S = 0.3;

/** Yields poses at `rateHz`, from time 0 to the end of `phases`, which it reads lazily. */
export function* streamPoses(
    phases: Iterable<Phase>,
    skater: Skater,
    rateHz: number,
): Generator<SkaterPose> {
    const stepS = 1 / rateHz;
    const random = createRandom(skater.seed, 'involuntary motion');
    const timeline = new Timeline(phases[Symbol.iterator]());
    const bodyMotion = new BodyMotion(skater, stepS, random);
    const leftMotion = new BootMotion('left', skater, stepS, random);
    const rightMotion = new BootMotion('right', skater, stepS, random);

    for (let index = -Math.round(WARM_UP_S * rateHz); ; index += 1) {
        const timeS = index / rateHz;
        const channels = timeline.evaluate(timeS);
        if (channels === null) {
            return;
        }
        const frame = bodyMotion.advance(timeS, channels);
        const left = leftMotion.advance(frame, channels);
        const right = rightMotion.advance(frame, channels);
        if (index >= 0) {
            const pelvis = placePelvis(frame, channels, { left, right }, skater.sizeScale);
            yield { timeS, phase: channels.phase, pelvis, left, right };
        }
    }
}
