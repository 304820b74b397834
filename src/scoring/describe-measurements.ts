import { getTechnique } from '@/catalog/techniques';
import type { Family, SubscoreName, TechniqueId, UnitSystem } from '@/catalog/terms';
import { i18n } from '@/locale/i18n';
import type { ElementMeasurements } from '@/motion/types';

import { formatMeasurement, formatJumpHeight } from './format-measurement';
import { getSubscoreRule } from './subscore-rules';
import { getSubscoreMeasurement, hasToePush } from './subscores';

const t = i18n.getFixedT(null, 'coaching');

interface Statistic {
    label: string;
    value: string;
    /** Empty for a count. */
    unit: string;
    /** Value and meaning in one short phrase, such as "0.34 s in the air". */
    phrase: string;
}

/** The measurement behind each statistic. */
const STATISTIC_MEASUREMENTS = {
    repetitions: 'repetitionCount',
    tempo: 'periodMs',
    edgeHold: 'holdMs',
    stopTime: 'stopDurationMs',
    braking: 'brakingG',
    exitHold: 'exitHoldMs',
    revolutions: 'revolutionCount',
    airTime: 'flightTimeMs',
    jumpHeight: 'flightTimeMs',
    speed: 'speedMps',
} as const;

/** The headline statistic comes first. */
const FAMILY_STATISTICS: Record<Family, (keyof typeof STATISTIC_MEASUREMENTS)[]> = {
    set: ['repetitions', 'tempo', 'speed'],
    glide: ['edgeHold', 'speed'],
    stop: ['stopTime', 'braking', 'speed'],
    turn: ['exitHold', 'speed'],
    spin: ['revolutions'],
    jump: ['airTime', 'jumpHeight', 'revolutions'],
};

/** The measurement behind a subscore in a few words, such as "landing held 0.5 s". */
export function describeSubscore(
    techniqueId: TechniqueId,
    subscoreName: SubscoreName,
    measurements: ElementMeasurements,
    units: UnitSystem,
): string {
    const value = getSubscoreMeasurement(techniqueId, subscoreName, measurements);
    if (value === undefined) {
        return t('subscores.notMeasured');
    }
    const { measurement } = getSubscoreRule(techniqueId, subscoreName);
    const quantity =
        measurement === 'flightTimeMs'
            ? formatJumpHeight(value, units)
            : formatMeasurement(measurement, value, units);
    return subscoreName === 'edge' && hasToePush(techniqueId, measurements)
        ? t('subscores.toePush', quantity)
        : t(`subscores.${getTechnique(techniqueId).family}.${subscoreName}`, quantity);
}

/** The technique's statistics that were measured, headline first. */
export function listStatistics(
    techniqueId: TechniqueId,
    measurements: ElementMeasurements,
    units: UnitSystem,
): Statistic[] {
    const { family } = getTechnique(techniqueId);
    return FAMILY_STATISTICS[family].flatMap((name) => {
        const measurement = STATISTIC_MEASUREMENTS[name];
        const value = measurements[family][measurement];
        // A zero, such as a bunny hop's revolutions, tells the skater nothing.
        if (!value) {
            return [];
        }
        const quantity =
            name === 'jumpHeight'
                ? formatJumpHeight(value, units)
                : formatMeasurement(measurement, value, units);
        const count = Number(quantity.value);
        return {
            ...quantity,
            label: t(`statistics.${name}.label`),
            phrase: t(`statistics.${name}.phrase`, { ...quantity, count }),
        };
    });
}
