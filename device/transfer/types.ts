import type { ByteRange } from '../files/types';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Relative path, as in `FilesAdapter`. */
  path: string;
  /** Held in memory during the transfer; keep `length` to a few megabytes. */
  range: ByteRange;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface TransferResponse {
  status: number;
  /** Empty after a successful download. */
  body: string;
}

/** Both methods resolve for every HTTP status and reject with `TransferError` without one. */
export interface TransferAdapter {
  /** PUTs `range` of the file at `path` as the multipart field `chunk`. */
  uploadChunk(request: TransferRequest): Promise<TransferResponse>;
  /** GETs `range` of `url`. Appends the bytes to the file at `path` only on status 206. */
  downloadRange(request: TransferRequest): Promise<TransferResponse>;
}
