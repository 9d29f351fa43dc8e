import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { parsePhotoMetadata } from './exif';
import type { DocumentPickerAdapter, PhotoLibraryAdapter } from './types';

const IOS_DISMISSAL_DURATION_MS = 500;

/** iOS returns the photos while its picker is still closing, and drops a modal opened meanwhile. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

export const phonePhotoLibrary: PhotoLibraryAdapter = {
  async pickPhotos({ limit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: limit,
      exif: true,
      shouldDownloadFromNetwork: true,
      // With these two options, both platforms copy the file instead of encoding it again.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    await waitForPickerDismissal();
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
      mime: asset.mimeType ?? null,
      sizeBytes: asset.fileSize ?? null,
      ...parsePhotoMetadata(asset.exif ?? {}),
    }));
  },
};

export const phoneDocumentPicker: DocumentPickerAdapter = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? null,
      sizeBytes: asset.size ?? null,
    }));
  },
};
