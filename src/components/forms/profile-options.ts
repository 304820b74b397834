import { HANDEDNESS_VALUES, SKILL_LEVELS } from '@/catalog/terms';
import { i18n } from '@/locale/i18n';

export function listLevelOptions() {
    return SKILL_LEVELS.map((value) => ({
        value,
        label: i18n.t(`common:level.${value}.label`),
        description: i18n.t(`common:level.${value}.description`),
    }));
}

export function listHandednessOptions() {
    return HANDEDNESS_VALUES.map((value) => ({
        value,
        label: i18n.t(`common:handedness.${value}.label`),
        description: i18n.t(`common:handedness.${value}.description`),
    }));
}
