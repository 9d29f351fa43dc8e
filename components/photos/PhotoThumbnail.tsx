import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import type { Document } from '@/db/types';
import { useThumbnailUri } from '@/hooks/useFiles';

/** Fills its parent, which sets the size and clips the corners. */
export function PhotoThumbnail({ document }: { document: Document }) {
  const uri = useThumbnailUri(document);
  return (
    <View className="absolute inset-0 items-center justify-center bg-neutral-tint">
      <Icon name={document.isUploaded ? 'image-outline' : 'time-outline'} color="muted" />
      {uri && <Image source={uri} recyclingKey={document.id} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
