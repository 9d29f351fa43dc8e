import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { DiskFullError } from './errors';
import type { ByteRange, FilesAdapter } from './types';

// Both systems refuse writes somewhat before the reported free space reaches zero.
const RESERVED_BYTES = 16 * 1024 * 1024;

export function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

function hasFreeSpace(sizeBytes: number): boolean {
  return Paths.availableDiskSpace >= sizeBytes + RESERVED_BYTES;
}

/** Native error messages are localized, so a full disk is recognized by the free space. */
export async function detectDiskFull(
  path: string,
  sizeBytes: number,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (cause) {
    throw hasFreeSpace(sizeBytes) ? cause : new DiskFullError(path, { cause });
  }
}

function prepareDestination(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function moveFile(source: File, path: string): Promise<void> {
  return detectDiskFull(path, source.size, () =>
    source.move(prepareDestination(path), { overwrite: true }),
  );
}

/** Calls `operation` with a path in the cache directory, and deletes what it leaves there. */
export async function withTemporaryFile<T>(operation: (file: File) => Promise<T>): Promise<T> {
  const name = randomUUID();
  try {
    return await operation(new File(Paths.cache, name));
  } finally {
    // move() changes the URI of a File, so the leftover is looked up by name.
    const leftover = new File(Paths.cache, name);
    if (leftover.exists) leftover.delete();
  }
}

function replaceFile(path: string, sizeBytes: number, fill: (file: File) => Promise<void>) {
  return withTemporaryFile(async (temporaryFile) => {
    await detectDiskFull(path, sizeBytes, () => fill(temporaryFile));
    await moveFile(temporaryFile, path);
  });
}

async function readRange(file: File, { offset, length }: ByteRange) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const phoneFiles: FilesAdapter = {
  importFile: async (sourceUri, path) => moveFile(new File(sourceUri), path),
  writeText: (path, text) => replaceFile(path, text.length, (file) => file.write(text)),
  writeBytes: (path, bytes) => replaceFile(path, bytes.length, (file) => file.write(bytes)),
  async appendBytes(path, bytes) {
    // On iOS, appending to a full disk raises a native exception that ends the app.
    if (!hasFreeSpace(bytes.length)) throw new DiskFullError(path);
    await prepareDestination(path).write(bytes, { append: true });
  },
  readText: (path) => getStoredFile(path).text(),
  readBytes: (path, range) =>
    range ? readRange(getStoredFile(path), range) : getStoredFile(path).bytes(),
  readBase64: (path) => getStoredFile(path).base64(),
  async getSize(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : null;
  },
  computeSha256: (path) => getStoredFile(path).digest('SHA-256'),
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => {
      const isDirectory = entry instanceof Directory;
      return { name: entry.name, isDirectory, sizeBytes: isDirectory ? 0 : entry.size };
    });
  },
  async copy(sourcePath, destinationPath) {
    const source = getStoredFile(sourcePath);
    await replaceFile(destinationPath, source.size, (file) => source.copy(file));
  },
  move: async (sourcePath, destinationPath) => moveFile(getStoredFile(sourcePath), destinationPath),
  async remove(path) {
    const directory = new Directory(Paths.document, path);
    const entry = directory.exists ? directory : getStoredFile(path);
    if (entry.exists) entry.delete();
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri: (path) => getStoredFile(path).uri,
};
