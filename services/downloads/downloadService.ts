import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { findProjectState, updateProjectState } from '@/db/projectStates';
import { findLocalPath, listMissingPinnedDocuments } from '@/db/queries/localFiles';
import { localFiles, pinnedFiles } from '@/db/schema';
import type { Document } from '@/db/types';
import { DiskFullError } from '@/device/files/errors';
import { isRasterImage } from '@/domain/documents/fileKind';
import { requiresWifi } from '@/domain/transfers';

import { ChunkSize } from '../api/chunkSize';
import { ApiError, ErrorCode, hasErrorCode } from '../api/errors';
import { receiveChunk } from '../api/transfers';
import type { UserContext } from '../context';
import { Worker } from '../worker';
import { clearCache, getStorageUsage, type StorageUsage } from './storage';

const MAX_THUMBNAIL_BYTES = 2 * 1024 * 1024;
const PINNED_RETRY_DELAY_MS = 60_000;

export interface RemoteFile {
  projectId: string;
  fileRef: string;
  name: string;
  sizeBytes: number;
  sha256?: string | null;
}

export type ThumbnailSource = Pick<Document, 'projectId' | 'fileRef' | 'mime' | 'hasThumbnail'>;

/** Downloads other people's files on demand, and keeps pinned files on the device. */
export class DownloadService {
  /** Fraction received, from 0 to 1, of each running download by file id. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  readonly worker: Worker;
  private readonly chunkSize: ChunkSize;
  private readonly downloads = new Map<
    string,
    { result: Promise<string>; controller: AbortController }
  >();
  private readonly thumbnails = new Map<string, Promise<string>>();

  constructor(private readonly context: UserContext) {
    this.worker = new Worker(
      () => this.downloadPinnedFiles(),
      context.device.crashReporter.captureError,
    );
    this.chunkSize = new ChunkSize(context.network);
  }

  /** Resolves to the local path. After a failure, the next call resumes from the bytes received. */
  async downloadFile(file: RemoteFile): Promise<string> {
    const { fileRef } = file;
    const existing =
      findLocalPath(this.context.store.db, fileRef) ?? this.downloads.get(fileRef)?.result;
    if (existing) return existing;
    const controller = new AbortController();
    const result = this.receiveFile(file, controller.signal).finally(() => {
      this.downloads.delete(fileRef);
      this.progress.setState(({ [fileRef]: _finished, ...running }) => running, true);
    });
    this.downloads.set(fileRef, { result, controller });
    return result;
  }

  cancel(fileId: string): void {
    this.downloads.get(fileId)?.controller.abort();
  }

  /** Resolves to the path of a local image or the server's thumbnail, or null if there is neither. */
  async getThumbnail(document: ThumbnailSource): Promise<string | null> {
    const { fileRef } = document;
    const localPath = findLocalPath(this.context.store.db, fileRef);
    if (localPath && isRasterImage(document.mime)) return localPath;
    if (!document.hasThumbnail) return null;
    const result =
      this.thumbnails.get(fileRef) ??
      this.receiveThumbnail(document).finally(() => this.thumbnails.delete(fileRef));
    this.thumbnails.set(fileRef, result);
    return result;
  }

  setPinned(
    { projectId, fileRef: fileId }: Pick<RemoteFile, 'projectId' | 'fileRef'>,
    isPinned: boolean,
  ): void {
    const { store } = this.context;
    if (isPinned)
      store.db.insert(pinnedFiles).values({ fileId, projectId }).onConflictDoNothing().run();
    else store.db.delete(pinnedFiles).where(eq(pinnedFiles.fileId, fileId)).run();
    store.markChanged('pinnedFiles');
    void this.worker.request();
  }

  /** Also covers plans that are added later. */
  setPlansPinned(projectId: string, keepsPlansOffline: boolean): void {
    updateProjectState(this.context.store, projectId, { keepsPlansOffline });
    this.context.store.markChanged('pinnedFiles');
    void this.worker.request();
  }

  getStorageUsage(): Promise<StorageUsage> {
    return getStorageUsage(this.context);
  }

  /** Stops running downloads first, because their partial files are in the cache. */
  async clearCache(): Promise<void> {
    const running = [...this.downloads.values()];
    running.forEach(({ controller }) => controller.abort());
    await Promise.allSettled(running.map(({ result }) => result));
    await clearCache(this.context);
  }

  private async receiveFile(file: RemoteFile, signal: AbortSignal): Promise<string> {
    const { store, fileStore, device } = this.context;
    const { projectId, fileRef: fileId, sizeBytes } = file;
    const partialPath = `${fileStore.getCacheDirectory(projectId)}/${fileId}.partial`;
    await this.receiveMissingBytes(file, partialPath, signal);
    if (file.sha256 && (await device.files.computeSha256(partialPath)) !== file.sha256) {
      await device.files.remove(partialPath);
      throw new ApiError(
        ErrorCode.checksumMismatch,
        `The SHA-256 of file ${fileId} does not match`,
      );
    }
    const path = fileStore.createFilePath(projectId, fileId, file.name);
    await device.files.move(partialPath, path);
    if (!findProjectState(store.db, projectId)) {
      await fileStore.removeProjectDirectory(projectId);
      throw new ApiError(ErrorCode.membershipRequired, `Project ${projectId} was removed`);
    }
    store.db
      .insert(localFiles)
      .values({ fileId, projectId, path, sizeBytes })
      .onConflictDoNothing()
      .run();
    store.markChanged('localFiles');
    return path;
  }

  private async receiveMissingBytes(
    { fileRef, sizeBytes }: RemoteFile,
    path: string,
    signal: AbortSignal,
  ): Promise<void> {
    for (;;) {
      const offset = (await this.context.device.files.getSize(path)) ?? 0;
      this.progress.setState({ [fileRef]: offset / sizeBytes });
      if (offset >= sizeBytes) return;
      const range = { offset, length: Math.min(this.chunkSize.getBytes(), sizeBytes - offset) };
      try {
        await receiveChunk(this.context, { url: `/files/${fileRef}`, path, range, signal });
        this.chunkSize.recordSuccess();
      } catch (error) {
        if (!hasErrorCode(error, ErrorCode.cancelled)) this.chunkSize.recordFailure();
        throw error;
      }
    }
  }

  private async receiveThumbnail({ projectId, fileRef }: ThumbnailSource): Promise<string> {
    const { files } = this.context.device;
    const path = `${this.context.fileStore.getCacheDirectory(projectId)}/${fileRef}.jpg`;
    if ((await files.getSize(path)) !== null) return path;
    const partialPath = `${path}.partial`;
    const range = { offset: 0, length: MAX_THUMBNAIL_BYTES };
    await files.remove(partialPath);
    await receiveChunk(this.context, {
      url: `/files/${fileRef}/thumbnail`,
      path: partialPath,
      range,
    });
    await files.move(partialPath, path);
    return path;
  }

  /** Large files wait for Wi-Fi here too; opening one downloads it on any connection. */
  private async downloadPinnedFiles(): Promise<number | null> {
    let hasFailure = false;
    for (const document of listMissingPinnedDocuments(this.context.store.db)) {
      const { type } = this.context.network.getState();
      if (type === 'none' || this.worker.isStopped) return null;
      if (requiresWifi(document.sizeBytes) && type !== 'wifi') continue;
      try {
        await this.downloadFile(document);
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof DiskFullError)) throw error;
        hasFailure = true;
      }
    }
    return hasFailure ? PINNED_RETRY_DELAY_MS : null;
  }
}
