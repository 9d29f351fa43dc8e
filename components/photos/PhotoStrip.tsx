import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Document } from '@/db/types';

import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

const TILE_COUNT = 3;

/** Three tiles that open the viewer; the last one counts the remaining photos. */
export function PhotoStrip({ photos }: { photos: Document[] }) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex(({ id }) => id === openPhotoId);
  const hiddenCount = photos.length - TILE_COUNT;

  function renderTile(index: number) {
    const photo = photos[index];
    if (!photo) return <View key={index} className="flex-1" />;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t('photos.position', { number: index + 1, total: photos.length })}
        onPress={() => setOpenPhotoId(photo.id)}
        className="aspect-[5/4] flex-1 overflow-hidden rounded-control active:opacity-70"
      >
        <PhotoThumbnail document={photo} />
        {index === TILE_COUNT - 1 && hiddenCount > 0 && (
          <View
            className="absolute inset-0 items-center justify-center"
            style={{ backgroundColor: colors.scrim }}
          >
            <Text variant="title" color="white">{`+${hiddenCount}`}</Text>
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <View>
      <View className="flex-row gap-1.5">
        {Array.from({ length: TILE_COUNT }, (_, index) => renderTile(index))}
      </View>
      {openIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </View>
  );
}
