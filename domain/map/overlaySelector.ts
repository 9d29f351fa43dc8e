import type { TimeSlicer } from '../timeSlicer';
import type { Viewport } from './camera';
import type { Box, FeatureIndex } from './featureIndex';
import {
  getDetailZoom,
  getViewBox,
  isAnyFeature,
  selectOverlays,
  type FeaturePredicate,
  type Overlays,
} from './overlays';

/** Fewer features are selected about as quickly as their overview is read. */
const MIN_OVERVIEW_FEATURE_COUNT = 200;

let selectorCount = 0;

/** The unfiltered overlays for a view that contains every feature. */
export interface Overview {
  zoom: number;
  maxCount: number;
  /** True if a feature has changed since the selection. */
  isStale: boolean;
  overlays: Overlays;
}

export interface OverviewStorage {
  findOverview(zoom: number): Overview | undefined;
  saveOverview(overview: Overview): void;
}

/**
 * Returns the same overlays for as long as they cover the view, so a short pan, and any pan over a
 * project that fits the screen, costs no selection and no native update. Create a new selector
 * after the features have changed.
 */
export class OverlaySelector {
  /** Tells this selector from the others in a query key. */
  readonly id = ++selectorCount;
  private readonly selectionsByZoom = new Map<number, { box: Box; overlays: Overlays }>();

  constructor(
    private readonly index: FeatureIndex,
    private readonly maxCount: number,
    private readonly isVisible: FeaturePredicate = isAnyFeature,
    private readonly overviews?: OverviewStorage,
  ) {}

  /** What can be shown before `loadOverlays` resolves. It may be out of date. */
  findStoredOverlays(viewport: Viewport): Overlays | undefined {
    const overview = this.getOverviewStorage(viewport)?.findOverview(getDetailZoom(viewport));
    if (!overview || overview.maxCount > this.maxCount) return undefined;
    if (!overview.isStale && overview.maxCount === this.maxCount) {
      this.setSelection(viewport, overview.overlays);
    }
    return overview.overlays;
  }

  async loadOverlays(viewport: Viewport, slicer: TimeSlicer): Promise<Overlays> {
    if (!this.getCoveringOverlays(viewport)) this.findStoredOverlays(viewport);
    const coveringOverlays = this.getCoveringOverlays(viewport);
    if (coveringOverlays) return coveringOverlays;

    const { index, maxCount, isVisible } = this;
    const overlays = await selectOverlays(index, viewport, maxCount, slicer, isVisible);
    await slicer.yieldIfDue();
    this.setSelection(viewport, overlays);
    const zoom = getDetailZoom(viewport);
    this.getOverviewStorage(viewport)?.saveOverview({ zoom, maxCount, isStale: false, overlays });
    return overlays;
  }

  private setSelection(viewport: Viewport, overlays: Overlays): void {
    const box = getViewBox(this.index, viewport);
    this.selectionsByZoom.set(getDetailZoom(viewport), { box, overlays });
  }

  private getCoveringOverlays(viewport: Viewport): Overlays | undefined {
    const { index } = this;
    const selection = this.selectionsByZoom.get(getDetailZoom(viewport));
    const isCovered =
      selection && index.isBoxCovered(getViewBox(index, viewport, 0), selection.box);
    return isCovered ? selection.overlays : undefined;
  }

  /** Undefined unless the overlays for `viewport` are an overview that is worth storing. */
  private getOverviewStorage(viewport: Viewport): OverviewStorage | undefined {
    const { index } = this;
    const isOverview =
      this.isVisible === isAnyFeature &&
      index.featureCount >= MIN_OVERVIEW_FEATURE_COUNT &&
      index.isBoxCovered(index.source.extent, getViewBox(index, viewport));
    return isOverview ? this.overviews : undefined;
  }
}
