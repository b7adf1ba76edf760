CREATE TABLE `assessments` (
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`created_at` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`user_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `assessments_by_date` ON `assessments` (`user_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `outbox_items` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`record_id` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_items_by_record` ON `outbox_items` (`user_id`,`record_id`);--> statement-breakpoint
CREATE TABLE `pain_reports` (
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`program_date` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`user_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `pain_reports_by_date` ON `pain_reports` (`user_id`,`program_date`);--> statement-breakpoint
CREATE TABLE `program_activations` (
	`user_id` text NOT NULL,
	`effective_date` text NOT NULL,
	`activation` text NOT NULL,
	PRIMARY KEY(`user_id`, `effective_date`)
);
--> statement-breakpoint
CREATE TABLE `programs` (
	`user_id` text NOT NULL,
	`version` integer NOT NULL,
	`program` text NOT NULL,
	PRIMARY KEY(`user_id`, `version`)
);
--> statement-breakpoint
CREATE TABLE `schedule_activations` (
	`user_id` text NOT NULL,
	`effective_date` text NOT NULL,
	`activation` text NOT NULL,
	PRIMARY KEY(`user_id`, `effective_date`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`program_date` text NOT NULL,
	`started_at` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`user_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`user_id`,`program_date`,`started_at`);--> statement-breakpoint
CREATE TABLE `streak_snapshots` (
	`user_id` text NOT NULL,
	`end_date` text NOT NULL,
	`streak` text NOT NULL,
	PRIMARY KEY(`user_id`, `end_date`)
);
--> statement-breakpoint
CREATE TABLE `sync_log_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`record_id` text NOT NULL,
	`entry` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_log_entries_by_record` ON `sync_log_entries` (`user_id`,`record_id`);--> statement-breakpoint
CREATE TABLE `sync_progress` (
	`user_id` text PRIMARY KEY NOT NULL,
	`progress` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`user_id` text PRIMARY KEY NOT NULL,
	`profile` text NOT NULL,
	`unsynced_settings` text NOT NULL,
	`unsynced_activations` text NOT NULL,
	`local_preferences` text NOT NULL,
	`excused_ranges` text NOT NULL,
	`assessment_tasks` text NOT NULL
);
