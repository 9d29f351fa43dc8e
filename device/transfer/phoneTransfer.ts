import { UploadType } from 'expo-file-system';
import { fetch } from 'expo/fetch';

import { detectDiskFull, phoneFiles, withTemporaryFile } from '../files/phoneFiles';
import { downloadRange } from './downloadRange';
import { runTransfer } from './runTransfer';
import type { TransferAdapter } from './types';

export const phoneTransfer: TransferAdapter = {
  // The native uploader sends whole files only, so the chunk gets a file of its own.
  uploadChunk: (request) =>
    withTemporaryFile(async (chunkFile) => {
      const bytes = await phoneFiles.readBytes(request.path, request.range);
      await detectDiskFull(request.path, bytes.length, () => chunkFile.write(bytes));
      const { status, body } = await runTransfer(request, (signal) =>
        chunkFile.upload(request.url, {
          httpMethod: 'PUT',
          uploadType: UploadType.MULTIPART,
          fieldName: 'chunk',
          mimeType: 'application/octet-stream',
          headers: request.headers,
          // An iOS background session would wait for connectivity instead of failing.
          sessionType: 'foreground',
          signal,
        }),
      );
      return { status, body };
    }),
  downloadRange: (request) => downloadRange(fetch, phoneFiles, request),
};
