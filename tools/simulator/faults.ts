import type { SubscoreName } from '@/catalog/terms';

/** The subscore that each injected fault should lower. */
export const FAULT_SUBSCORES = {
    wobble: 'balance',
    weak_leg: 'balance',
    touch_down: 'balance',
    two_foot_landing: 'balance',
    step_out: 'balance',
    shallow_edge: 'edge',
    toe_push: 'edge',
    rocking: 'edge',
    uneven_rhythm: 'rhythm',
    uneven_curve: 'rhythm',
    grabbing: 'rhythm',
    no_check: 'rhythm',
    stalling: 'rhythm',
    rushed_entry: 'rhythm',
    weak_push: 'power',
    early_touch_down: 'power',
    weak_braking: 'power',
    scraped_turn: 'power',
    slow_spin: 'power',
    low_jump: 'power',
} as const satisfies Record<string, SubscoreName>;

export type FaultId = keyof typeof FAULT_SUBSCORES;

/** Share of the edge angle that remains with the `shallow_edge` fault. */
export const SHALLOW_EDGE_SCALE = 0.4;

/** Amplitude of the `wobble` and `rocking` faults. */
export const FAULT_OSCILLATION_DEG = 3.5;
