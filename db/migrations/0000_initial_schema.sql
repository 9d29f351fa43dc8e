CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`authorId` text NOT NULL,
	`taskId` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comments_task` ON `comments` (`taskId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracyM` real,
	`uploadedBy` text NOT NULL,
	`folder` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`fileRef` text NOT NULL,
	`sha256` text,
	`tags` text DEFAULT '[]' NOT NULL,
	`featureId` text,
	`taskId` text,
	`fieldReportId` text,
	`scanId` text,
	`sortOrder` integer DEFAULT 0 NOT NULL,
	`capturedAt` text,
	`isUploaded` integer DEFAULT false NOT NULL,
	`hasThumbnail` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_folder` ON `documents` (`projectId`,`folder`,`createdAt`);--> statement-breakpoint
CREATE INDEX `documents_feature` ON `documents` (`featureId`);--> statement-breakpoint
CREATE INDEX `documents_task` ON `documents` (`taskId`);--> statement-breakpoint
CREATE INDEX `documents_report` ON `documents` (`fieldReportId`);--> statement-breakpoint
CREATE INDEX `documents_scan` ON `documents` (`scanId`);--> statement-breakpoint
CREATE INDEX `documents_file` ON `documents` (`fileRef`);--> statement-breakpoint
CREATE TABLE `exportJobs` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`kind` text NOT NULL,
	`crs` text,
	`periodStart` text,
	`periodEnd` text,
	`language` text,
	`timeZone` text,
	`pdfFileId` text,
	`state` text DEFAULT 'queued' NOT NULL,
	`progress` real DEFAULT 0 NOT NULL,
	`errorCode` text,
	`fileRef` text,
	`fileName` text,
	`sizeBytes` integer,
	`documentId` text
);
--> statement-breakpoint
CREATE INDEX `exportJobs_project` ON `exportJobs` (`projectId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `features` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`kind` text NOT NULL,
	`objectType` text,
	`name` text NOT NULL,
	`lengthM` real,
	`areaM2` real,
	`status` text DEFAULT 'planned' NOT NULL,
	`statusChangedAt` text,
	`importId` text,
	`externalId` text,
	`minLon` real NOT NULL,
	`minLat` real NOT NULL,
	`maxLon` real NOT NULL,
	`maxLat` real NOT NULL,
	`geometry` text NOT NULL,
	`sourceAttributes` text
);
--> statement-breakpoint
CREATE INDEX `features_bounds` ON `features` (`projectId`,`kind`,`minLon`,`maxLon`,`minLat`,`maxLat`);--> statement-breakpoint
CREATE TABLE `fieldReports` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracyM` real,
	`authorId` text NOT NULL,
	`taskId` text,
	`featureId` text,
	`subjectName` text DEFAULT '' NOT NULL,
	`capturedAt` text NOT NULL,
	`status` text,
	`progress` integer,
	`builtLengthM` real,
	`depthM` real,
	`layingMethod` text,
	`surface` text,
	`photoCount` integer DEFAULT 0 NOT NULL,
	`correctsReportId` text,
	`reviewState` text DEFAULT 'pending' NOT NULL,
	`reviewNote` text,
	`reviewedBy` text,
	`reviewedAt` text,
	`note` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fieldReports_review` ON `fieldReports` (`projectId`,`reviewState`,`capturedAt`);--> statement-breakpoint
CREATE INDEX `fieldReports_captured` ON `fieldReports` (`projectId`,`capturedAt`);--> statement-breakpoint
CREATE INDEX `fieldReports_correction` ON `fieldReports` (`correctsReportId`);--> statement-breakpoint
CREATE INDEX `fieldReports_task` ON `fieldReports` (`taskId`,`capturedAt`);--> statement-breakpoint
CREATE INDEX `fieldReports_feature` ON `fieldReports` (`projectId`,`featureId`,`taskId`,`capturedAt`,`builtLengthM`,`reviewState`);--> statement-breakpoint
CREATE TABLE `historyEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`userId` text,
	`changedAt` text NOT NULL,
	`fieldReportId` text,
	`changes` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `historyEntries_entity` ON `historyEntries` (`entityId`,`changedAt`);--> statement-breakpoint
CREATE INDEX `historyEntries_project` ON `historyEntries` (`projectId`,`changedAt`);--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`scanId` text NOT NULL,
	`kind` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`valueM` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurements_scan` ON `measurements` (`scanId`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`userId` text,
	`role` text NOT NULL,
	`state` text DEFAULT 'invited' NOT NULL,
	`invitedEmail` text,
	`email` text
);
--> statement-breakpoint
CREATE INDEX `memberships_project` ON `memberships` (`projectId`,`userId`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`createdBy` text,
	`name` text NOT NULL,
	`sector` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`status` text DEFAULT 'planning' NOT NULL,
	`evidenceIntervalM` real DEFAULT 50 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracyM` real,
	`createdBy` text,
	`documentId` text NOT NULL,
	`featureId` text,
	`taskId` text,
	`format` text NOT NULL,
	`pointCount` integer,
	`lengthM` real,
	`capturedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scans_project` ON `scans` (`projectId`);--> statement-breakpoint
CREATE INDEX `scans_document` ON `scans` (`documentId`);--> statement-breakpoint
CREATE INDEX `scans_feature` ON `scans` (`featureId`);--> statement-breakpoint
CREATE INDEX `scans_task` ON `scans` (`taskId`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`workPackageId` text NOT NULL,
	`featureId` text,
	`title` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`assigneeId` text,
	`dueDate` text,
	`status` text DEFAULT 'open' NOT NULL,
	`progress` integer DEFAULT 0 NOT NULL,
	`weight` integer DEFAULT 1 NOT NULL,
	`order` integer DEFAULT 0 NOT NULL,
	`statusChangedAt` text,
	`importId` text
);
--> statement-breakpoint
CREATE INDEX `tasks_package` ON `tasks` (`projectId`,`workPackageId`,`status`,`dueDate`,`assigneeId`,`progress`,`weight`);--> statement-breakpoint
CREATE INDEX `tasks_assignee` ON `tasks` (`projectId`,`assigneeId`,`status`);--> statement-breakpoint
CREATE INDEX `tasks_order` ON `tasks` (`projectId`,`workPackageId`,status = 'done',`order`,`title`);--> statement-breakpoint
CREATE INDEX `tasks_feature` ON `tasks` (`featureId`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`featureId` text NOT NULL,
	`floor` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`status` text DEFAULT 'planned' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `units_feature` ON `units` (`featureId`);--> statement-breakpoint
CREATE INDEX `units_project` ON `units` (`projectId`,`status`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`displayName` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workPackages` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text,
	`projectId` text NOT NULL,
	`createdBy` text,
	`name` text NOT NULL,
	`order` integer DEFAULT 0 NOT NULL,
	`plannedLengthM` real
);
--> statement-breakpoint
CREATE INDEX `workPackages_project` ON `workPackages` (`projectId`,`order`);--> statement-breakpoint
CREATE TABLE `keyValues` (
	`key` text PRIMARY KEY NOT NULL,
	`projectId` text,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `localFiles` (
	`fileId` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`path` text NOT NULL,
	`sizeBytes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `localFiles_project` ON `localFiles` (`projectId`);--> statement-breakpoint
CREATE TABLE `outboxItems` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`projectId` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`label` text NOT NULL,
	`changedAt` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`nextAttemptAt` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`baseVersion` integer,
	`baseValues` text DEFAULT '{}' NOT NULL,
	`conflictFields` text DEFAULT '[]' NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outboxItems_id_unique` ON `outboxItems` (`id`);--> statement-breakpoint
CREATE INDEX `outboxItems_entity` ON `outboxItems` (`entityId`);--> statement-breakpoint
CREATE INDEX `outboxItems_project` ON `outboxItems` (`projectId`,`state`);--> statement-breakpoint
CREATE TABLE `pinnedFiles` (
	`fileId` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projectStates` (
	`projectId` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`historyCursor` integer DEFAULT 0 NOT NULL,
	`serverCursor` integer DEFAULT 0 NOT NULL,
	`historySyncedCursor` integer DEFAULT 0 NOT NULL,
	`lastSyncedAt` text,
	`restoredAt` text,
	`isRecovering` integer DEFAULT false NOT NULL,
	`keepsPlansOffline` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `removalNotices` (
	`projectId` text PRIMARY KEY NOT NULL,
	`projectName` text NOT NULL,
	`unsentCount` integer NOT NULL,
	`removedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rowPatches` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`itemId` text NOT NULL,
	`projectId` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rowPatches_item` ON `rowPatches` (`itemId`);--> statement-breakpoint
CREATE INDEX `rowPatches_row` ON `rowPatches` (`entityId`);--> statement-breakpoint
CREATE TABLE `serverRows` (
	`entityId` text NOT NULL,
	`entity` text NOT NULL,
	`projectId` text NOT NULL,
	`isDeleted` integer DEFAULT false NOT NULL,
	`row` text,
	PRIMARY KEY(`entityId`, `entity`)
);
--> statement-breakpoint
CREATE TABLE `unconfirmedRows` (
	`entityId` text NOT NULL,
	`entity` text NOT NULL,
	`projectId` text NOT NULL,
	PRIMARY KEY(`entityId`, `entity`)
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`fileId` text NOT NULL,
	`projectId` text NOT NULL,
	`purpose` text NOT NULL,
	`path` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`createdAt` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`sentBytes` integer DEFAULT 0 NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`nextAttemptAt` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`requiresWifi` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `uploads_fileId_unique` ON `uploads` (`fileId`);--> statement-breakpoint
CREATE INDEX `uploads_project` ON `uploads` (`projectId`,`state`);