import type { TechniqueId } from '@/catalog/terms';
import type { DayKey, DayRange } from '@/helpers/day-keys';

export const queryKeys = {
    profile: ['profile'],
    todoList: (dayKey: DayKey) => ['todoList', dayKey],
    attempt: (id: string) => ['attempt', id],
    sampleBlocks: (attemptId: string) => ['sampleBlocks', attemptId],
    sessionAttempts: (sessionId: string) => ['sessionAttempts', sessionId],
    techniqueAttempts: (techniqueId: TechniqueId) => ['techniqueAttempts', techniqueId],
    favoriteAttempts: ['favoriteAttempts'],
    personalExamples: ['personalExamples'],
    skatedDays: (range: DayRange) => ['skatedDays', range],
    daySessions: (dayKey: DayKey) => ['daySessions', dayKey],
    sessionHistory: ['sessionHistory'],
    sessionSummary: (sessionId: string) => ['sessionSummary', sessionId],
    techniqueScores: ['techniqueScores'],
    techniqueProgress: (id: TechniqueId, range: DayRange) => ['techniqueProgress', id, range],
    progressOverview: (range: DayRange) => ['progressOverview', range],
};
