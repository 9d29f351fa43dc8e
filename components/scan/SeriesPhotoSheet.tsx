import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, confirmAction, Sheet } from '@/components/ui';
import { useDevice, useUserServices } from '@/hooks/useServices';
import type { StoredPhoto } from '@/services/photos/storePhoto';
import { movePhoto } from '@/services/scans/photoSeries';
import type { SeriesDraft } from '@/services/scans/scanDraft';

import { DraftPhoto } from './DraftPhoto';

interface SeriesPhotoSheetProps {
  draft: SeriesDraft;
  photo: StoredPhoto;
  onChange(draft: SeriesDraft): void;
  onRetake(index: number): void;
  onClose(): void;
}

/** Stays open while the photo is moved, so that it can move by several positions. */
export function SeriesPhotoSheet(props: SeriesPhotoSheetProps) {
  const { draft, photo, onChange, onRetake, onClose } = props;
  const { t } = useTranslation();
  const { crashReporter } = useDevice();
  const { fileStore } = useUserServices();
  const { photos } = draft;
  const index = photos.indexOf(photo);

  function createMoveProps(offset: number) {
    return {
      variant: 'neutral',
      className: 'flex-1',
      disabled: photos[index + offset] === undefined,
      onPress: () => onChange({ ...draft, photos: movePhoto(photos, index, index + offset) }),
    } as const;
  }

  async function removePhoto() {
    const isConfirmed = await confirmAction({
      title: t('scan.series.removeTitle'),
      message: t('scan.series.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onChange({ ...draft, photos: photos.filter((other) => other !== photo) });
    fileStore.discardFile(photo.file).catch(crashReporter.captureError);
  }

  return (
    <Sheet
      visible
      title={t('scan.series.photo', { number: index + 1, count: photos.length })}
      onClose={onClose}
      footer={
        <>
          <View className="flex-row gap-2.5">
            <Button icon="arrow-back" label={t('scan.series.earlier')} {...createMoveProps(-1)} />
            <Button icon="arrow-forward" label={t('scan.series.later')} {...createMoveProps(1)} />
          </View>
          <View className="flex-row gap-2.5">
            <Button
              className="flex-1"
              variant="dangerTinted"
              label={t('common.remove')}
              onPress={removePhoto}
            />
            <Button
              className="flex-1"
              label={t('scan.series.retake')}
              onPress={() => onRetake(index)}
            />
          </View>
        </>
      }
    >
      <View className="aspect-[4/3] overflow-hidden rounded-card bg-night">
        <DraftPhoto photo={photo} fit="contain" />
      </View>
    </Sheet>
  );
}
