import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ExportJob } from '@/db/types';
import { useLocalFile } from '@/hooks/useFiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { usePendingItems } from '@/hooks/useSync';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { ErrorCode, hasErrorCode } from '@/services/api/errors';
import type { RemoteFile } from '@/services/downloads/downloadService';

import { ExportStatus } from './ExportStatus';

const MIME_TYPES = {
  zip: 'application/zip',
  shapefile: 'application/zip',
  geojson: 'application/geo+json',
  geopackage: 'application/geopackage+sqlite3',
} as const;

function FinishedJob({ job, file, title }: { job: ExportJob; file: RemoteFile; title: string }) {
  const { t } = useTranslation();
  const { formatBytes, formatDayAndTime } = useFormatter();
  const { sharing } = useDevice();
  const { downloads } = useUserServices();
  const localFile = useLocalFile(file);
  const share = useMutation({
    async mutationFn() {
      const path = await downloads.downloadFile(file);
      await sharing.shareFile({ path, name: file.name, mime: MIME_TYPES[job.kind] });
    },
  });
  const size = formatBytes(file.sizeBytes);

  if (localFile.isDownloading) {
    const received = formatBytes(localFile.progress * file.sizeBytes);
    return (
      <ExportStatus
        state="working"
        title={title}
        message={t('download.received', { received, size })}
        percent={localFile.progress * 100}
      >
        <Button
          size="small"
          variant="neutral"
          className="flex-1"
          label={t('common.cancel')}
          onPress={localFile.cancel}
        />
      </ExportStatus>
    );
  }

  const hasFailed = share.isError && !hasErrorCode(share.error, ErrorCode.cancelled);
  const details = [size, formatDayAndTime(job.createdAt), job.documentId && t('exportJob.stored')];
  return (
    <ExportStatus
      state={hasFailed ? 'failed' : 'ready'}
      title={title}
      message={hasFailed ? getErrorMessage(share.error) : details.filter(Boolean).join(' · ')}
    >
      <Button
        size="small"
        variant="tinted"
        className="flex-1"
        icon={localFile.path ? 'share-outline' : 'cloud-download-outline'}
        label={t(localFile.path ? 'common.share' : 'exportJob.downloadAndShare')}
        loading={share.isPending}
        onPress={share.mutate}
      />
    </ExportStatus>
  );
}

interface ExportJobStatusProps {
  job: ExportJob;
  /** Says what the export holds, which its file name does not. */
  title: string;
  /** Requests a new export in place of this failed one. */
  onRetry(): void;
}

/** Follows an export from the outbox through the server's worker to the share sheet. */
export function ExportJobStatus({ job, title, onRetry }: ExportJobStatusProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { sync } = useUserServices();
  const isOffline = useIsOffline();
  const pendingItem = usePendingItems().data?.find((item) => item.entityId === job.id);
  const { projectId, fileRef, fileName, sizeBytes } = job;

  if (job.state === 'done' && fileRef && fileName && sizeBytes !== null) {
    return (
      <FinishedJob
        job={job}
        title={title}
        file={{ projectId, fileRef, name: fileName, sizeBytes }}
      />
    );
  }

  const failedItem = pendingItem?.state === 'failed' ? pendingItem : null;
  if (failedItem || job.state === 'failed') {
    const retryJob = () => {
      if (failedItem) sync.discard(failedItem);
      onRetry();
    };
    return (
      <ExportStatus
        state="failed"
        title={t('exportJob.failed', { title })}
        message={getErrorMessage(failedItem?.errorCode ?? job.errorCode)}
      >
        <Button
          size="small"
          variant="tinted"
          className="flex-1"
          icon="refresh"
          label={t('common.retry')}
          onPress={retryJob}
        />
      </ExportStatus>
    );
  }

  const isSent = job.version > 0;
  if (isOffline) {
    const message = t(isSent ? 'exportJob.sentOffline' : 'exportJob.queuedOffline');
    return <ExportStatus state="waiting" title={title} message={message} />;
  }
  const message =
    job.state === 'running'
      ? t('exportJob.running', { percent: formatPercent(job.progress) })
      : t(isSent ? 'exportJob.queued' : 'exportJob.sending');
  return <ExportStatus state="working" title={title} message={message} percent={job.progress} />;
}
