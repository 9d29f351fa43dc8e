import { listFeatureIds, listMapFeatures } from '@/db/queries/features';
import type { Store } from '@/db/store';
import { FeatureIndex } from '@/domain/map/featureIndex';

/** Features read and indexed between two turns of the event loop. */
const SLICE_SIZE = 400;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Keeps a `FeatureIndex` equal to the database, reading only the features that changed. */
export class FeatureIndexLoader {
  readonly index = new FeatureIndex();
  /** The part of the store's change log that `index` includes; null before the first load. */
  private appliedLogLength: number | null = null;
  private lastRefresh = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly projectId: string,
  ) {}

  /** Overlapping calls run one after another. */
  refresh(): Promise<void> {
    const applyChanges = () => this.applyChanges();
    this.lastRefresh = this.lastRefresh.then(applyChanges, applyChanges);
    return this.lastRefresh;
  }

  private async applyChanges(): Promise<void> {
    const { db, featureChangeLog } = this.store;
    const logLength = featureChangeLog.length;
    const changedIds =
      this.appliedLogLength === null
        ? listFeatureIds(db, this.projectId)
        : featureChangeLog.slice(this.appliedLogLength);
    for (let start = 0; start < changedIds.length; start += SLICE_SIZE) {
      if (changedIds.length > SLICE_SIZE) await yieldToEventLoop();
      const ids = changedIds.slice(start, start + SLICE_SIZE);
      const features = listMapFeatures(db, this.projectId, ids);
      ids.forEach((id) => this.index.removeFeature(id));
      features.forEach((feature) => this.index.setFeature(feature));
    }
    this.index.packIfNeeded();
    this.appliedLogLength = logLength;
  }
}
