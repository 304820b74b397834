import type { SensorSet } from '@/catalog/profiles';
import type { Technique } from '@/catalog/techniques';
import { DIRECTIONS, FEET, SKILL_LEVELS } from '@/catalog/terms';
import type { Quantities } from '@/motion/elements/element-family';
import type { ElementCandidate } from '@/motion/types';

import { detectElements } from '../analyze/detect-elements';
import { findMostOverlapping } from '../analyze/overlap';
import type { SimulatedRecording } from '../simulator/recording';
import { IDEAL_SENSORS, TYPICAL_SENSORS } from '../simulator/sensors/conditions';
import { simulateElement } from '../simulator/simulate-element';
import { getChoreography } from '../simulator/techniques/choreographies';

/** Evaluation and tests use seeds below this, so that they never see a training skater. */
const FIRST_TRAINING_SEED = 1_000_000;
/** Every fourth recording has a fault: a flawed attempt is still that technique. */
const FAULT_INTERVAL = 4;
/** Every fifth has no vibration or impact, so that no profile depends on them. */
const IDEAL_SENSOR_INTERVAL = 5;

type SamplesBySensorSet = Record<SensorSet, Quantities[]>;

function simulateTrainingRecording({ id }: Technique, index: number): SimulatedRecording {
    const { faultIds } = getChoreography(id);
    const hasFault = index % FAULT_INTERVAL === 0;
    return simulateElement({
        techniqueId: id,
        seed: FIRST_TRAINING_SEED + index,
        level: SKILL_LEVELS[index % SKILL_LEVELS.length],
        direction: DIRECTIONS[Math.floor(index / FAULT_INTERVAL) % DIRECTIONS.length],
        faultId: hasFault
            ? faultIds[Math.floor(index / FAULT_INTERVAL / 2) % faultIds.length]
            : undefined,
        sensors: index % IDEAL_SENSOR_INTERVAL === 0 ? IDEAL_SENSORS : TYPICAL_SENSORS,
    });
}

/** The features that the technique's own detector yields, with both sensors and with each alone. */
export function collectSamples(technique: Technique, recordingCount: number): SamplesBySensorSet {
    const samples: SamplesBySensorSet = { both: [], left: [], right: [] };
    for (let index = 0; index < recordingCount; index++) {
        const { rows, labels } = simulateTrainingRecording(technique, index);
        for (const absentFoot of [null, ...FEET]) {
            const candidates: ElementCandidate[] = [];
            detectElements(
                rows.filter((row) => row.foot !== absentFoot),
                { onCandidate: (candidate) => candidates.push(candidate) },
            );
            const ownCandidates = candidates.filter(
                ({ features }) => features.values[technique.family],
            );
            const label = labels.find(({ techniqueId }) => techniqueId === technique.id);
            const match =
                label && findMostOverlapping(ownCandidates, label, (candidate) => candidate);
            const values = match?.features.values[technique.family];
            if (values) samples[match.features.singleFoot ?? 'both'].push(values);
        }
    }
    return samples;
}
