import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { findLocalPath, isFilePinned } from '@/db/queries/localFiles';
import { findUpload } from '@/db/uploads';
import { ErrorCode, hasErrorCode } from '@/services/api/errors';
import type { RemoteFile, ThumbnailSource } from '@/services/downloads/downloadService';
import { getUploadState } from '@/services/uploads/uploadState';

import { useLocalQuery } from './useLocalQuery';
import { useNetworkType } from './useNetworkType';
import { useDevice, useUserServices } from './useServices';

/** Returns null if the file is not in the upload queue. */
export function useUpload(fileId: string | null | undefined) {
  const { uploads } = useUserServices();
  const networkType = useNetworkType();
  const activeBytes = useStore(uploads.progress, ({ activeFileId, sentBytes }) =>
    activeFileId === fileId ? sentBytes : null,
  );
  const isActive = activeBytes !== null;
  const { data: upload } = useLocalQuery({
    queryKey: ['upload', fileId],
    tables: ['uploads'],
    queryFn: (db) => findUpload(db, fileId ?? '') ?? null,
  });
  if (!upload) return null;
  return {
    state: getUploadState(upload, networkType, isActive ? upload.fileId : null),
    sentBytes: activeBytes ?? upload.sentBytes,
    sizeBytes: upload.sizeBytes,
    errorCode: upload.lastError,
  };
}

/** With `autoDownload`, a missing file is downloaded on mount and after a network change. */
export function useLocalFile(file: RemoteFile | null | undefined, { autoDownload = false } = {}) {
  const { files } = useDevice();
  const { downloads } = useUserServices();
  const networkType = useNetworkType();
  const fileId = file?.fileRef ?? '';
  const progress = useStore(downloads.progress, (fractions) => fractions[fileId]);
  const { data } = useLocalQuery({
    queryKey: ['localFile', fileId],
    tables: ['localFiles', 'pinnedFiles'],
    queryFn: (db) => ({ path: findLocalPath(db, fileId), isPinned: isFilePinned(db, fileId) }),
  });
  const mutation = useMutation({
    mutationFn: (target: RemoteFile) => downloads.downloadFile(target),
  });
  const download = () => {
    if (file) mutation.mutate(file);
  };

  const shouldDownload = autoDownload && fileId !== '' && data?.path === null;
  const downloadAutomatically = useEffectEvent(download);
  useEffect(() => {
    if (shouldDownload) downloadAutomatically();
  }, [shouldDownload, fileId, networkType]);

  const path = data?.path ?? null;
  const hasError =
    path === null &&
    mutation.variables?.fileRef === fileId &&
    !hasErrorCode(mutation.error, ErrorCode.cancelled);
  return {
    path,
    uri: path && files.getUri(path),
    isLoading: data === undefined,
    isPinned: data?.isPinned ?? false,
    isDownloading: progress !== undefined || mutation.isPending,
    progress: progress ?? 0,
    error: hasError ? mutation.error : null,
    download,
    cancel: () => downloads.cancel(fileId),
  };
}

/** Returns null while loading, and if there is no picture to show. */
export function useThumbnailUri(document: ThumbnailSource | null | undefined): string | null {
  const { files } = useDevice();
  const { downloads } = useUserServices();
  const isOffline = useNetworkType() === 'none';
  const { data: path } = useQuery({
    queryKey: ['thumbnail', document?.fileRef, document?.hasThumbnail, isOffline],
    queryFn: () => (document ? downloads.getThumbnail(document) : null),
    meta: { tables: ['localFiles'] },
    staleTime: Infinity,
    // Keeps the picture while it is looked up again, but not when a list recycles the row.
    placeholderData: (previous, query) =>
      query?.queryKey[1] === document?.fileRef ? previous : undefined,
  });
  return path ? files.getUri(path) : null;
}

export function useStorageUsage() {
  const { userId, downloads } = useUserServices();
  return useQuery({
    queryKey: ['storageUsage', userId],
    queryFn: () => downloads.getStorageUsage(),
    meta: { tables: ['localFiles', 'pinnedFiles', 'uploads'] },
  });
}
