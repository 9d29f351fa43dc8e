import { useMemo } from 'react';

import { BASEMAP_OVERLAY_COUNT, type MapShapes } from '@/device/map/types';
import type { Viewport } from '@/domain/map/camera';
import { MAX_OVERLAY_COUNT, type FeaturePredicate } from '@/domain/map/overlays';
import { OverlaySelector } from '@/domain/map/overlaySelector';
import type { IndexSnapshot } from '@/hooks/useFeatureIndex';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlays } from '@/hooks/useOverlays';

import { createFeatureShapes } from './featureShapes';
import { countShapes, mergeShapes } from './mapShapes';

/** The foreground's share of the budget grows in steps, so most changes reuse the selection. */
const RESERVATION_STEP = 10;

interface FeatureShapeOptions {
  /** Drawn over the features. */
  foreground?: MapShapes;
  isVisible?: FeaturePredicate;
  isOnImagery?: boolean;
  hasLabels?: boolean;
}

/** The features in view and the foreground; together they stay within MAX_OVERLAY_COUNT. */
export function useFeatureShapes(
  snapshot: IndexSnapshot,
  viewport: Viewport,
  options: FeatureShapeOptions = {},
) {
  const { foreground = mergeShapes(), isVisible, isOnImagery = false, hasLabels = true } = options;
  const formatter = useFormatter();
  const usedCount = countShapes(foreground) + BASEMAP_OVERLAY_COUNT;
  const maxCount = MAX_OVERLAY_COUNT - Math.ceil(usedCount / RESERVATION_STEP) * RESERVATION_STEP;
  const selector = useMemo(
    () => new OverlaySelector(snapshot.index, maxCount, isVisible, snapshot.overviews),
    [snapshot, maxCount, isVisible],
  );
  const overlays = useOverlays(selector, viewport, snapshot.onError);
  const featureShapes = useMemo(() => {
    const labels = hasLabels ? overlays.labels : [];
    return createFeatureShapes({ ...overlays, labels }, formatter, isOnImagery);
  }, [overlays, hasLabels, formatter, isOnImagery]);
  return { shapes: mergeShapes(featureShapes, foreground), clusters: overlays.clusters };
}
