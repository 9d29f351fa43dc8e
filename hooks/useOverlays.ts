import { useEffect, useState } from 'react';

import type { Viewport } from '@/domain/map/camera';
import type { Overlays } from '@/domain/map/overlays';
import type { OverlaySelector } from '@/domain/map/overlaySelector';
import { SlicedReader } from '@/services/evaluation/slicedReader';

import { useUserServices } from './useServices';

const NO_OVERLAYS: Overlays = { areas: [], routes: [], objects: [], clusters: [], labels: [] };

/** Keeps the previous overlays, or at first a stored overview, until the next are selected. */
export function useOverlays(selector: OverlaySelector, viewport: Viewport): Overlays {
  const { db } = useUserServices();
  const [overlays, setOverlays] = useState(
    () => selector.findStoredOverlays(viewport) ?? NO_OVERLAYS,
  );
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    selector.loadOverlays(viewport, new SlicedReader(db, signal)).then(
      (result) => !signal.aborted && setOverlays(result),
      (reason) => !signal.aborted && setError(reason),
    );
    return () => controller.abort();
  }, [db, selector, viewport]);

  if (error) throw error;
  return overlays;
}
