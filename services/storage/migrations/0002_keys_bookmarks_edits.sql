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
