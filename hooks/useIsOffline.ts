import { useNetworkType } from './useNetworkType';
import { useSyncStatus } from './useSync';

/** True without a network, and on one that does not reach the server. */
export function useIsOffline(): boolean {
  const networkType = useNetworkType();
  const { isReachable } = useSyncStatus();
  return networkType === 'none' || !isReachable;
}
