export type TransferFailure = 'timeout' | 'network' | 'aborted';

export class TransferError extends Error {
  constructor(
    readonly reason: TransferFailure,
    options?: ErrorOptions,
  ) {
    super(`File transfer ended without a response: reason=${reason}`, options);
    this.name = 'TransferError';
  }
}
