import {
  getFeatureTotals,
  listFeatureIdsInBounds,
  listMapFeatures,
} from '@/db/queries/mapFeatures';
import type { Store } from '@/db/store';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import { unprojectFromWorld } from '@/domain/geometry/mercator';
import type { Bounds } from '@/domain/geometry/types';
import {
  FeatureIndex,
  getExtent,
  indexFeature,
  intersectsBox,
  projectAround,
  type Box,
  type IndexedFeature,
} from '@/domain/map/featureIndex';
import type { TimeSlicer } from '@/domain/timeSlicer';

/** The most features that are read without a chance to yield. */
const BATCH_SIZE = 200;
const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

/** Reads a project's features when they first come into view, and again after they change. */
export class FeatureIndexLoader {
  private readonly entriesById = new Map<string, IndexedFeature>();
  /** The part of the store's change log that has been applied to `entriesById`. */
  private appliedLogLength: number;
  private referenceLongitude = 0;
  /** True if the stored longitudes jump by 360 degrees, so that SQLite cannot compare them. */
  private crossesAntimeridian = false;

  constructor(
    private readonly store: Store,
    private readonly projectId: string,
  ) {
    this.appliedLogLength = store.featureChangeLog.length;
  }

  /** The index has the count and the extent that the features have now. */
  async loadIndex(slicer: TimeSlicer): Promise<FeatureIndex> {
    const { featureCount, bounds } = getFeatureTotals(this.store.db, this.projectId);
    this.crossesAntimeridian = bounds.east - bounds.west > 180;
    // The entries' paths depend on the reference, so it moves only with the whole project.
    if (Math.abs(bounds.west - this.referenceLongitude) > 1) {
      this.referenceLongitude = bounds.west;
      this.entriesById.clear();
    }
    const extent = this.crossesAntimeridian
      ? getExtent(await this.loadEntries(WORLD_BOUNDS, slicer))
      : this.projectBounds(bounds);
    return new FeatureIndex({
      featureCount,
      extent,
      referenceLongitude: this.referenceLongitude,
      searchBox: (box) => this.searchBox(box),
      loadBox: (box, boxSlicer) => this.loadBox(box, boxSlicer),
    });
  }

  private searchBox(box: Box): IndexedFeature[] {
    const bounds = this.unprojectBox(box);
    const center = getBoundsCenter(bounds);
    const ids = listFeatureIdsInBounds(this.store.db, this.projectId, bounds, center);
    this.readFeatures(this.listUnreadIds(ids).slice(0, BATCH_SIZE));
    return this.getEntries(ids).filter((entry) => intersectsBox(entry, box));
  }

  private async loadBox(box: Box, slicer: TimeSlicer): Promise<IndexedFeature[]> {
    const entries = await this.loadEntries(this.unprojectBox(box), slicer);
    return this.crossesAntimeridian
      ? entries.filter((entry) => intersectsBox(entry, box))
      : entries;
  }

  private async loadEntries(bounds: Bounds, slicer: TimeSlicer): Promise<IndexedFeature[]> {
    const ids = listFeatureIdsInBounds(this.store.db, this.projectId, bounds);
    const unreadIds = this.listUnreadIds(ids);
    for (let start = 0; start < unreadIds.length; start += BATCH_SIZE) {
      await slicer.yieldIfDue();
      this.readFeatures(unreadIds.slice(start, start + BATCH_SIZE));
    }
    return this.getEntries(ids);
  }

  /** A feature that changed after it was read counts as unread. */
  private listUnreadIds(ids: string[]): string[] {
    const { featureChangeLog } = this.store;
    featureChangeLog.slice(this.appliedLogLength).forEach((id) => this.entriesById.delete(id));
    this.appliedLogLength = featureChangeLog.length;
    return ids.filter((id) => !this.entriesById.has(id));
  }

  private readFeatures(ids: string[]): void {
    if (ids.length === 0) return;
    for (const feature of listMapFeatures(this.store.db, ids)) {
      this.entriesById.set(feature.id, indexFeature(feature, this.referenceLongitude));
    }
  }

  private getEntries(ids: string[]): IndexedFeature[] {
    return ids.map((id) => this.entriesById.get(id)).filter((entry) => entry !== undefined);
  }

  private projectBounds({ west, south, east, north }: Bounds): Box {
    const [minX, minY] = projectAround([west, north], this.referenceLongitude);
    const [maxX, maxY] = projectAround([east, south], this.referenceLongitude);
    return { minX, minY, maxX, maxY };
  }

  private unprojectBox({ minX, minY, maxX, maxY }: Box): Bounds {
    const [, north] = unprojectFromWorld([minX, minY]);
    const [, south] = unprojectFromWorld([maxX, maxY]);
    return this.crossesAntimeridian
      ? { ...WORLD_BOUNDS, south, north }
      : { west: (minX - 0.5) * 360, south, east: (maxX - 0.5) * 360, north };
  }
}
