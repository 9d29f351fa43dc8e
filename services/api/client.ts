import {
  getAdapter,
  isAxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiError, ErrorCode } from './errors';
import { createClient, type Client } from './generated/client';
import { readResponse } from './responses';

const REQUEST_TIMEOUT_MS = 60_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Calls `send` with a valid access token, and once more with a new one after a 401. */
export type Authorize = <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;

/** The connections to the server. Tests pass fakes. */
export interface Transport {
  sendRequest: AxiosAdapter;
  openSocket(url: string): LiveSocket;
}

/** The part of `WebSocket` that the app uses. */
export interface LiveSocket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: unknown }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send(data: string): void;
  close(): void;
}

export const networkTransport: Transport = {
  sendRequest: (config) => getAdapter(['xhr', 'http'])(config),
  openSocket: (url) => new WebSocket(url) as LiveSocket,
};

async function send(transport: Transport, config: InternalAxiosRequestConfig) {
  try {
    const response = await transport.sendRequest({
      ...config,
      responseType: 'text',
      validateStatus: null,
    });
    return { ...response, data: readResponse(response.status, response.data) };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const isTimeout = TIMEOUT_CODES.includes(error.code ?? '');
    throw new ApiError(isTimeout ? ErrorCode.timeout : ErrorCode.unreachable, error.message);
  }
}

/** A client for the generated calls whose every failure is an `ApiError`. Without `authorize` it is anonymous. */
export function createApiClient(
  baseURL: string,
  transport: Transport,
  authorize?: Authorize,
): Client {
  const sendAuthorized = (config: InternalAxiosRequestConfig, accessToken: string) => {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return send(transport, config);
  };
  return createClient({
    throwOnError: true,
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: (config) =>
      authorize
        ? authorize((accessToken) => sendAuthorized(config, accessToken))
        : send(transport, config),
  });
}
