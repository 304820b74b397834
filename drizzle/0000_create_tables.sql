CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`todo_item_id` text,
	`day_key` text NOT NULL,
	`technique_id` text,
	`detected_technique_id` text,
	`confidence` real NOT NULL,
	`started_at_ms` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`direction` text,
	`sensor_count` integer NOT NULL,
	`score` integer,
	`balance` integer,
	`edge` integer,
	`rhythm` integer,
	`power` integer,
	`scoring_version` integer,
	`peak_rotation_dps` real NOT NULL,
	`favorite` integer DEFAULT false NOT NULL,
	`relabeled` integer DEFAULT false NOT NULL,
	`feedback` text NOT NULL,
	`measurements` text NOT NULL,
	`features` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`todo_item_id`) REFERENCES `todo_items`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "attempts_score_matches_technique" CHECK((technique_id is null) = (score is null))
);
--> statement-breakpoint
CREATE INDEX `attempts_by_session` ON `attempts` (`session_id`);--> statement-breakpoint
CREATE INDEX `attempts_by_session_technique` ON `attempts` (`session_id`,`technique_id`,`score`);--> statement-breakpoint
CREATE INDEX `attempts_by_todo_item` ON `attempts` (`todo_item_id`);--> statement-breakpoint
CREATE INDEX `attempts_by_day` ON `attempts` (`day_key`,`technique_id`,`score`);--> statement-breakpoint
CREATE INDEX `attempts_by_technique` ON `attempts` (`technique_id`,`started_at_ms`);--> statement-breakpoint
CREATE INDEX `attempts_by_technique_day` ON `attempts` (`technique_id`,`day_key`,`score`);--> statement-breakpoint
CREATE INDEX `attempts_by_rank` ON `attempts` (`technique_id`,`sensor_count`,`score`,`started_at_ms`);--> statement-breakpoint
CREATE INDEX `attempts_favorite` ON `attempts` (`started_at_ms`) WHERE favorite = 1;--> statement-breakpoint
CREATE INDEX `attempts_relabeled` ON `attempts` (`technique_id`,`started_at_ms`) WHERE relabeled = 1;--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`nickname` text,
	`handedness` text NOT NULL,
	`spin_direction` text,
	`level` text NOT NULL,
	`units` text NOT NULL,
	`onboarding_done` integer NOT NULL,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sample_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`attempt_id` text NOT NULL,
	`foot` text NOT NULL,
	`rate_hz` integer NOT NULL,
	`day_key` text NOT NULL,
	`data` blob NOT NULL,
	FOREIGN KEY (`attempt_id`) REFERENCES `attempts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sample_blocks_by_attempt` ON `sample_blocks` (`attempt_id`,`foot`);--> statement-breakpoint
CREATE INDEX `sample_blocks_by_day` ON `sample_blocks` (`day_key`);--> statement-breakpoint
CREATE TABLE `sensors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`foot` text NOT NULL,
	`firmware` text,
	`battery_pct` integer,
	`last_seen_at_ms` integer,
	`calibration` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sensors_foot_unique` ON `sensors` (`foot`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`day_key` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer,
	`state` text NOT NULL,
	`active_ms` integer NOT NULL,
	`last_activity_at_ms` integer NOT NULL,
	`sensor_ids` text NOT NULL,
	CONSTRAINT "sessions_end_matches_state" CHECK((state = 'ended') = (ended_at_ms is not null))
);
--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`started_at_ms`);--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`day_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_single_open` ON `sessions` ((ended_at_ms is null)) WHERE ended_at_ms is null;--> statement-breakpoint
CREATE TABLE `todo_days` (
	`day_key` text PRIMARY KEY NOT NULL,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `todo_items` (
	`id` text PRIMARY KEY NOT NULL,
	`technique_id` text NOT NULL,
	`target_attempts` integer NOT NULL,
	`note` text,
	`sort_order` integer NOT NULL,
	`day_key` text NOT NULL,
	`manual_done` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`day_key`) REFERENCES `todo_days`(`day_key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `todo_items_by_day` ON `todo_items` (`day_key`,`technique_id`);--> statement-breakpoint
CREATE TABLE `todo_template_items` (
	`id` text PRIMARY KEY NOT NULL,
	`technique_id` text NOT NULL,
	`target_attempts` integer NOT NULL,
	`note` text,
	`sort_order` integer NOT NULL,
	`template_id` text NOT NULL,
	FOREIGN KEY (`template_id`) REFERENCES `todo_templates`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `todo_templates` (
	`id` text PRIMARY KEY NOT NULL
);
