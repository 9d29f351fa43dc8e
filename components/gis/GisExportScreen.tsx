import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportJobStatus } from '@/components/reports/export/ExportJobStatus';
import {
  ActionSheet,
  Button,
  Card,
  ListRow,
  ListSection,
  Screen,
  ScreenScroll,
  SectionTitle,
  showErrorToast,
  StackHeader,
} from '@/components/ui';
import { listRecentExportJobs } from '@/db/queries/exportJobs';
import type { ExportJob } from '@/db/types';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useExportJobs } from '@/hooks/useExportJobs';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { resolveLanguage } from '@/i18n';

import { getCrsName, WGS84, type Crs } from './coordinateSystems';
import { CrsSheet } from './CrsPicker';

const GIS_KINDS = ['geopackage', 'shapefile', 'geojson'] as const;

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
  const [chosenKind, setChosenKind] = useState<ExportJob['kind'] | null>(null);
  const [chosenCrs, setChosenCrs] = useState<Crs | null>(null);
  // A recipient expects the same format every time, so the latest export is the default.
  const kind = GIS_KINDS.find((value) => value === (chosenKind ?? jobs[0]?.kind)) ?? 'geopackage';
  const latestCode = jobs[0]?.crs ?? WGS84.code;
  const crs = chosenCrs ?? { code: latestCode, name: getCrsName(latestCode) };
  const [openSheet, setOpenSheet] = useState<'format' | 'crs' | null>(null);
  const closeSheet = () => setOpenSheet(null);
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
        <ListSection footer={t('gis.export.explanation')}>
          <ListRow
            icon="document-outline"
            title={t('gis.export.format')}
            subtitle={t(`gis.export.kind.${kind}`)}
            onPress={() => setOpenSheet('format')}
          />
          <ListRow
            icon="globe-outline"
            title={t('gis.crs.title')}
            subtitle={crs.name === crs.code ? crs.code : `${crs.name} · ${crs.code}`}
            onPress={() => setOpenSheet('crs')}
          />
        </ListSection>
        {jobs.length > 0 && (
          <View>
            <SectionTitle title={t('gis.export.recent')} />
            <View className="gap-2.5">
              {jobs.map((job) => (
                <Card key={job.id} className="p-3.5">
                  <ExportJobStatus
                    job={job}
                    title={`${t(`gis.export.kind.${job.kind}`)}, ${getCrsName(job.crs ?? WGS84.code)}`}
                    onRetry={() => requestExport.mutate({ kind: job.kind, crs: job.crs })}
                  />
                </Card>
              ))}
            </View>
          </View>
        )}
      </ScreenScroll>
      <ActionSheet
        visible={openSheet === 'format'}
        title={t('gis.export.format')}
        onClose={closeSheet}
        actions={GIS_KINDS.map((value) => ({
          label: t(`gis.export.kind.${value}`),
          description: t(`gis.export.hint.${value}`),
          selected: value === kind,
          onPress: () => setChosenKind(value),
        }))}
      />
      {openSheet === 'crs' && (
        <CrsSheet selectedCode={crs.code} onSelect={setChosenCrs} onClose={closeSheet} />
      )}
    </Screen>
  );
}
