import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  confirmAction,
  Screen,
  SectionHeading,
  Sheet,
  StackHeader,
} from '@/components/ui';
import { useDevice } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { StoredPhoto } from '@/services/photos/storePhoto';
import {
  getSeriesBytes,
  MIN_SERIES_PHOTO_COUNT,
  movePhoto,
  savePhotoSeries,
} from '@/services/scans/photoSeries';
import type { ScanContext, SeriesDraft } from '@/services/scans/scanDraft';

import { PhotoGrid } from './PhotoGrid';
import { ScanFields } from './ScanFields';
import { ScanFigures } from './ScanFigures';
import { useScanForm } from './useScanForm';

interface PhotoSeriesReviewProps {
  context: ScanContext;
  draft: SeriesDraft;
  onChange(draft: SeriesDraft): void;
  onAdd(): void;
  onRetake(index: number): void;
  onSaved(draft: SeriesDraft): void;
}

function DraftPhoto({ photo, fit }: { photo: StoredPhoto; fit: 'cover' | 'contain' }) {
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

type PhotoEditorProps = PhotoSeriesReviewProps & { photo: StoredPhoto; onClose(): void };

/** Stays open while the photo is moved, so that it can travel several places. */
function PhotoEditor({ context, draft, photo, onChange, onRetake, onClose }: PhotoEditorProps) {
  const { t } = useTranslation();
  const { crashReporter } = useDevice();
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
    context.fileStore.discardFile(photo.file).catch(crashReporter.captureError);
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

export function PhotoSeriesReview(props: PhotoSeriesReviewProps) {
  const { context, draft, onChange, onAdd, onSaved } = props;
  const { t } = useTranslation();
  const form = useScanForm(draft);
  const [selectedPhoto, setSelectedPhoto] = useState<StoredPhoto | undefined>();
  const save = useMutation({
    mutationFn: async (finalDraft: SeriesDraft) => savePhotoSeries(context, finalDraft),
    onSuccess: (_, finalDraft) => onSaved(finalDraft),
  });
  const hasEnoughPhotos = draft.photos.length >= MIN_SERIES_PHOTO_COUNT;

  return (
    <Screen
      footer={
        <>
          {save.error && <Banner tone="danger" message={getErrorMessage(save.error)} />}
          {!hasEnoughPhotos && (
            <Banner message={t('scan.series.tooFew', { count: MIN_SERIES_PHOTO_COUNT })} />
          )}
          <View className="flex-row gap-2.5">
            <Button
              className="flex-1"
              variant="tinted"
              label={t('scan.series.add')}
              onPress={onAdd}
            />
            <Button
              className="flex-1"
              label={t('scan.series.save')}
              disabled={!hasEnoughPhotos}
              loading={save.isPending || save.isSuccess}
              onPress={form.handleSubmit((values) => save.mutate({ ...draft, ...values }))}
            />
          </View>
        </>
      }
    >
      <StackHeader leading="close" title={t('scan.series.title')} />
      <PhotoGrid
        photos={draft.photos}
        getKey={(photo) => photo.file.fileId}
        renderPhoto={(photo) => <DraftPhoto photo={photo} fit="cover" />}
        onPress={(index) => setSelectedPhoto(draft.photos[index])}
        header={
          <>
            <Card className="p-4">
              <ScanFigures
                photoCount={draft.photos.length}
                sizeBytes={getSeriesBytes(draft.photos)}
                position={draft.position}
              />
            </Card>
            <ScanFields
              projectId={context.projectId}
              form={form}
              onChange={(values) => onChange({ ...draft, ...values })}
            />
            <SectionHeading title={t('scan.series.editHint')} />
          </>
        }
      />
      {selectedPhoto && draft.photos.includes(selectedPhoto) && (
        <PhotoEditor {...props} photo={selectedPhoto} onClose={() => setSelectedPhoto(undefined)} />
      )}
    </Screen>
  );
}
