import { useState } from 'react';

import { getActivityPage, type ActivitySubject } from '@/db/queries/activity';
import {
  countPendingReports,
  getReviewPage,
  listUncorrectedReports,
  type Page,
} from '@/db/queries/fieldReports';
import { SYNC_STATE_TABLES } from '@/db/queries/syncState';
import type { Database, TableName } from '@/db/types';
import type { ReviewState } from '@/domain/entities';

import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

const PAGE_SIZE = 20;

interface PagedQueryOptions<Item> {
  queryKey: string[];
  tables: TableName[];
  pageSize: number;
  getPage(db: Database, limit: number): Page<Item>;
}

/** Raises the limit of a single query, so that a change never leaves a gap between pages. */
function usePagedQuery<Item>({ queryKey, tables, pageSize, getPage }: PagedQueryOptions<Item>) {
  const [limit, setLimit] = useState(pageSize);
  const { data, error, isPending, isPlaceholderData, refetch } = useLocalQuery({
    queryKey: [...queryKey, limit],
    tables,
    keepPrevious: true,
    queryFn: (db) => getPage(db, limit),
  });
  const hasMore = data?.hasMore ?? false;

  function loadMore(): void {
    if (hasMore && !isPlaceholderData) setLimit(limit + PAGE_SIZE);
  }

  return { items: data?.items ?? [], hasMore, loadMore, error, isPending, refetch };
}

export function useActivity(subject: ActivitySubject, pageSize = PAGE_SIZE) {
  return usePagedQuery({
    queryKey: ['activity', subject.id],
    tables: ['fieldReports', 'comments', 'historyEntries', ...SYNC_STATE_TABLES],
    pageSize,
    getPage: (db, limit) => getActivityPage(db, subject, limit),
  });
}

export function useReviewList(projectId: string, reviewState: ReviewState | 'all') {
  return usePagedQuery({
    queryKey: ['reviewList', projectId, reviewState],
    tables: ['fieldReports', ...SYNC_STATE_TABLES],
    pageSize: PAGE_SIZE,
    getPage: (db, limit) => getReviewPage(db, projectId, reviewState, limit),
  });
}

export function usePendingReportCount(projectId: string) {
  return useLocalQuery({
    queryKey: ['pendingReportCount', projectId],
    tables: ['fieldReports'],
    queryFn: (db) => countPendingReports(db, projectId),
  });
}

/** The signed-in user's returned reports that still need a correction. */
export function useUncorrectedReports(projectId: string) {
  const { userId } = useUserServices();
  return useLocalQuery({
    queryKey: ['uncorrectedReports', projectId],
    tables: ['fieldReports'],
    queryFn: (db) => listUncorrectedReports(db, projectId, userId),
  });
}
