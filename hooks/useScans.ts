import { useMemo } from 'react';

import { getScanDetails, listMeasurements } from '@/db/queries/scans';
import { SYNC_STATE_TABLES } from '@/db/queries/syncState';
import type { ScanContext } from '@/services/scans/scanDraft';

import { useLocalQuery } from './useLocalQuery';
import { useDevice, useUserServices } from './useServices';

export function useScanContext(projectId: string): ScanContext {
  const { files } = useDevice();
  const { db, drafts, fileStore, writer } = useUserServices();
  return useMemo(
    () => ({ projectId, files, db, drafts, fileStore, writer }),
    [projectId, files, db, drafts, fileStore, writer],
  );
}

export function useScanDetails(projectId: string, scanId: string) {
  return useLocalQuery({
    queryKey: ['scan', projectId, scanId],
    tables: ['scans', 'documents', ...SYNC_STATE_TABLES],
    queryFn: (db) => getScanDetails(db, projectId, scanId),
  });
}

export function useMeasurements(scanId: string) {
  return useLocalQuery({
    queryKey: ['measurements', scanId],
    tables: ['measurements'],
    queryFn: (db) => listMeasurements(db, scanId),
  });
}
