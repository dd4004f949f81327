CREATE TABLE `staged_rows` (
	`id` integer PRIMARY KEY NOT NULL,
	`record_kind` text NOT NULL,
	`column_values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` integer PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`section_id` text NOT NULL,
	`paragraph_index` integer NOT NULL,
	`slot` integer NOT NULL,
	`ref` text NOT NULL,
	`ref_he` text NOT NULL,
	`paragraph_count` integer NOT NULL,
	`portion` text,
	`updated_at` text NOT NULL
);
