import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import * as api from '@/services/api/generated';
import { zImportComparison, zImportDetail } from '@/services/api/generated/zod.gen';
import { validateResponse } from '@/services/api/responses';

import { useCurrentProject } from './useCurrentProject';
import { useServices, useUserServices } from './useServices';

export type ImportDetail = z.output<typeof zImportDetail>;
export type ImportLayer = ImportDetail['layers'][number];

const POLL_INTERVAL_MS = 1000;

function useImportRequest(importId: string) {
  const { client } = useServices().api;
  const { projectId } = useCurrentProject();
  return { client, path: { project_id: projectId, import_id: importId } };
}

export function useImports() {
  const { client } = useServices().api;
  const { projectId } = useCurrentProject();
  return useQuery({
    queryKey: ['imports', projectId],
    queryFn: async () => (await api.listImports({ client, path: { project_id: projectId } })).data,
    refetchInterval: ({ state }) =>
      state.data?.some((item) => item.state === 'running') ? POLL_INTERVAL_MS : false,
  });
}

export function useImport(importId: string) {
  const request = useImportRequest(importId);
  return useQuery({
    queryKey: ['imports', request.path.project_id, importId],
    queryFn: async () => validateResponse(zImportDetail, (await api.getImport(request)).data),
    refetchInterval: ({ state }) => (state.data?.state === 'running' ? POLL_INTERVAL_MS : false),
  });
}

/** Choosing another coordinate system moves the geometry, so `crs` is part of the key. */
export function useImportPreview({ id, crs }: ImportDetail) {
  const request = useImportRequest(id);
  return useQuery({
    queryKey: ['importPreview', id, crs],
    queryFn: async () => (await api.getImportPreview(request)).data,
    staleTime: Infinity,
  });
}

export function useSkippedRows({ id, crs }: ImportDetail) {
  const request = useImportRequest(id);
  return useInfiniteQuery({
    queryKey: ['skippedRows', id, crs],
    queryFn: async ({ pageParam }) =>
      (await api.listSkippedRows({ ...request, query: { offset: pageParam } })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
}

/** What importing with an id column would create and update. */
export function useImportComparison(importId: string, options: api.ImportOptions) {
  const request = useImportRequest(importId);
  return useQuery({
    queryKey: ['importComparison', importId, options],
    queryFn: async () => {
      const { data } = await api.compareImport({ ...request, body: options });
      return validateResponse(zImportComparison, data);
    },
    enabled: Boolean(options.idColumn),
    gcTime: 0,
  });
}

/** The import's steps. Each stays pending until the screen has the resulting state. */
export function useImportActions(importId: string) {
  const request = useImportRequest(importId);
  const queryClient = useQueryClient();
  const { sync } = useUserServices();
  const listKey = ['imports', request.path.project_id];
  const onSettled = () => queryClient.invalidateQueries({ queryKey: listKey });

  return {
    setCrs: useMutation({
      mutationFn: (crs: string) => api.setImportCrs({ ...request, body: { crs } }),
      onSettled,
    }),
    apply: useMutation({
      async mutationFn(options: api.ImportOptions) {
        // The chosen work package may exist only on this phone so far.
        await sync.syncNow();
        await api.applyImport({ ...request, body: options });
      },
      onSettled,
    }),
    previewUndo: useMutation({
      async mutationFn() {
        // The server keeps only field work that it knows of.
        await sync.syncNow();
        return (await api.previewImportUndo(request)).data;
      },
    }),
    undo: useMutation({ mutationFn: () => api.undoImport(request), onSettled }),
    discard: useMutation({
      mutationFn: () => api.discardImport(request),
      onSuccess: () => queryClient.invalidateQueries({ queryKey: listKey, exact: true }),
    }),
  };
}
