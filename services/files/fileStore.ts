import type { HeadlessDevice } from '@/device/types';

/** A file in the app's storage that is ready to be queued. Plain JSON, so a draft can hold it. */
export interface StoredFile {
  fileId: string;
  path: string;
  name: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

interface FileDescription {
  name: string;
  mime: string;
}

/** Viewers choose a decoder by extension. Nothing else of a user's file name reaches a path. */
function getSafeExtension(name: string): string {
  return /\.[a-z0-9]{1,10}$/.exec(name.toLowerCase())?.[0] ?? '';
}

/** The directory layout of one user's files. */
export class FileStore {
  private readonly createdPaths = new Set<string>();

  constructor(
    readonly device: Pick<HeadlessDevice, 'files' | 'ids'>,
    private readonly userId: string,
  ) {}

  getUserDirectory(): string {
    return `users/${this.userId}`;
  }

  getProjectsDirectory(): string {
    return `${this.getUserDirectory()}/projects`;
  }

  /** Everything under this directory is removed with the project. */
  getProjectDirectory(projectId: string): string {
    return `${this.getProjectsDirectory()}/${projectId}`;
  }

  /** Thumbnails and partial downloads. */
  getCacheDirectory(projectId: string): string {
    return `${this.getProjectDirectory(projectId)}/cache`;
  }

  getUnsentArchivePath(): string {
    return `${this.getUserDirectory()}/unsent.zip`;
  }

  removeProjectDirectory(projectId: string): Promise<void> {
    return this.device.files.remove(this.getProjectDirectory(projectId));
  }

  getFilesDirectory(projectId: string): string {
    return `${this.getProjectDirectory(projectId)}/files`;
  }

  createFilePath(projectId: string, fileId: string, name: string): string {
    const path = `${this.getFilesDirectory(projectId)}/${fileId}${getSafeExtension(name)}`;
    this.createdPaths.add(path);
    return path;
  }

  /** A file created since the app's launch may be in use although no row refers to it yet. */
  isCreatedSinceLaunch(path: string): boolean {
    return this.createdPaths.has(path);
  }

  /** Stores the temporary file that a camera or picker returned. */
  importFile(projectId: string, source: FileDescription & { uri: string }): Promise<StoredFile> {
    return this.storeFile(projectId, source, (path) =>
      this.device.files.importFile(source.uri, path),
    );
  }

  /** Moves a file that the app wrote itself. */
  adoptFile(projectId: string, source: FileDescription & { path: string }): Promise<StoredFile> {
    return this.storeFile(projectId, source, (path) => this.device.files.move(source.path, path));
  }

  /** Removes a file that was never queued. */
  discardFile(file: StoredFile): Promise<void> {
    return this.device.files.remove(file.path);
  }

  private async storeFile(
    projectId: string,
    { name, mime }: FileDescription,
    writeFile: (path: string) => Promise<void>,
  ): Promise<StoredFile> {
    const { files, ids } = this.device;
    const fileId = ids.createUuid();
    const path = this.createFilePath(projectId, fileId, name);
    await writeFile(path);
    const sha256 = await files.computeSha256(path);
    return { fileId, path, name, mime, sha256, sizeBytes: (await files.getSize(path)) ?? 0 };
  }
}
