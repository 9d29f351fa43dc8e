import { and, eq } from 'drizzle-orm';

import { findRow } from '@/db/rows';
import { mapOverviews } from '@/db/schema';
import type { Store } from '@/db/store';
import { DiskFullError } from '@/device/files/errors';
import type { OverviewStorage } from '@/domain/map/overlaySelector';

/** Storage for the overviews of the features as they are now. It saves none after they change. */
export function createOverviewStorage(store: Store, projectId: string): OverviewStorage {
  const { db, featureChangeLog } = store;
  const initialLogLength = featureChangeLog.length;
  return {
    findOverview: (zoom) =>
      db
        .select()
        .from(mapOverviews)
        .where(and(eq(mapOverviews.projectId, projectId), eq(mapOverviews.zoom, zoom)))
        .get(),
    saveOverview(overview) {
      if (featureChangeLog.length > initialLogLength || !findRow(db, 'project', projectId)) return;
      const key = and(eq(mapOverviews.projectId, projectId), eq(mapOverviews.zoom, overview.zoom));
      try {
        store.transaction(() => {
          db.delete(mapOverviews).where(key).run();
          db.insert(mapOverviews)
            .values({ ...overview, projectId })
            .run();
        });
      } catch (error) {
        // The map works without a stored overview.
        if (!(error instanceof DiskFullError)) throw error;
      }
    },
  };
}
