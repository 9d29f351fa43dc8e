import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, IconButton, Screen, StackHeader } from '@/components/ui';
import type { CameraHandle } from '@/device/camera/types';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { usePosition } from '@/hooks/usePosition';
import { useDevice } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { describeCameraPhoto, type PhotoSource } from '@/services/photos/storePhoto';

import { CameraControls } from './CameraControls';
import { CameraMessage } from './CameraMessage';
import { GpsStatus } from './GpsStatus';

export interface CameraCaptureProps {
  title: string;
  photoCount: number;
  maxPhotoCount?: number;
  lastPhotoUri?: string;
  /** Drawn over the bottom of the viewfinder, such as a hint. */
  overlay?: ReactNode;
  /** Stores the photo. The shutter waits for it, and a rejection is shown in the viewfinder. */
  onCapture(photo: PhotoSource): Promise<unknown>;
  onClose(): void;
  /** Defaults to `onClose`. */
  onDone?(): void;
}

/** The in-app camera as a full screen. Each photo gets the time and position of its capture. */
export function CameraCapture(props: CameraCaptureProps) {
  const { title, photoCount, maxPhotoCount = Infinity, onClose, onDone = onClose } = props;
  const { t } = useTranslation();
  const { camera, haptics, crashReporter } = useDevice();
  const paddingBottom = useBottomPadding();
  const permission = useDevicePermission('camera', { shouldPrompt: true });
  const isGranted = permission.state === 'granted';
  // Android shows one permission prompt at a time.
  const position = usePosition({ shouldPrompt: isGranted });
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFull = photoCount >= maxPhotoCount;

  const capture = useMutation({
    async mutationFn() {
      const capturedAt = new Date();
      const photo = await cameraRef.current?.takePhoto();
      if (photo) await props.onCapture(describeCameraPhoto(photo, position.fix, capturedAt));
    },
    onSuccess: haptics.notifySelection,
    onError: haptics.notifyError,
  });

  function renderContent() {
    if (permission.state === undefined) return null;
    if (!isGranted) {
      const label = t(permission.state === 'blocked' ? 'common.openSettings' : 'camera.allow');
      return (
        <CameraMessage
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{ label, onPress: permission.request }}
        />
      );
    }
    if (cameraState === 'failed') {
      return (
        <CameraMessage
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          action={{ label: t('common.retry'), onPress: () => setCameraState('starting') }}
        />
      );
    }
    return (
      <View className="flex-1" style={{ paddingBottom }}>
        <View className="flex-1 items-center justify-between overflow-hidden p-3">
          <camera.View
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            isTorchOn={isTorchOn}
            onReady={() => setCameraState('ready')}
            onError={(error) => {
              crashReporter.captureError(error);
              setCameraState('failed');
            }}
          />
          <GpsStatus position={position} />
          <View className="gap-2 self-stretch">
            {props.overlay}
            {isFull && <Banner message={t('camera.limitReached', { count: maxPhotoCount })} />}
            {capture.isError && (
              <Banner
                tone="danger"
                title={t('camera.notSaved')}
                message={getErrorMessage(capture.error)}
              />
            )}
          </View>
        </View>
        <CameraControls
          photoCount={photoCount}
          lastPhotoUri={props.lastPhotoUri}
          canCapture={cameraState === 'ready' && !isFull}
          isCapturing={capture.isPending}
          onCapture={() => capture.mutate()}
          onDone={onDone}
        />
      </View>
    );
  }

  return (
    <Screen dark>
      <StatusBar style="light" />
      <StackHeader
        dark
        leading="close"
        title={title}
        onBack={onClose}
        actions={
          isGranted && (
            <IconButton
              variant="plain"
              color="white"
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
