import type { Fields } from '@/domain/entities';

export interface FakeRequest {
  method: string;
  url: URL;
  accessToken: string | undefined;
  body: Fields;
  /** The chunk of an upload. */
  bytes?: Uint8Array;
}

export interface FakeResponse {
  status: number;
  /** A string is sent as it is, anything else as JSON. */
  body?: unknown;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Fields = {},
  ) {
    super(`${status} ${code}`);
  }

  getBody(): Fields {
    return { code: this.code, message: this.message, ...this.details };
  }
}
