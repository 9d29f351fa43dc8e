import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Banner, IconButton, Pill, showErrorToast } from '@/components/ui';
import type { DocumentEntry } from '@/db/queries/documents';
import type { Document } from '@/db/types';
import { canEditUpload } from '@/domain/permissions';
import { requiresWifi } from '@/domain/transfers';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDocumentTransfer } from '@/hooks/useDocumentTransfer';
import { useFormatter } from '@/hooks/useFormatter';
import { useLinkLabel } from '@/hooks/useLinks';
import { useUserServices } from '@/hooks/useServices';
import { usePendingItems } from '@/hooks/useSync';
import { useUserName } from '@/hooks/useUserName';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { DocumentFormSheet } from './DocumentFormSheet';
import { useDeleteDocument } from './useDeleteDocument';
import { useShareDocument } from './useShareDocument';

function DocumentLabels({ document }: { document: Document }) {
  const { t } = useTranslation();
  const linkLabel = useLinkLabel(document);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Pill icon="folder-outline" label={t(`common.folder.${document.folder}`)} />
      {document.fieldReportId && (
        <Pill tone="success" icon="shield-checkmark-outline" label={t('documents.evidence')} />
      )}
      {linkLabel && <Pill tone="primary" icon="link" label={linkLabel} />}
      {document.tags.map((tag, index) => (
        <Pill key={index} icon="pricetag-outline" label={tag} />
      ))}
    </View>
  );
}

interface DocumentActionsProps {
  entry: DocumentEntry;
  onEdit(): void;
  onDelete(): void;
  onClose(): void;
}

function DocumentActions({ entry, onEdit, onDelete, onClose }: DocumentActionsProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDayAndTime } = useFormatter();
  const { project, role } = useCurrentProject();
  const { userId, sync, downloads } = useUserServices();
  const { document } = entry;
  const { state, files, sizeBytes, localPath, isPinned } = useDocumentTransfer(entry);
  const pendingItem = usePendingItems().data?.find(
    ({ entityId, fileIds }) =>
      entityId === document.id || files.some(({ fileRef }) => fileIds.includes(fileRef)),
  );
  const uploaderName = useUserName(document.uploadedBy);
  const shareDocument = useShareDocument(document);
  const canEdit = canEditUpload(role, userId, document.uploadedBy);
  const isPinnedWithPlans = document.folder === 'plans' && project.keepsPlansOffline;
  const size = formatBytes(sizeBytes);
  // A large file is downloaded from its preview, which asks before it uses mobile data.
  const canDownload = document.isUploaded && !requiresWifi(sizeBytes);
  const canShare = files.length === 1 && (localPath !== null || canDownload);

  return (
    <ActionSheet
      visible
      title={document.name}
      subtitle={[size, uploaderName, formatDayAndTime(document.createdAt)].join(' · ')}
      onClose={onClose}
      actions={[
        state === 'failed' &&
          pendingItem !== undefined && {
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => sync.retry(pendingItem),
          },
        state === 'needsWifi' &&
          pendingItem !== undefined && {
            label: t('documents.sendNow'),
            description: t('documents.sendNowDescription', { size }),
            icon: 'cellular-outline',
            tone: 'warning',
            onPress: () => sync.sendNow(pendingItem),
          },
        canShare && {
          label: t('common.share'),
          icon: 'share-outline',
          onPress: () => downloads.downloadFile(document).then(shareDocument, showErrorToast),
        },
        !isPinnedWithPlans && {
          label: t(isPinned ? 'documents.offline.release' : 'documents.offline.keep'),
          description: isPinned ? undefined : t('documents.offline.keepDescription'),
          icon: 'cloud-offline-outline',
          onPress: () => files.forEach((file) => downloads.setPinned(file, !isPinned)),
        },
        document.featureId !== null && {
          label: t('documents.showOnMap'),
          icon: 'map-outline',
          onPress: () =>
            router.dismissTo(`/projects/${project.id}/map?featureId=${document.featureId}`),
        },
        canEdit && { label: t('documents.edit.action'), icon: 'create-outline', onPress: onEdit },
        canEdit && {
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: onDelete,
        },
      ]}
    >
      <DocumentLabels document={document} />
      {state === 'failed' && (
        <Banner
          tone="danger"
          title={t('documents.uploadFailed')}
          message={getErrorMessage(pendingItem?.errorCode)}
        />
      )}
      {state === 'waiting' && <Banner message={t('documents.waiting')} />}
      {isPinnedWithPlans && <Banner tone="primary" message={t('documents.offline.withPlans')} />}
    </ActionSheet>
  );
}

interface DocumentMenuProps {
  /** Null while the menu is closed. The component stays mounted for the form that it opens. */
  entry: DocumentEntry | null;
  onClose(): void;
  onDeleted?(): void;
}

export function DocumentMenu({ entry, onClose, onDeleted }: DocumentMenuProps) {
  const [editedEntry, setEditedEntry] = useState<DocumentEntry | null>(null);
  const deleteDocument = useDeleteDocument(onDeleted);
  if (editedEntry) {
    return <DocumentFormSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />;
  }
  if (!entry) return null;
  return (
    <DocumentActions
      entry={entry}
      onEdit={() => setEditedEntry(entry)}
      onDelete={() => deleteDocument(entry)}
      onClose={onClose}
    />
  );
}

interface DocumentMenuButtonProps extends Pick<DocumentMenuProps, 'onDeleted'> {
  document: Document;
  dark?: boolean;
}

/** The menu in a viewer's header. */
export function DocumentMenuButton({ document, dark, onDeleted }: DocumentMenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        color={dark ? 'white' : 'ink'}
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <DocumentMenu
        entry={isOpen ? { document, scanId: null } : null}
        onClose={() => setIsOpen(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}
