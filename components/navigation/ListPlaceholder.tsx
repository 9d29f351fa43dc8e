import type { ReactNode } from 'react';

import { ErrorState, ListSkeleton } from '@/components/ui';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

interface ListPlaceholderProps {
  query: { isPending: boolean; error: Error | null; refetch(): unknown };
  /** The empty state. */
  children: ReactNode;
}

/** Explains a list without rows: it has failed, is still loading, or is empty. */
export function ListPlaceholder({ query, children }: ListPlaceholderProps) {
  const isFirstSync = useIsFirstSync();
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending || isFirstSync) return <ListSkeleton />;
  return children;
}
