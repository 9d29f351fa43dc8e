import { useMemo, useRef, useState } from 'react';

import type { MapHandle } from '@/device/map/types';
import type { Bounds, Position } from '@/domain/geometry/types';
import { fitCamera, type Camera, type Insets, type Size } from '@/domain/map/camera';

/** Shown while neither a feature nor the phone's position tells where the project is. */
const CENTRAL_EUROPE: Bounds = { west: 5.5, south: 46, east: 15.5, north: 55 };

export type MapCamera = ReturnType<typeof useMapCamera>;

/** `insets` are the edges of the view that controls cover. */
export function useMapCamera(size: Size, insets: Insets, getInitialBounds: () => Bounds | null) {
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() =>
    fitCamera(getInitialBounds() ?? CENTRAL_EUROPE, size, insets),
  );
  const [camera, setCamera] = useState<Camera>(initialCamera);
  const viewport = useMemo(() => ({ camera, size }), [camera, size]);

  function showBounds(bounds: Bounds, coveredInsets?: Partial<Insets>, maxZoom?: number) {
    mapRef.current?.moveCamera(fitCamera(bounds, size, { ...insets, ...coveredInsets }, maxZoom));
  }

  function showPosition([lon, lat]: Position, zoom: number, coveredInsets?: Partial<Insets>) {
    showBounds({ west: lon, south: lat, east: lon, north: lat }, coveredInsets, zoom);
  }

  return {
    viewport,
    showBounds,
    showPosition,
    /** To spread onto the map adapter's view. */
    viewProps: { ref: mapRef, size, initialCamera, onCameraChange: setCamera },
  };
}
