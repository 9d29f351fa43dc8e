import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { ListRow } from '@/components/ui';
import type { DocumentEntry } from '@/db/queries/documents';
import { getFileKind } from '@/domain/documents/fileKind';
import { formatTags } from '@/domain/documents/tags';
import { useDocumentTransfer } from '@/hooks/useDocumentTransfer';
import { useFormatter } from '@/hooks/useFormatter';

import { FILE_ICONS, FOLDER_STYLES } from './appearance';
import { openDocument } from './documentRoutes';
import { TransferIndicator } from './TransferIndicator';

interface DocumentRowProps {
  entry: DocumentEntry;
  onOpenMenu(entry: DocumentEntry): void;
}

export function DocumentRow({ entry, onOpenMenu }: DocumentRowProps) {
  const { t } = useTranslation();
  const { formatBytes, formatRelativeDay } = useFormatter();
  const transfer = useDocumentTransfer(entry);
  const { document } = entry;
  const kind = getFileKind(document);
  const details = [
    transfer.files.length > 1 && t('camera.photoCount', { count: transfer.files.length }),
    formatBytes(transfer.sizeBytes),
    formatRelativeDay(document.createdAt),
    transfer.isPinned && t('documents.offline.kept'),
    formatTags(document.tags),
  ];
  const menuLabels = [
    t('documents.options', { name: document.name }),
    transfer.state && t(`documents.transfer.${transfer.state}`),
  ];

  return (
    <ListRow
      icon={FILE_ICONS[kind]}
      tone={FOLDER_STYLES[document.folder].tone}
      leading={
        kind === 'image' ? (
          <View className="h-10 w-10 overflow-hidden rounded-control">
            <PhotoThumbnail document={document} />
          </View>
        ) : undefined
      }
      title={document.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => openDocument(entry)}
      action={
        <Pressable
          role="button"
          aria-label={menuLabels.filter(Boolean).join(', ')}
          onPress={() => onOpenMenu(entry)}
          className="-mr-3.5 min-h-14 min-w-11 max-w-[48%] flex-row items-center justify-end gap-1.5 pr-2.5 active:opacity-60"
        >
          <TransferIndicator transfer={transfer} />
        </Pressable>
      }
    />
  );
}
