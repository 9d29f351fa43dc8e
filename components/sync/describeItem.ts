import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PendingItem } from '@/services/sync/pendingItems';

const DELETION_CODES = ['entity_deleted', 'parent_deleted'];

const ENTITY_ICONS: Record<PendingItem['entity'], IconName> = {
  project: 'briefcase-outline',
  membership: 'person-outline',
  feature: 'map-outline',
  unit: 'home-outline',
  workPackage: 'albums-outline',
  task: 'checkbox-outline',
  fieldReport: 'create-outline',
  comment: 'chatbubble-outline',
  document: 'document-text-outline',
  scan: 'cube-outline',
  measurement: 'resize-outline',
  export: 'share-outline',
  file: 'document-outline',
};

/** The item edits, or adds to, a row that someone else has deleted. */
export function isTargetDeleted({ state, errorCode }: PendingItem): boolean {
  return state === 'failed' && DELETION_CODES.includes(errorCode ?? '');
}

export function isRetryable(item: PendingItem): boolean {
  return item.state === 'failed' && !isTargetDeleted(item);
}

export function hasProblem({ state }: PendingItem): boolean {
  return state === 'failed' || state === 'conflict';
}

/** Items that need the user come first; the rest keep their queue order. */
export function sortByUrgency(items: PendingItem[]): PendingItem[] {
  return [...items.filter(hasProblem), ...items.filter((item) => !hasProblem(item))];
}

export function getItemIcon(item: PendingItem): { icon: IconName; tone: Tone } {
  if (item.state === 'conflict') return { icon: 'git-compare', tone: 'danger' };
  if (item.state === 'failed') return { icon: ENTITY_ICONS[item.entity], tone: 'danger' };
  return { icon: ENTITY_ICONS[item.entity], tone: item.entity === 'scan' ? 'scan' : 'primary' };
}

/** The name of the row, or its kind if it has none. */
export function getItemLabel({ entity, label }: PendingItem): string {
  return label || i18n.t(`sync.entity.${entity}`);
}

export function getItemTitle({ entity, op, label }: PendingItem): string {
  const action = i18n.t(`sync.operation.${op}`, { entity: i18n.t(`sync.entity.${entity}`) });
  return label ? `${action}, ${label}` : action;
}

export function getUploadPercent({ sentBytes, sizeBytes }: PendingItem): number | null {
  return sizeBytes > 0 && sentBytes > 0 ? (sentBytes / sizeBytes) * 100 : null;
}

function describeSending({ entity, fileCount, uploadedFileCount }: PendingItem): string {
  if (fileCount < 2) return i18n.t('sync.state.sending');
  return i18n.t(entity === 'document' ? 'sync.state.sendingFile' : 'sync.state.sendingPhoto', {
    index: Math.min(uploadedFileCount + 1, fileCount),
    count: fileCount,
  });
}

/** Says why the item is still on the phone. */
export function describeItemState(
  item: PendingItem,
  isOffline: boolean,
  { formatBytes }: Formatter,
): string {
  switch (item.state) {
    case 'conflict':
      return i18n.t('sync.conflict.title');
    case 'failed':
      return getErrorMessage(item.errorCode);
    case 'blocked':
      return i18n.t('sync.state.blocked');
    case 'needsWifi':
      return i18n.t('sync.state.needsWifi', { size: formatBytes(item.sizeBytes) });
    case 'sending':
      return describeSending(item);
    case 'waiting':
      if (isOffline) return i18n.t('sync.state.offline');
      if (!item.errorCode) return i18n.t('sync.state.waiting');
      return i18n.t('sync.state.retrying', { reason: getErrorMessage(item.errorCode) });
  }
}
