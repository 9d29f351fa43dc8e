import type { Upload } from '@/db/types';
import type { NetworkType } from '@/device/network/types';

export type UploadState = 'waiting' | 'sending' | 'needsWifi' | 'failed';

export function getUploadState(
  upload: Upload,
  networkType: NetworkType,
  activeFileId: string | null,
): UploadState {
  if (upload.state === 'failed') return 'failed';
  if (upload.fileId === activeFileId) return 'sending';
  return upload.requiresWifi && networkType !== 'wifi' ? 'needsWifi' : 'waiting';
}
