CREATE TABLE `scan_pages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`scan_id` text NOT NULL,
	`file_name` text NOT NULL,
	`pdf_page_index` integer,
	`state` text DEFAULT 'pending' NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`failure` text,
	`quality` text,
	`quarter_turns` integer DEFAULT 0 NOT NULL,
	`ends_mid_paragraph` integer DEFAULT false NOT NULL,
	`blocks` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scan_pages_by_state` ON `scan_pages` (`scan_id`,`state`);--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`language` text DEFAULT 'he' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`is_paused` integer DEFAULT false NOT NULL,
	`send_state` text,
	`sent_revision` integer,
	`created_at` text NOT NULL
);
