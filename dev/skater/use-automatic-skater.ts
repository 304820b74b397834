import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { getStarterPlan } from '@/catalog/starter-plans';
import { getTechnique } from '@/catalog/techniques';
import type { Family } from '@/catalog/terms';
import { useCurrentTodoItem, useLiveSession } from '@/hooks/use-live-session';
import { useProfile } from '@/hooks/use-profile';
import { useTodoList } from '@/hooks/use-todo-list';

import type { DevPlatform } from '../dev-platform';
import type { TechniqueOptions } from './movements';
import { createPracticeRows } from './practice-attempts';

/** Also the longest rest between two attempts. */
const POLL_INTERVAL_MS = 500;
const FAULT_PROBABILITY = 0.5;
/** The first attempt is clean and short, so that its detection comes within 15 s of Start. */
const FIRST_ATTEMPT_OPTIONS: Partial<Record<Family, TechniqueOptions>> = {
    // An advanced skater's repetitions are the quickest.
    set: { repetitionCount: 5, level: 'advanced' },
    spin: { revolutionCount: 4 },
};

/**
 * Skates the current to-do item while a session runs. With the list done it goes round the list,
 * and with no list round the starter plan.
 */
export function useAutomaticSkater({ link, automaticSkaterStore }: DevPlatform): void {
    const { isEnabled } = useStore(automaticSkaterStore);
    const session = useLiveSession();
    const currentItem = useCurrentTodoItem()?.item;
    const items = useTodoList().data?.items;
    const profile = useProfile().data;
    const attemptCount = useRef(0);
    const isSkating = isEnabled && session?.pauseReason === null;

    const skateNextAttempt = useEffectEvent(() => {
        if (!session || !profile || !items || session.isCalibrating || link.isPlaying()) return;
        const plan = items.length > 0 ? items : getStarterPlan(profile.level);
        const { techniqueId } = currentItem ?? plan[attemptCount.current % plan.length];
        const isFirstAttempt = attemptCount.current === 0;
        attemptCount.current += 1;
        const rows = createPracticeRows({
            techniqueId,
            seed: attemptCount.current,
            level: profile.level,
            direction: profile.expectedDirection,
            faultProbability: isFirstAttempt ? 0 : FAULT_PROBABILITY,
            ...(isFirstAttempt && FIRST_ATTEMPT_OPTIONS[getTechnique(techniqueId).family]),
        });
        void link.play(rows);
    });

    useEffect(() => {
        if (!isSkating) return;
        const timer = setInterval(skateNextAttempt, POLL_INTERVAL_MS);
        return () => {
            clearInterval(timer);
            link.stopPlayback();
        };
    }, [isSkating, link]);
}
