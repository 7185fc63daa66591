CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`scene_id` text,
	`category_id` text NOT NULL,
	`page` integer NOT NULL,
	`type` text NOT NULL,
	`rects` text NOT NULL,
	`ink_paths` text,
	`original` text NOT NULL,
	`text` text NOT NULL,
	`text_edited` integer NOT NULL,
	`note` text NOT NULL,
	`character` text NOT NULL,
	`vfx_type` text,
	`complexity` integer,
	`vendor` text NOT NULL,
	`qty` real NOT NULL,
	`unit_cost` real NOT NULL,
	`days` real NOT NULL,
	`custom` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`scene_id`) REFERENCES `scenes`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `annotations_by_project` ON `annotations` (`project_id`);--> statement-breakpoint
CREATE INDEX `annotations_by_scene` ON `annotations` (`scene_id`);--> statement-breakpoint
CREATE INDEX `annotations_by_category` ON `annotations` (`category_id`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`department` text NOT NULL,
	`order` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `custom_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`choices` text NOT NULL,
	`order` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`page` integer NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`turns` integer NOT NULL,
	`has_picture` integer NOT NULL,
	`lines` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pages_by_project` ON `pages` (`project_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`file_name` text NOT NULL,
	`pdf_path` text NOT NULL,
	`pdf_hash` text NOT NULL,
	`page_count` integer NOT NULL,
	`page_labels` text NOT NULL,
	`widest_page` real NOT NULL,
	`scene_count` integer NOT NULL,
	`scenes_confirmed` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`report_meta` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`reading` text NOT NULL,
	`suggestions` text NOT NULL,
	`rejected_lines` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `scenes` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`number` text NOT NULL,
	`number_printed` integer NOT NULL,
	`heading` text NOT NULL,
	`ie` text NOT NULL,
	`location` text NOT NULL,
	`time_of_day` text NOT NULL,
	`omitted` integer NOT NULL,
	`start_page` integer NOT NULL,
	`start_y` real NOT NULL,
	`order` integer NOT NULL,
	`source` text NOT NULL,
	`eighths` integer NOT NULL,
	`speakers` text NOT NULL,
	`doubts` text NOT NULL,
	`settled_doubts` text NOT NULL,
	`edited_fields` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scenes_by_project` ON `scenes` (`project_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`heading_keywords` text NOT NULL,
	`default_tool` text NOT NULL,
	`crash_reports` integer NOT NULL
);
