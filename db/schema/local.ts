import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName, Fields, FilePurpose, Operation, Role } from '@/domain/entities';

/** The signed-in user's role and the pull position of each project. */
export const projectStates = sqliteTable('projectStates', {
  projectId: text().primaryKey(),
  role: text().$type<Role>().notNull(),
  cursor: integer().notNull().default(0),
  historyCursor: integer().notNull().default(0),
  /** Latest cursor that the server reported. */
  serverCursor: integer().notNull().default(0),
  /** The `cursor` up to which the history is complete. */
  historySyncedCursor: integer().notNull().default(0),
  /** Null until the first pull has completed. */
  lastSyncedAt: text(),
  /** The server's last restore from a backup that this device has accounted for. */
  restoredAt: text(),
  /** True from the detection of a restore until the following pull is complete. */
  isRecovering: integer({ mode: 'boolean' }).notNull().default(false),
  keepsPlansOffline: integer({ mode: 'boolean' }).notNull().default(false),
});

export const outboxItems = sqliteTable(
  'outboxItems',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    projectId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    op: text().$type<Operation>().notNull(),
    /** Name of the row when the item was written; it outlives the row. */
    label: text().notNull(),
    changedAt: text().notNull(),
    state: text().$type<'pending' | 'failed' | 'conflict'>().notNull().default('pending'),
    attempts: integer().notNull().default(0),
    /** Epoch milliseconds. */
    nextAttemptAt: integer().notNull().default(0),
    /** Error code of the last attempt. */
    lastError: text(),
    baseVersion: integer(),
    /** Values that the payload's fields had before an update. */
    baseValues: text({ mode: 'json' }).$type<Fields>().notNull().default({}),
    /** Fields of an update that are withheld from requests until the user resolves them. */
    conflictFields: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    payload: text({ mode: 'json' }).$type<Fields>().notNull(),
  },
  (table) => [
    index('outboxItems_entity').on(table.entityId),
    index('outboxItems_project').on(table.projectId, table.state),
  ],
);

/**
 * The effects of outbox items on rows. A row with patches equals its `serverRows` entry with the
 * patches applied in order. A patch outlives its item until the next completed pull.
 */
export const rowPatches = sqliteTable(
  'rowPatches',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    itemId: text().notNull(),
    projectId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    op: text().$type<Operation>().notNull(),
    fields: text({ mode: 'json' }).$type<Fields>().notNull(),
  },
  (table) => [
    index('rowPatches_item').on(table.itemId),
    index('rowPatches_row').on(table.entityId),
  ],
);

/** The server's last known state of each row that has patches. */
export const serverRows = sqliteTable(
  'serverRows',
  {
    entityId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    projectId: text().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
    /** Null if the server has not sent the row. */
    row: text({ mode: 'json' }).$type<Fields>(),
  },
  (table) => [primaryKey({ columns: [table.entityId, table.entity] })],
);

/** Rows that the server had before a restore from a backup, and has not sent again since. */
export const unconfirmedRows = sqliteTable(
  'unconfirmedRows',
  {
    entityId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    projectId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entityId, table.entity] })],
);

/** New rows that the user discarded. The server may have one whose response was lost. */
export const discardedRows = sqliteTable('discardedRows', {
  entityId: text().primaryKey(),
  entity: text().$type<EntityName>().notNull(),
  projectId: text().notNull(),
});

/** Complete files on this device: captured here or downloaded. */
export const localFiles = sqliteTable(
  'localFiles',
  {
    fileId: text().primaryKey(),
    projectId: text().notNull(),
    /** Relative to the document directory, which iOS moves between builds. */
    path: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [index('localFiles_project').on(table.projectId)],
);

/** Files that the user chose to keep offline, whether or not they are downloaded yet. */
export const pinnedFiles = sqliteTable('pinnedFiles', {
  fileId: text().primaryKey(),
  projectId: text().notNull(),
});

/** Files that the server has not confirmed. */
export const uploads = sqliteTable(
  'uploads',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    fileId: text().notNull().unique(),
    projectId: text().notNull(),
    purpose: text().$type<FilePurpose>().notNull(),
    path: text().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    createdAt: text().notNull(),
    state: text().$type<'pending' | 'failed'>().notNull().default('pending'),
    /** The highest offset that the server has reported. */
    sentBytes: integer().notNull().default(0),
    /** Consecutive failures without progress. */
    attempts: integer().notNull().default(0),
    nextAttemptAt: integer().notNull().default(0),
    lastError: text(),
    requiresWifi: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('uploads_project').on(table.projectId, table.state)],
);

/** Projects wiped from this device, kept until the user dismisses the notice. */
export const removalNotices = sqliteTable('removalNotices', {
  projectId: text().primaryKey(),
  projectName: text().notNull(),
  unsentCount: integer().notNull(),
  removedAt: text().notNull(),
});

/** Drafts and other per-user JSON values. Those with a `projectId` are wiped with the project. */
export const keyValues = sqliteTable('keyValues', {
  key: text().primaryKey(),
  projectId: text(),
  value: text({ mode: 'json' }).notNull(),
});
