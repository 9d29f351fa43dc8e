import { and, eq, lt } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { uploads } from '@/db/schema';
import type { Upload } from '@/db/types';
import { findUpload, listSendableUploads } from '@/db/uploads';
import { DiskFullError } from '@/device/files/errors';
import { getRetryState, INITIAL_RETRY_STATE, isRetryDue } from '@/domain/backoff';

import { ChunkSize } from '../api/chunkSize';
import {
  ApiError,
  classifyFailure,
  ErrorCode,
  hasErrorCode,
  type FailureKind,
} from '../api/errors';
import { startUpload } from '../api/generated';
import { zUploadStatus } from '../api/generated/zod.gen';
import { validateResponse } from '../api/responses';
import { sendChunk } from '../api/transfers';
import type { UserContext } from '../context';
import { Worker } from '../worker';

const DEFERRED_DELAY_MS = 30_000;

/** These count as attempts like a 5xx response, because the next attempt can succeed. */
const TRANSIENT_CODES: string[] = [
  ErrorCode.checksumMismatch,
  ErrorCode.connectionLost,
  ErrorCode.diskFull,
  ErrorCode.fileNotFound,
  ErrorCode.payloadTooLarge,
  ErrorCode.unexpected,
];

/** Uploads queued files in chunks, one at a time, always continuing from the server's offset. */
export class UploadQueue {
  /** Kept apart from the database's change events, so that progress re-runs no list query. */
  readonly progress = createStore(() => ({ activeFileId: null as string | null, sentBytes: 0 }));
  readonly worker: Worker;
  private readonly chunkSize: ChunkSize;
  private readonly completionListeners = new Set<(fileId: string) => void>();

  /** `requestSync` pulls the server's confirmation, or finds out about a removal. */
  constructor(
    private readonly context: UserContext,
    private readonly requestSync: () => void,
  ) {
    this.worker = new Worker(() => this.run(), context.device.crashReporter.captureError);
    this.chunkSize = new ChunkSize(context.network);
  }

  retry(fileId: string): void {
    this.updateUpload(fileId, INITIAL_RETRY_STATE);
    void this.worker.request();
  }

  allowCellular(fileId: string): void {
    this.updateUpload(fileId, { requiresWifi: false });
    void this.worker.request();
  }

  /** Removes a file from the queue. A document's file is deleted with the document, others now. */
  cancel(fileId: string): void {
    const { store, device } = this.context;
    const [upload] = store.db.delete(uploads).where(eq(uploads.fileId, fileId)).returning().all();
    store.markChanged('uploads');
    if (upload && upload.purpose !== 'document') {
      device.files.remove(upload.path).catch(device.crashReporter.captureError);
    }
  }

  /** Resolves at once if the file is not queued. Rejects if it fails or is cancelled. */
  waitForUpload(fileId: string): Promise<void> {
    const { store } = this.context;
    if (!findUpload(store.db, fileId)) return Promise.resolve();
    return new Promise((resolve, reject) => {
      const settle = (error?: ApiError) => {
        unsubscribe();
        this.completionListeners.delete(handleCompletion);
        if (error) reject(error);
        else resolve();
      };
      const handleCompletion = (completedId: string) => {
        if (completedId === fileId) settle();
      };
      const checkUpload = () => {
        const upload = findUpload(store.db, fileId);
        if (upload?.state === 'pending') return;
        settle(
          new ApiError(upload?.lastError ?? ErrorCode.cancelled, `File ${fileId} was not uploaded`),
        );
      };
      const unsubscribe = store.subscribe(checkUpload);
      this.completionListeners.add(handleCompletion);
      checkUpload();
    });
  }

  private listCandidates() {
    const { type } = this.context.network.getState();
    if (type === 'none' || this.worker.isStopped) return [];
    return listSendableUploads(this.context.store.db, type === 'wifi');
  }

  private findNextUpload(): Upload | undefined {
    const next = this.listCandidates().find(({ nextAttemptAt }) =>
      isRetryDue(nextAttemptAt, Date.now()),
    );
    return next && findUpload(this.context.store.db, next.fileId);
  }

  private async run(): Promise<number | null> {
    for (let upload = this.findNextUpload(); upload; upload = this.findNextUpload()) {
      try {
        await this.sendFile(upload);
      } catch (cause) {
        const error = await this.diagnoseFailure(upload, cause);
        if (this.recordFailure(upload.fileId, error) === 'deferred') return DEFERRED_DELAY_MS;
      } finally {
        this.progress.setState({ activeFileId: null });
      }
    }
    const dueTimes = this.listCandidates().map((upload) => upload.nextAttemptAt);
    return dueTimes.length > 0 ? Math.min(...dueTimes) - Date.now() : null;
  }

  /** Returns early if the file loses its turn: to a smaller file, a network change or a discard. */
  private async sendFile(upload: Upload): Promise<void> {
    const { fileId, projectId, name, mime, sizeBytes, sha256, purpose, path } = upload;
    const body = { id: fileId, projectId, name, mime, sizeBytes, sha256, purpose };
    const { data } = await startUpload({ client: this.context.client, body });
    let offset = this.recordOffset(fileId, data);
    while (offset < sizeBytes) {
      if (this.findNextUpload()?.fileId !== fileId) return;
      const range = { offset, length: Math.min(this.chunkSize.getBytes(), sizeBytes - offset) };
      const url = `/files/${fileId}?offset=${offset}`;
      const nextOffset = this.recordOffset(
        fileId,
        await sendChunk(this.context, { url, path, range }),
      );
      if (nextOffset === offset) {
        throw new ApiError(
          ErrorCode.connectionLost,
          `The server stored nothing at offset ${offset}`,
        );
      }
      this.chunkSize.recordSuccess();
      offset = nextOffset;
    }
    this.completionListeners.forEach((listener) => listener(fileId));
    this.cancel(fileId);
    this.requestSync();
  }

  /** Only an offset beyond every earlier one is progress, so a file that always restarts fails. */
  private recordOffset(fileId: string, responseBody: unknown): number {
    const { offset } = validateResponse(zUploadStatus, responseBody);
    this.context.store.db
      .update(uploads)
      .set({ sentBytes: offset, attempts: 0, lastError: null })
      .where(and(eq(uploads.fileId, fileId), lt(uploads.sentBytes, offset)))
      .run();
    this.progress.setState({ activeFileId: fileId, sentBytes: offset });
    return offset;
  }

  /** Tells a damaged local file, which no retry can fix, from a failed transfer. */
  private async diagnoseFailure(
    { path, sizeBytes, sha256 }: Upload,
    cause: unknown,
  ): Promise<ApiError> {
    const { files, crashReporter } = this.context.device;
    const isDamaged =
      (await files.getSize(path)) !== sizeBytes ||
      (hasErrorCode(cause, ErrorCode.checksumMismatch) &&
        (await files.computeSha256(path)) !== sha256);
    if (isDamaged) return new ApiError(ErrorCode.fileDamaged, `${path} is missing or has changed`);
    if (cause instanceof ApiError) return cause;
    // The phone copies each chunk to a temporary file. A smaller chunk may still fit.
    if (cause instanceof DiskFullError) return new ApiError(ErrorCode.diskFull, cause.message);
    crashReporter.captureError(cause);
    return new ApiError(ErrorCode.unexpected, String(cause));
  }

  private classifyUploadFailure(error: ApiError): FailureKind {
    if (error.code === ErrorCode.fileDamaged) return 'permanent';
    if (this.context.network.getState().type === 'none') return 'deferred';
    return TRANSIENT_CODES.includes(error.code) ? 'transient' : classifyFailure(error);
  }

  private recordFailure(fileId: string, error: ApiError): FailureKind {
    const kind = this.classifyUploadFailure(error);
    const attempts = findUpload(this.context.store.db, fileId)?.attempts ?? 0;
    if (kind === 'transient') {
      this.chunkSize.recordFailure();
      if (error.code === ErrorCode.payloadTooLarge) this.chunkSize.stopGrowth();
      this.updateUpload(fileId, { ...getRetryState(attempts, Date.now()), lastError: error.code });
    } else if (kind === 'permanent') {
      this.updateUpload(fileId, { state: 'failed', lastError: error.code });
    } else if (error.code === ErrorCode.unreachable) {
      // A proxy may block uploads while rows sync, so nothing else would show the reason.
      this.updateUpload(fileId, { lastError: error.code });
    }
    if (error.code === ErrorCode.membershipRequired) this.requestSync();
    return kind;
  }

  private updateUpload(fileId: string, values: Partial<Upload>): void {
    const { store } = this.context;
    store.db.update(uploads).set(values).where(eq(uploads.fileId, fileId)).run();
    store.markChanged('uploads');
  }
}
