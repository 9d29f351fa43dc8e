import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppModal, confirmAction, IconButton, Screen, StackHeader, Text } from '@/components/ui';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';
import type { StoredPhoto } from '@/services/photos/storePhoto';

const COORDINATE_DIGITS = 5;

interface PhotoPreviewProps {
  title: string;
  photo: StoredPhoto;
  onRemove(): void;
  onClose(): void;
}

export function PhotoPreview({ title, photo, onRemove, onClose }: PhotoPreviewProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { files } = useDevice();
  const paddingBottom = useBottomPadding();
  const { file, capturedAt, lat, lon } = photo;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('report.photos.removeTitle'),
      message: t('report.photos.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <AppModal label={title} onClose={onClose}>
      <Screen dark>
        <StatusBar style="light" />
        <StackHeader
          dark
          leading="close"
          title={title}
          onBack={onClose}
          actions={
            <IconButton
              variant="plain"
              color="white"
              icon="trash-outline"
              label={t('report.photos.remove')}
              onPress={confirmRemoval}
            />
          }
        />
        <Image
          accessibilityLabel={title}
          source={files.getUri(file.path)}
          contentFit="contain"
          style={{ flex: 1 }}
        />
        <View className="items-center px-gutter pt-4" style={{ paddingBottom }}>
          <Text variant="callout" weight="semibold" color="white">
            {capturedAt ? formatDateTime(capturedAt) : t('report.photos.noTime')}
          </Text>
          <Text variant="caption" color="white" tabular className="opacity-80">
            {lat === null || lon === null
              ? t('report.photos.noPosition')
              : `${lat.toFixed(COORDINATE_DIGITS)}, ${lon.toFixed(COORDINATE_DIGITS)}`}
          </Text>
        </View>
      </Screen>
    </AppModal>
  );
}
