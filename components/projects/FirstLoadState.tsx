import { ErrorState } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncStatus } from '@/hooks/useSync';

import { ProjectListPlaceholder } from './ProjectSummaryCard';

/** Shown until the server has listed the user's projects for the first time. */
export function FirstLoadState() {
  const { lastErrorCode } = useSyncStatus();
  const { refreshing, onRefresh } = useManualSync();
  const isOffline = useIsOffline();
  if (refreshing || (!lastErrorCode && !isOffline)) return <ProjectListPlaceholder />;
  return <ErrorState error={lastErrorCode ?? 'unreachable'} onRetry={onRefresh} />;
}
