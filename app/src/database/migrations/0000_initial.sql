CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`documentId` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`localPath` text,
	`remoteKey` text
);
--> statement-breakpoint
CREATE INDEX `attachments_by_document` ON `attachments` (`documentId`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`source` text NOT NULL,
	`entityId` text,
	`removedByClub` integer NOT NULL,
	`firearmId` text,
	`kind` text NOT NULL,
	`number` text NOT NULL,
	`issueDate` text,
	`expiryDate` text,
	`notes` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_by_firearm` ON `documents` (`firearmId`);--> statement-breakpoint
CREATE TABLE `firearms` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`source` text NOT NULL,
	`entityId` text,
	`removedByClub` integer NOT NULL,
	`type` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`calibre` text NOT NULL,
	`serial` text NOT NULL,
	`registrationNo` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` text PRIMARY KEY NOT NULL,
	`target` text NOT NULL,
	`targetId` text NOT NULL,
	`title` text NOT NULL,
	`read` integer NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `private_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
