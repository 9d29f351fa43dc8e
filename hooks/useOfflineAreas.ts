import { useQuery } from '@tanstack/react-query';

import { getConfig } from '@/services/api/generated';
import type { TileSource } from '@/services/tiles/offlineAreas';

import { useLocalQuery } from './useLocalQuery';
import { useNetworkType } from './useNetworkType';
import { useServices, useUserServices } from './useServices';

export function useOfflineAreas(projectId: string) {
  const { offlineAreas } = useUserServices();
  return useLocalQuery({
    queryKey: ['offlineAreas', projectId],
    tables: ['keyValues'],
    queryFn: () => offlineAreas.listAreas(projectId),
  });
}

/** The data is null when the operator has configured no source. */
export function useTileSource() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['tileSource'],
    queryFn: async (): Promise<TileSource | null> =>
      (await getConfig({ client: api.client })).data.tileSource,
    enabled: useNetworkType() !== 'none',
  });
}
