// Screens may not import repositories, so the result types of the data hooks are repeated here.
export type { Attempt, AttemptDetail } from '@/repositories/attempts';
export type { SessionOverview } from '@/repositories/history';
export type { Profile } from '@/repositories/profile';
export type {
    ProgressOverviewRow,
    TechniqueProgress,
    TechniqueScores,
} from '@/repositories/progress';
export type { SessionSummary } from '@/repositories/session-summary';
export type { Session } from '@/repositories/sessions';
export type { RemovedTodoItem } from '@/repositories/todo-edits';
export type { TodoItem, TodoList, TodoProgress } from '@/repositories/todo-list';
export type { Trend, TrendPoint } from '@/repositories/trends';

export type TrendDayCount = 7 | 30 | 90;
