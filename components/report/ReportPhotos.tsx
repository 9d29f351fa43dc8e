import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CameraModal } from '@/components/camera/CameraModal';
import { Banner, Icon, showErrorToast, Text, type IconName } from '@/components/ui';
import { tones } from '@/constants/theme';
import { MAX_REPORT_PHOTO_COUNT } from '@/domain/report';
import { useDevice } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { StoredPhoto } from '@/services/photos/storePhoto';
import type { DraftSession } from '@/services/reports/draftSession';

import { PhotoPreview } from './PhotoPreview';
import type { LibraryImport } from './useLibraryImport';

interface TileProps {
  label: string;
  disabled?: boolean;
  /** Takes half of the row instead of a quarter. */
  isWide?: boolean;
  onPress(): void;
}

function Tile({ label, disabled, isWide, onPress, children }: TileProps & { children: ReactNode }) {
  return (
    <View className={`p-1 ${isWide ? 'w-1/2' : 'w-1/4'}`}>
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        className={`items-center justify-center gap-1 overflow-hidden rounded-control bg-primary-tint active:opacity-70 ${isWide ? 'min-h-[74px]' : 'aspect-square'}`}
      >
        {children}
      </Pressable>
    </View>
  );
}

function SourceTile({ icon, ...props }: TileProps & { icon: IconName }) {
  return (
    <Tile {...props}>
      {props.disabled ? (
        <ActivityIndicator aria-hidden color={tones.primary.text} />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
      <Text
        variant="caption"
        weight="semibold"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {props.label}
      </Text>
    </Tile>
  );
}

function ImportFailure({ libraryImport }: { libraryImport: LibraryImport }) {
  const { t } = useTranslation();
  const { data: failures = [], error, reset } = libraryImport;
  const [firstFailure] = failures;
  if (error) return <Banner tone="danger" message={getErrorMessage(error)} onDismiss={reset} />;
  if (!firstFailure) return null;
  return (
    <Banner
      tone="danger"
      title={t('report.photos.notAdded', { count: failures.length, name: firstFailure.name })}
      message={getErrorMessage(firstFailure.error)}
      onDismiss={reset}
    />
  );
}

export function ReportPhotos(props: { session: DraftSession; libraryImport: LibraryImport }) {
  const { session, libraryImport } = props;
  const { t } = useTranslation();
  const { files } = useDevice();
  const photos = useStore(session.state, (state) => state.photos);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [openPhoto, setOpenPhoto] = useState<StoredPhoto | null>(null);
  const lastPhoto = photos.at(-1);

  function getPhotoLabel(photo: StoredPhoto): string {
    return t('report.photos.photo', { number: photos.indexOf(photo) + 1 });
  }

  function openCamera(): void {
    session.flush();
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function removePhoto(photo: StoredPhoto): void {
    setOpenPhoto(null);
    session.removePhoto(photo).catch(showErrorToast);
  }

  return (
    <View className="gap-3">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo) => (
          <Tile
            key={photo.file.fileId}
            label={getPhotoLabel(photo)}
            onPress={() => setOpenPhoto(photo)}
          >
            <Image source={files.getUri(photo.file.path)} style={StyleSheet.absoluteFill} />
          </Tile>
        ))}
        {photos.length < MAX_REPORT_PHOTO_COUNT && (
          <>
            <SourceTile
              icon="camera"
              isWide={photos.length === 0}
              label={t('report.photos.camera')}
              onPress={openCamera}
            />
            <SourceTile
              icon="images"
              isWide={photos.length === 0}
              label={t('report.photos.library')}
              disabled={libraryImport.isPending}
              onPress={() => libraryImport.mutate()}
            />
          </>
        )}
      </View>
      <ImportFailure libraryImport={libraryImport} />
      {isCameraOpen && (
        <CameraModal
          title={session.subject.name}
          photoCount={photos.length}
          maxPhotoCount={MAX_REPORT_PHOTO_COUNT}
          lastPhotoUri={lastPhoto && files.getUri(lastPhoto.file.path)}
          onCapture={(source) => session.addPhoto(source)}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {openPhoto && (
        <PhotoPreview
          title={getPhotoLabel(openPhoto)}
          photo={openPhoto}
          onRemove={() => removePhoto(openPhoto)}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </View>
  );
}
