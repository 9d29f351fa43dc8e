import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_FILE_BYTES } from '@/domain/fileLimits';
import { ApiError } from '@/services/api/errors';
import { createImport } from '@/services/api/generated';
import type { StoredFile } from '@/services/files/fileStore';

import { useCurrentProject } from './useCurrentProject';
import { useDevice, useServices, useUserServices } from './useServices';

const SHAPEFILE_PART_PATTERN = /\.(shp|shx|dbf|prj|cpg)$/i;

function checkPlanFile({ name, sizeBytes }: StoredFile): void {
  if (SHAPEFILE_PART_PATTERN.test(name)) {
    throw new ApiError('shapefile_not_zipped', `${name} is one part of a Shapefile`);
  }
  if (sizeBytes === 0) throw new ApiError('empty_file', `${name} is empty`);
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large', `${name} exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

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
      checkPlanFile(file);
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
      const mime = pickedFile.mime ?? 'application/octet-stream';
      const file = await fileStore.importFile(projectId, { ...pickedFile, mime });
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
