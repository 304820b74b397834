import type { Family } from '@/catalog/terms';

import { createArbiter, type Contender } from './arbiter';

function createItem(
    family: Family,
    startMs: number,
    endMs: number,
    isRecognized = true,
): Contender {
    return {
        family,
        isRecognized,
        span: { startMs, endMs, coreStartMs: startMs, coreEndMs: endMs },
    };
}

function createTestArbiter(pendingStartsMs: Partial<Record<Family, number>> = {}) {
    const accepted: Family[] = [];
    const arbiter = createArbiter({
        getPendingStartMs: (family) => pendingStartsMs[family] ?? null,
        onAccept: ({ family }) => accepted.push(family),
    });
    return { arbiter, accepted };
}

function arbitrate(...items: Contender[]): Family[] {
    const { arbiter, accepted } = createTestArbiter();
    items.forEach(arbiter.submit);
    arbiter.finish();
    return accepted;
}

test('a turn that ends within 1.5 s of a take-off is its entry', () => {
    expect(arbitrate(createItem('turn', 0, 500), createItem('jump', 1900, 2300))).toEqual(['jump']);
});

test('an earlier turn is an attempt of its own', () => {
    expect(arbitrate(createItem('turn', 0, 500), createItem('jump', 2100, 2500))).toEqual([
        'turn',
        'jump',
    ]);
});

test('the glide into an entry turn belongs to the jump too', () => {
    const items = [
        createItem('glide', 0, 3000),
        createItem('turn', 3100, 3600),
        createItem('jump', 5000, 5400),
    ];

    expect(arbitrate(...items)).toEqual(['jump']);
});

test('the edge after a spin is its exit', () => {
    expect(arbitrate(createItem('spin', 0, 4000), createItem('glide', 4500, 7500))).toEqual([
        'spin',
    ]);
});

test('a combination is one attempt for each jump', () => {
    expect(arbitrate(createItem('jump', 0, 400), createItem('jump', 1000, 1400))).toEqual([
        'jump',
        'jump',
    ]);
});

test('a set survives a short element inside it', () => {
    expect(arbitrate(createItem('stop', 7000, 8500), createItem('set', 0, 8000))).toEqual([
        'stop',
        'set',
    ]);
});

test('a recognized turn wins over an unrecognized stop', () => {
    expect(arbitrate(createItem('stop', 0, 1000, false), createItem('turn', 200, 800))).toEqual([
        'turn',
    ]);
});

test('a jump is accepted without waiting', () => {
    const { arbiter, accepted } = createTestArbiter({ spin: 0, turn: 0 });

    arbiter.submit(createItem('jump', 0, 400));
    arbiter.update(1200);

    expect(accepted).toEqual(['jump']);
});

test('a turn is accepted within 2 s when nothing follows it', () => {
    const { arbiter, accepted } = createTestArbiter();

    arbiter.submit(createItem('turn', 0, 500));
    arbiter.update(2500);

    expect(accepted).toEqual(['turn']);
});

test('a turn waits for a spin that started right after it', () => {
    const { arbiter, accepted } = createTestArbiter({ spin: 1000 });

    arbiter.submit(createItem('turn', 0, 500));
    arbiter.update(6000);

    expect(accepted).toEqual([]);
});

test('the edge after an unrecognized turn is still its exit', () => {
    expect(arbitrate(createItem('turn', 0, 500, false), createItem('glide', 600, 3000))).toEqual([
        'turn',
    ]);
});
