import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceStrip } from '@/components/evidence/EvidenceStrip';
import { Divider, FigureRow, ListRow, type Figure } from '@/components/ui';
import { getLengthM } from '@/domain/geometry/geodesy';
import { getOutline } from '@/domain/geometry/positions';
import type { FeatureDetails } from '@/hooks/useFeatures';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermissions } from '@/hooks/usePermissions';

import { UnitsRow } from '../units/UnitsRow';

const NO_VALUE = '–';
const COORDINATE_DIGITS = 6;

function FeatureFigures({
  details: { feature, builtLengthM, asBuilt },
}: {
  details: FeatureDetails;
}) {
  const { t } = useTranslation();
  const { formatLength, formatArea, formatQuantity, formatNumber } = useFormatter();
  const { geometry } = feature;
  const depth = {
    label: t('map.feature.depth'),
    value: asBuilt.depthM === null ? NO_VALUE : formatQuantity(asBuilt.depthM * 100, 'cm'),
  };

  function getFigures(): Figure[] {
    switch (geometry.type) {
      case 'LineString':
        return [
          { label: t('map.feature.length'), value: formatLength(feature.lengthM ?? 0) },
          { label: t('map.feature.built'), value: formatLength(builtLengthM) },
          depth,
        ];
      case 'Polygon':
        return [
          { label: t('map.feature.area'), value: formatArea(feature.areaM2 ?? 0) },
          {
            label: t('map.feature.perimeter'),
            value: formatLength(getLengthM(getOutline(geometry))),
          },
        ];
      case 'Point': {
        const [longitude, latitude] = geometry.coordinates;
        return [
          { label: t('map.feature.latitude'), value: formatNumber(latitude, COORDINATE_DIGITS) },
          { label: t('map.feature.longitude'), value: formatNumber(longitude, COORDINATE_DIGITS) },
        ];
      }
    }
  }

  return <FigureRow figures={getFigures()} />;
}

function TasksRow({ details: { feature, tasks }, onExpand }: FeatureSummaryProps) {
  const { t } = useTranslation();
  const { canManage } = usePermissions(feature.projectId);
  const [firstTask] = tasks;
  if (!firstTask) {
    const addTask = () =>
      router.navigate(`/projects/${feature.projectId}/task-form?featureId=${feature.id}`);
    return (
      <ListRow
        flush
        icon="checkbox-outline"
        tone="neutral"
        title={t('map.feature.noTasks')}
        subtitle={canManage ? t('map.feature.addTask') : undefined}
        onPress={canManage ? addTask : undefined}
      />
    );
  }
  const openTask = () => router.navigate(`/projects/${feature.projectId}/tasks/${firstTask.id}`);
  return (
    <ListRow
      flush
      icon="checkbox-outline"
      title={t('map.feature.taskCount', { count: tasks.length })}
      subtitle={tasks
        .slice(0, 2)
        .map((task) => task.title)
        .join(' · ')}
      onPress={tasks.length === 1 ? openTask : onExpand}
    />
  );
}

function FilesRow({ details: { feature, scans, documentCounts } }: { details: FeatureDetails }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { canContribute } = usePermissions(feature.projectId);
  const photoCount = documentCounts.find((row) => row.folder === 'photos')?.count ?? 0;
  const documentCount =
    documentCounts.reduce((sum, row) => sum + row.count, 0) - photoCount - scans.length;
  const latestAt = documentCounts
    .flatMap((row) => row.latestAt ?? [])
    .sort()
    .at(-1);
  const openFiles = () =>
    router.navigate(`/projects/${feature.projectId}/files?featureId=${feature.id}`);
  if (!latestAt) {
    return (
      <ListRow
        flush
        icon="cube-outline"
        tone="neutral"
        title={t('map.feature.noFiles')}
        subtitle={canContribute ? t('documents.add.title') : undefined}
        onPress={canContribute ? openFiles : undefined}
      />
    );
  }
  const counts = [
    scans.length > 0 && t('map.feature.scanCount', { count: scans.length }),
    photoCount > 0 && t('map.feature.photoCount', { count: photoCount }),
    documentCount > 0 && t('map.feature.documentCount', { count: documentCount }),
  ];
  return (
    <ListRow
      flush
      icon={scans.length > 0 ? 'cube-outline' : 'images-outline'}
      tone="scan"
      title={counts.filter(Boolean).join(', ')}
      subtitle={t('map.feature.latest', { time: formatDayAndTime(latestAt) })}
      onPress={openFiles}
    />
  );
}

interface FeatureSummaryProps {
  details: FeatureDetails;
  isExpanded: boolean;
  onExpand(): void;
}

/** The part of the feature sheet that shows without expanding it. */
export function FeatureSummary(props: FeatureSummaryProps) {
  const { details, isExpanded } = props;
  const hasUnits = details.feature.objectType === 'building' || details.units.length > 0;
  return (
    <View className="gap-2">
      <FeatureFigures details={details} />
      <EvidenceStrip featureId={details.feature.id} isExpanded={isExpanded} />
      <View>
        {hasUnits && (
          <>
            <UnitsRow feature={details.feature} units={details.units} />
            <Divider />
          </>
        )}
        {!isExpanded && (
          <>
            <TasksRow {...props} />
            <Divider />
          </>
        )}
        <FilesRow details={details} />
      </View>
    </View>
  );
}
