CREATE TABLE `cached_documents` (
	`key` text PRIMARY KEY NOT NULL,
	`fetched_at` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cycles` (
	`slot` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`preset_id` text,
	`layers` text NOT NULL,
	`read_aloud_mode` text NOT NULL,
	`continue_chapter` integer
);
--> statement-breakpoint
CREATE TABLE `positions` (
	`book_id` text PRIMARY KEY NOT NULL,
	`section_id` text NOT NULL,
	`paragraph_index` integer NOT NULL,
	`layer_index` integer NOT NULL,
	`comment_index` integer NOT NULL,
	`slot` integer NOT NULL,
	`ref` text NOT NULL,
	`ref_he` text NOT NULL,
	`paragraph_count` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
