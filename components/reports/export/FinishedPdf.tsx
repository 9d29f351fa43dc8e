import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, showErrorToast } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';
import type { ExportedPdf } from '@/services/export/exportReport';

import { ExportStatus } from './ExportStatus';

export function FinishedPdf({
  pdf,
  onOpen,
}: {
  pdf: ExportedPdf;
  onOpen(documentId: string): void;
}) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { sharing } = useDevice();
  const share = useMutation({
    mutationFn: () => sharing.shareFile(pdf.file),
    onError: showErrorToast,
  });
  const { documentId } = pdf;
  const location = t(documentId ? 'exportJob.stored' : 'reports.export.notStored');
  return (
    <ExportStatus
      state="ready"
      title={pdf.file.name}
      message={`${formatBytes(pdf.file.sizeBytes)} · ${location}`}
    >
      {documentId && (
        <Button
          className="flex-1"
          icon="document-text-outline"
          label={t('reports.export.openPdf')}
          onPress={() => onOpen(documentId)}
        />
      )}
      <Button
        className="flex-1"
        variant={documentId ? 'tinted' : 'filled'}
        icon="share-outline"
        label={t('common.share')}
        loading={share.isPending}
        onPress={share.mutate}
      />
    </ExportStatus>
  );
}
