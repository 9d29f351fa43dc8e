import { randomBytes, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { reportSyncState } from '@/db/queries/syncState';
import { findRow } from '@/db/rows';
import { fieldReports } from '@/db/schema';
import type { Role } from '@/domain/entities';
import { listPendingItems, type PendingItem } from '@/services/sync/pendingItems';

import { createSignedInServices } from './services';

export const ROUTE_GEOMETRY = {
  type: 'LineString' as const,
  coordinates: [
    [13.4, 52.5],
    [13.41, 52.51],
  ],
};

/** A synced project with one route, one work package and one task, and shortcuts for sync tests. */
export async function createSyncFixture(options: { role?: Role } = {}) {
  const fixture = await createSignedInServices(options);
  const { server, colleague, projectId, user, device } = fixture;
  const featureId = server.rows.create(colleague, 'feature', projectId, {
    kind: 'route',
    name: 'Lindenallee',
    geometry: ROUTE_GEOMETRY,
  }).id;
  const workPackageId = server.rows.create(colleague, 'workPackage', projectId, {
    name: 'North',
  }).id;
  const taskId = server.rows.create(colleague, 'task', projectId, {
    workPackageId,
    featureId,
    title: 'Dig',
  }).id;
  await user.sync.syncNow();

  function listPending(): PendingItem[] {
    const networkType = fixture.services.network.getState().type ?? 'none';
    return listPendingItems(user.db, { networkType, isPushing: false, activeFileId: null });
  }

  function getPending(entity?: PendingItem['entity']): PendingItem {
    const item = listPending().find((candidate) => !entity || candidate.entity === entity);
    if (!item) throw new Error(`No pending item with entity=${entity}`);
    return item;
  }

  async function storeFile(sizeBytes = 1000) {
    const bytes = randomBytes(sizeBytes);
    const path = `incoming/${randomUUID()}`;
    await device.files.writeBytes(path, bytes);
    return {
      bytes,
      ...(await user.fileStore.adoptFile(projectId, {
        path,
        name: 'photo.jpg',
        mime: 'image/jpeg',
      })),
    };
  }

  async function fileReport({
    photoCount = 0,
    ...fields
  }: {
    photoCount?: number;
    taskId?: string;
    status?: 'done' | 'in_progress';
    progress?: number;
  } = {}) {
    const photos = await Promise.all(Array.from({ length: photoCount }, () => storeFile()));
    const report = { taskId, note: 'Trench open', photoCount, ...fields };
    const reportId = user.writer.transaction(() => {
      const fieldReportId = user.writer.create('fieldReport', projectId, report);
      for (const photo of photos) {
        user.writer.createDocument(projectId, photo, {
          folder: 'photos',
          fieldReportId,
          taskId: report.taskId,
        });
      }
      return fieldReportId;
    });
    return { reportId, photos };
  }

  return {
    ...fixture,
    featureId,
    workPackageId,
    taskId,
    listPending,
    getPending,
    storeFile,
    fileReport,
    getTask: (id = taskId) => findRow(user.db, 'task', id),
    getReportState: (id: string) =>
      user.db
        .select({ state: reportSyncState })
        .from(fieldReports)
        .where(eq(fieldReports.id, id))
        .get()?.state,
    goOffline: () => device.controls.setNetwork('none'),
    async goOnline() {
      device.controls.setNetwork('wifi');
      await user.sync.syncWithFiles();
    },
  };
}

/** Polls `condition` between turns of the event loop. Works under fake timers too. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const { setImmediate } = jest.requireActual<typeof import('node:timers')>('node:timers');
  while (!condition()) await new Promise((resolve) => setImmediate(resolve));
}

/** Fakes only the clock and `setTimeout`, so that file and database work still runs. */
export function enableFakeClock(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'],
  });
}
