import { TransferError, type TransferFailure } from '@/device/transfer/errors';
import type { TransferRequest, TransferResponse } from '@/device/transfer/types';

import type { UserContext } from '../context';
import { ApiError, ErrorCode } from './errors';
import { createResponseError, readResponse } from './responses';

const CHUNK_TIMEOUT_MS = 120_000;
const PARTIAL_CONTENT = 206;

const FAILURE_CODES: Record<TransferFailure, string> = {
  timeout: ErrorCode.timeout,
  network: ErrorCode.connectionLost,
  aborted: ErrorCode.cancelled,
};

type ChunkRequest = Pick<TransferRequest, 'url' | 'path' | 'range' | 'signal'>;

/** Sends an authorized transfer whose `url` is relative to the API, and throws `ApiError`. */
function sendTransfer<Result>(
  { device, authorize }: UserContext,
  method: 'uploadChunk' | 'downloadRange',
  request: ChunkRequest,
  readResult: (response: TransferResponse) => Result,
): Promise<Result> {
  return authorize(async (accessToken) => {
    try {
      const response = await device.transfer[method]({
        ...request,
        url: device.config.apiUrl + request.url,
        headers: { Authorization: `Bearer ${accessToken}` },
        timeoutMs: CHUNK_TIMEOUT_MS,
      });
      return readResult(response);
    } catch (error) {
      throw error instanceof TransferError
        ? new ApiError(FAILURE_CODES[error.reason], error.message)
        : error;
    }
  });
}

/** Resolves to the JSON body of the response. */
export function sendChunk(context: UserContext, request: ChunkRequest): Promise<unknown> {
  return sendTransfer(context, 'uploadChunk', request, ({ status, body }) =>
    readResponse(status, body),
  );
}

/** Appends the requested range to the file at `request.path`. */
export function receiveChunk(context: UserContext, request: ChunkRequest): Promise<void> {
  return sendTransfer(context, 'downloadRange', request, ({ status, body }) => {
    if (status !== PARTIAL_CONTENT) throw createResponseError(status, body);
  });
}
