export class DiskFullError extends Error {
  readonly code = 'disk_full';

  constructor(path: string, options?: ErrorOptions) {
    super(`Not enough free storage to write path=${path}`, options);
    this.name = 'DiskFullError';
  }
}
