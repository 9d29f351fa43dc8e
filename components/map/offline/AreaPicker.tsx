import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorState, Screen, StackHeader, Text, showErrorToast } from '@/components/ui';
import { tones } from '@/constants/theme';
import type { MapPolygon } from '@/device/map/types';
import { getBoundsRing } from '@/domain/geometry/bounds';
import { getVisibleBounds, type Size } from '@/domain/map/camera';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFeatureIndex, type IndexSnapshot } from '@/hooks/useFeatureIndex';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useFormatter } from '@/hooks/useFormatter';
import { useNetworkType } from '@/hooks/useNetworkType';
import { useDevice, useUserServices } from '@/hooks/useServices';
import {
  MAX_AREA_TILE_COUNT,
  estimateArea,
  type OfflineArea,
  type TileSource,
} from '@/services/tiles/offlineAreas';

import { applyOpacity } from '../featureAppearance';
import { MapPanel } from '../MapPanel';
import { MeasuredView } from '../MeasuredView';
import { mergeShapes } from '../shapes/mapShapes';
import { useFeatureShapes } from '../shapes/useFeatureShapes';
import { useMapCamera } from '../useMapCamera';

const MIN_PANEL_HEIGHT = 210;
const FRAME_MARGINS = { top: 20, right: 20, bottom: 20, left: 20 };
const FIT_INSETS = { top: 44, right: 44, bottom: MIN_PANEL_HEIGHT + 44, left: 44 };
const MAX_OUTLINED_AREA_COUNT = 20;
const STANDARD_BASEMAP = { type: 'standard' } as const;

interface AreaPickerProps {
  source: TileSource;
  savedAreas: OfflineArea[];
  onClose(): void;
}

function createSavedAreaPolygon({ id, bounds }: OfflineArea): MapPolygon {
  const color = tones.success.fill;
  const fillColor = applyOpacity(color, 0.1);
  return { id, rings: [getBoundsRing(bounds)], fillColor, strokeColor: color, strokeWidth: 1.5 };
}

function AreaPickerMap(props: AreaPickerProps & { snapshot: IndexSnapshot; size: Size }) {
  const { source, savedAreas, snapshot, size, onClose } = props;
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { map, files } = useDevice();
  const { offlineAreas } = useUserServices();
  const { projectId } = useCurrentProject();
  const isCellular = useNetworkType() === 'cellular';
  const { data: freeBytes = Infinity } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => files.getFreeBytes(),
  });
  const camera = useMapCamera(size, FIT_INSETS, () => snapshot.index.getBounds());
  const polygons = savedAreas.slice(-MAX_OUTLINED_AREA_COUNT).map(createSavedAreaPolygon);
  const { shapes } = useFeatureShapes(snapshot, camera.viewport, {
    foreground: mergeShapes({ polygons }),
  });
  // It never shrinks: the frame decides the panel's text, which could otherwise flip back and forth.
  const [panelHeight, setPanelHeight] = useState(MIN_PANEL_HEIGHT);
  const frameInsets = { ...FRAME_MARGINS, bottom: panelHeight + FRAME_MARGINS.bottom };
  const bounds = getVisibleBounds(camera.viewport, frameInsets);
  const { tileCount, sizeBytes } = estimateArea(bounds, source);
  const isTooLarge = tileCount > MAX_AREA_TILE_COUNT;

  function getProblem(): string | null {
    if (isTooLarge) return t('map.offline.tooLarge');
    return sizeBytes > freeBytes ? t('map.offline.noSpace') : null;
  }

  async function downloadArea() {
    const areaId = offlineAreas.addArea(projectId, bounds, source);
    onClose();
    await offlineAreas.downloadArea(projectId, areaId, source);
  }

  const problem = getProblem();
  return (
    <>
      <map.View
        {...camera.viewProps}
        basemap={STANDARD_BASEMAP}
        shapes={shapes}
        bottomInset={panelHeight}
      />
      <View
        pointerEvents="none"
        className="absolute rounded-card border-[3px] border-primary"
        style={frameInsets}
      />
      <View pointerEvents="box-none" className="justify-end" style={StyleSheet.absoluteFill}>
        <MapPanel
          label={t('map.offline.choose')}
          onLayout={({ nativeEvent }) =>
            setPanelHeight(Math.max(panelHeight, nativeEvent.layout.height))
          }
        >
          <View className="gap-3.5 px-gutter pt-5">
            <View>
              <Text variant="display" tabular>
                {isTooLarge
                  ? t('map.offline.tooLargeTitle')
                  : t('map.offline.estimate', { size: formatBytes(sizeBytes) })}
              </Text>
              <Text role="status" variant="callout" color={problem ? 'danger' : 'muted'}>
                {problem ?? t(isCellular ? 'map.offline.cellular' : 'map.offline.chooseHint')}
              </Text>
            </View>
            <Button
              icon="cloud-download-outline"
              label={t('map.offline.download')}
              disabled={problem !== null}
              onPress={() => downloadArea().catch(showErrorToast)}
            />
          </View>
        </MapPanel>
      </View>
    </>
  );
}

/** A fixed frame over a movable map; it opens around the whole project. */
export function AreaPicker(props: AreaPickerProps) {
  const { t } = useTranslation();
  const { snapshot, error, retry } = useFeatureIndex(useCurrentProject().projectId);
  useAndroidBack(true, props.onClose);
  return (
    <Screen>
      <StackHeader title={t('map.offline.choose')} leading="close" onBack={props.onClose} />
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <MeasuredView className="flex-1">
          {(size) => snapshot && <AreaPickerMap {...props} snapshot={snapshot} size={size} />}
        </MeasuredView>
      )}
    </Screen>
  );
}
