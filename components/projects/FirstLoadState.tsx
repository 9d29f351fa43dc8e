import { ErrorState } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncStatus } from '@/hooks/useSync';

import { ProjectListSkeleton } from './ProjectCard';

/** Shown until the server has listed the user's projects for the first time. */
export function FirstLoadState() {
  const { lastErrorCode } = useSyncStatus();
  const { refreshing, onRefresh } = useManualSync();
  const isOffline = useIsOffline();
  if (refreshing || (!lastErrorCode && !isOffline)) return <ProjectListSkeleton />;
  return <ErrorState error={lastErrorCode ?? 'unreachable'} onRetry={onRefresh} />;
}
