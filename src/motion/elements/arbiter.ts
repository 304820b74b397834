import type { Family } from '@/catalog/terms';

import type { ElementSpan } from './element-family';

/** Where two elements overlap, the one whose family comes first is kept. */
const PRIORITY: Family[] = ['jump', 'spin', 'stop', 'turn', 'set', 'glide'];

/** A turn or glide this close to a jump or a spin is its entry or its exit. */
const LINK_MS = 1500;
/** A glide this close to a turn or a stop is the edge that leads into or out of it. */
const EDGE_LINK_MS = 600;
/** A take-off or a spin shows in its detector this long after it starts. */
const DETECTION_DELAY_MS = 300;
/** An element stops waiting for a detector that stays undecided for this long after its end. */
const MAX_WAIT_MS = 15_000;
/** A set survives a stumble or a turn inside it, but not an element that covers this share. */
const MAX_SET_OVERLAP_RATIO = 0.5;

export interface Contender {
    family: Family;
    span: ElementSpan;
    isRecognized: boolean;
}

interface ArbiterOptions<Item extends Contender> {
    getPendingStartMs(family: Family): number | null;
    onAccept(item: Item): void;
}

interface Arbiter<Item extends Contender> {
    submit(item: Item): void;
    /** Decides the items that no later element can replace. */
    update(nowMs: number): void;
    /** Decides every item, because no more data follows. */
    finish(): void;
}

function isRotational(family: Family): boolean {
    return family === 'jump' || family === 'spin';
}

/** The largest time between the cores at which an element of `family` absorbs `lower`. */
function getReachMs(family: Family, lower: Family): number {
    if (lower === 'glide' && (family === 'turn' || family === 'stop')) return EDGE_LINK_MS;
    return isRotational(family) && (lower === 'turn' || lower === 'glide') ? LINK_MS : 0;
}

/** An unrecognized stop, turn or set is more likely a side effect of a recognized one. */
function outranks(a: Contender, b: Contender): boolean {
    const areRivals = [a, b].every(({ family }) => !isRotational(family) && family !== 'glide');
    if (areRivals && a.isRecognized !== b.isRecognized) return a.isRecognized;
    return PRIORITY.indexOf(a.family) < PRIORITY.indexOf(b.family);
}

function absorbs(winner: Contender, item: Contender): boolean {
    if (winner.family === item.family || !outranks(winner, item)) return false;
    const { coreStartMs, coreEndMs } = item.span;
    if (item.family === 'set') {
        const overlapMs =
            Math.min(coreEndMs, winner.span.coreEndMs) -
            Math.max(coreStartMs, winner.span.coreStartMs);
        return overlapMs > MAX_SET_OVERLAP_RATIO * (coreEndMs - coreStartMs);
    }
    const reachMs = getReachMs(winner.family, item.family);
    // An exit follows the held landing, not the instant of landing.
    const winnerEndMs = reachMs === LINK_MS ? winner.span.endMs : winner.span.coreEndMs;
    return coreEndMs > winner.span.coreStartMs - reachMs && coreStartMs < winnerEndMs + reachMs;
}

/** Keeps one element for each movement that the detectors of several families report. */
export function createArbiter<Item extends Contender>(
    options: ArbiterOptions<Item>,
): Arbiter<Item> {
    let waiting: Item[] = [];
    /** Absorbed items stay too: the glide into an entry turn belongs to the jump as well. */
    let recent: Item[] = [];

    function isAwaitingFamily(item: Item, family: Family): boolean {
        const pendingStartMs = options.getPendingStartMs(family);
        const reachMs = getReachMs(family, item.family);
        return pendingStartMs !== null && pendingStartMs < item.span.coreEndMs + reachMs;
    }

    function isDecidable(item: Item, nowMs: number): boolean {
        const sinceEndMs = nowMs - item.span.coreEndMs;
        const mayBeEntry = getReachMs('jump', item.family) > 0;
        if (mayBeEntry && sinceEndMs < LINK_MS + DETECTION_DELAY_MS) return false;
        if (sinceEndMs > MAX_WAIT_MS || item.family === 'set') return true;
        const rivals =
            item.isRecognized || isRotational(item.family)
                ? PRIORITY.slice(0, PRIORITY.indexOf(item.family))
                : PRIORITY.filter((family) => family !== item.family);
        return !rivals.some((family) => isAwaitingFamily(item, family));
    }

    function decideItems(items: Item[]): void {
        waiting = waiting.filter((item) => !items.includes(item));
        for (const item of items) {
            if (!recent.some((other) => absorbs(other, item))) options.onAccept(item);
        }
    }

    function submit(item: Item): void {
        const oldestMs = item.span.coreStartMs - 2 * MAX_WAIT_MS;
        recent = [...recent.filter((other) => other.span.coreEndMs > oldestMs), item];
        waiting.push(item);
    }

    function update(nowMs: number): void {
        if (waiting.length === 0) return;
        const items = waiting.filter((item) => isDecidable(item, nowMs));
        if (items.length > 0) decideItems(items);
    }

    return { submit, update, finish: () => decideItems(waiting) };
}
