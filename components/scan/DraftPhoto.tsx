import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useDevice } from '@/hooks/useServices';
import type { StoredPhoto } from '@/services/photos/storePhoto';

/** Fills its parent. */
export function DraftPhoto({ photo, fit }: { photo: StoredPhoto; fit: 'cover' | 'contain' }) {
  const { files } = useDevice();
  const { path, fileId } = photo.file;
  return (
    <Image
      source={files.getUri(path)}
      recyclingKey={fileId}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
