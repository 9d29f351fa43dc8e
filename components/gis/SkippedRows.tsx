import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Divider, ErrorState, ListRow, ListSkeleton, Sheet } from '@/components/ui';
import { useSkippedRows, type ImportDetail } from '@/hooks/useImports';
import type { SkippedRow } from '@/services/api/generated';

const SHOWN_ATTRIBUTE_COUNT = 3;
/** A virtualised list needs its height in advance. This fits a row with a two-line subtitle. */
const ROW_HEIGHT = 80;

function SkippedRowItem({ row }: { row: SkippedRow }) {
  const { t } = useTranslation();
  const values = Object.values(row.attributes).filter((value) => value !== null && value !== '');
  const location = t('gis.skipped.row', { layer: row.layerName, row: row.rowNumber });
  return (
    <ListRow
      flush
      title={t(`gis.skipReason.${row.reason}`)}
      subtitle={[location, ...values.slice(0, SHOWN_ATTRIBUTE_COUNT)].join(' · ')}
    />
  );
}

function SkippedRowList({ detail }: { detail: ImportDetail }) {
  const { height, fontScale } = useWindowDimensions();
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useSkippedRows(detail);
  const contentHeight = error ? Infinity : detail.skippedCount * ROW_HEIGHT * fontScale;
  return (
    <View style={{ height: Math.min(contentHeight, height / 2) }}>
      <FlashList
        data={data?.pages.flatMap((page) => page.rows)}
        renderItem={({ item }) => <SkippedRowItem row={item} />}
        ItemSeparatorComponent={Divider}
        onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
        ListFooterComponent={
          error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : isFetching ? (
            <ListSkeleton />
          ) : null
        }
      />
    </View>
  );
}

/** Says how many rows were left out, and opens the list of them with their reasons. */
export function SkippedRowsNotice({ detail }: { detail: ImportDetail }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (detail.skippedCount === 0) return null;
  const title = t('gis.skipped.count', { count: detail.skippedCount });
  return (
    <>
      <Banner
        icon="warning"
        message={title}
        action={{ label: t('gis.skipped.show'), onPress: () => setIsOpen(true) }}
      />
      <Sheet visible={isOpen} title={title} scrollable={false} onClose={() => setIsOpen(false)}>
        <SkippedRowList detail={detail} />
      </Sheet>
    </>
  );
}
