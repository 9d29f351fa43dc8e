import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, Screen, SectionTitle, StackHeader } from '@/components/ui';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { StoredPhoto } from '@/services/photos/storePhoto';
import {
  getSeriesBytes,
  MIN_SERIES_PHOTO_COUNT,
  savePhotoSeries,
} from '@/services/scans/photoSeries';
import type { ScanContext, SeriesDraft } from '@/services/scans/scanDraft';

import { suggestScanName } from './createDraftDetails';
import { DraftPhoto } from './DraftPhoto';
import { ScanFields } from './ScanFields';
import { ScanFigures } from './ScanFigures';
import { SeriesGrid } from './SeriesGrid';
import { SeriesPhotoSheet } from './SeriesPhotoSheet';
import { useScanForm } from './useScanForm';

interface PhotoSeriesReviewProps {
  context: ScanContext;
  draft: SeriesDraft;
  onChange(draft: SeriesDraft): void;
  onAdd(): void;
  onRetake(index: number): void;
  onSaved(draft: SeriesDraft): void;
}

export function PhotoSeriesReview(props: PhotoSeriesReviewProps) {
  const { context, draft, onChange, onAdd, onRetake, onSaved } = props;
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
      <SeriesGrid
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
              suggestName={(link) => suggestScanName(context, { ...draft, link })}
            />
            <SectionTitle title={t('scan.series.editHint')} />
          </>
        }
      />
      {selectedPhoto && draft.photos.includes(selectedPhoto) && (
        <SeriesPhotoSheet
          draft={draft}
          onChange={onChange}
          onRetake={onRetake}
          photo={selectedPhoto}
          onClose={() => setSelectedPhoto(undefined)}
        />
      )}
    </Screen>
  );
}
