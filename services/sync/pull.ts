import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { isOutboxEmpty } from '@/db/outbox';
import { removeAcknowledgedPatches, storePulledRows } from '@/db/patches';
import { findProjectState, updateProjectState } from '@/db/projectStates';
import { upsertRows } from '@/db/rows';
import { historyEntries, projectStates, removalNotices } from '@/db/schema';
import type { Store } from '@/db/store';
import type { TableName } from '@/db/types';

import { getHistoryPage, listProjects, type ProjectListItem } from '../api/generated';
import { zProjectListItem } from '../api/generated/zod.gen';
import { validateResponse } from '../api/responses';
import type { UserContext } from '../context';
import { PageLoader } from './pageLoader';
import { fetchRestoredAt, finishRecovery, startRecovery } from './recovery';
import { createSteps, runInSlices } from './slices';
import { confirmPage, rowsSchema, storePage } from './storePage';

/** During a long pull, screens re-run their queries at most this often. */
const REFRESH_INTERVAL_MS = 2_000;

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

/** `betweenPages` lets the caller send new work during a long pull. */
export async function pullRows(
  context: UserContext,
  projectId: string,
  betweenPages: () => Promise<void>,
): Promise<void> {
  const { store } = context;
  const changedTables = new Set<TableName>();
  const pages = new PageLoader(context, projectId);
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
      const page = await pages.load(state.cursor);
      if (!page) {
        await betweenPages();
        continue;
      }
      if (page.hasMore && isOutboxEmpty(store.db)) pages.prefetch(page.cursor);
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
      if (isOutboxEmpty(store.db)) continue;
      // A page that was read before a push would overwrite the rows that the push acknowledges.
      pages.discardPrefetched();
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
