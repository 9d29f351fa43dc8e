import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { DiskFullError } from '@/device/files/errors';
import type { ByteRange, FilesAdapter } from '@/device/files/types';

const FREE_BYTES = 64 * 1024 ** 3;

async function readRange(absolutePath: string, { offset, length }: ByteRange) {
  const handle = await fs.open(absolutePath);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

export function createNodeFiles(rootDirectory: string, isDiskFull: () => boolean): FilesAdapter {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const findStats = (path: string) => statSync(resolvePath(path), { throwIfNoEntry: false });

  async function createParent(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  async function prepareWrite(path: string): Promise<string> {
    if (isDiskFull()) throw new DiskFullError(path);
    return createParent(path);
  }

  return {
    importFile: async (sourceUri, path) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareWrite(path)),
    writeText: async (path, text) => fs.writeFile(await prepareWrite(path), text),
    writeBytes: async (path, bytes) => fs.writeFile(await prepareWrite(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFile(await prepareWrite(path), bytes),
    readText: (path) => fs.readFile(resolvePath(path), 'utf8'),
    readBase64: (path) => fs.readFile(resolvePath(path), 'base64'),
    async readBytes(path, range) {
      if (range) return readRange(resolvePath(path), range);
      return new Uint8Array(await fs.readFile(resolvePath(path)));
    },
    getSize: async (path) => findStats(path)?.size ?? null,
    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path))) hash.update(chunk);
      return hash.digest('hex');
    },
    async listDirectory(path) {
      if (!existsSync(resolvePath(path))) return [];
      return (await fs.readdir(resolvePath(path))).flatMap((name) => {
        // A concurrent removal may delete an entry after `readdir` has listed it.
        const stats = findStats(join(path, name));
        if (!stats) return [];
        const isDirectory = stats.isDirectory();
        return { name, isDirectory, sizeBytes: isDirectory ? 0 : stats.size };
      });
    },
    copy: async (sourcePath, destinationPath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareWrite(destinationPath)),
    move: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await createParent(destinationPath)),
    remove: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    getFreeBytes: async () => (isDiskFull() ? 0 : FREE_BYTES),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
