import { listEntryFiles, type DocumentEntry } from '@/db/queries/documents';
import { SYNC_STATE_TABLES } from '@/db/queries/syncState';

import { useLocalFile, useUpload } from './useFiles';
import { useLocalQuery } from './useLocalQuery';

/** `arriving`: another phone has not finished its upload. `remote`: only on the server. */
export type TransferState =
  'failed' | 'needsWifi' | 'waiting' | 'sending' | 'arriving' | 'downloading' | 'local' | 'remote';

/** Where the entry's files are. `state` is null until that is known. */
export function useDocumentTransfer(entry: DocumentEntry) {
  const { data: files = [] } = useLocalQuery({
    queryKey: ['entryFiles', entry.document.id, entry.scanId],
    tables: SYNC_STATE_TABLES,
    queryFn: (db) => listEntryFiles(db, entry),
  });
  const unsentFiles = files.filter(({ syncState }) => syncState !== 'synced');
  const unsentFile = unsentFiles.find(({ syncState }) => syncState === 'failed') ?? unsentFiles[0];
  const upload = useUpload(unsentFile?.fileRef);
  const localFile = useLocalFile(entry.document);
  const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const unsentBytes = unsentFiles.reduce((sum, file) => sum + file.sizeBytes, 0);

  function getState(): TransferState | null {
    if (files.length === 0 || localFile.isLoading) return null;
    if (unsentFile?.syncState === 'failed') return 'failed';
    if (upload) return upload.state;
    // The file has been sent from this phone, and its row is about to follow.
    if (unsentFile) return localFile.path ? 'waiting' : 'arriving';
    if (localFile.isDownloading) return 'downloading';
    return localFile.path ? 'local' : 'remote';
  }

  return {
    state: getState(),
    /** From 0 to 1, while sending or downloading. */
    progress: upload ? 1 - (unsentBytes - upload.sentBytes) / sizeBytes : localFile.progress,
    sizeBytes: sizeBytes || entry.document.sizeBytes,
    files,
    localPath: localFile.path,
    isPinned: localFile.isPinned,
  };
}

export type DocumentTransfer = ReturnType<typeof useDocumentTransfer>;
