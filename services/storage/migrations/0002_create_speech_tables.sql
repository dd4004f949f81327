CREATE TABLE `listening_positions` (
	`book_id` text PRIMARY KEY NOT NULL,
	`position` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voices` (
	`accent` text PRIMARY KEY NOT NULL,
	`sha256` text NOT NULL,
	`byte_count` integer NOT NULL,
	`license` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vowelled_books` (
	`book_id` text PRIMARY KEY NOT NULL,
	`commentator_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vowelled_sections` (
	`section_id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`texts` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vowelled_sections_book_id` ON `vowelled_sections` (`book_id`);