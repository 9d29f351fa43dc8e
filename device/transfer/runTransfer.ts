import { TransferError } from './errors';
import type { TransferRequest } from './types';

/** Runs `transfer` under the timeout and signal of `request`; rejects only with `TransferError`. */
export async function runTransfer<T>(
  request: Pick<TransferRequest, 'timeoutMs' | 'signal'>,
  transfer: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  if (request.signal?.aborted) throw new TransferError('aborted');

  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs);
  request.signal?.addEventListener('abort', abort);
  try {
    return await transfer(controller.signal);
  } catch (cause) {
    if (request.signal?.aborted) throw new TransferError('aborted', { cause });
    throw new TransferError(controller.signal.aborted ? 'timeout' : 'network', { cause });
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}
