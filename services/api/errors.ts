/** The codes that the data layer assigns or acts on. */
export const ErrorCode = {
  /** No connection, or a response from something else, such as a captive portal. */
  unreachable: 'unreachable',
  timeout: 'timeout',
  /** The connection broke during a file transfer. */
  connectionLost: 'connection_lost',
  serverError: 'server_error',
  signedOut: 'signed_out',
  payloadTooLarge: 'payload_too_large',
  unexpected: 'unexpected',
  cancelled: 'cancelled',
  /** The local file is gone or its content has changed. */
  fileDamaged: 'file_damaged',
  alreadyExists: 'already_exists',
  checksumMismatch: 'checksum_mismatch',
  diskFull: 'disk_full',
  entityDeleted: 'entity_deleted',
  fileNotFound: 'file_not_found',
  membershipRequired: 'membership_required',
  notFound: 'not_found',
  permissionDenied: 'permission_denied',
  referenceNotFound: 'reference_not_found',
  sessionExpired: 'session_expired',
} as const;

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    /** HTTP status, or null without a response from the server. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/**
 * `deferred` does not count as an attempt, `transient` counts and follows the backoff, and
 * `permanent` fails at once.
 */
export type FailureKind = 'deferred' | 'transient' | 'permanent';

export function classifyFailure({ code, status }: ApiError): FailureKind {
  if (code === ErrorCode.timeout || status === 408) return 'transient';
  if (status === null || status === 401 || status === 429) return 'deferred';
  return status >= 500 ? 'transient' : 'permanent';
}
