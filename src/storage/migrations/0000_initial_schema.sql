CREATE TABLE `handled_responses` (
	`key` text PRIMARY KEY NOT NULL,
	`handled_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `checkups` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`due_date` text NOT NULL,
	`items` text NOT NULL,
	`lead_days` integer NOT NULL,
	`repeat_months` integer,
	`done_date` text,
	`notification_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dose_days` (
	`date` text PRIMARY KEY NOT NULL,
	`pending` integer NOT NULL,
	`taken` integer NOT NULL,
	`late` integer NOT NULL,
	`skipped` integer NOT NULL,
	`missed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dose_days_unmet` ON `dose_days` (`date`) WHERE pending = 0 and skipped + missed > 0;--> statement-breakpoint
CREATE INDEX `dose_days_met` ON `dose_days` (`date`) WHERE pending + skipped + missed = 0;--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`medicine_id` text NOT NULL,
	`planned_date` text NOT NULL,
	`planned_time` text NOT NULL,
	`dose_date` text NOT NULL,
	`scheduled_at` integer NOT NULL,
	`state` text NOT NULL,
	`taken_at` integer,
	`recorded_at` integer,
	`snoozed_until` integer,
	`medicine_name` text NOT NULL,
	`dose_amount` real NOT NULL,
	`dose_unit` text NOT NULL,
	`notification_ids` text NOT NULL,
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `doses_identity` ON `doses` (`medicine_id`,`planned_date`,`planned_time`);--> statement-breakpoint
CREATE INDEX `doses_date` ON `doses` (`dose_date`);--> statement-breakpoint
CREATE INDEX `doses_medicine_state_date` ON `doses` (`medicine_id`,`state`,`dose_date`);--> statement-breakpoint
CREATE INDEX `doses_pending` ON `doses` (`scheduled_at`) WHERE state = 'pending';--> statement-breakpoint
CREATE TABLE `medicine_pauses` (
	`id` text PRIMARY KEY NOT NULL,
	`medicine_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `medicine_pauses_medicine` ON `medicine_pauses` (`medicine_id`);--> statement-breakpoint
CREATE TABLE `medicines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`dose_amount` real NOT NULL,
	`dose_unit` text NOT NULL,
	`times` text NOT NULL,
	`weekdays` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`reminders_on` integer NOT NULL,
	`follow_up_minutes` integer NOT NULL,
	`paused` integer NOT NULL,
	`notes` text,
	`created_at` integer NOT NULL,
	`last_generated_date` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`file_uri` text NOT NULL,
	`thumbnail_uri` text,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`width` integer,
	`height` integer,
	`original_name` text,
	`taken_at` integer NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text,
	`caption` text
);
--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`);--> statement-breakpoint
CREATE TABLE `imaging_exams` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`findings` text NOT NULL,
	`stiffness_kpa` real,
	`cap_dbm` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `imaging_exams_date` ON `imaging_exams` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `lab_results` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`lab_name` text,
	`notes` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `lab_results_date` ON `lab_results` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `lab_values` (
	`id` text PRIMARY KEY NOT NULL,
	`lab_result_id` text NOT NULL,
	`marker` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`below_detection` integer NOT NULL,
	`comparator` text,
	`entered_text` text,
	`ref_low` real,
	`ref_high` real,
	FOREIGN KEY (`lab_result_id`) REFERENCES `lab_results`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lab_values_result_marker` ON `lab_values` (`lab_result_id`,`marker`);