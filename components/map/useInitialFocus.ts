import { useEffect, useEffectEvent, useRef } from 'react';

import type { LocationFix } from '@/device/location/types';
import type { IndexSnapshot } from '@/hooks/useFeatureIndex';

import type { MapCamera } from './useMapCamera';

const NEIGHBOURHOOD_ZOOM = 17;

/**
 * A map that opened without features moves to the phone's position, and to the features once the
 * first sync delivers them. It stays put after the user has started to draw.
 */
export function useInitialFocus(
  camera: MapCamera,
  snapshot: IndexSnapshot,
  fix: LocationFix | null,
  isDrawing: boolean,
): void {
  const focus = useRef<'nothing' | 'position' | 'final'>(
    snapshot.index.featureCount > 0 ? 'final' : 'nothing',
  );

  const updateFocus = useEffectEvent(() => {
    if (isDrawing) focus.current = 'final';
    if (focus.current === 'final') return;
    const bounds = snapshot.index.getBounds();
    if (bounds) {
      camera.showBounds(bounds);
      focus.current = 'final';
    } else if (fix && focus.current === 'nothing') {
      camera.showPosition([fix.lon, fix.lat], NEIGHBOURHOOD_ZOOM);
      focus.current = 'position';
    }
  });
  useEffect(() => updateFocus(), [snapshot, fix, isDrawing]);
}
