import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';

const TILE_PADDING = 4;

interface SeriesGridProps<Photo> {
  photos: Photo[];
  header: ReactElement;
  getKey(photo: Photo): string;
  /** Fills a square tile. */
  renderPhoto(photo: Photo): ReactNode;
  onPress(index: number): void;
}

/** The numbered photos of a series. */
export function SeriesGrid<Photo>(props: SeriesGridProps<Photo>) {
  const { photos, header, getKey, renderPhoto, onPress } = props;
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={photos}
      numColumns={3}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_PADDING, paddingBottom }}
      ListHeaderComponent={<View className="gap-4 px-1 pt-1.5">{header}</View>}
      renderItem={({ item, index }) => (
        <Pressable
          role="button"
          aria-label={t('scan.series.photo', { number: index + 1, count: photos.length })}
          onPress={() => onPress(index)}
          className="active:opacity-70"
          style={{ padding: TILE_PADDING }}
        >
          <View className="aspect-square overflow-hidden rounded-control bg-neutral-tint">
            {renderPhoto(item)}
            <View className="absolute left-1.5 top-1.5 min-h-6 min-w-6 items-center justify-center rounded-full bg-ink px-1.5">
              <Text variant="caption" weight="bold" color="white" tabular>
                {index + 1}
              </Text>
            </View>
          </View>
        </Pressable>
      )}
    />
  );
}
