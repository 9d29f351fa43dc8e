import { unwrapLongitude } from '../geometry/positions';
import type { Bounds } from '../geometry/types';
import { getVisibleBounds, type Viewport } from './camera';

/** The gaps' share of MAX_OVERLAY_COUNT. */
export const MAX_GAP_OVERLAY_COUNT = 80;
/** Negative, so that a gap just outside the view is already drawn when a pan begins. */
const INSETS = { top: -80, right: -80, bottom: -80, left: -80 };

/** The first MAX_GAP_OVERLAY_COUNT of `gaps` that are in view. */
export function selectVisibleGaps<Gap extends { bounds: Bounds }>(
  gaps: Gap[],
  viewport: Viewport,
): Gap[] {
  const view = getVisibleBounds(viewport, INSETS);
  const centerLongitude = (view.west + view.east) / 2;
  const isInView = ({ bounds }: Gap) => {
    if (bounds.south > view.north || bounds.north < view.south) return false;
    const west = unwrapLongitude(bounds.west, centerLongitude);
    return west <= view.east && west + bounds.east - bounds.west >= view.west;
  };
  return gaps.filter(isInView).slice(0, MAX_GAP_OVERLAY_COUNT);
}
