import { useMutation } from '@tanstack/react-query';

import { getCoordinateSystem } from '@/services/api/generated';

import { useServices } from './useServices';

/** Looks up an EPSG code, and rejects with `unknown_crs` if there is no such system. */
export function useCoordinateSystemLookup() {
  const { client } = useServices().api;
  return useMutation({
    mutationFn: async (code: string) =>
      (await getCoordinateSystem({ client, path: { code } })).data,
  });
}
