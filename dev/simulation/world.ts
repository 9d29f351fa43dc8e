import { getEntityTable } from '@/db/entityTables';
import type { EntityName } from '@/domain/entities';
import type { Permissions } from '@/domain/permissions';

import type { Phone } from './phone';
import type { Random } from './random';

const PASTED_TEXTS = [
  'Lay duct',
  '  padded  ',
  'NUL\0inside',
  'half \uD83D pair',
  'Straße 🚧',
  '\u0085x\n',
];

/** A report or a scan that a user saved. */
export interface Capture {
  entity: 'fieldReport' | 'scan';
  /** Null if the app was killed before the save returned. */
  id: string | null;
  note?: string;
  fileHashes: string[];
  /** False once a discard, a deletion or the author's removal may have taken parts of it. */
  isRequired: boolean;
}

export interface World {
  random: Random;
  projectId: string;
  /** Rows that no operation deletes, and that shared edits leave alone. */
  protectedIds: Set<string>;
  photoBytes: Uint8Array;
  /** What the users saved, and so must find on the server. */
  expected: { captures: Capture[]; privateProgress: Map<string, number> };
  eventCounts: Record<string, number>;
}

export interface Operation {
  weight: number;
  permission: keyof Permissions;
  run(phone: Phone, world: World): unknown;
}

export function countEvent({ eventCounts }: World, name: string): void {
  eventCounts[name] = (eventCounts[name] ?? 0) + 1;
}

/** Call before the action that may remove parts of the capture, because a kill can end it. */
export function markCaptureOptional({ expected }: World, id: string): void {
  const capture = expected.captures.find((candidate) => candidate.id === id);
  if (capture) capture.isRequired = false;
}

/** Prefers a few rows, so that phones often edit the same one. */
export function pickSharedId(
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

export function createText({ random }: World): string {
  return `${random.pickValue(PASTED_TEXTS)}${random.getBoolean(0.5) ? random.getInteger(1000) : ''}`;
}

export function withSharedRow(
  entity: EntityName,
  run: (id: string, phone: Phone, world: World) => unknown,
): Operation['run'] {
  return (phone, world) => {
    const id = pickSharedId(phone, world, entity);
    return id && run(id, phone, world);
  };
}
