import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from '@/components/camera/CameraCapture';
import { goBack, NoticeScreen, showToast } from '@/components/ui';
import type { Folder } from '@/domain/entities';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { createPhotoDocument, storePhoto, type PhotoSource } from '@/services/photos/storePhoto';

interface PhotoScreenProps {
  folder?: Folder;
  featureId?: string;
  taskId?: string;
}

/** Each photo becomes a document when it is taken, so there is nothing to save or to lose. */
export function PhotoScreen({ folder = 'photos', featureId, taskId }: PhotoScreenProps) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const { files } = useDevice();
  const { fileStore, writer } = useUserServices();
  const [paths, setPaths] = useState<string[]>([]);
  const lastPath = paths.at(-1);
  const folderName = t(`common.folder.${folder}`);

  async function savePhoto(source: PhotoSource): Promise<void> {
    const photo = await storePhoto(fileStore, projectId, source);
    createPhotoDocument(writer, projectId, photo, { folder, featureId, taskId });
    setPaths((previous) => [...previous, photo.file.path]);
  }

  function closeCamera(): void {
    if (lastPath) showToast(t('documents.camera.saved', { count: paths.length, folderName }));
    goBack();
  }

  if (!getPermissions(role).canContribute) {
    return (
      <NoticeScreen
        header={{ title: t('navigation.capture.photo') }}
        icon="lock-closed-outline"
        tone="neutral"
        title={t('documents.camera.readOnlyTitle')}
        message={t('errors.permission_denied')}
      />
    );
  }
  return (
    <CameraCapture
      title={t('documents.camera.title', { folderName })}
      photoCount={paths.length}
      lastPhotoUri={lastPath && files.getUri(lastPath)}
      onCapture={savePhoto}
      onClose={closeCamera}
    />
  );
}
