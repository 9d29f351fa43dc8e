import { useMemo } from 'react';
import { create } from 'zustand';

import type { Basemap } from '@/device/map/types';
import type { FeatureKind, FeatureStatus } from '@/domain/entities';
import { isAnyFeature, type FeaturePredicate } from '@/domain/map/overlays';
import { useAssignedFeatureIds } from '@/hooks/useFeatures';
import { useNetworkType } from '@/hooks/useNetworkType';
import { useOfflineAreas } from '@/hooks/useOfflineAreas';
import { useUserServices } from '@/hooks/useServices';

export interface LayerSettings {
  basemapType: Basemap['type'];
  hiddenKinds: FeatureKind[];
  hiddenStatuses: FeatureStatus[];
  showsOnlyMyTasks: boolean;
  showsGaps: boolean;
}

export const NO_FILTERS = { hiddenKinds: [], hiddenStatuses: [], showsOnlyMyTasks: false };
const DEFAULT_SETTINGS: LayerSettings = {
  basemapType: 'standard',
  showsGaps: false,
  ...NO_FILTERS,
};

/** By project id. Not persisted, so that a forgotten filter cannot hide work the next day. */
const useSettingsStore = create<Record<string, LayerSettings>>(() => ({}));

export function showGapLayer(projectId: string): void {
  useSettingsStore.setState((state) => ({
    [projectId]: { ...(state[projectId] ?? DEFAULT_SETTINGS), showsGaps: true },
  }));
}

function useBasemap(projectId: string, preferredType: Basemap['type']) {
  const { offlineAreas } = useUserServices();
  const isOffline = useNetworkType() === 'none';
  const savedAreas = (useOfflineAreas(projectId).data ?? []).filter((area) => area.sizeBytes > 0);
  const hasSavedTiles = savedAreas.length > 0;
  const directory = offlineAreas.getTileDirectory(projectId);
  const maxZoom = Math.max(0, ...savedAreas.map((area) => area.maxZoom));

  const basemap = useMemo((): Basemap => {
    if (isOffline || (preferredType === 'offline' && hasSavedTiles)) {
      return { type: 'offline', tiles: hasSavedTiles ? { directory, maxZoom } : null };
    }
    return { type: preferredType === 'satellite' ? 'satellite' : 'standard' };
  }, [isOffline, preferredType, hasSavedTiles, directory, maxZoom]);

  const attributions = new Set(savedAreas.map((area) => area.attribution));
  const attribution = basemap.type === 'offline' ? [...attributions].join(' · ') : '';
  return { basemap, attribution, isOffline, hasSavedTiles };
}

export type MapLayers = ReturnType<typeof useMapLayers>;

/** `editedFeatureId` is hidden, because the drawing shows it instead. */
export function useMapLayers(projectId: string, editedFeatureId: string | null) {
  const settings = useSettingsStore((state) => state[projectId] ?? DEFAULT_SETTINGS);
  const { hiddenKinds, hiddenStatuses, showsOnlyMyTasks } = settings;
  const { data: assignedIds } = useAssignedFeatureIds(projectId, showsOnlyMyTasks);
  const isFiltered = hiddenKinds.length > 0 || hiddenStatuses.length > 0 || showsOnlyMyTasks;

  const isVisible = useMemo((): FeaturePredicate => {
    if (!isFiltered && !editedFeatureId) return isAnyFeature;
    const assignedIdSet = new Set(assignedIds);
    return ({ id, kind, status }) =>
      id !== editedFeatureId &&
      !hiddenKinds.includes(kind) &&
      !hiddenStatuses.includes(status) &&
      (!showsOnlyMyTasks || assignedIdSet.has(id));
  }, [assignedIds, editedFeatureId, hiddenKinds, hiddenStatuses, isFiltered, showsOnlyMyTasks]);

  return {
    ...useBasemap(projectId, settings.basemapType),
    settings,
    isVisible,
    isFiltered,
    changeSettings: (changes: Partial<LayerSettings>) =>
      useSettingsStore.setState({ [projectId]: { ...settings, ...changes } }),
  };
}
