import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/ui';
import type { Folder } from '@/domain/entities';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { addDocuments, type Destination } from '@/services/documents/addDocuments';

const MAX_LIBRARY_PHOTO_COUNT = 100;

/** The state of a screen's "Add files". Render `AddFilesSheets` and `AddingNotice` with it. */
export function useAddFiles(destination: Destination) {
  const { t } = useTranslation();
  const { role } = useCurrentProject();
  const { documentPicker, photoLibrary } = useDevice();
  const { fileStore, writer } = useUserServices();
  const [isOpen, setIsOpen] = useState(false);
  const [pickedCount, setPickedCount] = useState(0);

  const mutation = useMutation({
    async mutationFn({ picker, folder }: { picker: 'files' | 'library'; folder?: Folder }) {
      const sources = await (picker === 'files'
        ? documentPicker.pickFiles({ allowsMultiple: true })
        : photoLibrary.pickPhotos({ limit: MAX_LIBRARY_PHOTO_COUNT }));
      setPickedCount(sources.length);
      return addDocuments({ fileStore, writer }, sources, { ...destination, folder });
    },
    onSuccess({ addedCount, failures }) {
      if (addedCount > 0 && failures.length === 0) {
        showToast(t('documents.add.added', { count: addedCount }));
      }
    },
    onError: showErrorToast,
    onSettled: () => setPickedCount(0),
  });

  return {
    destination,
    isAllowed: getPermissions(role).canContribute,
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    pickFiles: mutation.mutate,
    /** The number of files being stored. */
    pickedCount,
    isPending: pickedCount > 0,
    result: mutation.data,
    dismissResult: mutation.reset,
  };
}

export type AddFiles = ReturnType<typeof useAddFiles>;
