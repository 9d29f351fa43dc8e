import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { EmptyState, SearchField, SectionTitle } from '@/components/ui';
import type { Folder } from '@/domain/entities';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDocumentSearch } from '@/hooks/useDocuments';
import { useFormatter } from '@/hooks/useFormatter';

import { DocumentList } from './DocumentList';

interface SearchScope {
  /** Without one, all folders are searched. */
  folder?: Folder;
  paddingBottom: number;
}

/** Memoized, so that a keystroke renders the results only with the deferred text. */
const SearchResults = memo(function SearchResults({
  text,
  folder,
  paddingBottom,
}: SearchScope & { text: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useDocumentSearch(useCurrentProject().projectId, text, folder);
  const { entries, totalCount } = query.data ?? { entries: [], totalCount: 0 };
  const title =
    totalCount > entries.length
      ? t('documents.search.best', { count: entries.length, total: formatNumber(totalCount) })
      : t('documents.search.resultCount', { count: totalCount });
  return (
    <DocumentList
      entries={entries}
      paddingBottom={paddingBottom}
      header={totalCount > 0 ? <SectionTitle title={title} /> : undefined}
      emptyState={
        <ListPlaceholder query={query}>
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('documents.search.emptyTitle')}
            message={t(folder ? 'documents.search.emptyInFolder' : 'documents.search.empty')}
          />
        </ListPlaceholder>
      }
    />
  );
});

/** A search field whose results replace `children` while it has text. */
export function DocumentSearch({ children, ...scope }: SearchScope & { children: ReactNode }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  return (
    <>
      <View className="px-gutter pb-2 pt-1">
        <SearchField label={t('documents.search.label')} value={text} onChangeText={setText} />
      </View>
      {searchText ? <SearchResults text={searchText} {...scope} /> : children}
    </>
  );
}
