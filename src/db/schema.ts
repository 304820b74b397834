import { sql } from 'drizzle-orm';
import {
    check,
    customType,
    index,
    integer,
    real,
    sqliteTable,
    text,
    uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type {
    Direction,
    Foot,
    Handedness,
    SkillLevel,
    TechniqueId,
    UnitSystem,
} from '@/catalog/terms';

import type { StoredCalibration, StoredFeatures, StoredMeasurements } from './json-columns';

/** The primary key of a table that holds at most one row. */
export const SINGLETON_ID = 'default';

/** drizzle's own `blob` needs Node's Buffer. A driver may reuse its memory, hence the copy. */
const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({
    dataType: () => 'blob',
    fromDriver: (value) => new Uint8Array(value),
});

export const profiles = sqliteTable('profiles', {
    id: text('id').primaryKey(),
    nickname: text('nickname'),
    handedness: text('handedness').$type<Handedness>().notNull(),
    /** Null follows `handedness`. */
    spinDirection: text('spin_direction').$type<Direction>(),
    level: text('level').$type<SkillLevel>().notNull(),
    units: text('units').$type<UnitSystem>().notNull(),
    onboardingDone: integer('onboarding_done', { mode: 'boolean' }).notNull(),
    createdAtMs: integer('created_at_ms').notNull(),
});

export const sensors = sqliteTable('sensors', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    foot: text('foot').$type<Foot>().notNull().unique(),
    firmware: text('firmware'),
    batteryPct: integer('battery_pct'),
    lastSeenAtMs: integer('last_seen_at_ms'),
    calibration: text('calibration', { mode: 'json' }).$type<StoredCalibration>(),
});

/** A row means that the day's list was started, so the template is not copied into it again. */
export const todoDays = sqliteTable('todo_days', {
    dayKey: text('day_key').primaryKey(),
    createdAtMs: integer('created_at_ms').notNull(),
});

function createPlanColumns() {
    return {
        id: text('id').primaryKey(),
        techniqueId: text('technique_id').$type<TechniqueId>().notNull(),
        targetAttempts: integer('target_attempts').notNull(),
        note: text('note'),
        order: integer('sort_order').notNull(),
    };
}

export const todoItems = sqliteTable(
    'todo_items',
    {
        ...createPlanColumns(),
        dayKey: text('day_key')
            .notNull()
            .references(() => todoDays.dayKey, { onDelete: 'cascade' }),
        manualDone: integer('manual_done', { mode: 'boolean' }).notNull().default(false),
    },
    (table) => [uniqueIndex('todo_items_by_day').on(table.dayKey, table.techniqueId)],
);

/** Holds one row while "Repeat daily" is on, which it can be for an empty list. */
export const todoTemplates = sqliteTable('todo_templates', {
    id: text('id').primaryKey(),
});

export const todoTemplateItems = sqliteTable('todo_template_items', {
    ...createPlanColumns(),
    templateId: text('template_id')
        .notNull()
        .references(() => todoTemplates.id, { onDelete: 'cascade' }),
});

export const sessions = sqliteTable(
    'sessions',
    {
        id: text('id').primaryKey(),
        dayKey: text('day_key').notNull(),
        startedAtMs: integer('started_at_ms').notNull(),
        endedAtMs: integer('ended_at_ms'),
        state: text('state').$type<'running' | 'paused' | 'ended'>().notNull(),
        activeMs: integer('active_ms').notNull(),
        lastActivityAtMs: integer('last_activity_at_ms').notNull(),
        sensorIds: text('sensor_ids', { mode: 'json' }).$type<string[]>().notNull(),
    },
    (table) => [
        index('sessions_by_start').on(table.startedAtMs),
        index('sessions_by_day').on(table.dayKey),
        uniqueIndex('sessions_single_open')
            .on(sql`(ended_at_ms is null)`)
            .where(sql`ended_at_ms is null`),
        check('sessions_end_matches_state', sql`(state = 'ended') = (ended_at_ms is not null)`),
    ],
);

export const attempts = sqliteTable(
    'attempts',
    {
        id: text('id').primaryKey(),
        sessionId: text('session_id')
            .notNull()
            .references(() => sessions.id, { onDelete: 'cascade' }),
        /** The item that the attempt counts toward. */
        todoItemId: text('todo_item_id').references(() => todoItems.id, { onDelete: 'set null' }),
        /** The local date where the attempt was skated; a later time zone change keeps it. */
        dayKey: text('day_key').notNull(),
        /** Null for an unrecognized attempt, which also has no score and no subscores. */
        techniqueId: text('technique_id').$type<TechniqueId>(),
        detectedTechniqueId: text('detected_technique_id').$type<TechniqueId>(),
        confidence: real('confidence').notNull(),
        startedAtMs: integer('started_at_ms').notNull(),
        durationMs: integer('duration_ms').notNull(),
        direction: text('direction').$type<Direction>(),
        sensorCount: integer('sensor_count').$type<1 | 2>().notNull(),
        score: integer('score'),
        balance: integer('balance'),
        edge: integer('edge'),
        rhythm: integer('rhythm'),
        power: integer('power'),
        scoringVersion: integer('scoring_version'),
        peakRotationDps: real('peak_rotation_dps').notNull(),
        favorite: integer('favorite', { mode: 'boolean' }).notNull().default(false),
        relabeled: integer('relabeled', { mode: 'boolean' }).notNull().default(false),
        // The large columns come last, so that reading the others touches no overflow page.
        feedback: text('feedback', { mode: 'json' }).$type<string[]>().notNull(),
        measurements: text('measurements', { mode: 'json' }).$type<StoredMeasurements>().notNull(),
        features: text('features', { mode: 'json' }).$type<StoredFeatures>().notNull(),
    },
    (table) => [
        index('attempts_by_session').on(table.sessionId),
        index('attempts_by_session_technique').on(table.sessionId, table.techniqueId, table.score),
        index('attempts_by_todo_item').on(table.todoItemId),
        index('attempts_by_day').on(table.dayKey, table.techniqueId, table.score),
        index('attempts_by_technique').on(table.techniqueId, table.startedAtMs),
        index('attempts_by_technique_day').on(table.techniqueId, table.dayKey, table.score),
        index('attempts_by_rank').on(
            table.techniqueId,
            table.sensorCount,
            table.score,
            table.startedAtMs,
        ),
        index('attempts_favorite')
            .on(table.startedAtMs)
            .where(sql`favorite = 1`),
        index('attempts_relabeled')
            .on(table.techniqueId, table.startedAtMs)
            .where(sql`relabeled = 1`),
        check('attempts_score_matches_technique', sql`(technique_id is null) = (score is null)`),
    ],
);

export const sampleBlocks = sqliteTable(
    'sample_blocks',
    {
        id: text('id').primaryKey(),
        attemptId: text('attempt_id')
            .notNull()
            .references(() => attempts.id, { onDelete: 'cascade' }),
        foot: text('foot').$type<Foot>().notNull(),
        rateHz: integer('rate_hz').notNull(),
        /** Repeats the attempt's day, so that pruning does not visit attempts already pruned. */
        dayKey: text('day_key').notNull(),
        data: bytes('data').notNull(),
    },
    (table) => [
        uniqueIndex('sample_blocks_by_attempt').on(table.attemptId, table.foot),
        index('sample_blocks_by_day').on(table.dayKey),
    ],
);
