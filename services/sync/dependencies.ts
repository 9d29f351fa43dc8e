import type { QueuedItem } from '@/db/outbox';
import { REFERENCES } from '@/db/references';
import type { OutboxItem } from '@/db/types';

function getFieldKeys(item: OutboxItem): string[] {
  if (item.op !== 'update') return [];
  return Object.keys(item.payload).map((name) => `${item.entityId}.${name}`);
}

function getReferencedIds(item: OutboxItem): string[] {
  return REFERENCES.filter(({ entity }) => entity === item.entity)
    .map(({ field }) => item.payload[field])
    .filter((id) => typeof id === 'string');
}

/** Items that have not been applied, and so hold back the later items that need them. */
export class Prerequisites {
  private readonly keys = new Set<string>();

  add(item: OutboxItem): void {
    if (item.op === 'create') this.keys.add(item.entityId);
    getFieldKeys(item).forEach((key) => this.keys.add(key));
  }

  /** True if `item` needs a row that one of these creates, or edits a field that one edits. */
  isNeededBy(item: OutboxItem): boolean {
    if (this.keys.size === 0) return false;
    const keys = [item.projectId, item.entityId, ...getReferencedIds(item), ...getFieldKeys(item)];
    return keys.some((key) => this.keys.has(key));
  }
}

/** Memberships constrain each other: a project keeps one manager, and an email is invited once. */
function getOrderKeys(item: QueuedItem): string[] {
  return item.entity === 'membership' ? [`${item.projectId}.members`] : item.patchedIds;
}

/** Items that will be applied without the user's help, and that related items must not overtake. */
export class Predecessors {
  private readonly prerequisites = new Prerequisites();
  private readonly orderKeys = new Set<string>();

  add(item: QueuedItem): void {
    this.prerequisites.add(item);
    getOrderKeys(item).forEach((key) => this.orderKeys.add(key));
  }

  mustPrecede(item: QueuedItem): boolean {
    return (
      this.prerequisites.isNeededBy(item) ||
      getOrderKeys(item).some((key) => this.orderKeys.has(key))
    );
  }
}
