import { useMemo } from 'react';

import { BASEMAP_OVERLAY_COUNT, type MapShapes } from '@/device/map/types';
import type { Viewport } from '@/domain/map/camera';
import { MAX_OVERLAY_COUNT, selectOverlays, type FeaturePredicate } from '@/domain/map/overlays';
import type { IndexSnapshot } from '@/hooks/useFeatureIndex';
import { useFormatter } from '@/hooks/useFormatter';

import { createFeatureShapes } from './featureShapes';
import { countShapes, mergeShapes } from './mapShapes';

/** The foreground's share of the budget grows in steps, so most changes reuse the selection. */
const RESERVATION_STEP = 10;

/** The features in view beneath `foreground`; together they stay within MAX_OVERLAY_COUNT. */
export function useFeatureShapes(
  snapshot: IndexSnapshot,
  viewport: Viewport,
  foreground: MapShapes = mergeShapes(),
  isVisible?: FeaturePredicate,
) {
  const formatter = useFormatter();
  const usedCount = countShapes(foreground) + BASEMAP_OVERLAY_COUNT;
  const maxCount = MAX_OVERLAY_COUNT - Math.ceil(usedCount / RESERVATION_STEP) * RESERVATION_STEP;
  const { clusters, featureShapes } = useMemo(() => {
    const overlays = selectOverlays(snapshot.index, viewport, maxCount, isVisible);
    return { clusters: overlays.clusters, featureShapes: createFeatureShapes(overlays, formatter) };
  }, [snapshot, viewport, maxCount, isVisible, formatter]);
  return { shapes: mergeShapes(featureShapes, foreground), clusters };
}
