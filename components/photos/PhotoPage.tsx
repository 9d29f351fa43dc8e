import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Icon, ProgressBar } from '@/components/ui';
import type { Document } from '@/db/types';
import { requiresWifi } from '@/domain/transfers';
import { useLocalFile, useThumbnailUri } from '@/hooks/useFiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useNetworkType } from '@/hooks/useNetworkType';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import type { Size } from './zoom';
import { ZoomableImage } from './ZoomableImage';

interface PhotoPageProps {
  photo: Document;
  viewport: Size;
  /** Only the current page downloads its original. */
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Shows the thumbnail until the original is on the phone. */
export function PhotoPage({ photo, isCurrent, ...zoomProps }: PhotoPageProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const networkType = useNetworkType();
  const isNetworkSuitable =
    networkType === 'wifi' || (networkType === 'cellular' && !requiresWifi(photo.sizeBytes));
  const file = useLocalFile(photo, {
    autoDownload: isCurrent && photo.isUploaded && isNetworkSuitable,
  });
  const thumbnailUri = useThumbnailUri(photo);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const uri = file.uri ?? thumbnailUri;

  function renderNotice() {
    if (file.uri)
      return file.uri === undecodableUri && <Banner message={t('photos.undecodable')} />;
    if (file.isLoading || !isCurrent) return null;
    if (file.isDownloading) {
      return <ProgressBar percent={file.progress * 100} label={t('download.progress')} />;
    }
    if (networkType === 'none')
      return <Banner icon="cloud-offline" message={t('photos.offline')} />;
    if (!photo.isUploaded) return <Banner icon="time" message={t('photos.notUploaded')} />;
    if (file.error) {
      const retry = { label: t('common.retry'), onPress: file.download };
      return <Banner tone="danger" message={getErrorMessage(file.error)} action={retry} />;
    }
    if (isNetworkSuitable) return null;
    const label = t('download.start', { size: formatBytes(photo.sizeBytes) });
    return <Banner message={t('download.cellular')} action={{ label, onPress: file.download }} />;
  }

  return (
    <View className="items-center justify-center" style={zoomProps.viewport}>
      {uri && uri !== undecodableUri ? (
        <ZoomableImage
          // A page that is left and shown again starts without zoom.
          key={String(isCurrent)}
          uri={uri}
          label={photo.name}
          onError={() => setUndecodableUri(uri)}
          {...zoomProps}
        />
      ) : (
        <Icon name="image-outline" size={64} color="muted" />
      )}
      <View className="absolute inset-x-4 bottom-3">{renderNotice()}</View>
    </View>
  );
}
