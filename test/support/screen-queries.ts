import type { Database } from '@/db/database';
import { getMonthRange, getTrailingRange, getWeekRange } from '@/helpers/day-keys';
import {
    getAttempt,
    listFavoriteAttempts,
    listPersonalExamples,
    listSampleBlocks,
    listSessionAttempts,
    listTechniqueAttempts,
} from '@/repositories/attempts';
import { listDaySessions, listSessionHistory, listSkatedDays } from '@/repositories/history';
import { getProfile } from '@/repositories/profile';
import {
    getTechniqueProgress,
    getTechniqueScores,
    listProgressOverview,
} from '@/repositories/progress';
import { getSessionSummary } from '@/repositories/session-summary';
import { getOpenSession } from '@/repositories/sessions';
import { openTodoList } from '@/repositories/todo-list';

import { NOW_MS, TODAY } from './records';

/** An attempt of `TODAY`, whose session and technique the queries read. */
interface QuerySubject {
    id: string;
    sessionId: string;
}

type ScreenQuery = (database: Database, attempt: QuerySubject) => Promise<unknown>;

const LONGEST_TREND_RANGE = getTrailingRange(TODAY, 90);

/** Every read behind a screen, for the query plan test and the benchmark. */
export const SCREEN_QUERIES: Record<string, ScreenQuery> = {
    profile: getProfile,
    'open session': getOpenSession,
    'to-do list': (database) => openTodoList(database, TODAY, NOW_MS),
    'week strip': (database) => listSkatedDays(database, getWeekRange(TODAY)),
    'month calendar': (database) => listSkatedDays(database, getMonthRange(TODAY)),
    'sessions of a day': (database) => listDaySessions(database, TODAY),
    'session history': (database) => listSessionHistory(database),
    'session summary': (database, { sessionId }) => getSessionSummary(database, sessionId),
    'live feed': (database, { sessionId }) => listSessionAttempts(database, sessionId),
    'attempts of a technique': (database) => listTechniqueAttempts(database, 'waltz_jump'),
    favorites: (database) => listFavoriteAttempts(database),
    attempt: (database, { id }) => getAttempt(database, id),
    'motion trace': (database, { id }) => listSampleBlocks(database, id),
    'personal examples': listPersonalExamples,
    'library scores': getTechniqueScores,
    '90-day trend': (database) => getTechniqueProgress(database, 'waltz_jump', LONGEST_TREND_RANGE),
    '90-day overview': (database) => listProgressOverview(database, LONGEST_TREND_RANGE),
};
