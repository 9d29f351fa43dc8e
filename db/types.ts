import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type * as schema from './schema';

export type Database = BaseSQLiteDatabase<'sync', unknown>;
export type TableName = keyof typeof schema;

export type User = typeof schema.users.$inferSelect;
export type Project = typeof schema.projects.$inferSelect;
export type Membership = typeof schema.memberships.$inferSelect;
export type Feature = typeof schema.features.$inferSelect;
export type Unit = typeof schema.units.$inferSelect;
export type WorkPackage = typeof schema.workPackages.$inferSelect;
export type Task = typeof schema.tasks.$inferSelect;
export type FieldReport = typeof schema.fieldReports.$inferSelect;
export type Comment = typeof schema.comments.$inferSelect;
export type Document = typeof schema.documents.$inferSelect;
export type Scan = typeof schema.scans.$inferSelect;
export type Measurement = typeof schema.measurements.$inferSelect;
export type ExportJob = typeof schema.exportJobs.$inferSelect;
export type HistoryEntry = typeof schema.historyEntries.$inferSelect;

export type ProjectState = typeof schema.projectStates.$inferSelect;
export type OutboxItem = typeof schema.outboxItems.$inferSelect;
export type Upload = typeof schema.uploads.$inferSelect;

export interface EntityRows {
  project: Project;
  membership: Membership;
  feature: Feature;
  unit: Unit;
  workPackage: WorkPackage;
  task: Task;
  fieldReport: FieldReport;
  comment: Comment;
  document: Document;
  scan: Scan;
  measurement: Measurement;
  export: ExportJob;
}
