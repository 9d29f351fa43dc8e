import { TASK_STATUSES } from '@/domain/entities';

import { createText, pickSharedId, withSharedRow, type Operation, type World } from './world';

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

export const EDIT_OPERATIONS: Operation[] = [
  {
    weight: 6,
    permission: 'canContribute',
    run({ user, privateTaskId }, { random, expected }) {
      const progress = random.getInteger(100);
      user.writer.update('task', privateTaskId, { progress });
      expected.privateProgress.set(privateTaskId, progress);
    },
  },
  {
    weight: 4,
    permission: 'canManage',
    run: ({ user, privateTaskId }, world) =>
      user.writer.update('task', privateTaskId, { title: createText(world) }),
  },
  {
    weight: 10,
    permission: 'canContribute',
    run: withSharedRow('task', (id, { user }, { random }) =>
      user.writer.update('task', id, {
        status: random.pickValue(TASK_STATUSES),
        ...(random.getBoolean(0.5) && { progress: random.getInteger(100) }),
      }),
    ),
  },
  {
    weight: 12,
    permission: 'canManage',
    run: withSharedRow('task', (id, { user }, world) =>
      user.writer.update('task', id, {
        title: createText(world),
        ...(world.random.getBoolean(0.5) && { weight: 1 + world.random.getInteger(10) }),
      }),
    ),
  },
  {
    weight: 3,
    permission: 'canManage',
    run: withSharedRow('task', (id, phone, world) =>
      phone.user.writer.update('task', id, {
        featureId: pickSharedId(phone, world, 'feature') ?? null,
        workPackageId: pickSharedId(phone, world, 'workPackage'),
      }),
    ),
  },
  {
    weight: 6,
    permission: 'canComment',
    run: withSharedRow('task', (taskId, { user }, world) =>
      user.writer.create('comment', world.projectId, { taskId, body: createText(world) }),
    ),
  },
  {
    weight: 12,
    permission: 'canManage',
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
    permission: 'canManage',
    run: ({ user }, world) =>
      user.writer.create('workPackage', world.projectId, { name: createText(world) }),
  },
  {
    weight: 5,
    permission: 'canManage',
    run: ({ user }, world) =>
      user.writer.create('feature', world.projectId, {
        kind: 'route',
        name: createText(world),
        ...createRoute(world),
      }),
  },
  {
    weight: 4,
    permission: 'canManage',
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
    permission: 'canManage',
    run: withSharedRow('fieldReport', (id, { user }, world) =>
      user.writer.update('fieldReport', id, {
        reviewState: world.random.getBoolean(0.5) ? 'approved' : 'returned',
        reviewNote: createText(world),
      }),
    ),
  },
  {
    weight: 2,
    permission: 'canManage',
    run: withSharedRow('document', (id, { user }, world) =>
      user.writer.update('document', id, { tags: [createText(world)] }),
    ),
  },
  {
    weight: 4,
    permission: 'canManage',
    run: withSharedRow('task', (id, { user }) => user.writer.remove('task', id)),
  },
  {
    weight: 2,
    permission: 'canManage',
    run: withSharedRow('feature', (id, { user }) => user.writer.remove('feature', id)),
  },
  {
    weight: 1.5,
    permission: 'canManage',
    run: withSharedRow('workPackage', (id, { user }) => user.writer.remove('workPackage', id)),
  },
];
