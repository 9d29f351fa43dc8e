import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { createImport } from '@/services/api/generated';
import type { StoredFile } from '@/services/files/fileStore';
import { storePickedFile } from '@/services/files/pickedFiles';

import { useCurrentProject } from './useCurrentProject';
import { useDevice, useServices, useUserServices } from './useServices';

/** Picks a plan, uploads it and starts its analysis. Resolves to null if no file was picked. */
export function usePlanUpload() {
  const { documentPicker } = useDevice();
  const { client } = useServices().api;
  const { fileStore, writer, uploads } = useUserServices();
  const { projectId } = useCurrentProject();
  const queryClient = useQueryClient();
  const [activeFile, setActiveFile] = useState<StoredFile | null>(null);

  async function uploadFile(file: StoredFile) {
    try {
      writer.queueUpload(projectId, file, 'import');
      setActiveFile(file);
      await uploads.waitForUpload(file.fileId);
    } catch (error) {
      uploads.cancel(file.fileId);
      await fileStore.discardFile(file);
      throw error;
    }
  }

  const mutation = useMutation({
    async mutationFn() {
      const [pickedFile] = await documentPicker.pickFiles({ allowsMultiple: false });
      if (!pickedFile) return null;
      const file = await storePickedFile(fileStore, projectId, pickedFile);
      await uploadFile(file);
      const body = { fileId: file.fileId };
      return (await createImport({ client, path: { project_id: projectId }, body })).data;
    },
    onSettled() {
      setActiveFile(null);
      void queryClient.invalidateQueries({ queryKey: ['imports', projectId] });
    },
  });
  return { mutation, activeFile };
}
