import { getTechnique } from '@/catalog/techniques';
import { FAMILIES, SUBSCORE_NAMES, type SubscoreName } from '@/catalog/terms';
import { i18n } from '@/locale/i18n';

import { getSubscoreMeasurement, hasToePush } from './subscores';
import type { ScoringInput, SkaterContext, Subscores } from './types';

const MAX_TIP_COUNT = 3;

/** The best subscore earns praise from here up. */
const MIN_PRAISE_SUBSCORE = 70;

/** The next subscore in need earns a second correction below this. */
const MAX_CORRECTION_SUBSCORE = 85;

/** The live line is a correction unless even its subscore, the one most in need, reaches this. */
const MIN_LIVE_PRAISE_SUBSCORE = 90;

const t = i18n.getFixedT(null, 'coaching');

const PRAISE_TIPS = new Set<string>([
    ...FAMILIES.flatMap((family) => SUBSCORE_NAMES.map((name) => t(`praise.${family}.${name}`))),
    t('praise.flatTakeoff'),
]);

interface MeasuredSubscore {
    name: SubscoreName;
    value: number;
}

export function isPraise(tip: string): boolean {
    return PRAISE_TIPS.has(tip);
}

/** The tip that a low subscore `name` raises. */
export function getCorrection(input: ScoringInput, name: SubscoreName): string {
    return name === 'edge' && hasToePush(input.techniqueId, input.measurements)
        ? t('toePush')
        : t(`corrections.${input.techniqueId}.${name}`);
}

function getPraise({ techniqueId }: ScoringInput, name: SubscoreName): string {
    return techniqueId === 'bunny_hop' && name === 'edge'
        ? t('praise.flatTakeoff')
        : t(`praise.${getTechnique(techniqueId).family}.${name}`);
}

/** Tips speak only of subscores that have a measurement behind them. */
function listMeasuredSubscores(input: ScoringInput, subscores: Subscores): MeasuredSubscore[] {
    return SUBSCORE_NAMES.flatMap((name) => {
        const value = subscores[name];
        const measurement = getSubscoreMeasurement(input.techniqueId, name, input.measurements);
        return value === null || measurement === undefined ? [] : [{ name, value }];
    });
}

/**
 * The subscore for the live line: the one furthest below the skater's recent average, or the
 * lowest for a beginner and for a skater who is below no average.
 */
function selectFocus(ascending: MeasuredSubscore[], context: SkaterContext): MeasuredSubscore {
    if (context.level === 'beginner') {
        return ascending[0];
    }
    const getDeficit = ({ name, value }: MeasuredSubscore) =>
        Math.max(0, (context.recentAverages[name] ?? value) - value);
    return ascending.reduce((focus, subscore) =>
        getDeficit(subscore) > getDeficit(focus) ? subscore : focus,
    );
}

function getDirectionRemark(input: ScoringInput, context: SkaterContext): string | undefined {
    const { family } = getTechnique(input.techniqueId);
    const isRotating =
        family === 'spin' || (family === 'jump' && input.techniqueId !== 'bunny_hop');
    return isRotating && input.direction !== null && input.direction !== context.expectedDirection
        ? t(`unexpectedDirection.${input.direction}`)
        : undefined;
}

/** Two or three tips. The first is the live line. */
export function selectTips(
    input: ScoringInput,
    subscores: Subscores,
    context: SkaterContext,
): string[] {
    if (subscores.power === 0) {
        return [t(`noMovement.${getTechnique(input.techniqueId).family}`), t('checkSensors')];
    }
    const ascending = listMeasuredSubscores(input, subscores).sort((a, b) => a.value - b.value);
    const focus = selectFocus(ascending, context);
    const others = ascending.filter((subscore) => subscore !== focus);
    const strongest = others.filter(({ value }) => value >= MIN_PRAISE_SUBSCORE).pop();
    const weakest = others.find(
        (subscore) => subscore !== strongest && subscore.value < MAX_CORRECTION_SUBSCORE,
    );

    const tips = [
        focus.value < MIN_LIVE_PRAISE_SUBSCORE
            ? getCorrection(input, focus.name)
            : getPraise(input, focus.name),
        getDirectionRemark(input, context),
        weakest && getCorrection(input, weakest.name),
        strongest && getPraise(input, strongest.name),
        others.length === 0 ? t('checkSensors') : undefined,
    ];
    return tips.filter((tip) => tip !== undefined).slice(0, MAX_TIP_COUNT);
}
