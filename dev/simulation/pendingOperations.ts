import { setImmediate } from 'node:timers/promises';

import type { PendingItem } from '@/services/sync/pendingItems';

import { captureSeries } from './captureOperations';
import type { Phone } from './phone';
import { countEvent, markCaptureOptional, type Operation, type World } from './world';

/** Failures that concurrent deletes cause. The user discards these items. */
const DISCARDED_CODES = ['entity_deleted', 'parent_deleted'];
/** Ten injected faults in a row. The user retries these items. */
const RETRIED_CODES = ['timeout', 'connection_lost', 'server_error', 'internal_server_error'];

/** The user leaves these items alone, because they must go out by themselves. */
const ACCESS_CODES = ['permission_denied', 'membership_required'];

function discardItem(phone: Phone, world: World, item: PendingItem): void {
  markCaptureOptional(world, item.key);
  phone.user.sync.discard(item);
}

function isRefusedForAccess({ account }: Phone, { errorCode }: PendingItem): boolean {
  return account.disruption !== undefined && ACCESS_CODES.includes(errorCode ?? '');
}

function needsUser(phone: Phone, item: PendingItem): boolean {
  if (item.state !== 'failed') return item.state === 'conflict';
  return item.op === 'delete' || !isRefusedForAccess(phone, item);
}

function resolveItem(phone: Phone, world: World, item: PendingItem): void {
  const { sync } = phone.user;
  const errorCode = item.errorCode ?? '';
  const isPrivate = item.entityId === phone.privateTaskId && !phone.account.disruption;
  if (item.state === 'conflict' && isPrivate) {
    throw new Error(`False conflict: ${JSON.stringify(item.conflict)}`);
  } else if (item.state === 'conflict') {
    sync.resolveConflict(item, world.random.getBoolean(0.5) ? 'mine' : 'theirs');
    countEvent(world, 'conflicts');
  } else if (RETRIED_CODES.includes(errorCode) || isRefusedForAccess(phone, item)) {
    sync.retry(item);
    countEvent(world, 'retries');
  } else if (DISCARDED_CODES.includes(errorCode) && item.entity !== 'fieldReport') {
    discardItem(phone, world, item);
    countEvent(world, 'failedDiscards');
  } else {
    throw new Error(`The server refused an item: ${JSON.stringify(item)}`);
  }
}

/** Does what a user does on the Sync screen with each item that needs attention. */
export function resolvePendingItems(phone: Phone, world: World): void {
  for (;;) {
    const item = phone.listPending().find((candidate) => needsUser(phone, candidate));
    if (!item) return;
    resolveItem(phone, world, item);
  }
}

function discardRandomItem(phone: Phone, world: World): void {
  const items = phone
    .listPending()
    .filter(
      ({ entity, entityId, payload }) =>
        entity !== 'membership' && ![entityId, payload.taskId].includes(phone.privateTaskId),
    );
  const itemsWithFiles = items.filter(({ fileCount }) => fileCount > 0);
  const item = world.random.pickValue(world.random.getBoolean(0.3) ? itemsWithFiles : items);
  if (!item) return;
  discardItem(phone, world, item);
  countEvent(world, 'randomDiscards');
}

/** The server receives the cover's row, and the phone never stores the response. */
async function discardSeriesDuringRequest(phone: Phone, world: World): Promise<void> {
  await phone.user.sync.syncNow();
  await captureSeries(phone, world);
  await setImmediate();
  const item = phone.listPending().findLast(({ entity }) => entity === 'scan');
  if (!item) return;
  discardItem(phone, world, item);
  countEvent(world, 'randomDiscards');
}

export const PENDING_OPERATIONS: Operation[] = [
  { weight: 4, permission: 'canComment', run: discardRandomItem },
  { weight: 1.5, permission: 'canContribute', run: discardSeriesDuringRequest },
];
