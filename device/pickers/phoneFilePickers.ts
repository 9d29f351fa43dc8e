import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { parsePhotoMetadata } from './exif';
import type { DocumentPickerAdapter, PhotoLibraryAdapter } from './types';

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
