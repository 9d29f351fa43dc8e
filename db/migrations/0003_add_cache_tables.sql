CREATE TABLE `builtLengthSpans` (
	`projectId` text NOT NULL,
	`routeId` text NOT NULL,
	`workPackageId` text,
	`countsForProject` integer NOT NULL,
	`startAt` text NOT NULL,
	`endAt` text NOT NULL,
	`builtLengthM` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `builtLengthSpans_route` ON `builtLengthSpans` (`projectId`,`routeId`);--> statement-breakpoint
CREATE INDEX `builtLengthSpans_package` ON `builtLengthSpans` (`projectId`,`workPackageId`,`routeId`,`endAt`,`startAt`,`countsForProject`,`builtLengthM`);--> statement-breakpoint
CREATE TABLE `evidenceGaps` (
	`projectId` text NOT NULL,
	`routeId` text NOT NULL,
	`startM` real NOT NULL,
	`lengthM` real NOT NULL,
	`west` real NOT NULL,
	`south` real NOT NULL,
	`east` real NOT NULL,
	`north` real NOT NULL,
	`positions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `evidenceGaps_route` ON `evidenceGaps` (`projectId`,`routeId`);--> statement-breakpoint
CREATE TABLE `mapOverviews` (
	`projectId` text NOT NULL,
	`zoom` real NOT NULL,
	`maxCount` integer NOT NULL,
	`isStale` integer NOT NULL,
	`overlays` text NOT NULL,
	PRIMARY KEY(`projectId`, `zoom`)
);
--> statement-breakpoint
CREATE TABLE `plannedLengths` (
	`projectId` text NOT NULL,
	`routeId` text NOT NULL,
	`workPackageId` text,
	`lengthM` real
);
--> statement-breakpoint
CREATE INDEX `plannedLengths_route` ON `plannedLengths` (`projectId`,`routeId`);--> statement-breakpoint
CREATE INDEX `plannedLengths_package` ON `plannedLengths` (`projectId`,`workPackageId`,`routeId`,`lengthM`);--> statement-breakpoint
CREATE TABLE `routeCoverages` (
	`projectId` text NOT NULL,
	`routeId` text NOT NULL,
	`cutoffAt` text NOT NULL,
	`changedAt` text NOT NULL,
	`intervalM` real NOT NULL,
	`requiredM` real NOT NULL,
	`documentedM` real NOT NULL,
	`gapCount` integer NOT NULL,
	PRIMARY KEY(`projectId`, `routeId`, `cutoffAt`)
);
--> statement-breakpoint
DROP INDEX `features_bounds`;--> statement-breakpoint
CREATE INDEX `features_kind` ON `features` (`projectId`,`kind`,`id`,`lengthM`,`createdAt`);--> statement-breakpoint
CREATE INDEX `features_bounds` ON `features` (`projectId`,`kind`,`minLon`,`maxLon`,`minLat`,`maxLat`,`id`);