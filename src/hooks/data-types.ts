// The result types of the data hooks, so that screens need not import repositories.
export type { Attempt, AttemptDetail } from '@/repositories/attempts';
export type { SessionOverview } from '@/repositories/history';
export type { Profile } from '@/repositories/profile';
export type { ProgressOverviewRow, TechniqueProgress } from '@/repositories/progress';
export type { SessionSummary } from '@/repositories/session-summary';
export type { RemovedTodoItem } from '@/repositories/todo-edits';
export type { TodoItem, TodoList } from '@/repositories/todo-list';
export type { TrendPoint } from '@/repositories/trends';

export type TrendDayCount = 7 | 30 | 90;
