import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoCaption } from '@/components/photos/PhotoCaption';
import { AppModal, confirmAction, IconButton, Screen, StackHeader } from '@/components/ui';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useDevice } from '@/hooks/useServices';
import type { StoredPhoto } from '@/services/photos/storePhoto';

interface PhotoPreviewProps {
  title: string;
  photo: StoredPhoto;
  onRemove(): void;
  onClose(): void;
}

export function PhotoPreview({ title, photo, onRemove, onClose }: PhotoPreviewProps) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const paddingBottom = useBottomPadding();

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
          source={files.getUri(photo.file.path)}
          contentFit="contain"
          style={{ flex: 1 }}
        />
        <View className="flex-row px-gutter pt-4" style={{ paddingBottom }}>
          <PhotoCaption photo={photo} />
        </View>
      </Screen>
    </AppModal>
  );
}
