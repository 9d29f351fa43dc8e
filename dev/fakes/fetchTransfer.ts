import type { FilesAdapter } from '@/device/files/types';
import { downloadRange } from '@/device/transfer/downloadRange';
import { runTransfer } from '@/device/transfer/runTransfer';
import type { TransferAdapter } from '@/device/transfer/types';

const BOUNDARY = 'chunk-5c1e0b7d94a34f68b2d7e6a01f83c947';

/** Node 24 does not free a `Blob` that it has streamed from `FormData`, so a 2 GB upload held 2 GB. */
function encodeChunkField(chunk: Uint8Array): Uint8Array<ArrayBuffer> {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="chunk"; filename="chunk"\r\n\r\n`,
  );
  const tail = encoder.encode(`\r\n--${BOUNDARY}--\r\n`);
  const body = new Uint8Array(head.length + chunk.length + tail.length);
  body.set(head);
  body.set(chunk, head.length);
  body.set(tail, head.length + chunk.length);
  return body;
}

/** Transfers over the global `fetch`, for the browser and Node. */
export function createFetchTransfer(files: FilesAdapter): TransferAdapter {
  return {
    async uploadChunk(request) {
      const body = encodeChunkField(await files.readBytes(request.path, request.range));
      const headers = {
        ...request.headers,
        'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
      };
      return runTransfer(request, async (signal) => {
        const response = await fetch(request.url, { method: 'PUT', headers, body, signal });
        return { status: response.status, body: await response.text() };
      });
    },
    downloadRange: (request) => downloadRange((url, init) => fetch(url, init), files, request),
  };
}
