import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GeometryPreviewMap } from '@/components/map/GeometryPreviewMap';
import {
  Card,
  Divider,
  ErrorState,
  FigureRow,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { geometrySchema } from '@/domain/geometry/validation';
import type { MapFeature } from '@/domain/map/featureIndex';
import { useFormatter } from '@/hooks/useFormatter';
import { useImportPreview, type ImportDetail } from '@/hooks/useImports';
import type { ImportPreviewFeature } from '@/services/api/generated';

import { getLayerBounds, sumLayers } from './importLayers';

const KIND_BY_GEOMETRY_TYPE = { Point: 'object', LineString: 'route', Polygon: 'area' } as const;

function convertToMapFeature({ geometry }: ImportPreviewFeature, index: number): MapFeature {
  return {
    id: String(index),
    name: '',
    kind: KIND_BY_GEOMETRY_TYPE[geometry.type],
    objectType: null,
    // Drawn solid: dashes for "planned" are hard to see on a small map.
    status: 'built',
    geometry: geometrySchema.parse(geometry),
    lengthM: null,
  };
}

export function PreviewCard({ detail, layerIds }: { detail: ImportDetail; layerIds: number[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatCompactLength } = useFormatter();
  const { data: preview, error, isPending, refetch } = useImportPreview(detail);
  const layers = detail.layers.filter(({ id }) => layerIds.includes(id));
  const features = useMemo(
    () =>
      preview?.features
        .filter(({ layerId }) => layerIds.includes(layerId))
        .map(convertToMapFeature),
    [preview, layerIds],
  );

  return (
    <Card>
      <View className="overflow-hidden rounded-t-card">
        {isPending && (
          <SkeletonGroup>
            <Skeleton className="h-56" />
          </SkeletonGroup>
        )}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {features && <GeometryPreviewMap features={features} bounds={getLayerBounds(layers)} />}
      </View>
      <View className="gap-3 p-4">
        <FigureRow
          figures={(['routeCount', 'objectCount', 'areaCount'] as const).map((name) => ({
            label: t(`gis.preview.${name}`),
            value: formatNumber(sumLayers(layers, name), 0),
          }))}
        />
        <Divider />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text color="muted">{t('gis.preview.totalLength')}</Text>
          <Text weight="bold" tabular>
            {formatCompactLength(sumLayers(layers, 'totalLengthM'))}
          </Text>
        </View>
        {preview?.isSample && (
          <Text variant="caption" color="muted">
            {t('gis.preview.sample')}
          </Text>
        )}
      </View>
    </Card>
  );
}
