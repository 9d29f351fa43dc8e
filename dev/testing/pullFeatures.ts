import { storePulledRows } from '@/db/patches';
import type { Store } from '@/db/store';
import type { MapFeature } from '@/domain/map/featureIndex';

/** Stores `features` as a pull does. */
export function pullFeatures(store: Store, projectId: string, features: MapFeature[]): void {
  const now = new Date().toISOString();
  const rows = features.map((feature) => ({
    ...feature,
    projectId,
    createdAt: now,
    updatedAt: now,
  }));
  store.transaction(() => storePulledRows(store, 'feature', rows));
}
