import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';

interface CameraControlsProps {
  photoCount: number;
  lastPhotoUri?: string;
  canCapture: boolean;
  isCapturing: boolean;
  onCapture(): void;
  onDone(): void;
}

export function CameraControls(props: CameraControlsProps) {
  const { photoCount, lastPhotoUri, canCapture, isCapturing, onCapture, onDone } = props;
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center px-gutter pt-4">
      <View className="flex-1 items-start">
        {photoCount > 0 && (
          <View accessible role="status" aria-label={t('camera.photoCount', { count: photoCount })}>
            <Image source={lastPhotoUri} style={styles.thumbnail} />
            <View className="absolute -right-2 -top-2 min-h-6 min-w-6 items-center justify-center rounded-full bg-primary px-1.5">
              <Text variant="caption" weight="bold" color="white" tabular>
                {photoCount}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('camera.takePhoto')}
        disabled={!canCapture || isCapturing}
        onPress={() => onCapture()}
        className={`h-20 w-20 rounded-full border-4 border-white p-1 active:opacity-70 ${canCapture ? '' : 'opacity-40'}`}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-white">
          {isCapturing && <ActivityIndicator aria-hidden color={colors.ink} />}
        </View>
      </Pressable>
      <View className="flex-1 items-end">
        {photoCount > 0 && (
          <Button size="small" label={t('common.done')} disabled={isCapturing} onPress={onDone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
