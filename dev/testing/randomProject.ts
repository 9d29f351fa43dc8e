import { randomUUID } from 'node:crypto';

import { upsertEntityRows, upsertRows } from '@/db/rows';
import { historyEntries } from '@/db/schema';
import type { Database } from '@/db/types';
import { createRandom } from '@/dev/town/random';
import { TASK_STATUSES, type EntityName, type Fields } from '@/domain/entities';
import { getOutline } from '@/domain/geometry/positions';
import type { Position } from '@/domain/geometry/types';
import type { MapFeature } from '@/domain/map/featureIndex';

import { createWindingRoutes } from './mapFeatures';

const DAY_COUNT = 90;
const DAY_MS = 24 * 60 * 60 * 1000;
const PACKAGE_COUNT = 12;

function getTime(daysAgo: number): string {
  return new Date(Date.now() - daysAgo * DAY_MS).toISOString();
}

/**
 * Inserts `routeCount` routes, built over 90 days. On average each has two tasks, two reports and
 * two photos, but unevenly: many have none, and one package holds half of the tasks. A fifth of
 * the routes and tasks were created while work was under way.
 */
export function insertRandomProject(db: Database, projectId: string, routeCount: number): void {
  const random = createRandom(routeCount);
  const getInteger = (limit: number) => Math.floor(random() * limit);
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(items.length)]!;
  const createdAt = getTime(DAY_COUNT + 10);
  const pickCreationTime = (updatedAt: string) => (random() < 0.2 ? updatedAt : createdAt);
  const rowsByEntity = new Map<EntityName, Fields[]>();
  const entries: Fields[] = [];

  function addRow(entity: EntityName, fields: Fields): string {
    const id = randomUUID();
    if (!rowsByEntity.has(entity)) rowsByEntity.set(entity, []);
    const row = { id, projectId, version: 1, createdAt, updatedAt: createdAt, ...fields };
    rowsByEntity.get(entity)!.push(row);
    return id;
  }

  function addHistoryEntry(
    entity: EntityName,
    entityId: string,
    changedAt: string,
    changes: Fields,
  ) {
    entries.push({
      id: randomUUID(),
      projectId,
      op: 'update',
      entity,
      entityId,
      changedAt,
      changes,
    });
  }

  const packageIds = Array.from({ length: PACKAGE_COUNT }, (_, order) =>
    addRow('workPackage', { name: `Package ${order}`, order }),
  );

  function addTask(featureId: string, updatedAt: string): string {
    const [status, progress] = [pickItem(TASK_STATUSES), getInteger(101)];
    const taskId = addRow('task', {
      workPackageId: random() < 0.5 ? packageIds[0] : pickItem(packageIds),
      title: 'Dig',
      weight: 1 + getInteger(10),
      dueDate: random() < 0.2 ? null : getTime(getInteger(DAY_COUNT) - 30).slice(0, 10),
      featureId,
      status,
      progress,
      updatedAt,
      createdAt: pickCreationTime(updatedAt),
    });
    addHistoryEntry('task', taskId, updatedAt, {
      status: { from: 'open', to: status },
      progress: { from: 0, to: progress },
    });
    return taskId;
  }

  function addPhoto(link: Fields, capturedAt: string, [lon, lat]: Position): void {
    const file = { name: 'trench.jpg', mime: 'image/jpeg', sizeBytes: 1, fileRef: randomUUID() };
    const position = { lon, lat, accuracyM: random() * 60 };
    addRow('document', {
      ...link,
      ...file,
      ...position,
      capturedAt,
      folder: 'photos',
      uploadedBy: '',
    });
  }

  function addRoute({ name, status, lengthM, geometry }: MapFeature): void {
    const lastDaysAgo = random() * DAY_COUNT;
    const getWorkTime = () => getTime(lastDaysAgo + random() * 7);
    const updatedAt = getWorkTime();
    const featureId = addRow('feature', {
      kind: 'route',
      name,
      lengthM,
      geometry,
      status,
      updatedAt,
      createdAt: pickCreationTime(updatedAt),
    });
    addHistoryEntry('feature', featureId, updatedAt, { status: { from: 'planned', to: status } });
    const taskIds = Array.from({ length: getInteger(5) }, () => addTask(featureId, getWorkTime()));
    for (let remaining = Math.round(random() ** 4 * 10); remaining > 0; remaining--) {
      const [taskId, capturedAt] = [pickItem([null, ...taskIds]), getWorkTime()];
      addRow('fieldReport', {
        authorId: '',
        reviewState: random() < 0.1 ? 'returned' : 'pending',
        builtLengthM: Math.round(random() * lengthM! * 10) / 10,
        featureId,
        taskId,
        capturedAt,
      });
      const link = taskId && random() < 0.5 ? { taskId } : { featureId };
      addPhoto(link, capturedAt, pickItem(getOutline(geometry)));
    }
  }

  createWindingRoutes(routeCount).forEach(addRoute);
  rowsByEntity.forEach((rows, entity) => upsertEntityRows(db, entity, rows));
  upsertRows(db, historyEntries, entries);
}
