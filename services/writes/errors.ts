export class RowNotFoundError extends Error {
  override name = 'RowNotFoundError';
  readonly code = 'row_not_found';

  constructor(entity: string, id: string) {
    super(`${entity} ${id} does not exist on this device`);
  }
}

export class InvalidPayloadError extends Error {
  override name = 'InvalidPayloadError';
  readonly code = 'invalid_payload';

  constructor(entity: string, details: string) {
    super(`Invalid ${entity} payload: ${details}`);
  }
}
