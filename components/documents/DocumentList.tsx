import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import type { DocumentEntry } from '@/db/queries/documents';
import { useManualSync } from '@/hooks/useManualSync';

import { DocumentMenu } from './DocumentMenu';
import { DocumentRow } from './DocumentRow';

export interface DocumentListProps {
  entries: DocumentEntry[];
  paddingBottom: number;
  header?: ReactElement;
  emptyState: ReactElement | null;
  onEndReached?(): void;
}

/** The rows form one card. It has a border, since shadows would show between them. */
export function DocumentList(props: DocumentListProps) {
  const { entries, paddingBottom, header, emptyState, onEndReached } = props;
  const manualSync = useManualSync();
  const [menuEntry, setMenuEntry] = useState<DocumentEntry | null>(null);
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ document }) => document.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        renderItem={({ item, index }) => {
          const top = index === 0 ? 'rounded-t-card border-t' : '';
          const bottom = index === entries.length - 1 ? 'rounded-b-card border-b' : '';
          return (
            <View className={`border-x border-border/60 bg-card ${top} ${bottom}`}>
              {index > 0 && <Divider className="mx-3.5" />}
              <DocumentRow entry={item} onOpenMenu={setMenuEntry} />
            </View>
          );
        }}
        {...manualSync}
      />
      <DocumentMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />
    </>
  );
}
