import { AxiosError } from 'axios';

import { TransferError } from '@/device/transfer/errors';
import type { TransferAdapter, TransferRequest } from '@/device/transfer/types';
import { networkTransport, type Transport } from '@/services/api/client';

import type { Random } from './random';

const FAULTS = [
  { name: 'none', weight: 88 },
  { name: 'droppedRequest', weight: 3 },
  { name: 'droppedResponse', weight: 3 },
  { name: 'timeoutAfterCommit', weight: 1 },
  { name: 'serverError', weight: 1 },
  { name: 'gatewayErrorAfterCommit', weight: 1 },
  { name: 'captivePortal', weight: 1 },
  { name: 'expiredToken', weight: 2 },
] as const;

interface Exchange<Response> {
  /** `accessToken` replaces the request's own. */
  send(accessToken?: string): Promise<Response>;
  createResponse(status: number, body: string): Response;
  createError(isTimeout: boolean): Error;
}

/** Disturbs the real requests of the simulated phones. */
export class FaultInjector {
  isEnabled = false;
  readonly counts: Record<string, number> = {};

  constructor(private readonly random: Random) {}

  createTransport(): Transport {
    return {
      openSocket: networkTransport.openSocket,
      sendRequest: (config) =>
        this.exchange({
          send(accessToken) {
            if (accessToken) config.headers.setAuthorization(`Bearer ${accessToken}`);
            return networkTransport.sendRequest(config);
          },
          createResponse: (status, data) => ({ status, data, statusText: '', headers: {}, config }),
          createError: (isTimeout) =>
            new AxiosError('Injected fault', isTimeout ? 'ECONNABORTED' : 'ERR_NETWORK'),
        }),
    };
  }

  wrapTransfer(transfer: TransferAdapter): TransferAdapter {
    const wrap = (method: keyof TransferAdapter) => (request: TransferRequest) =>
      this.exchange({
        send: (accessToken) =>
          transfer[method](
            accessToken
              ? { ...request, headers: { Authorization: `Bearer ${accessToken}` } }
              : request,
          ),
        createResponse: (status, body) => ({ status, body }),
        createError: (isTimeout) => new TransferError(isTimeout ? 'timeout' : 'network'),
      });
    return { uploadChunk: wrap('uploadChunk'), downloadRange: wrap('downloadRange') };
  }

  private async exchange<Response>({
    send,
    createResponse,
    createError,
  }: Exchange<Response>): Promise<Response> {
    const fault = (this.isEnabled && this.random.pickWeighted(FAULTS)?.name) || 'none';
    this.counts[fault] = (this.counts[fault] ?? 0) + 1;
    switch (fault) {
      case 'none':
        return send();
      case 'expiredToken':
        return send('expired');
      case 'droppedRequest':
        throw createError(false);
      case 'droppedResponse':
      case 'timeoutAfterCommit':
        await send();
        throw createError(fault === 'timeoutAfterCommit');
      case 'serverError':
        return createResponse(500, '{"code":"internal_server_error","message":"Injected fault"}');
      case 'gatewayErrorAfterCommit':
        await send();
        return createResponse(502, '<html>Bad gateway</html>');
      case 'captivePortal':
        return createResponse(this.random.getBoolean(0.5) ? 200 : 403, '<html>Guest Wi-Fi</html>');
    }
  }
}
