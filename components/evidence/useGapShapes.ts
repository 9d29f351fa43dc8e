import { useMemo } from 'react';

import { Z_INDEX } from '@/components/map/shapes/mapShapes';
import { tones } from '@/constants/theme';
import type { MapLine } from '@/device/map/types';
import type { Viewport } from '@/domain/map/camera';
import { useVisibleGaps } from '@/hooks/useEvidence';

/** The gaps of the selected route, or with `showsAllGaps` those of every route in view. */
export function useGapShapes(
  viewport: Viewport,
  selectedFeatureId: string | undefined,
  showsAllGaps: boolean,
): { lines: MapLine[] } {
  const routeId = showsAllGaps ? undefined : selectedFeatureId;
  const gaps = useVisibleGaps(viewport, routeId, showsAllGaps || routeId !== undefined);
  return useMemo(
    () => ({
      lines: (gaps ?? []).map(({ routeId, startM, positions }) => ({
        id: `gap:${routeId}:${startM}`,
        positions,
        color: tones.danger.fill,
        width: 9,
        isDashed: false,
        zIndex: Z_INDEX.drawing,
      })),
    }),
    [gaps],
  );
}
