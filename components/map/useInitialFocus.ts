import { useEffect, useEffectEvent, useRef } from 'react';

import type { LocationFix } from '@/device/location/types';
import type { IndexSnapshot } from '@/hooks/useFeatureIndex';

import type { MapCamera } from './useMapCamera';

const NEIGHBOURHOOD_ZOOM = 17;

/**
 * Keeps the map fitted to the features while a first sync or an import delivers them, and shows
 * the phone's position while there are none. The returned function ends that; call it on a touch.
 * `isBusy` says that a drawing or a selection decides what the map shows.
 */
export function useInitialFocus(
  camera: MapCamera,
  snapshot: IndexSnapshot,
  fix: LocationFix | null,
  isBusy: boolean,
): () => void {
  const isFollowing = useRef(true);
  const fittedCount = useRef(snapshot.index.featureCount);
  const hasFix = fix !== null;

  const updateFocus = useEffectEvent(() => {
    const { index } = snapshot;
    const previousCount = fittedCount.current;
    fittedCount.current = index.featureCount;
    // The first features are shown even after a touch, such as the one that started their import.
    if (previousCount === 0 && index.featureCount > 0) isFollowing.current = true;
    if (isBusy) isFollowing.current = false;
    if (!isFollowing.current) return;
    const bounds = index.getBounds();
    if (bounds && index.featureCount !== previousCount) camera.showBounds(bounds);
    if (!bounds && fix) camera.showPosition([fix.lon, fix.lat], NEIGHBOURHOOD_ZOOM);
  });
  useEffect(() => updateFocus(), [snapshot, hasFix, isBusy]);

  return () => {
    isFollowing.current = false;
  };
}
