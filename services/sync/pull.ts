import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { removeAcknowledgedPatches, storePulledRows } from '@/db/patches';
import { findProjectState, updateProjectState } from '@/db/projectStates';
import { upsertRows } from '@/db/rows';
import { historyEntries, projectStates, removalNotices } from '@/db/schema';
import type { Store } from '@/db/store';
import type { ProjectState, TableName } from '@/db/types';

import { ErrorCode, hasErrorCode } from '../api/errors';
import { getHistoryPage, getSyncPage, listProjects, type ProjectListItem } from '../api/generated';
import { zProjectListItem } from '../api/generated/zod.gen';
import { validateResponse } from '../api/responses';
import type { UserContext } from '../context';
import { fetchRestoredAt, finishRecovery, startRecovery } from './recovery';
import { createSteps, runInSlices } from './slices';
import { confirmPage, pageSchema, rowsSchema, storePage } from './storePage';

/** During a long pull, screens re-run their queries at most this often. */
const REFRESH_INTERVAL_MS = 2_000;
const MAX_PAGE_ROW_COUNT = 2_000;
const MIN_PAGE_ROW_COUNT = 20;

const projectListSchema = z.array(zProjectListItem);
const historyPageSchema = z.object({
  cursor: z.number(),
  hasMore: z.boolean(),
  entries: rowsSchema,
});

function storeListedProject(
  store: Store,
  { role, cursor, ...project }: ProjectListItem,
  restoredAt: string | null,
): void {
  const projectId = project.id;
  const state = findProjectState(store.db, projectId);
  if (!state) {
    store.db
      .insert(projectStates)
      .values({ projectId, role, restoredAt, serverCursor: cursor })
      .run();
    store.db.delete(removalNotices).where(eq(removalNotices.projectId, projectId)).run();
    storePulledRows(store, 'project', [project]);
    store.markChanged('projects', 'projectStates', 'removalNotices');
    return;
  }
  if (state.role !== role) updateProjectState(store, projectId, { role });
  if (state.serverCursor !== cursor) updateProjectState(store, projectId, { serverCursor: cursor });
  // A cursor that moved back means a restore without `resync-devices`.
  if (state.restoredAt !== restoredAt || state.cursor > cursor) {
    updateProjectState(store, projectId, { restoredAt });
    startRecovery(store, projectId);
  }
}

/** Stores the user's projects with their roles and cursors, and resolves to their ids. */
export async function pullProjectList(context: UserContext): Promise<Set<string>> {
  const { client, store } = context;
  const [{ data }, restoredAt] = await Promise.all([
    listProjects({ client }),
    fetchRestoredAt(context),
  ]);
  const projects = validateResponse(projectListSchema, data);
  store.transaction(() =>
    projects.forEach((project) => storeListedProject(store, project, restoredAt)),
  );
  return new Set(projects.map((project) => project.id));
}

/** Resolves to null after a timeout that a smaller `limit` may avoid, as on a slow connection. */
async function fetchPage(
  { client }: UserContext,
  { projectId, cursor }: ProjectState,
  limit: number,
) {
  try {
    const { data } = await getSyncPage({
      client,
      path: { project_id: projectId },
      query: { since: cursor, limit },
    });
    return validateResponse(pageSchema, data);
  } catch (error) {
    if (hasErrorCode(error, ErrorCode.timeout) && limit > MIN_PAGE_ROW_COUNT) return null;
    throw error;
  }
}

/** `betweenPages` lets the caller send new work during a long pull. */
export async function pullRows(
  context: UserContext,
  projectId: string,
  betweenPages: () => Promise<void>,
): Promise<void> {
  const { store } = context;
  const changedTables = new Set<TableName>();
  let pageRowCount = MAX_PAGE_ROW_COUNT;
  let refreshedAt = Date.now();
  const refreshScreens = () => {
    store.markChanged(...changedTables);
    changedTables.clear();
    refreshedAt = Date.now();
  };

  try {
    for (;;) {
      const state = findProjectState(store.db, projectId);
      if (!state) return;
      const page = await fetchPage(context, state, pageRowCount);
      if (!page) {
        pageRowCount = Math.ceil(pageRowCount / 10);
        await betweenPages();
        continue;
      }
      await storePage(context, page, changedTables);
      store.transaction(() => {
        updateProjectState(store, projectId, {
          cursor: page.cursor,
          serverCursor: page.latestCursor,
        });
        if (state.isRecovering) confirmPage(store, page);
        if (page.hasMore) return;
        removeAcknowledgedPatches(store, { projectId });
        if (state.isRecovering) finishRecovery(context, projectId);
        updateProjectState(store, projectId, { lastSyncedAt: new Date().toISOString() });
        refreshScreens();
      });
      if (!page.hasMore) return;
      if (Date.now() - refreshedAt > REFRESH_INTERVAL_MS) refreshScreens();
      await betweenPages();
    }
  } finally {
    refreshScreens();
  }
}

export async function pullHistory(
  context: UserContext,
  projectId: string,
  betweenPages: () => Promise<void>,
): Promise<void> {
  const { client, store } = context;
  for (;;) {
    const state = findProjectState(store.db, projectId);
    if (!state || state.historySyncedCursor === state.cursor) return;
    const { data } = await getHistoryPage({
      client,
      path: { project_id: projectId },
      query: { since: state.historyCursor },
    });
    const { cursor, hasMore, entries } = validateResponse(historyPageSchema, data);
    await runInSlices(
      context,
      createSteps(entries, (rows) => upsertRows(store.db, historyEntries, rows)),
    );
    if (entries.length > 0) store.markChanged('historyEntries');
    updateProjectState(store, projectId, {
      historyCursor: cursor,
      ...(!hasMore && { historySyncedCursor: state.cursor }),
    });
    if (!hasMore) return;
    await betweenPages();
  }
}
