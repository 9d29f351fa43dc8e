export interface FileEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Durable storage. Every `path` is relative and `/`-separated, because iOS moves the document
 * directory between builds. Writers create parent directories, replace an existing file and
 * reject with `DiskFullError` when storage runs out.
 */
export interface FilesAdapter {
  /** Moves in the temporary file of a camera, picker or resizer; `sourceUri` is then invalid. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** A failed write keeps the previous content, and a crash never leaves a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** With the guarantees of `writeText`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  readText(path: string): Promise<string>;
  /** Loads the whole file, or only `range`, into memory. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(path: string): Promise<string>;
  /** Resolves to null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Lowercase hexadecimal digest, computed without loading the file. */
  computeSha256(path: string): Promise<string>;
  /** Direct children; empty if the directory does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing `path` is not an error. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** URI for an image, PDF view, resizer or tile layer. Never persist it. */
  getUri(path: string): string;
}
