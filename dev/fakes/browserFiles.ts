import { createStore, delMany, entries, set } from 'idb-keyval';

import { DiskFullError } from '@/device/files/errors';
import type { FileEntry, FilesAdapter } from '@/device/files/types';

import { previewStore } from './previewStore';

const FREE_BYTES = 64 * 1024 ** 3;
const MISSING_FILE_URI = 'data:,';

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?;base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Blobs in IndexedDB. Their handles are loaded up front because `getUri` is synchronous. */
export async function createBrowserFiles(): Promise<FilesAdapter> {
  const store = createStore('trenchline-files', 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const objectUrls = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at path=${path}`);
    return blob;
  }

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    blobs.set(path, blob);
    objectUrls.delete(path);
  }

  async function writeBlob(path: string, parts: (Blob | string | Uint8Array)[]): Promise<void> {
    if (previewStore.getState().isDiskFull) throw new DiskFullError(path);
    await storeBlob(path, new Blob(parts as BlobPart[]));
  }

  async function remove(path: string): Promise<void> {
    const paths = [...blobs.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
    for (const removedPath of paths) {
      blobs.delete(removedPath);
      objectUrls.delete(removedPath);
    }
    await delMany(paths, store);
  }

  return {
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBlob(path, [new Uint8Array(await response.arrayBuffer())]);
      URL.revokeObjectURL(sourceUri);
    },
    writeText: (path, text) => writeBlob(path, [text]),
    writeBytes: (path, bytes) => writeBlob(path, [bytes]),
    appendBytes: (path, bytes) => writeBlob(path, [blobs.get(path) ?? '', bytes]),
    readText: async (path) => getBlob(path).text(),
    async readBytes(path, range) {
      const blob = getBlob(path).slice(range?.offset, range && range.offset + range.length);
      return new Uint8Array(await blob.arrayBuffer());
    },
    readBase64: async (path) => encodeBase64(getBlob(path)),
    getSize: async (path) => blobs.get(path)?.size ?? null,
    async computeSha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer());
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    async listDirectory(path) {
      const children = new Map<string, FileEntry>();
      for (const [key, blob] of blobs) {
        if (!key.startsWith(`${path}/`)) continue;
        const [name = '', ...descendants] = key.slice(path.length + 1).split('/');
        const isDirectory = descendants.length > 0;
        children.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : blob.size });
      }
      return [...children.values()];
    },
    copy: async (sourcePath, destinationPath) => writeBlob(destinationPath, [getBlob(sourcePath)]),
    async move(sourcePath, destinationPath) {
      await storeBlob(destinationPath, getBlob(sourcePath));
      await remove(sourcePath);
    },
    remove,
    getFreeBytes: async () => (previewStore.getState().isDiskFull ? 0 : FREE_BYTES),
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return MISSING_FILE_URI;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },
  };
}
