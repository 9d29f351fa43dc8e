import { createHash } from 'node:crypto';
import {
  appendFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { UploadStart, UploadStatus } from '@/services/api/generated';

import { HttpError } from './http';

/** Resumable uploads into a temporary directory. */
export class FakeFiles {
  private readonly directory = mkdtempSync(join(tmpdir(), 'trenchline-server-'));
  private readonly uploads = new Map<string, UploadStart>();

  constructor(private readonly onComplete: (fileId: string) => void) {}

  createBackup(): () => void {
    const contents = new Map([...this.uploads.keys()].map((id) => [id, this.read(id)]));
    return () => {
      for (const id of this.uploads.keys()) this.write(id, contents.get(id) ?? new Uint8Array());
    };
  }

  startUpload(upload: UploadStart): UploadStatus {
    if (!this.uploads.has(upload.id)) this.write(upload.id, new Uint8Array());
    this.uploads.set(upload.id, upload);
    return this.getStatus(upload.id);
  }

  appendChunk(id: string, offset: number, bytes: Uint8Array): UploadStatus {
    const upload = this.uploads.get(id);
    if (!upload) throw new HttpError(404, 'file_not_found');
    if (offset !== this.getStatus(id).offset) return this.getStatus(id);
    appendFileSync(join(this.directory, id), bytes);
    if (offset + bytes.length < upload.sizeBytes) return this.getStatus(id);
    if (createHash('sha256').update(this.read(id)).digest('hex') !== upload.sha256) {
      this.write(id, new Uint8Array());
      throw new HttpError(422, 'checksum_mismatch');
    }
    this.onComplete(id);
    return this.getStatus(id);
  }

  read(id: string): Buffer {
    return readFileSync(join(this.directory, id));
  }

  write(id: string, bytes: Uint8Array): void {
    writeFileSync(join(this.directory, id), bytes);
  }

  dispose(): void {
    rmSync(this.directory, { recursive: true, force: true });
  }

  private getStatus(id: string): UploadStatus {
    return { id, offset: statSync(join(this.directory, id)).size };
  }
}
