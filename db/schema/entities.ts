import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FeatureGeometry } from '@/domain/boundingBox';
import type {
  EntityName,
  ExportKind,
  ExportState,
  FeatureKind,
  FeatureStatus,
  Folder,
  LayingMethod,
  MeasurementKind,
  MembershipState,
  ProjectStatus,
  ReviewState,
  Role,
  ScanFormat,
  Sector,
  Surface,
  TaskStatus,
  UnitStatus,
} from '@/domain/entities';

import { DOCUMENT_FOLDER_TIME, FEATURE_ORDER } from './sortKeys';

// Column names equal the API's JSON names. There are no foreign keys, because the pages of a
// pull may deliver a row before the row it refers to.

const versionColumns = {
  id: text().primaryKey(),
  /** 0 until the server has stored the row. */
  version: integer().notNull().default(0),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  updatedBy: text(),
};

const projectRowColumns = { ...versionColumns, projectId: text().notNull() };

const positionColumns = { lat: real(), lon: real(), accuracyM: real() };

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  displayName: text().notNull(),
});

export const projects = sqliteTable('projects', {
  ...versionColumns,
  createdBy: text(),
  name: text().notNull(),
  sector: text().$type<Sector>().notNull(),
  description: text().notNull().default(''),
  startDate: text().notNull(),
  endDate: text(),
  status: text().$type<ProjectStatus>().notNull().default('planning'),
  evidenceIntervalM: real().notNull().default(50),
});

export const memberships = sqliteTable(
  'memberships',
  {
    ...projectRowColumns,
    createdBy: text(),
    userId: text(),
    role: text().$type<Role>().notNull(),
    state: text().$type<MembershipState>().notNull().default('invited'),
    invitedEmail: text(),
    email: text(),
  },
  (table) => [index('memberships_project').on(table.projectId, table.userId)],
);

export const features = sqliteTable(
  'features',
  {
    ...projectRowColumns,
    createdBy: text(),
    kind: text().$type<FeatureKind>().notNull(),
    objectType: text(),
    name: text().notNull(),
    lengthM: real(),
    areaM2: real(),
    status: text().$type<FeatureStatus>().notNull().default('planned'),
    statusChangedAt: text(),
    importId: text(),
    externalId: text(),
    minLon: real().notNull(),
    minLat: real().notNull(),
    maxLon: real().notNull(),
    maxLat: real().notNull(),
    geometry: text({ mode: 'json' }).$type<FeatureGeometry>().notNull(),
    sourceAttributes: text({ mode: 'json' }).$type<
      Record<string, string | number | boolean | null>
    >(),
  },
  (table) => [
    index('features_name').on(table.projectId, ...FEATURE_ORDER, table.objectType, table.id),
    index('features_bounds').on(
      table.projectId,
      table.kind,
      table.minLon,
      table.maxLon,
      table.minLat,
      table.maxLat,
      table.id,
    ),
    // Covers the route totals and the search for routes that a cache lacks.
    index('features_kind').on(
      table.projectId,
      table.kind,
      table.id,
      table.lengthM,
      table.createdAt,
    ),
  ],
);

export const units = sqliteTable(
  'units',
  {
    ...projectRowColumns,
    createdBy: text(),
    featureId: text().notNull(),
    floor: integer().notNull().default(0),
    name: text().notNull(),
    status: text().$type<UnitStatus>().notNull().default('planned'),
  },
  (table) => [
    index('units_feature').on(table.featureId),
    index('units_project').on(table.projectId, table.status),
  ],
);

export const workPackages = sqliteTable(
  'workPackages',
  {
    ...projectRowColumns,
    createdBy: text(),
    name: text().notNull(),
    order: integer().notNull().default(0),
    plannedLengthM: real(),
  },
  (table) => [index('workPackages_project').on(table.projectId, table.order)],
);

export const tasks = sqliteTable(
  'tasks',
  {
    ...projectRowColumns,
    createdBy: text(),
    workPackageId: text().notNull(),
    featureId: text(),
    title: text().notNull(),
    description: text().notNull().default(''),
    assigneeId: text(),
    dueDate: text(),
    status: text().$type<TaskStatus>().notNull().default('open'),
    progress: integer().notNull().default(0),
    weight: integer().notNull().default(1),
    order: integer().notNull().default(0),
    statusChangedAt: text(),
    importId: text(),
  },
  (table) => [
    // Has the Work tab's order, and covers its aggregates, filters and search.
    index('tasks_package').on(
      table.projectId,
      table.workPackageId,
      sql`status = 'done'`,
      table.order,
      table.title,
      table.status,
      table.progress,
      table.weight,
      table.dueDate,
      table.assigneeId,
      table.featureId,
    ),
    // With `projectId` first, SQLite would prefer this index for scans that `tasks_package` covers.
    index('tasks_assignee').on(table.assigneeId, table.projectId, table.status),
    index('tasks_feature').on(table.featureId),
  ],
);

export const fieldReports = sqliteTable(
  'fieldReports',
  {
    ...projectRowColumns,
    ...positionColumns,
    authorId: text().notNull(),
    taskId: text(),
    featureId: text(),
    subjectName: text().notNull().default(''),
    capturedAt: text().notNull(),
    status: text().$type<TaskStatus | FeatureStatus>(),
    progress: integer(),
    builtLengthM: real(),
    depthM: real(),
    layingMethod: text().$type<LayingMethod>(),
    surface: text().$type<Surface>(),
    photoCount: integer().notNull().default(0),
    correctsReportId: text(),
    reviewState: text().$type<ReviewState>().notNull().default('pending'),
    reviewNote: text(),
    reviewedBy: text(),
    reviewedAt: text(),
    note: text().notNull().default(''),
  },
  (table) => [
    index('fieldReports_review').on(table.projectId, table.reviewState, table.capturedAt),
    index('fieldReports_captured').on(table.projectId, table.capturedAt),
    index('fieldReports_correction').on(table.correctsReportId),
    index('fieldReports_task').on(table.taskId, table.capturedAt),
    // Covers the built length aggregate.
    index('fieldReports_feature').on(
      table.projectId,
      table.featureId,
      table.taskId,
      table.capturedAt,
      table.builtLengthM,
      table.reviewState,
    ),
  ],
);

export const comments = sqliteTable(
  'comments',
  {
    ...projectRowColumns,
    authorId: text().notNull(),
    taskId: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('comments_task').on(table.taskId, table.createdAt)],
);

export const documents = sqliteTable(
  'documents',
  {
    ...projectRowColumns,
    ...positionColumns,
    uploadedBy: text().notNull(),
    folder: text().$type<Folder>().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    fileRef: text().notNull(),
    sha256: text(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    featureId: text(),
    taskId: text(),
    fieldReportId: text(),
    scanId: text(),
    sortOrder: integer().notNull().default(0),
    capturedAt: text(),
    isUploaded: integer({ mode: 'boolean' }).notNull().default(false),
    hasThumbnail: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('documents_folder').on(table.projectId, table.folder, table.scanId, DOCUMENT_FOLDER_TIME),
    index('documents_recent')
      .on(table.projectId, table.createdAt)
      .where(sql`scanId is null and fieldReportId is null`),
    index('documents_feature').on(table.featureId),
    index('documents_task').on(table.taskId),
    index('documents_report').on(table.fieldReportId),
    index('documents_scan').on(table.scanId),
    index('documents_file').on(table.fileRef),
  ],
);

export const scans = sqliteTable(
  'scans',
  {
    ...projectRowColumns,
    ...positionColumns,
    createdBy: text(),
    documentId: text().notNull(),
    featureId: text(),
    taskId: text(),
    format: text().$type<ScanFormat>().notNull(),
    pointCount: integer(),
    lengthM: real(),
    capturedAt: text().notNull(),
  },
  (table) => [
    index('scans_project').on(table.projectId),
    index('scans_document').on(table.documentId),
    index('scans_feature').on(table.featureId),
    index('scans_task').on(table.taskId),
  ],
);

export const measurements = sqliteTable(
  'measurements',
  {
    ...projectRowColumns,
    createdBy: text(),
    scanId: text().notNull(),
    kind: text().$type<MeasurementKind>().notNull(),
    start: text({ mode: 'json' }).$type<[number, number, number]>().notNull(),
    end: text({ mode: 'json' }).$type<[number, number, number]>().notNull(),
    valueM: real().notNull(),
  },
  (table) => [index('measurements_scan').on(table.scanId)],
);

export const exportJobs = sqliteTable(
  'exportJobs',
  {
    ...projectRowColumns,
    createdBy: text(),
    kind: text().$type<ExportKind>().notNull(),
    crs: text(),
    periodStart: text(),
    periodEnd: text(),
    language: text(),
    timeZone: text(),
    pdfFileId: text(),
    state: text().$type<ExportState>().notNull().default('queued'),
    progress: real().notNull().default(0),
    errorCode: text(),
    fileRef: text(),
    fileName: text(),
    sizeBytes: integer(),
    documentId: text(),
  },
  (table) => [index('exportJobs_project').on(table.projectId, table.createdAt)],
);

export const historyEntries = sqliteTable(
  'historyEntries',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    op: text().$type<'update' | 'delete'>().notNull(),
    userId: text(),
    changedAt: text().notNull(),
    fieldReportId: text(),
    changes: text({ mode: 'json' })
      .$type<Record<string, { from: unknown; to: unknown }>>()
      .notNull()
      .default({}),
  },
  (table) => [
    index('historyEntries_entity').on(table.entityId, table.changedAt),
    index('historyEntries_project').on(table.projectId, table.changedAt),
  ],
);
