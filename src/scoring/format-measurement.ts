import type { UnitSystem } from '@/catalog/terms';
import { i18n } from '@/locale/i18n';
import { GRAVITY_MPS2 } from '@/motion/units';

const CM_PER_METER = 100;
const CM_PER_INCH = 2.54;
const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = 2.23694;

const t = i18n.getFixedT(null, 'coaching', 'units');

type Quantity = { value: string; unit: string };

/** Formats `value` by the unit suffix of its measurement `name`, such as `Ms` in `holdMs`. */
export function formatMeasurement(name: string, value: number, units: UnitSystem): Quantity {
    if (name.endsWith('Ms')) {
        // Air time differs by hundredths of a second between attempts.
        const digitCount = name === 'flightTimeMs' ? 2 : 1;
        return { value: (value / 1000).toFixed(digitCount), unit: t('seconds') };
    }
    if (name.endsWith('Mps')) {
        return units === 'metric'
            ? { value: (value * KMH_PER_MPS).toFixed(0), unit: t('kilometersPerHour') }
            : { value: (value * MPH_PER_MPS).toFixed(0), unit: t('milesPerHour') };
    }
    if (name.endsWith('G')) {
        return { value: value.toFixed(2), unit: t('gravity') };
    }
    if (name.endsWith('Count')) {
        return { value: String(Math.round(value * 10) / 10), unit: '' };
    }
    // Degrees, degrees per second and percentages carry their symbol in the phrase.
    return { value: value.toFixed(0), unit: '' };
}

/** Height of a ballistic flight that lands at its take-off level: g·t²/8. */
export function formatJumpHeight(flightTimeMs: number, units: UnitSystem): Quantity {
    const heightCm = (CM_PER_METER * GRAVITY_MPS2 * (flightTimeMs / 1000) ** 2) / 8;
    return units === 'metric'
        ? { value: heightCm.toFixed(0), unit: t('centimeters') }
        : { value: (heightCm / CM_PER_INCH).toFixed(1), unit: t('inches') };
}
