import { getActivityPage, type ActivityItem, type ActivitySubject } from '@/db/queries/activity';
import {
  countPendingReports,
  getReviewPage,
  listUncorrectedReports,
  type ReportDetails,
} from '@/db/queries/fieldReports';
import { SYNC_STATE_TABLES } from '@/db/queries/syncState';
import type { ReviewState } from '@/domain/entities';

import { useLocalQuery, useScreenQuery } from './useLocalQuery';
import { usePagedQuery } from './usePagedQuery';
import { useUserServices } from './useServices';

const PAGE_SIZE = 20;

const getActivityId = ({ id }: ActivityItem) => id;
const getReportId = ({ report }: ReportDetails) => report.id;

export function useActivity(subject: ActivitySubject, firstPageSize = PAGE_SIZE) {
  return usePagedQuery({
    queryKey: ['activity', subject.id, firstPageSize],
    tables: ['fieldReports', 'comments', 'historyEntries', ...SYNC_STATE_TABLES],
    pageSize: PAGE_SIZE,
    firstPageSize,
    getPage: (db, limit, offset) => getActivityPage(db, subject, limit, offset),
    getId: getActivityId,
  });
}

export function useReviewList(projectId: string, reviewState: ReviewState | 'all') {
  return usePagedQuery({
    queryKey: ['reviewList', projectId, reviewState],
    tables: ['fieldReports', ...SYNC_STATE_TABLES],
    pageSize: PAGE_SIZE,
    getPage: (db, limit, offset) => getReviewPage(db, projectId, reviewState, limit, offset),
    getId: getReportId,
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
  return useScreenQuery({
    queryKey: ['uncorrectedReports', projectId],
    tables: ['fieldReports'],
    queryFn: (db) => listUncorrectedReports(db, projectId, userId),
  });
}
