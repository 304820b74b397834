import { SLOW_STEP_MS } from '../signals/signal';

/** A segment opens after this long above this rate, on either foot. */
const OPEN_RATE_DPS = 60;
const OPEN_AFTER_MS = 150;
/** It closes after this long below this rate, on both feet. */
const CLOSE_RATE_DPS = 30;
const CLOSE_AFTER_MS = 300;

interface SegmentRule {
    /** Takes the faster boot's rate over one slow step; returns whether a segment is open. */
    update(rotationDps: number): boolean;
}

export function createSegmentRule(): SegmentRule {
    let isOpen = false;
    let heldMs = 0;

    function update(rotationDps: number): boolean {
        const isPastThreshold = isOpen ? rotationDps < CLOSE_RATE_DPS : rotationDps > OPEN_RATE_DPS;
        heldMs = isPastThreshold ? heldMs + SLOW_STEP_MS : 0;
        if (heldMs >= (isOpen ? CLOSE_AFTER_MS : OPEN_AFTER_MS)) {
            isOpen = !isOpen;
            heldMs = 0;
        }
        return isOpen;
    }

    return { update };
}
