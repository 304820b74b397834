import { FAMILIES, FEET, type Family, type Foot } from '@/catalog/terms';

import type { Classification } from '../classifier/classifier';
import { createSampleBlock } from '../sample-blocks';
import { createMotionSignals, type BootBuffers } from '../signals/motion-signals';
import { HISTORY_MS } from '../signals/signal';
import { getLatest } from '../signals/statistics';
import type { DetectedElement, ElementCandidate, ElementFeatures } from '../types';
import { createArbiter, type Contender } from './arbiter';
import { computeElementFeatures, getPeakRotationDps, measureElement } from './describe-element';
import { ELEMENT_FAMILIES } from './element-families';
import type { Candidate } from './element-family';
import { createSegmentRule } from './segment-rule';
import { isWalking } from './walking';

/** An element on the signals' time grid, before it is placed on the arrival clock. */
export type FoundElement = Omit<DetectedElement, 'emittedAtMs'>;

interface ElementFinderOptions {
    /** The boots that have a sensor throughout this run. */
    buffers: Partial<Record<Foot, BootBuffers>>;
    startMs: number;
    classify(features: ElementFeatures): Classification;
    onCandidate(candidate: ElementCandidate): void;
    onElement(element: FoundElement): void;
}

export interface ElementFinder {
    /** Runs the detectors on the slow step at `timeMs`. */
    update(timeMs: number): void;
    finish(): void;
}

interface ClassifiedCandidate extends Contender {
    span: Candidate;
    features: ElementFeatures;
    classification: Classification;
}

/** Cuts the elements out of one run: a stretch without a gap, with a constant set of sensors. */
export function createElementFinder(options: ElementFinderOptions): ElementFinder {
    const range = { startMs: options.startMs, endMs: options.startMs };
    const signals = createMotionSignals(options.buffers, range);
    const firstRotation = signals.boots[0].rotationDps;
    const lastRotation = signals.boots[signals.boots.length - 1].rotationDps;
    const segmentRule = createSegmentRule();
    const stages = FAMILIES.map((family) => {
        const { createDetector, needsSegment } = ELEMENT_FAMILIES[family];
        const detector = createDetector(signals, (span) => submitCandidate(family, span));
        return { detector, needsSegment };
    });
    const arbiter = createArbiter<ClassifiedCandidate>({
        getPendingStartMs: (family) =>
            stages[FAMILIES.indexOf(family)].detector.getPendingStartMs(),
        onAccept: emitElement,
    });

    function submitCandidate(family: Family, span: Candidate): void {
        if (isWalking(signals, span)) return;
        const features = computeElementFeatures(signals, family, span);
        const { coreStartMs, coreEndMs, isTransition = false } = span;
        if (!isTransition) {
            options.onCandidate({ startMs: coreStartMs, endMs: coreEndMs, features });
        }
        const classification = options.classify(features);
        const isRecognized = isTransition || classification.techniqueId !== null;
        arbiter.submit({ family, span, isRecognized, features, classification });
    }

    function emitElement({ span, features, classification }: ClassifiedCandidate): void {
        if (span.isTransition) return;
        const feet = FEET.filter((foot) => options.buffers[foot]);
        const startMs = Math.round(Math.max(span.startMs, range.startMs));
        const endMs = Math.round(Math.min(span.endMs, range.endMs));
        const clampedSpan = { ...span, startMs, endMs };
        options.onElement({
            startMs,
            durationMs: endMs - startMs,
            ...classification,
            direction: span.direction,
            sensorCount: feet.length === 2 ? 2 : 1,
            peakRotationDps: getPeakRotationDps(signals, clampedSpan),
            features,
            measurements: measureElement(signals, clampedSpan),
            sampleBlocks: feet.map((foot) => createSampleBlock(foot, signals[foot], clampedSpan)),
        });
    }

    function update(timeMs: number): void {
        range.endMs = timeMs;
        if (timeMs - range.startMs > HISTORY_MS) range.startMs = timeMs - HISTORY_MS;
        const rotationDps = Math.max(getLatest(firstRotation), getLatest(lastRotation));
        const isSegmentOpen = segmentRule.update(rotationDps);
        for (let index = 0; index < stages.length; index++) {
            const { detector, needsSegment } = stages[index];
            if (isSegmentOpen || !needsSegment || detector.getPendingStartMs() !== null) {
                detector.update();
            }
        }
        arbiter.update(timeMs);
    }

    function finish(): void {
        for (const { detector } of stages) detector.finish();
        arbiter.finish();
    }

    return { update, finish };
}
