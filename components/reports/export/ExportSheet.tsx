import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  confirmAction,
  Divider,
  ListRow,
  SectionTitle,
  Sheet,
} from '@/components/ui';
import type { ExportJob } from '@/db/types';
import type { Period } from '@/domain/period';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useExportJobs } from '@/hooks/useExportJobs';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { describePeriod } from '@/i18n/describePeriod';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { ExportJobStatus } from './ExportJobStatus';
import { ExportStatus } from './ExportStatus';
import { FinishedPdf } from './FinishedPdf';
import { PrintedCharts } from './PrintedCharts';
import { useReportExport } from './useReportExport';

const ZIP_KINDS = ['zip'] as const;

/** Open while mounted. */
export function ExportSheet({ period, onClose }: { period: Period; onClose(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { projectId } = useCurrentProject();
  const { mutation, percent, captureRequest, cancelExport } = useReportExport();
  const isIncomplete = useIsFirstSync();
  const latestJob = useExportJobs(projectId, ZIP_KINDS).data?.[0];
  const isZipUnderway = latestJob?.state === 'queued' || latestJob?.state === 'running';

  function openRoute(path: string) {
    onClose();
    router.navigate(`/projects/${projectId}/${path}`);
  }

  async function requestClose() {
    const isConfirmed =
      !mutation.isPending ||
      (await confirmAction({
        title: t('reports.export.stop.title'),
        message: t('reports.export.stop.message'),
        confirmLabel: t('reports.export.stop.confirm'),
        cancelLabel: t('reports.export.stop.keepGoing'),
        destructive: true,
      }));
    if (isConfirmed) onClose();
  }

  function renderJob(job: ExportJob) {
    const jobPeriod = { start: job.periodStart, end: job.periodEnd ?? period.end };
    return (
      <View className="rounded-card bg-page p-3.5">
        <View className="-mx-1">
          <SectionTitle title={t('reports.export.latestZip')} />
        </View>
        <ExportJobStatus
          job={job}
          title={describePeriod(jobPeriod, formatter)}
          onRetry={() => mutation.mutate({ format: 'zip', period: jobPeriod })}
        />
      </View>
    );
  }

  function renderContent() {
    if (mutation.isPending) {
      return (
        <ExportStatus
          state="working"
          title={t('reports.export.working')}
          message={t('reports.export.workingHint')}
          percent={percent}
        >
          <Button
            variant="neutral"
            className="flex-1"
            label={t('common.cancel')}
            onPress={cancelExport}
          />
        </ExportStatus>
      );
    }
    if (mutation.isError) {
      return (
        <ExportStatus
          state="failed"
          title={t('reports.export.failed')}
          message={getErrorMessage(mutation.error)}
        >
          <Button
            className="flex-1"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => mutation.mutate(mutation.variables)}
          />
        </ExportStatus>
      );
    }
    if (mutation.data) {
      return (
        <FinishedPdf
          pdf={mutation.data}
          onOpenDocument={(documentId) => openRoute(`files/${documentId}`)}
        />
      );
    }
    // A second tap would queue the same archive again.
    const isZipRequested =
      isZipUnderway && latestJob.periodStart === period.start && latestJob.periodEnd === period.end;
    return (
      <>
        {isIncomplete && <Banner message={t('reports.export.incomplete')} />}
        {latestJob && renderJob(latestJob)}
        <View>
          <ListRow
            flush
            icon="document-text-outline"
            tone="danger"
            title={t('reports.export.pdf')}
            subtitle={t('reports.export.pdfHint')}
            onPress={() => mutation.mutate({ format: 'pdf', period })}
          />
          <Divider />
          {!isZipRequested && (
            <>
              <ListRow
                flush
                icon="archive-outline"
                title={t('reports.export.zip')}
                subtitle={t('reports.export.zipHint')}
                onPress={() => mutation.mutate({ format: 'zip', period })}
              />
              <Divider />
            </>
          )}
          <ListRow
            flush
            icon="map-outline"
            tone="success"
            title={t('reports.export.gis')}
            subtitle={t('reports.export.gisHint')}
            onPress={() => openRoute('gis-export')}
          />
        </View>
      </>
    );
  }

  return (
    <>
      {captureRequest && <PrintedCharts request={captureRequest} />}
      <Sheet
        visible
        title={t('reports.export.title')}
        subtitle={describePeriod(period, formatter)}
        onClose={requestClose}
      >
        {renderContent()}
      </Sheet>
    </>
  );
}
