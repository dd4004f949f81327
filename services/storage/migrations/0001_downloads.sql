CREATE TABLE `downloads` (
	`book_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`installed` text,
	`target` text,
	`checked_at` integer NOT NULL
);
