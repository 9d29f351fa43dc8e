import type { FilesAdapter } from '../files/types';
import { runTransfer } from './runTransfer';
import type { TransferRequest, TransferResponse } from './types';

type Fetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{
  status: number;
  body: { cancel(): Promise<void> } | null;
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}>;

const PARTIAL_CONTENT = 206;

export async function downloadRange(
  fetch: Fetch,
  files: FilesAdapter,
  request: TransferRequest,
): Promise<TransferResponse> {
  const { offset, length } = request.range;
  const headers = { ...request.headers, Range: `bytes=${offset}-${offset + length - 1}` };

  const { status, body, bytes } = await runTransfer(request, async (signal) => {
    const response = await fetch(request.url, { headers, signal });
    const { status } = response;
    if (status === PARTIAL_CONTENT) {
      return { status, body: '', bytes: new Uint8Array(await response.arrayBuffer()) };
    }
    if (status >= 400) return { status, body: await response.text() };
    // The Range header was ignored, so the body has no size bound.
    await response.body?.cancel();
    return { status, body: '' };
  });

  if (bytes) await files.appendBytes(request.path, bytes);
  return { status, body };
}
