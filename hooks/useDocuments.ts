import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  findDocument,
  getDocumentOverview,
  listDocuments,
  listDocumentsByIds,
  type DocumentFilter,
} from '@/db/queries/documents';
import type { Folder } from '@/domain/entities';
import { buildSearchIndex, searchDocuments } from '@/services/documents/searchIndex';
import { SlicedReader } from '@/services/evaluation/slicedReader';

import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

const PAGE_SIZE = 90;
const ENTRY_TABLES = ['documents', 'scans'] as const;

export function useDocumentOverview(projectId: string) {
  return useLocalQuery({
    queryKey: ['documentOverview', projectId],
    tables: ENTRY_TABLES,
    queryFn: (db) => getDocumentOverview(db, projectId),
  });
}

export function useDocuments(projectId: string, filter: DocumentFilter) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery({
    queryKey: ['documents', projectId, filter, limit],
    tables: filter.featureId ? [...ENTRY_TABLES, 'tasks'] : ENTRY_TABLES,
    keepPrevious: true,
    queryFn: (db) => listDocuments(db, projectId, filter, limit),
  });

  function loadMore(): void {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { query, loadMore };
}

export function useDocument(projectId: string, documentId: string) {
  return useLocalQuery({
    queryKey: ['document', projectId, documentId],
    tables: ENTRY_TABLES,
    queryFn: (db) => findDocument(db, projectId, documentId),
  });
}

/** A new `text` aborts the running search; the previous results stay until it is answered. */
export function useDocumentSearch(projectId: string, text: string, folder?: Folder) {
  const { db, userId } = useUserServices();
  const index = useQuery({
    queryKey: ['documentSearchIndex', projectId, userId],
    queryFn: ({ signal }) => buildSearchIndex(new SlicedReader(db, signal), projectId),
    meta: { tables: ['documents'] },
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { data: searchIndex, dataUpdatedAt } = index;
  const results = useQuery({
    queryKey: ['documentSearch', projectId, folder, text, dataUpdatedAt, userId],
    queryFn: async ({ signal }) => {
      if (!searchIndex) return null;
      const reader = new SlicedReader(db, signal);
      const { ids, totalCount } = await searchDocuments(reader, searchIndex, { text, folder });
      return { totalCount, entries: await reader.runQuery((db) => listDocumentsByIds(db, ids)) };
    },
    meta: { tables: ENTRY_TABLES },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    data: results.data,
    isPending: !results.data,
    error: index.error ?? results.error,
    refetch: () => (index.isError ? index.refetch() : results.refetch()),
  };
}
