import { useMemo } from 'react';

import { Z_INDEX } from '@/components/map/shapes/mapShapes';
import { tones } from '@/constants/theme';
import type { MapLine } from '@/device/map/types';
import type { Viewport } from '@/domain/map/camera';
import { selectVisibleGaps } from '@/domain/map/gapOverlays';
import { useProjectEvidence, useRouteEvidence } from '@/hooks/useEvidence';

/** The gaps of the selected route, or with `showsAllGaps` those of every route in view. */
export function useGapShapes(
  viewport: Viewport,
  selectedFeatureId: string | undefined,
  showsAllGaps: boolean,
): { lines: MapLine[] } {
  const { data: selectedRoute } = useRouteEvidence(selectedFeatureId);
  const { data: evidence } = useProjectEvidence({ enabled: showsAllGaps });
  const allRoutes = showsAllGaps ? evidence?.routes : undefined;

  const gaps = useMemo(
    () =>
      (allRoutes ?? (selectedRoute ? [selectedRoute] : []))
        .flatMap((route) => route.gaps)
        .sort((first, second) => second.endM - second.startM - (first.endM - first.startM)),
    [allRoutes, selectedRoute],
  );
  return useMemo(
    () => ({
      lines: selectVisibleGaps(gaps, viewport).map(({ routeId, startM, positions }) => ({
        id: `gap:${routeId}:${startM}`,
        positions,
        color: tones.danger.fill,
        width: 9,
        isDashed: false,
        zIndex: Z_INDEX.drawing,
      })),
    }),
    [gaps, viewport],
  );
}
