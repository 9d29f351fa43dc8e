export class RowNotFoundError extends Error {
  override name = 'RowNotFoundError';
  readonly code = 'row_not_found';

  constructor(entity: string, id: string) {
    super(`${entity} ${id} does not exist on this device`);
  }
}
