import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, ListSection, SwitchRow } from '@/components/ui';
import type { ImportDetail } from '@/hooks/useImports';

import { useCrsChange } from './AnalysisSteps';
import { CrsSheet } from './CrsPicker';
import { sumLayers } from './importLayers';
import { ImportStepScreen } from './ImportStepScreen';
import { PreviewCard } from './PreviewCard';
import { SkippedRowsNotice } from './SkippedRows';

/** A CAD drawing may have hundreds of layers. */
const LAYER_PAGE_SIZE = 30;

interface LayerListProps {
  detail: ImportDetail;
  layerIds: number[];
  onLayerIdsChange(layerIds: number[]): void;
}

function LayerList({ detail, layerIds, onLayerIdsChange }: LayerListProps) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(LAYER_PAGE_SIZE);
  const layers = detail.layers.filter((layer) => layer.featureCount > 0);
  const hasAllLayers = layers.every(({ id }) => layerIds.includes(id));
  if (layers.length === 1 && hasAllLayers) return null;

  return (
    <ListSection title={t('gis.preview.layers')}>
      {layers.length > 2 && (
        <SwitchRow
          title={t('gis.preview.allLayers')}
          value={hasAllLayers}
          onValueChange={(isOn) => onLayerIdsChange(isOn ? layers.map(({ id }) => id) : [])}
        />
      )}
      {layers.slice(0, shownCount).map(({ id, name, isAnnotation, featureCount }) => (
        <SwitchRow
          key={id}
          title={isAnnotation ? t('gis.preview.annotation', { name }) : name}
          subtitle={t('gis.featureCount', { count: featureCount })}
          value={layerIds.includes(id)}
          onValueChange={(isOn) =>
            onLayerIdsChange(isOn ? [...layerIds, id] : layerIds.filter((other) => other !== id))
          }
        />
      ))}
      {layers.length > shownCount && (
        <ListRow
          title={t('gis.preview.moreLayers')}
          onPress={() => setShownCount(shownCount + LAYER_PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}

export function PreviewStep({
  onContinue,
  ...layerProps
}: LayerListProps & { onContinue(): void }) {
  const { t } = useTranslation();
  const { detail, layerIds } = layerProps;
  const changeCrs = useCrsChange(detail.id);
  const [isChoosingCrs, setIsChoosingCrs] = useState(false);
  const crsNames = new Set(detail.layers.flatMap(({ crs }) => crs?.name ?? []));
  const featureCount = sumLayers(
    detail.layers.filter(({ id }) => layerIds.includes(id)),
    'featureCount',
  );

  return (
    <ImportStepScreen
      detail={detail}
      step="check"
      footer={
        <Button
          label={t(featureCount > 0 ? 'common.continue' : 'gis.preview.chooseLayer')}
          disabled={featureCount === 0}
          onPress={onContinue}
        />
      }
    >
      <PreviewCard detail={detail} layerIds={layerIds} />
      <SkippedRowsNotice detail={detail} />
      <ListSection footer={t('gis.preview.checkPosition')}>
        <ListRow
          icon="globe-outline"
          title={t('gis.crs.title')}
          subtitle={[...crsNames].join(', ')}
          onPress={() => setIsChoosingCrs(true)}
        />
      </ListSection>
      <LayerList {...layerProps} />
      {isChoosingCrs && (
        <CrsSheet
          selectedCode={detail.crs}
          onSelect={changeCrs}
          onClose={() => setIsChoosingCrs(false)}
        />
      )}
    </ImportStepScreen>
  );
}
