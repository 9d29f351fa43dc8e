import { randomUUID } from 'node:crypto';

import { getEntityTable } from '@/db/entityTables';
import { TASK_STATUSES, type EntityName } from '@/domain/entities';
import type { PendingItem } from '@/services/sync/pendingItems';

import type { Phone } from './phone';
import type { Random } from './random';

/** Failures that concurrent deletes cause. The user discards these items. */
const DISCARDED_CODES = ['entity_deleted', 'parent_deleted'];
/** Ten injected faults in a row. The user retries these items. */
const RETRIED_CODES = ['timeout', 'connection_lost', 'server_error', 'internal_server_error'];

const PASTED_TEXTS = [
  'Lay duct',
  '  padded  ',
  'NUL\0inside',
  'half \uD83D pair',
  'Straße 🚧',
  '\u0085x\n',
];

export interface World {
  random: Random;
  projectId: string;
  /** Rows that no operation deletes, and that shared edits leave alone. */
  protectedIds: Set<string>;
  photoBytes: Uint8Array;
  /** What the users saved, and so must find on the server. */
  expected: {
    reportNotes: Map<string, string>;
    photoHashes: Map<string, string>;
    privateProgress: Map<string, number>;
  };
  resolutionCounts: { conflicts: number; discards: number; retries: number };
}

export interface Operation {
  weight: number;
  needsManager?: boolean;
  run(phone: Phone, world: World): unknown;
}

/** Prefers a few rows, so that phones often edit the same one. */
function pickSharedId(
  { user }: Phone,
  { random, protectedIds }: World,
  entity: EntityName,
): string | undefined {
  const table = getEntityTable(entity);
  const rows = user.db
    .select({ id: table.id })
    .from(table)
    .orderBy(table.id)
    .limit(random.getBoolean(0.6) ? 8 : 1000)
    .all();
  return random.pickValue(rows.filter(({ id }) => !protectedIds.has(id)))?.id;
}

function createText({ random }: World): string {
  return `${random.pickValue(PASTED_TEXTS)}${random.getBoolean(0.5) ? random.getInteger(1000) : ''}`;
}

function createRoute({ random }: World) {
  const lon = 13 + random.getInteger(1000) / 7000;
  const geometry = {
    type: 'LineString' as const,
    coordinates: [
      [lon, 52.5],
      [lon + 0.001, 52.501],
    ],
  };
  // Deliberately inexact: the server recomputes it, which must not cause a conflict.
  return { geometry, lengthM: 130 + random.getInteger(5) };
}

async function storePhoto({ user, process }: Phone, { projectId, photoBytes }: World) {
  const path = `incoming/${randomUUID()}`;
  await process.files.writeBytes(path, Buffer.concat([photoBytes, Buffer.from(path)]));
  return user.fileStore.adoptFile(projectId, { path, name: 'trench.jpg', mime: 'image/jpeg' });
}

async function fileReport(
  phone: Phone,
  world: World,
  fields: {
    taskId?: string;
    featureId?: string;
    progress?: number;
    status?: 'in_progress' | 'done';
  },
): Promise<void> {
  const { random, projectId, expected } = world;
  const { writer } = phone.user;
  const photoCount = random.getBoolean(0.3) ? 1 + random.getInteger(2) : 0;
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => storePhoto(phone, world)),
  );
  const note = randomUUID();
  const reportId = randomUUID();
  const documentIds = writer.transaction(() => {
    writer.create(
      'fieldReport',
      projectId,
      { ...fields, note, photoCount, builtLengthM: random.getInteger(130) },
      reportId,
    );
    return photos.map((photo) =>
      writer.createDocument(projectId, photo, {
        folder: 'photos',
        fieldReportId: reportId,
        taskId: fields.taskId,
      }),
    );
  });
  expected.reportNotes.set(reportId, note);
  documentIds.forEach((id, index) => expected.photoHashes.set(id, photos[index]?.sha256 ?? ''));
  if (fields.taskId === phone.privateTaskId)
    expected.privateProgress.set(fields.taskId, fields.progress ?? 0);
}

function resolveItem(phone: Phone, { random, resolutionCounts }: World, item: PendingItem): void {
  const { sync } = phone.user;
  if (item.entityId === phone.privateTaskId && item.state === 'conflict') {
    throw new Error(`False conflict: ${JSON.stringify(item.conflict)}`);
  } else if (item.state === 'conflict') {
    sync.resolveConflict(item, random.getBoolean(0.5) ? 'mine' : 'theirs');
    resolutionCounts.conflicts += 1;
  } else if (RETRIED_CODES.includes(item.errorCode ?? '')) {
    sync.retry(item);
    resolutionCounts.retries += 1;
  } else if (DISCARDED_CODES.includes(item.errorCode ?? '') && item.entity !== 'fieldReport') {
    sync.discard(item);
    resolutionCounts.discards += 1;
  } else {
    throw new Error(`The server refused an item: ${JSON.stringify(item)}`);
  }
}

/** Does what a user does on the Sync screen with each item that needs attention. */
export function resolvePendingItems(phone: Phone, world: World): void {
  for (;;) {
    const item = phone
      .listPending()
      .find(({ state }) => state === 'conflict' || state === 'failed');
    if (!item) return;
    resolveItem(phone, world, item);
  }
}

function withSharedRow(
  entity: EntityName,
  run: (id: string, phone: Phone, world: World) => unknown,
): Operation['run'] {
  return (phone, world) => {
    const id = pickSharedId(phone, world, entity);
    return id && run(id, phone, world);
  };
}

export const OPERATIONS: Operation[] = [
  {
    weight: 14,
    run: withSharedRow('task', (taskId, phone, world) =>
      fileReport(phone, world, {
        taskId,
        progress: world.random.getInteger(100),
        status: world.random.getBoolean(0.2) ? 'done' : 'in_progress',
      }),
    ),
  },
  {
    weight: 3,
    run: withSharedRow('feature', (featureId, phone, world) =>
      fileReport(phone, world, { featureId, status: 'in_progress' }),
    ),
  },
  {
    weight: 6,
    run: (phone, world) =>
      fileReport(phone, world, {
        taskId: phone.privateTaskId,
        progress: world.random.getInteger(100),
      }),
  },
  {
    weight: 6,
    run({ user, privateTaskId }, { random, expected }) {
      const progress = random.getInteger(100);
      user.writer.update('task', privateTaskId, { progress });
      expected.privateProgress.set(privateTaskId, progress);
    },
  },
  {
    weight: 4,
    needsManager: true,
    run: ({ user, privateTaskId }, world) =>
      user.writer.update('task', privateTaskId, { title: createText(world) }),
  },
  {
    weight: 10,
    run: withSharedRow('task', (id, { user }, { random }) =>
      user.writer.update('task', id, {
        status: random.pickValue(TASK_STATUSES),
        ...(random.getBoolean(0.5) && { progress: random.getInteger(100) }),
      }),
    ),
  },
  {
    weight: 12,
    needsManager: true,
    run: withSharedRow('task', (id, { user }, world) =>
      user.writer.update('task', id, {
        title: createText(world),
        ...(world.random.getBoolean(0.5) && { weight: 1 + world.random.getInteger(10) }),
      }),
    ),
  },
  {
    weight: 3,
    needsManager: true,
    run: withSharedRow('task', (id, phone, world) =>
      phone.user.writer.update('task', id, {
        featureId: pickSharedId(phone, world, 'feature') ?? null,
        workPackageId: pickSharedId(phone, world, 'workPackage'),
      }),
    ),
  },
  {
    weight: 6,
    run: withSharedRow('task', (taskId, { user }, world) =>
      user.writer.create('comment', world.projectId, { taskId, body: createText(world) }),
    ),
  },
  {
    weight: 12,
    needsManager: true,
    run: withSharedRow('workPackage', (workPackageId, phone, world) =>
      phone.user.writer.create('task', world.projectId, {
        workPackageId,
        title: createText(world),
        featureId: pickSharedId(phone, world, 'feature'),
      }),
    ),
  },
  {
    weight: 3,
    needsManager: true,
    run: ({ user }, world) =>
      user.writer.create('workPackage', world.projectId, { name: createText(world) }),
  },
  {
    weight: 5,
    needsManager: true,
    run: ({ user }, world) =>
      user.writer.create('feature', world.projectId, {
        kind: 'route',
        name: createText(world),
        ...createRoute(world),
      }),
  },
  {
    weight: 4,
    needsManager: true,
    run: withSharedRow('feature', (id, { user }, world) =>
      user.writer.update(
        'feature',
        id,
        world.random.getBoolean(0.5) ? createRoute(world) : { name: createText(world) },
      ),
    ),
  },
  {
    weight: 3,
    needsManager: true,
    run: withSharedRow('fieldReport', (id, { user }, world) =>
      user.writer.update('fieldReport', id, {
        reviewState: world.random.getBoolean(0.5) ? 'approved' : 'returned',
        reviewNote: createText(world),
      }),
    ),
  },
  {
    weight: 2,
    needsManager: true,
    run: withSharedRow('document', (id, { user }, world) =>
      user.writer.update('document', id, { tags: [createText(world)] }),
    ),
  },
  {
    weight: 4,
    needsManager: true,
    run: withSharedRow('task', (id, { user }) => user.writer.remove('task', id)),
  },
  {
    weight: 2,
    needsManager: true,
    run: withSharedRow('feature', (id, { user }) => user.writer.remove('feature', id)),
  },
  {
    weight: 1.5,
    needsManager: true,
    run: withSharedRow('workPackage', (id, { user }) => user.writer.remove('workPackage', id)),
  },
];
