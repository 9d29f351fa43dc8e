import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  findDocument,
  getDocumentOverview,
  listDocuments,
  listDocumentsByIds,
  type DocumentEntry,
  type DocumentFilter,
} from '@/db/queries/documents';
import { createPage } from '@/db/queries/paging';
import type { Folder } from '@/domain/entities';
import { buildSearchIndex, searchDocuments } from '@/services/documents/searchIndex';
import { SlicedReader } from '@/services/evaluation/slicedReader';

import { useEvaluationQuery } from './useEvaluationQuery';
import { useLocalQuery, useScreenQuery } from './useLocalQuery';
import { usePagedQuery } from './usePagedQuery';
import { useUserServices } from './useServices';

const PAGE_SIZE = 90;
const ENTRY_TABLES = ['documents', 'scans'] as const;

export function useDocumentOverview(projectId: string) {
  return useScreenQuery({
    queryKey: ['documentOverview', projectId],
    tables: ENTRY_TABLES,
    queryFn: (db) => getDocumentOverview(db, projectId),
  });
}

const getEntryId = ({ document }: DocumentEntry) => document.id;

export function useDocuments(projectId: string, filter: DocumentFilter) {
  return usePagedQuery({
    queryKey: ['documents', projectId, filter],
    tables: filter.featureId ? [...ENTRY_TABLES, 'tasks'] : ENTRY_TABLES,
    pageSize: PAGE_SIZE,
    getPage: (db, limit, offset) =>
      createPage(listDocuments(db, projectId, filter, limit + 1, offset), limit),
    getId: getEntryId,
  });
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
  const index = useEvaluationQuery({
    queryKey: ['documentSearchIndex', projectId],
    tables: ['documents'],
    queryFn: (reader) => buildSearchIndex(reader, projectId),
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
