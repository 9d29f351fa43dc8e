-- These triggers invalidate the tables of db/schema/caches.ts. INSERT OR REPLACE fires no delete
-- trigger, so each insert trigger also looks up the row that is about to be replaced. They use
-- single-row VALUES, because INSERT ... SELECT would open a temporary table for each written row.

-- Inserting into this view invalidates the lengths and the coverage of one route.
CREATE VIEW changedRoutes (projectId, routeId) AS SELECT NULL, NULL;
--> statement-breakpoint
CREATE TRIGGER changedRoutes_insert INSTEAD OF INSERT ON changedRoutes BEGIN
	DELETE FROM plannedLengths WHERE projectId = new.projectId AND routeId = new.routeId;
	DELETE FROM routeCoverages WHERE projectId = new.projectId AND routeId = new.routeId;
END;
--> statement-breakpoint
-- Inserting into this view invalidates the routes that a task was linked to when it got its reports.
CREATE VIEW changedTasks (taskId, featureId) AS SELECT NULL, NULL;
--> statement-breakpoint
CREATE TRIGGER changedTasks_insert INSTEAD OF INSERT ON changedTasks
WHEN EXISTS (SELECT 1 FROM fieldReports WHERE taskId = new.taskId AND featureId IS NOT new.featureId)
BEGIN
	INSERT INTO changedRoutes SELECT projectId, featureId FROM fieldReports WHERE taskId = new.taskId;
END;
--> statement-breakpoint
-- Inserting into this view invalidates the coverage of the route that a photo or scan is linked to.
CREATE VIEW changedEvidence (projectId, featureId, taskId) AS SELECT NULL, NULL, NULL;
--> statement-breakpoint
CREATE TRIGGER changedEvidence_insert INSTEAD OF INSERT ON changedEvidence BEGIN
	DELETE FROM routeCoverages WHERE projectId = new.projectId
	AND routeId = coalesce(new.featureId, (SELECT featureId FROM tasks WHERE id = new.taskId));
END;
--> statement-breakpoint
CREATE TRIGGER features_insert BEFORE INSERT ON features BEGIN
	INSERT INTO changedRoutes VALUES (new.projectId, new.id);
	UPDATE mapOverviews SET isStale = 1 WHERE projectId = new.projectId AND NOT isStale;
END;
--> statement-breakpoint
CREATE TRIGGER features_update AFTER UPDATE ON features BEGIN
	INSERT INTO changedRoutes VALUES (new.projectId, new.id);
	UPDATE mapOverviews SET isStale = 1 WHERE projectId = new.projectId AND NOT isStale;
END;
--> statement-breakpoint
CREATE TRIGGER features_delete AFTER DELETE ON features BEGIN
	INSERT INTO changedRoutes VALUES (old.projectId, old.id);
	UPDATE mapOverviews SET isStale = 1 WHERE projectId = old.projectId AND NOT isStale;
	DELETE FROM builtLengthSpans WHERE projectId = old.projectId AND routeId = old.id;
	DELETE FROM evidenceGaps WHERE projectId = old.projectId AND routeId = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER tasks_insert BEFORE INSERT ON tasks BEGIN
	INSERT INTO changedRoutes VALUES (new.projectId, new.featureId);
	INSERT INTO changedRoutes VALUES (new.projectId, (SELECT featureId FROM tasks WHERE id = new.id));
	INSERT INTO changedTasks VALUES (new.id, new.featureId);
END;
--> statement-breakpoint
CREATE TRIGGER tasks_update AFTER UPDATE ON tasks BEGIN
	INSERT INTO changedRoutes VALUES (new.projectId, new.featureId);
	INSERT INTO changedRoutes VALUES (old.projectId, old.featureId);
	INSERT INTO changedTasks VALUES (new.id, new.featureId);
END;
--> statement-breakpoint
CREATE TRIGGER tasks_delete AFTER DELETE ON tasks BEGIN
	INSERT INTO changedRoutes VALUES (old.projectId, old.featureId);
	INSERT INTO changedTasks VALUES (old.id, old.featureId);
END;
--> statement-breakpoint
CREATE TRIGGER fieldReports_insert BEFORE INSERT ON fieldReports BEGIN
	INSERT INTO changedRoutes VALUES (new.projectId, new.featureId);
	INSERT INTO changedRoutes
	VALUES (new.projectId, (SELECT featureId FROM fieldReports WHERE id = new.id));
END;
--> statement-breakpoint
CREATE TRIGGER fieldReports_update AFTER UPDATE ON fieldReports BEGIN
	INSERT INTO changedRoutes VALUES (new.projectId, new.featureId);
	INSERT INTO changedRoutes VALUES (old.projectId, old.featureId);
END;
--> statement-breakpoint
CREATE TRIGGER fieldReports_delete AFTER DELETE ON fieldReports BEGIN
	INSERT INTO changedRoutes VALUES (old.projectId, old.featureId);
END;
--> statement-breakpoint
CREATE TRIGGER documents_insert BEFORE INSERT ON documents BEGIN
	INSERT INTO changedEvidence VALUES (new.projectId, new.featureId, new.taskId);
	INSERT INTO changedEvidence VALUES (
		new.projectId,
		(SELECT featureId FROM documents WHERE id = new.id),
		(SELECT taskId FROM documents WHERE id = new.id)
	);
END;
--> statement-breakpoint
CREATE TRIGGER documents_update AFTER UPDATE ON documents BEGIN
	INSERT INTO changedEvidence VALUES (new.projectId, new.featureId, new.taskId);
	INSERT INTO changedEvidence VALUES (old.projectId, old.featureId, old.taskId);
END;
--> statement-breakpoint
CREATE TRIGGER documents_delete AFTER DELETE ON documents BEGIN
	INSERT INTO changedEvidence VALUES (old.projectId, old.featureId, old.taskId);
END;
--> statement-breakpoint
CREATE TRIGGER scans_insert BEFORE INSERT ON scans BEGIN
	INSERT INTO changedEvidence VALUES (new.projectId, new.featureId, new.taskId);
	INSERT INTO changedEvidence VALUES (
		new.projectId,
		(SELECT featureId FROM scans WHERE id = new.id),
		(SELECT taskId FROM scans WHERE id = new.id)
	);
END;
--> statement-breakpoint
CREATE TRIGGER scans_update AFTER UPDATE ON scans BEGIN
	INSERT INTO changedEvidence VALUES (new.projectId, new.featureId, new.taskId);
	INSERT INTO changedEvidence VALUES (old.projectId, old.featureId, old.taskId);
END;
--> statement-breakpoint
CREATE TRIGGER scans_delete AFTER DELETE ON scans BEGIN
	INSERT INTO changedEvidence VALUES (old.projectId, old.featureId, old.taskId);
END;
--> statement-breakpoint
-- The history gives a route's status on a past day.
CREATE TRIGGER historyEntries_insert AFTER INSERT ON historyEntries WHEN new.entity = 'feature' BEGIN
	DELETE FROM routeCoverages WHERE projectId = new.projectId AND routeId = new.entityId;
END;
--> statement-breakpoint
CREATE TRIGGER historyEntries_delete AFTER DELETE ON historyEntries WHEN old.entity = 'feature' BEGIN
	DELETE FROM routeCoverages WHERE projectId = old.projectId AND routeId = old.entityId;
END;
