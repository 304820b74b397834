import { FAMILIES, type Family } from '@/catalog/terms';

import { FEATURES_VERSION } from '../classifier/features';
import type { MotionSignals } from '../signals/motion-signals';
import { findMaxTimeMs, getMax, getMean } from '../signals/statistics';
import type { ElementFeatures, ElementMeasurements } from '../types';
import { ELEMENT_FAMILIES } from './element-families';
import type { Candidate, ElementSpan, Quantities } from './element-family';

/** Keeps stored JSON short; no sensor resolves a thousandth of any of these units. */
const RESOLUTION = 1000;

/** The shape is read in these windows around the fastest rotation, which no detector decides. */
const SHAPE_OFFSETS_MS = [-800, -600, -400, -200, 0];
const SHAPE_WINDOW_MS = 150;

function keepMeasured(quantities: Quantities): Quantities {
    const measured: Quantities = {};
    for (const name in quantities) {
        const value = quantities[name];
        // Adding 0 turns -0 into 0, so that the value equals its JSON round trip.
        if (Number.isFinite(value))
            measured[name] = Math.round(value * RESOLUTION) / RESOLUTION + 0;
    }
    return measured;
}

function getCanonicalView(signals: MotionSignals, candidate: Candidate): MotionSignals {
    return candidate.isMirrored ? signals.mirrored : signals;
}

function getRotationShapeDps(view: MotionSignals, span: ElementSpan): number[] {
    const peakMs = findMaxTimeMs(view.boots[0].gyroZDps, span.coreStartMs, span.coreEndMs);
    return view.boots
        .flatMap((boot) => [boot.gyroYDps, boot.gyroZDps])
        .flatMap((signal) =>
            SHAPE_OFFSETS_MS.map((offsetMs) => {
                const startMs = peakMs + offsetMs;
                return (
                    Math.round(10 * getMean(signal, startMs, startMs + SHAPE_WINDOW_MS)) / 10 + 0
                );
            }),
        );
}

export function computeElementFeatures(
    signals: MotionSignals,
    family: Family,
    candidate: Candidate,
): ElementFeatures {
    const view = getCanonicalView(signals, candidate);
    const features: ElementFeatures = {
        version: FEATURES_VERSION,
        rotationShapeDps: getRotationShapeDps(view, candidate),
        values: {
            [family]: keepMeasured(ELEMENT_FAMILIES[family].computeFeatures(view, candidate)),
        },
    };
    if (view.boots.length === 1)
        features.singleFoot = view.boots[0] === view.left ? 'left' : 'right';
    return features;
}

export function measureElement(signals: MotionSignals, candidate: Candidate): ElementMeasurements {
    const view = getCanonicalView(signals, candidate);
    const entries = FAMILIES.map((family) => [
        family,
        keepMeasured(ELEMENT_FAMILIES[family].measure(view, candidate)),
    ]);
    return Object.fromEntries(entries) as ElementMeasurements;
}

export function getPeakRotationDps(
    signals: MotionSignals,
    { startMs, endMs }: ElementSpan,
): number {
    const peaksDps = signals.boots.map((boot) => getMax(boot.rotationDps, startMs, endMs));
    return Math.round(Math.max(...peaksDps));
}
