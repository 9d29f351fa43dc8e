import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfPreview } from '@/components/documents/PdfPreview';
import { AppModal, Button, IconButton, Screen, showErrorToast, StackHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';
import type { ExportedPdf } from '@/services/export/exportReport';

import { ExportStatus } from './ExportStatus';

interface UnstoredPdfViewerProps {
  path: string;
  onShare(): void;
  onClose(): void;
}

/** Shows a viewer's PDF, which has no document and therefore no route. Open while mounted. */
function UnstoredPdfViewer({ path, onShare, onClose }: UnstoredPdfViewerProps) {
  const { t } = useTranslation();
  const title = t('reports.export.pdf');
  return (
    <AppModal label={title} onClose={onClose}>
      <Screen>
        <StackHeader
          title={title}
          leading="close"
          onBack={onClose}
          actions={
            <IconButton
              variant="plain"
              icon="share-outline"
              label={t('common.share')}
              onPress={onShare}
            />
          }
        />
        <PdfPreview path={path} onShare={onShare} />
      </Screen>
    </AppModal>
  );
}

interface FinishedPdfProps {
  pdf: ExportedPdf;
  onOpenDocument(documentId: string): void;
}

export function FinishedPdf({ pdf: { file, documentId }, onOpenDocument }: FinishedPdfProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { sharing } = useDevice();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const share = useMutation({
    mutationFn: () => sharing.shareFile(file),
    onError: showErrorToast,
  });
  const location = t(documentId ? 'exportJob.stored' : 'reports.export.notStored');
  return (
    <>
      <ExportStatus
        state="ready"
        title={t('reports.export.ready')}
        message={`${formatBytes(file.sizeBytes)} · ${location}`}
      >
        <Button
          className="grow"
          icon="document-text-outline"
          label={t('reports.export.openPdf')}
          onPress={() => (documentId ? onOpenDocument(documentId) : setIsViewerOpen(true))}
        />
        <Button
          className="grow"
          variant="tinted"
          icon="share-outline"
          label={t('common.share')}
          loading={share.isPending}
          onPress={share.mutate}
        />
      </ExportStatus>
      {isViewerOpen && (
        <UnstoredPdfViewer
          path={file.path}
          onShare={() => share.mutate()}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
