import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportJobStatus } from '@/components/reports/export/ExportJobStatus';
import {
  Button,
  Card,
  ChipGroup,
  ListRow,
  ListSection,
  Screen,
  ScreenScroll,
  SectionHeading,
  showErrorToast,
  StackHeader,
  Text,
} from '@/components/ui';
import { listRecentExportJobs } from '@/db/queries/exportJobs';
import type { ExportJob } from '@/db/types';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useExportJobs } from '@/hooks/useExportJobs';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { resolveLanguage } from '@/i18n';

import { CrsSheet, type SelectedCrs } from './CrsPicker';

const GIS_KINDS = ['geopackage', 'shapefile', 'geojson'] as const;
const WGS84: SelectedCrs = { code: 'EPSG:4326', name: 'WGS 84' };

type ExportFormat = Pick<ExportJob, 'kind' | 'crs'>;

function hasUnfinishedJob(jobs: ExportJob[], { kind, crs }: ExportFormat): boolean {
  return jobs.some(
    (job) => job.kind === kind && job.crs === crs && ['queued', 'running'].includes(job.state),
  );
}

export function GisExportScreen() {
  const { t, i18n } = useTranslation();
  const { locale } = useDevice();
  const { db, userId, writer } = useUserServices();
  const { projectId } = useCurrentProject();
  const { data: jobs = [] } = useExportJobs(projectId, GIS_KINDS);
  const [kind, setKind] = useState<(typeof GIS_KINDS)[number]>('geopackage');
  const [crs, setCrs] = useState(WGS84);
  const [isChoosingCrs, setIsChoosingCrs] = useState(false);
  const requestExport = useMutation({
    async mutationFn(format: ExportFormat) {
      // A second tap can arrive before `jobs` includes the first one's request.
      if (hasUnfinishedJob(listRecentExportJobs(db, projectId, userId, GIS_KINDS), format)) return;
      writer.create('export', projectId, {
        ...format,
        language: resolveLanguage(i18n.language),
        timeZone: locale.getTimeZone(),
      });
    },
    onError: showErrorToast,
  });

  return (
    <Screen
      footer={
        <Button
          icon="share-outline"
          label={t('gis.export.submit')}
          disabled={hasUnfinishedJob(jobs, { kind, crs: crs.code })}
          onPress={() => requestExport.mutate({ kind, crs: crs.code })}
        />
      }
    >
      <StackHeader title={t('navigation.menu.gisExport')} />
      <ScreenScroll bottomSpace={24}>
        <Text variant="callout" color="muted">
          {t('gis.export.explanation')}
        </Text>
        <View className="gap-2">
          <ChipGroup
            label={t('gis.export.format')}
            options={GIS_KINDS.map((value) => ({ value, label: t(`gis.export.kind.${value}`) }))}
            value={kind}
            onChange={(value) => setKind(value)}
          />
          <Text variant="caption" color="muted">
            {t(`gis.export.hint.${kind}`)}
          </Text>
        </View>
        <ListSection>
          <ListRow
            icon="globe-outline"
            title={t('gis.crs.title')}
            subtitle={`${crs.name} · ${crs.code}`}
            onPress={() => setIsChoosingCrs(true)}
          />
        </ListSection>
        {jobs.length > 0 && (
          <View>
            <SectionHeading title={t('gis.export.recent')} />
            <View className="gap-2.5">
              {jobs.map((job) => (
                <Card key={job.id} className="p-3.5">
                  <ExportJobStatus
                    job={job}
                    title={t(`gis.export.kind.${job.kind}`)}
                    onRetry={() => requestExport.mutate({ kind: job.kind, crs: job.crs })}
                  />
                </Card>
              ))}
            </View>
          </View>
        )}
      </ScreenScroll>
      {isChoosingCrs && <CrsSheet onSelect={setCrs} onClose={() => setIsChoosingCrs(false)} />}
    </Screen>
  );
}
