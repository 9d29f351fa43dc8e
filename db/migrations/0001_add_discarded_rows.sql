CREATE TABLE `discardedRows` (
	`entityId` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`projectId` text NOT NULL
);
