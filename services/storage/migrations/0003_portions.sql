CREATE TABLE `portion_positions` (
	`key` text PRIMARY KEY NOT NULL,
	`position` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `positions` ADD `portion` text;