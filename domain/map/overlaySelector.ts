import type { Viewport } from './camera';
import type { Box, FeatureIndex } from './featureIndex';
import {
  getDetailZoom,
  getViewBox,
  selectOverlays,
  type FeaturePredicate,
  type Overlays,
} from './overlays';

/**
 * Returns the same overlays for as long as they cover the view, so a short pan, and any pan over a
 * project that fits the screen, costs no selection and no native update. Create a new selector
 * after the index has changed.
 */
export class OverlaySelector {
  private selection: { zoom: number; box: Box; overlays: Overlays } | null = null;

  constructor(
    private readonly index: FeatureIndex,
    private readonly maxCount: number,
    private readonly isVisible?: FeaturePredicate,
  ) {}

  getOverlays(viewport: Viewport): Overlays {
    const { index, selection } = this;
    const zoom = getDetailZoom(viewport);
    const visibleBox = getViewBox(index, viewport, 0);
    if (selection?.zoom === zoom && index.isBoxCovered(visibleBox, selection.box)) {
      return selection.overlays;
    }
    const overlays = selectOverlays(index, viewport, this.maxCount, this.isVisible);
    this.selection = { zoom, box: getViewBox(index, viewport), overlays };
    return overlays;
  }
}
