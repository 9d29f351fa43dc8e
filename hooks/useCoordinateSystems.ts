import { useMutation, useQuery } from '@tanstack/react-query';

import { getCoordinateSystem, listCoordinateSystems } from '@/services/api/generated';

import { useServices } from './useServices';

export function useCommonCoordinateSystems() {
  const { client } = useServices().api;
  return useQuery({
    queryKey: ['coordinateSystems'],
    queryFn: async () => (await listCoordinateSystems({ client })).data,
    staleTime: Infinity,
  });
}

/** Looks up an EPSG code, and rejects with `unknown_crs` if there is no such system. */
export function useCoordinateSystemLookup() {
  const { client } = useServices().api;
  return useMutation({
    mutationFn: async (code: string) =>
      (await getCoordinateSystem({ client, path: { code } })).data,
  });
}
