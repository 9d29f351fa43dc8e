import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction, showErrorToast, showToast } from '@/components/ui';
import type { DocumentEntry } from '@/db/queries/documents';
import { useUserServices } from '@/hooks/useServices';

function getDeletionKind({ document, scanId }: DocumentEntry) {
  if (scanId) return 'scan';
  if (document.fieldReportId) return 'evidence';
  return document.isUploaded ? 'file' : 'unsent';
}

/** Returns a function that asks first, naming what else is lost. */
export function useDeleteDocument(onDeleted?: () => void) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  return useMutation({
    async mutationFn(entry: DocumentEntry) {
      const { id, name } = entry.document;
      const kind = getDeletionKind(entry);
      const isConfirmed = await confirmAction({
        title: t(`documents.delete.${kind === 'evidence' ? 'evidenceTitle' : 'title'}`, { name }),
        message: t(`documents.delete.${kind}`),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (!isConfirmed) return;
      writer.remove('document', id);
      showToast(t('documents.delete.done'));
      onDeleted?.();
    },
    onError: showErrorToast,
  }).mutate;
}
