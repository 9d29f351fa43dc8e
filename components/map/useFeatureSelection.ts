import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { findFeature } from '@/db/queries/features';
import { getGeometryBounds } from '@/domain/geometry/bounds';
import type { Position } from '@/domain/geometry/types';
import { convertPositionToScreen } from '@/domain/map/camera';
import { useFeatureDetails } from '@/hooks/useFeatures';
import { useUserServices } from '@/hooks/useServices';

import type { MapCamera } from './useMapCamera';

const PANEL_CLEARANCE = 28;
const CONTROLS_CLEARANCE = 80;

/** The feature whose sheet is open. Other screens open one through the route's `featureId`. */
export function useFeatureSelection(camera: MapCamera, panelHeight: number) {
  const { t } = useTranslation();
  const { db } = useUserServices();
  const { featureId: linkedId } = useLocalSearchParams<{ featureId?: string }>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { data } = useFeatureDetails(selectedId);
  const coveredInsets = { bottom: panelHeight + PANEL_CLEARANCE };

  function showFeature(featureId: string) {
    const feature = findFeature(db, featureId);
    const bounds = feature && getGeometryBounds([feature.geometry]);
    if (!bounds) return showToast(t('map.feature.missing'));
    setSelectedId(featureId);
    camera.showBounds(bounds, { ...coveredInsets, right: CONTROLS_CLEARANCE });
  }

  /** Moves the map only if the sheet would cover the tapped `position`. */
  function selectTappedFeature(featureId: string, position: Position) {
    setSelectedId(featureId);
    const { viewport } = camera;
    const [, y] = convertPositionToScreen(viewport, position);
    if (y > viewport.size.height - coveredInsets.bottom) {
      camera.showPosition(position, viewport.camera.zoom, coveredInsets);
    }
  }

  // The parameter is cleared, so that the same link works again after the sheet was closed.
  const followLink = useEffectEvent((featureId: string) => {
    showFeature(featureId);
    router.setParams({ featureId: undefined });
  });
  useEffect(() => {
    if (!linkedId) return;
    const frame = requestAnimationFrame(() => followLink(linkedId));
    return () => cancelAnimationFrame(frame);
  }, [linkedId]);

  return {
    details: selectedId ? (data ?? null) : null,
    hasSelection: selectedId !== null,
    showFeature,
    selectTappedFeature,
    clearSelection: () => setSelectedId(null),
  };
}
