CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`section_id` text NOT NULL,
	`paragraph_index` integer NOT NULL,
	`ref` text NOT NULL,
	`ref_he` text NOT NULL,
	`label` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE `key_bindings` (
	`key_name` text PRIMARY KEY NOT NULL,
	`command` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `library_edits` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`target_kind` text NOT NULL,
	`target_id` text NOT NULL,
	`action` text NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `portion_positions` (
	`key` text PRIMARY KEY NOT NULL,
	`position` text NOT NULL,
	`updated_at` text NOT NULL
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
--> statement-breakpoint
CREATE TABLE `downloads` (
	`book_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`installed` text,
	`target` text,
	`checked_at` integer NOT NULL
);
