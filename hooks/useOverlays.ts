import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Viewport } from '@/domain/map/camera';
import type { Overlays } from '@/domain/map/overlays';
import type { OverlaySelector } from '@/domain/map/overlaySelector';
import { SlicedReader } from '@/services/evaluation/slicedReader';

import { useUserServices } from './useServices';

const NO_OVERLAYS: Overlays = { areas: [], routes: [], objects: [], clusters: [], labels: [] };

/**
 * Keeps the previous overlays, or at first a stored overview, until the next are selected. Without
 * `onError`, a failed selection is thrown.
 */
export function useOverlays(
  selector: OverlaySelector,
  viewport: Viewport,
  onError?: (error: Error) => void,
): Overlays {
  const { db } = useUserServices();
  const [initialOverlays] = useState(() => selector.findStoredOverlays(viewport) ?? NO_OVERLAYS);
  const { data, error } = useQuery({
    queryKey: ['overlays', selector.id, viewport],
    queryFn: ({ signal }) => selector.loadOverlays(viewport, new SlicedReader(db, signal)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: !onError,
  });
  useEffect(() => {
    if (error) onError?.(error);
  }, [error, onError]);
  return data ?? initialOverlays;
}
