import type { Direction } from '@/catalog/terms';

import type { MotionSignals } from '../signals/motion-signals';

/** Times on the signals' grid. The core is the flight, cusp, rotation, braking or repetitions. */
export interface ElementSpan {
    startMs: number;
    endMs: number;
    coreStartMs: number;
    coreEndMs: number;
}

export interface Candidate extends ElementSpan {
    direction: Direction | null;
    /** True if features and measurements read `signals.mirrored`, as for a clockwise element. */
    isMirrored: boolean;
    /** True for a linking movement, which takes part in arbitration but is never logged. */
    isTransition?: boolean;
}

/** Finds one family's elements in one run of signals. */
export interface Detector {
    /** Called every `SLOW_STEP_MS`; `signals.endMs` is the present. */
    update(): void;
    /** Reports the element in progress, because the run ends. */
    finish(): void;
    /** `coreStartMs` of an element in progress, which families of lower priority wait for. */
    getPendingStartMs(): number | null;
}

/** Named quantities with their unit in the name. Non-finite values are removed before storage. */
export type Quantities = Record<string, number>;

export interface ElementFamily {
    createDetector(signals: MotionSignals, onCandidate: (candidate: Candidate) => void): Detector;
    /** True if the detector runs only inside a segment, or while it has an element in progress. */
    needsSegment: boolean;
    /** The smallest standard deviation that a profile may have, for each feature. */
    featureSpreads: Quantities;
    /** Classifier input. Called for this family's candidates only. */
    computeFeatures(signals: MotionSignals, span: ElementSpan): Quantities;
    /** Scoring input. Called for the elements of every family, so that a relabel can rescore. */
    measure(signals: MotionSignals, span: ElementSpan): Quantities;
}
