import { Zip, ZipPassThrough, strToU8 } from 'fflate';

import { outboxItems, uploads } from '@/db/schema';
import { getLocalDate } from '@/domain/progress';
import { requiresWifi } from '@/domain/transfers';

import type { UserContext } from '../context';

/** Bounds the memory in use and the time that one CRC step blocks the UI. */
const CHUNK_BYTES = 256 * 1024;

/**
 * Writes a ZIP with `unsent.json` (the outbox and the upload queue) and the unsent files. Large
 * files are listed but not copied, since the archive needs their space a second time.
 */
export async function writeUnsentData({
  store,
  fileStore,
  device: { files },
}: UserContext): Promise<{ path: string; name: string; mime: string }> {
  const path = fileStore.getUnsentArchivePath();
  const items = store.db.select().from(outboxItems).orderBy(outboxItems.sequence).all();
  const queuedFiles = store.db.select().from(uploads).orderBy(uploads.sequence).all();
  const output: Uint8Array[] = [];
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  const addEntry = (name: string) => {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    return entry;
  };
  const flushOutput = async () => {
    for (const bytes of output.splice(0)) await files.appendBytes(path, bytes);
  };

  await files.remove(path);
  const manifest = { createdAt: new Date().toISOString(), items, files: queuedFiles };
  addEntry('unsent.json').push(strToU8(JSON.stringify(manifest, null, 2)), true);
  for (const file of queuedFiles) {
    const sizeBytes = await files.getSize(file.path);
    if (!sizeBytes || requiresWifi(sizeBytes)) continue;
    const entry = addEntry(file.path.slice(file.path.lastIndexOf('files/')));
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
      entry.push(
        await files.readBytes(file.path, { offset, length }),
        offset + length === sizeBytes,
      );
      await flushOutput();
    }
  }
  archive.end();
  await flushOutput();
  return { path, name: `trenchline-unsent-${getLocalDate()}.zip`, mime: 'application/zip' };
}
