import { useEffect, useEffectEvent, useMemo } from 'react';

import type { Bounds } from '@/domain/geometry/types';
import type { Size } from '@/domain/map/camera';
import { createFeatureIndex, type MapFeature } from '@/domain/map/featureIndex';
import { useNetworkType } from '@/hooks/useNetworkType';
import { useDevice } from '@/hooks/useServices';

import { MeasuredView } from './MeasuredView';
import { useFeatureShapes } from './shapes/useFeatureShapes';
import { useMapCamera } from './useMapCamera';

const INSETS = { top: 24, right: 24, bottom: 24, left: 24 };

interface GeometryPreviewMapProps {
  /** Indexed at once, and again whenever the array changes. */
  features: MapFeature[];
  /** Defaults to the bounds of `features`. */
  bounds?: Bounds | null;
  /** Must give the map a height. */
  className?: string;
}

function PreviewMapView({ features, bounds, size }: GeometryPreviewMapProps & { size: Size }) {
  const { map } = useDevice();
  const isOffline = useNetworkType() === 'none';
  const snapshot = useMemo(() => ({ index: createFeatureIndex(features) }), [features]);
  const getBounds = () => bounds ?? snapshot.index.getBounds();
  const camera = useMapCamera(size, INSETS, getBounds);
  const { shapes } = useFeatureShapes(snapshot, camera.viewport);

  const showFeatures = useEffectEvent(() => {
    const shownBounds = getBounds();
    if (shownBounds) camera.showBounds(shownBounds);
  });
  useEffect(() => showFeatures(), [snapshot]);

  return (
    <map.View
      {...camera.viewProps}
      basemap={isOffline ? { type: 'offline', tiles: null } : { type: 'standard' }}
      shapes={shapes}
      bottomInset={0}
    />
  );
}

/** A map to pan and zoom, for features that are not in the database. */
export function GeometryPreviewMap({ className = 'h-56', ...props }: GeometryPreviewMapProps) {
  return (
    <MeasuredView className={className}>
      {(size) => <PreviewMapView {...props} size={size} />}
    </MeasuredView>
  );
}
