import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from '@/components/camera/CameraCapture';
import { Banner } from '@/components/ui';
import { storePhoto, type PhotoSource } from '@/services/photos/storePhoto';
import { putPhoto } from '@/services/scans/photoSeries';
import type { ScanContext, SeriesDraft } from '@/services/scans/scanDraft';

import { PhotoSeriesGuide } from './PhotoSeriesGuide';
import { PhotoSeriesReview } from './PhotoSeriesReview';

interface PhotoSeriesStepProps {
  context: ScanContext;
  /** Null until the first photo is taken. */
  draft: SeriesDraft | null;
  createDraft(): SeriesDraft;
  onChange(draft: SeriesDraft): void;
  onSaved(draft: SeriesDraft): void;
}

export function PhotoSeriesStep(props: PhotoSeriesStepProps) {
  const { context, draft, createDraft, onChange, onSaved } = props;
  const { t } = useTranslation();
  const { fileStore, files, projectId } = context;
  const [camera, setCamera] = useState<{ retakeIndex?: number } | null>(null);
  const photos = draft?.photos ?? [];
  const index = camera?.retakeIndex ?? photos.length;

  async function capturePhoto(source: PhotoSource) {
    const photo = await storePhoto(fileStore, projectId, source);
    try {
      onChange({ ...(draft ?? createDraft()), photos: putPhoto(photos, index, photo) });
    } catch (error) {
      await fileStore.discardFile(photo.file);
      throw error;
    }
    const replacedPhoto = photos[index];
    if (!replacedPhoto) return;
    setCamera(null);
    await fileStore.discardFile(replacedPhoto.file);
  }

  if (camera) {
    const previousPhoto = photos[index] ?? photos.at(-1);
    const hint = index === 0 ? t('scan.series.firstHint') : t('scan.series.overlapTip');
    return (
      <CameraCapture
        title={t('scan.series.cameraTitle', { number: index + 1 })}
        photoCount={photos.length}
        lastPhotoUri={previousPhoto && files.getUri(previousPhoto.file.path)}
        overlay={<Banner tone="scan" icon="copy-outline" message={hint} />}
        onCapture={capturePhoto}
        onClose={() => setCamera(null)}
      />
    );
  }
  if (!draft || photos.length === 0) return <PhotoSeriesGuide onStart={() => setCamera({})} />;
  return (
    <PhotoSeriesReview
      context={context}
      draft={draft}
      onChange={onChange}
      onAdd={() => setCamera({})}
      onRetake={(retakeIndex) => setCamera({ retakeIndex })}
      onSaved={onSaved}
    />
  );
}
