DROP INDEX `tasks_order`;--> statement-breakpoint
DROP INDEX `tasks_package`;--> statement-breakpoint
DROP INDEX `tasks_assignee`;--> statement-breakpoint
CREATE INDEX `tasks_package` ON `tasks` (`projectId`,`workPackageId`,status = 'done',`order`,`title`,`status`,`progress`,`weight`,`dueDate`,`assigneeId`,`featureId`);--> statement-breakpoint
CREATE INDEX `tasks_assignee` ON `tasks` (`assigneeId`,`projectId`,`status`);--> statement-breakpoint
DROP INDEX `documents_folder`;--> statement-breakpoint
CREATE INDEX `documents_recent` ON `documents` (`projectId`,`createdAt`) WHERE scanId is null and fieldReportId is null;--> statement-breakpoint
CREATE INDEX `documents_folder` ON `documents` (`projectId`,`folder`,`scanId`,iif(folder = 'photos', coalesce(capturedAt, createdAt), createdAt));--> statement-breakpoint
CREATE INDEX `features_name` ON `features` (`projectId`,kind desc,rtrim(name, '0123456789') collate nocase,length(name),name,`objectType`,`id`);