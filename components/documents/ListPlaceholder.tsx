import type { ReactNode } from 'react';

import { ErrorState, ListSkeleton } from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useProjectSyncStatus } from '@/hooks/useSync';

interface ListPlaceholderProps {
  query: { data: unknown; error: Error | null; refetch(): unknown };
  /** The empty state. */
  children: ReactNode;
}

/** Explains a list without rows: it has failed, is still loading, or is empty. */
export function ListPlaceholder({ query, children }: ListPlaceholderProps) {
  const { firstSyncProgress } = useProjectSyncStatus(useCurrentProject().projectId);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.data || firstSyncProgress !== null) return <ListSkeleton />;
  return children;
}
