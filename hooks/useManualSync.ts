import { useMutation } from '@tanstack/react-query';

import { useUserServices } from './useServices';

/** Pull-to-refresh props. A sync that starts by itself does not show the spinner. */
export function useManualSync() {
  const { sync } = useUserServices();
  const { isPending, mutate } = useMutation({ mutationFn: () => sync.syncNow() });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
