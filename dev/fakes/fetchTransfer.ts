import type { FilesAdapter } from '@/device/files/types';
import { downloadRange } from '@/device/transfer/downloadRange';
import { runTransfer } from '@/device/transfer/runTransfer';
import type { TransferAdapter } from '@/device/transfer/types';

/** Transfers over the global `fetch`, for the browser and Node. */
export function createFetchTransfer(files: FilesAdapter): TransferAdapter {
  return {
    async uploadChunk(request) {
      const body = new FormData();
      body.append('chunk', new Blob([await files.readBytes(request.path, request.range)]));
      return runTransfer(request, async (signal) => {
        const { url, headers } = request;
        const response = await fetch(url, { method: 'PUT', headers, body, signal });
        return { status: response.status, body: await response.text() };
      });
    },
    downloadRange: (request) => downloadRange((url, init) => fetch(url, init), files, request),
  };
}
