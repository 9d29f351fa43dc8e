import { useMutation } from '@tanstack/react-query';

import type { PendingItem } from '@/services/sync/pendingItems';

import { useUserServices } from './useServices';

export function usePendingItemAction(item: PendingItem) {
  const { sync } = useUserServices();
  const actions = {
    retry: () => sync.retry(item),
    sendNow: () => sync.sendNow(item),
    discard: () => sync.discard(item),
    keepMine: () => sync.resolveConflict(item, 'mine'),
    keepTheirs: () => sync.resolveConflict(item, 'theirs'),
  };
  return useMutation({ mutationFn: async (action: keyof typeof actions) => actions[action]() });
}
