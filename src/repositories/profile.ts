import { getExpectedDirection, type Direction } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { profiles, SINGLETON_ID } from '@/db/schema';
import { parseNickname } from '@/helpers/input-rules';

type ProfileSettings = Omit<typeof profiles.$inferSelect, 'id' | 'createdAtMs'>;

export type ProfileChanges = Partial<ProfileSettings>;

export interface Profile extends ProfileSettings {
    /** False while the values are defaults: on a fresh install and after deleting all data. */
    isStored: boolean;
    expectedDirection: Direction;
}

const DEFAULT_SETTINGS: ProfileSettings = {
    nickname: null,
    handedness: 'right',
    spinDirection: null,
    level: 'beginner',
    units: 'metric',
    onboardingDone: false,
};

export async function selectProfile(executor: Executor): Promise<Profile> {
    const row = await executor.select().from(profiles).get();
    const { nickname, handedness, spinDirection, level, units, onboardingDone } =
        row ?? DEFAULT_SETTINGS;
    return {
        isStored: row !== undefined,
        nickname,
        handedness,
        spinDirection,
        expectedDirection: getExpectedDirection(handedness, spinDirection),
        level,
        units,
        onboardingDone,
    };
}

export function getProfile(database: Database): Promise<Profile> {
    return database.read(selectProfile);
}

/** Creates the profile from the defaults if there is none. */
export function updateProfile(
    database: Database,
    changes: ProfileChanges,
    nowMs: number,
): Promise<Profile> {
    return database.write(async (executor) => {
        const nickname =
            changes.nickname === undefined ? undefined : parseNickname(changes.nickname);
        await executor
            .insert(profiles)
            .values({ ...DEFAULT_SETTINGS, id: SINGLETON_ID, createdAtMs: nowMs })
            .onConflictDoNothing();
        await executor.update(profiles).set({ ...changes, nickname, id: SINGLETON_ID });
        return selectProfile(executor);
    });
}
