import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';

import { FeatureListSheet } from './FeatureListSheet';
import { LayersSheet } from './LayersSheet';
import type { MapLayers } from './useMapLayers';

interface MapControlsProps {
  layers: MapLayers;
  /** False while a panel needs the room; only the layers and location buttons remain. */
  isBrowsing: boolean;
  /** Absent when the location permission is denied. */
  onLocate?(): void;
  onDraw(): void;
  onShowFeature(featureId: string): void;
  onShowProject(): void;
}

export function MapControls(props: MapControlsProps) {
  const { layers, isBrowsing, onLocate, onDraw, onShowFeature, onShowProject } = props;
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const [openSheet, setOpenSheet] = useState<'layers' | 'list' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View pointerEvents="box-none" className="gap-2.5">
      <IconButton
        icon="layers-outline"
        label={t('map.layers.title')}
        onPress={() => setOpenSheet('layers')}
      />
      {onLocate && <IconButton icon="locate" label={t('map.myLocation')} onPress={onLocate} />}
      {isBrowsing && (
        <IconButton icon="search" label={t('map.list.open')} onPress={() => setOpenSheet('list')} />
      )}
      {isBrowsing && role === 'manager' && (
        <IconButton icon="pencil" label={t('map.draw')} onPress={onDraw} />
      )}
      {openSheet === 'layers' && <LayersSheet layers={layers} onClose={closeSheet} />}
      <FeatureListSheet
        visible={openSheet === 'list'}
        projectId={projectId}
        onSelect={(feature) => onShowFeature(feature.id)}
        onClose={closeSheet}
        footer={
          <Button
            variant="tinted"
            icon="expand-outline"
            label={t('map.list.fit')}
            onPress={() => {
              closeSheet();
              onShowProject();
            }}
          />
        }
      />
    </View>
  );
}
