import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  ProgressBar,
  confirmAction,
  showErrorToast,
} from '@/components/ui';
import { getBoundsRing } from '@/domain/geometry/bounds';
import { getAreaM2 } from '@/domain/geometry/geodesy';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserServices } from '@/hooks/useServices';
import type { OfflineArea, TileSource } from '@/services/tiles/offlineAreas';

interface OfflineAreaCardProps {
  area: OfflineArea;
  /** Null while nothing can be downloaded. */
  source: TileSource | null;
}

export function OfflineAreaCard({ area, source }: OfflineAreaCardProps) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent, formatShortDate, formatQuantity } = useFormatter();
  const { projectId } = useCurrentProject();
  const { offlineAreas } = useUserServices();
  const name = t('map.offline.areaName', { number: area.number });
  const percent = (100 * area.completedTileCount) / area.tileCount;
  const size = formatBytes(area.sizeBytes);
  const areaKm2 = getAreaM2([getBoundsRing(area.bounds)]) / 1e6;
  const isReady = area.state === 'ready';
  const subtitles = {
    ready: [
      `${t('map.offline.ready')} · ${formatShortDate(area.createdAt)}`,
      `${formatQuantity(areaKm2, 'km²', 1)} · ${size}`,
    ].join('\n'),
    downloading: t('map.offline.progress', { percent: formatPercent(percent), size }),
    paused: t('map.offline.paused', { percent: formatPercent(percent) }),
  };

  async function deleteArea() {
    const isConfirmed = await confirmAction({
      title: t('map.offline.deleteTitle', { name }),
      message: t('map.offline.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await offlineAreas.deleteArea(projectId, area.id);
  }

  const deleteButton = (
    <IconButton
      variant="plain"
      icon="trash-outline"
      color="muted"
      label={t('map.offline.delete', { name })}
      onPress={() => deleteArea().catch(showErrorToast)}
    />
  );

  return (
    <Card>
      <ListRow
        icon={isReady ? 'checkmark-circle' : 'cloud-download-outline'}
        tone={isReady ? 'success' : 'warning'}
        title={name}
        subtitle={subtitles[area.state]}
        action={isReady && deleteButton}
      />
      {!isReady && (
        <View className="gap-3 px-3.5 pb-3.5">
          <ProgressBar percent={percent} label={name} />
          {area.problem && <Banner message={t(`map.offline.problem.${area.problem}`)} />}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              size="small"
              variant="neutral"
              label={t('common.cancel')}
              onPress={() => offlineAreas.deleteArea(projectId, area.id).catch(showErrorToast)}
              className="grow"
            />
            {area.state === 'downloading' ? (
              <Button
                size="small"
                variant="tinted"
                icon="pause"
                label={t('map.offline.pause')}
                onPress={() => offlineAreas.pauseArea(area.id).catch(showErrorToast)}
                className="grow"
              />
            ) : (
              <Button
                size="small"
                icon="play"
                label={t('map.offline.resume')}
                disabled={!source}
                onPress={() =>
                  source &&
                  offlineAreas.downloadArea(projectId, area.id, source).catch(showErrorToast)
                }
                className="grow"
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}
