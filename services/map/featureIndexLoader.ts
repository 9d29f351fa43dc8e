import { listFeatureStampGroups, listMapFeatures } from '@/db/queries/features';
import type { Database } from '@/db/types';
import { FeatureIndex } from '@/domain/map/featureIndex';

/** Features read and indexed between two turns of the event loop. */
const SLICE_SIZE = 400;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function parseStamps(groups: string[], excludedGroups: string[]): Set<string> {
  const excluded = new Set(excludedGroups);
  const changedGroups = groups.filter((group) => !excluded.has(group));
  return new Set(changedGroups.flatMap((group) => JSON.parse(group) as string[]));
}

function getIds(stamps: Set<string>, excludedStamps: Set<string>): string[] {
  return [...stamps]
    .filter((stamp) => !excludedStamps.has(stamp))
    .map((stamp) => stamp.slice(0, stamp.indexOf(' ')));
}

/** Keeps a `FeatureIndex` equal to the database, reading only the features that changed. */
export class FeatureIndexLoader {
  readonly index = new FeatureIndex();
  private appliedGroups: string[] = [];
  private lastRefresh = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly projectId: string,
  ) {}

  /** Overlapping calls run one after another. */
  refresh(): Promise<void> {
    const applyChanges = () => this.applyChanges();
    this.lastRefresh = this.lastRefresh.then(applyChanges, applyChanges);
    return this.lastRefresh;
  }

  private async applyChanges(): Promise<void> {
    const stampGroups = listFeatureStampGroups(this.db, this.projectId);
    const oldStamps = parseStamps(this.appliedGroups, stampGroups);
    const newStamps = parseStamps(stampGroups, this.appliedGroups);
    getIds(oldStamps, newStamps).forEach((id) => this.index.removeFeature(id));
    const changedIds = getIds(newStamps, oldStamps);
    for (let start = 0; start < changedIds.length; start += SLICE_SIZE) {
      if (changedIds.length > SLICE_SIZE) await yieldToEventLoop();
      const features = listMapFeatures(this.db, changedIds.slice(start, start + SLICE_SIZE));
      features.forEach((feature) => this.index.setFeature(feature));
    }
    this.index.packIfNeeded();
    this.appliedGroups = stampGroups;
  }
}
