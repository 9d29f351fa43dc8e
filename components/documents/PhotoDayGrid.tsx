import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Icon, SectionTitle, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import type { DocumentEntry } from '@/db/queries/documents';
import { getFileKind, isRasterImage } from '@/domain/documents/fileKind';
import { useDocumentTransfer } from '@/hooks/useDocumentTransfer';
import { useFormatter } from '@/hooks/useFormatter';
import { useManualSync } from '@/hooks/useManualSync';

import { FILE_ICONS } from './appearance';
import type { DocumentListProps } from './DocumentList';
import { DocumentMenu, DocumentMenuButton } from './DocumentMenu';
import { openDocument } from './documentRoutes';
import { COLUMN_COUNT, groupPhotoRows } from './photoRows';
import { TRANSFER_STYLES } from './TransferIndicator';

const TILE_PADDING = 2;

interface PhotoTileProps {
  entry: DocumentEntry;
  onPress(): void;
  onLongPress(): void;
}

function PhotoTile({ entry, ...pressProps }: PhotoTileProps) {
  const { t } = useTranslation();
  const { document } = entry;
  const { state } = useDocumentTransfer(entry);
  const kind = getFileKind(document);
  const isInTransfer = state !== null && state !== 'local' && state !== 'remote';
  return (
    <Pressable
      role="button"
      aria-label={
        isInTransfer ? `${document.name}, ${t(`documents.transfer.${state}`)}` : document.name
      }
      className="active:opacity-70"
      style={{ width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING }}
      {...pressProps}
    >
      <View className="aspect-square items-center justify-center gap-1 overflow-hidden rounded-control bg-neutral-tint">
        {kind === 'image' ? (
          <PhotoThumbnail document={document} />
        ) : (
          <>
            <Icon name={FILE_ICONS[kind]} size={26} color="muted" />
            <Text variant="micro" color="muted" numberOfLines={2} className="px-2 text-center">
              {document.name}
            </Text>
          </>
        )}
        {isInTransfer && (
          <View className="absolute bottom-1.5 right-1.5 h-7 w-7 items-center justify-center rounded-full bg-card">
            <Icon
              name={TRANSFER_STYLES[state].icon}
              color={TRANSFER_STYLES[state].tone}
              size={16}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
}

export function PhotoDayGrid(props: DocumentListProps) {
  const { entries, paddingBottom, emptyState, onEndReached } = props;
  const { formatWeekdayDate } = useFormatter();
  const manualSync = useManualSync();
  const rows = useMemo(() => groupPhotoRows(entries), [entries]);
  const [menuEntry, setMenuEntry] = useState<DocumentEntry | null>(null);
  /** `ids` is fixed on opening, so that a photo arriving by sync does not shift the pages. */
  const [viewer, setViewer] = useState<{ ids: Set<string>; initialIndex: number } | null>(null);
  const photos = entries
    .map(({ document }) => document)
    .filter(({ id }) => viewer?.ids.has(id) ?? false);

  function openEntry(entry: DocumentEntry): void {
    const ids = entries
      .filter(({ document }) => isRasterImage(document.mime))
      .map(({ document }) => document.id);
    const initialIndex = ids.indexOf(entry.document.id);
    if (initialIndex < 0) openDocument(entry);
    else setViewer({ ids: new Set(ids), initialIndex });
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.entries[0]?.document.id ?? row.day}
        getItemType={(row) => (row.startsDay ? 'first' : 'following')}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_PADDING, paddingBottom }}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        renderItem={({ item: row }) => (
          <View className={row.startsDay ? 'pt-4' : ''}>
            {row.startsDay && <SectionTitle title={formatWeekdayDate(row.day)} />}
            <View className="flex-row">
              {row.entries.map((entry, column) => (
                <PhotoTile
                  key={column}
                  entry={entry}
                  onPress={() => openEntry(entry)}
                  onLongPress={() => setMenuEntry(entry)}
                />
              ))}
            </View>
          </View>
        )}
        {...manualSync}
      />
      <DocumentMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />
      {viewer && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewer.initialIndex}
          onClose={() => setViewer(null)}
          renderActions={(document) => <DocumentMenuButton dark document={document} />}
        />
      )}
    </>
  );
}
