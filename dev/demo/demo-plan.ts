import type { SkillLevel, TechniqueId } from '@/catalog/terms';
import { addDays, type DayKey } from '@/helpers/day-keys';
import type { NewTodoItem } from '@/repositories/todo-edits';

import { createRandom } from '../../tools/simulator/random';

const DAY_COUNT = 90;
/** Practice days within each 7 days, counted back from yesterday. */
const PRACTICE_DAY_INDEXES = [0, 2, 5];

/** `firstProgress` and `lastProgress` bound the part of the history in which it is practised. */
const SYLLABUS: { techniqueId: TechniqueId; firstProgress: number; lastProgress: number }[] = [
    { techniqueId: 'forward_swizzles', firstProgress: 0, lastProgress: 0.3 },
    { techniqueId: 'forward_crossovers', firstProgress: 0.3, lastProgress: 1 },
    { techniqueId: 'snowplow_stop', firstProgress: 0, lastProgress: 0.4 },
    { techniqueId: 'hockey_stop', firstProgress: 0.4, lastProgress: 0.75 },
    { techniqueId: 'three_turn', firstProgress: 0, lastProgress: 1 },
    { techniqueId: 'two_foot_spin', firstProgress: 0.15, lastProgress: 1 },
    { techniqueId: 'waltz_jump', firstProgress: 0, lastProgress: 1 },
    { techniqueId: 'salchow', firstProgress: 0.75, lastProgress: 1 },
];

export interface DemoDay {
    dayKey: DayKey;
    /** 0 at the start of the history, 1 at its end. */
    progress: number;
    items: NewTodoItem[];
}

/** The practice days before `todayKey`, oldest first. */
export function planDemoDays(todayKey: DayKey): DemoDay[] {
    const days: DemoDay[] = [];
    for (let dayIndex = DAY_COUNT - 1; dayIndex >= 0; dayIndex -= 1) {
        if (!PRACTICE_DAY_INDEXES.includes(dayIndex % 7)) continue;
        const random = createRandom(dayIndex, 'demo targets');
        const progress = 1 - dayIndex / DAY_COUNT;
        const items = SYLLABUS.filter(
            ({ firstProgress, lastProgress }) =>
                progress > firstProgress && progress <= lastProgress,
        ).map(({ techniqueId }) => ({ techniqueId, targetAttempts: random.integer(2, 4) }));
        days.push({ dayKey: addDays(todayKey, -1 - dayIndex), progress, items });
    }
    return days;
}

/** The skater improves by making fewer faults and by moving up the simulator's levels. */
export function drawDemoForm(progress: number, seed: number) {
    const ability = progress + createRandom(seed, 'demo level').between(-0.3, 0.3);
    let level: SkillLevel = 'intermediate';
    if (ability < 0.4) level = 'beginner';
    if (ability > 1) level = 'advanced';
    return { level, faultProbability: 0.9 - 0.75 * progress };
}
