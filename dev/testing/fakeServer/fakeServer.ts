import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FilesAdapter } from '@/device/files/types';
import { TransferError } from '@/device/transfer/errors';
import type { TransferAdapter, TransferRequest } from '@/device/transfer/types';
import type { Transport } from '@/services/api/client';
import type { Account, UploadStart } from '@/services/api/generated';

import { FakeAuth } from './fakeAuth';
import { FakeFiles } from './fakeFiles';
import { FakeRows, type FakeItem } from './fakeRows';
import { FakeSocket } from './fakeSocket';
import { HttpError, type FakeRequest, type FakeResponse } from './http';

/**
 * What happens to a request: a canned response, a timeout, a drop before or after the server has
 * handled it, or a delay until a promise resolves.
 */
export type Fault =
  FakeResponse | 'timeout' | 'dropRequest' | 'dropResponse' | { delayUntil: Promise<unknown> };

function serializeBody(body: unknown): string {
  return typeof body === 'string' ? body : (JSON.stringify(body) ?? '');
}

function getAccessToken(authorization: unknown): string | undefined {
  return typeof authorization === 'string' ? authorization.replace('Bearer ', '') : undefined;
}

/** The API in memory, behind the same HTTP boundary as the real server. */
export class FakeServer implements Transport {
  readonly auth = new FakeAuth();
  readonly rows = new FakeRows(this.auth.accounts);
  readonly files = new FakeFiles((fileId) => this.markUploaded(fileId));
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  /** Returns an error to refuse one item of a batch. */
  refuseItem: (item: FakeItem) => HttpError | undefined = () => undefined;
  private restoredAt: string | null = null;
  private faults: { route: string; fault: Fault; remainingCount: number }[] = [];

  /** Applies `fault` to the next `count` requests whose `METHOD /path` contains `route`. */
  injectFault(route: string, fault: Fault, count = Infinity): void {
    this.faults.push({ route, fault, remainingCount: count });
  }

  clearFaults(): void {
    this.faults = [];
    this.refuseItem = () => undefined;
  }

  /** Returns a function that restores the current state, as `pg_restore` and `resync-devices` do. */
  createBackup(): () => void {
    const restoreRows = this.rows.createBackup();
    const restoreFiles = this.files.createBackup();
    return () => {
      restoreRows();
      restoreFiles();
      this.restoredAt = new Date().toISOString();
    };
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter(({ method, url }) => `${method} ${url.pathname}`.includes(route));
  }

  sendRequest = async (config: InternalAxiosRequestConfig) => {
    const request = {
      method: String(config.method).toUpperCase(),
      url: new URL(String(config.url)),
      accessToken: getAccessToken(config.headers.Authorization),
      body: config.data ? JSON.parse(config.data) : {},
    };
    const { status, body } = await this.exchange(
      request,
      (isTimeout) => new AxiosError('No response', isTimeout ? 'ECONNABORTED' : 'ERR_NETWORK'),
    );
    return { status, statusText: '', headers: {}, config, data: serializeBody(body) };
  };

  openSocket(): FakeSocket {
    const socket = new FakeSocket();
    this.sockets.push(socket);
    return socket;
  }

  createTransferAdapter(files: FilesAdapter): TransferAdapter {
    const send = (method: string, { url, headers }: TransferRequest, bytes?: Uint8Array) =>
      this.exchange(
        {
          method,
          url: new URL(url),
          accessToken: getAccessToken(headers.Authorization),
          body: {},
          bytes,
        },
        (isTimeout) => new TransferError(isTimeout ? 'timeout' : 'network'),
      );
    return {
      async uploadChunk(request) {
        const { status, body } = await send(
          'PUT',
          request,
          await files.readBytes(request.path, request.range),
        );
        return { status, body: serializeBody(body) };
      },
      async downloadRange(request) {
        const { status, body } = await send('GET', request);
        if (request.signal?.aborted) throw new TransferError('aborted');
        if (!Buffer.isBuffer(body)) return { status, body: serializeBody(body) };
        const { offset, length } = request.range;
        await files.appendBytes(request.path, body.subarray(offset, offset + length));
        return { status: 206, body: '' };
      },
    };
  }

  private async exchange(
    request: FakeRequest,
    createError: (isTimeout: boolean) => Error,
  ): Promise<FakeResponse> {
    this.requests.push(request);
    const fault = this.takeFault(`${request.method} ${request.url.pathname}`);
    if (fault === 'timeout' || fault === 'dropRequest') throw createError(fault === 'timeout');
    if (typeof fault === 'object' && 'status' in fault) return fault;
    if (typeof fault === 'object') await fault.delayUntil;
    const response = this.respond(request);
    if (fault === 'dropResponse') throw createError(false);
    return response;
  }

  private takeFault(requestLine: string): Fault | undefined {
    const rule = this.faults.find(
      ({ route, remainingCount }) => remainingCount > 0 && requestLine.includes(route),
    );
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  private respond(request: FakeRequest): FakeResponse {
    try {
      const body = request.url.pathname.startsWith('/auth/')
        ? this.routeAuth(request)
        : this.route(request, this.auth.authenticate(request.accessToken));
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.status, body: error.getBody() };
    }
  }

  private routeAuth({ url, body }: FakeRequest): unknown {
    switch (url.pathname) {
      case '/auth/login':
        return this.auth.login(body.email, body.password);
      case '/auth/refresh':
        return this.auth.refresh(body.refreshToken);
      case '/auth/magic':
        return this.auth.sendMagicLink(body.email);
      case '/auth/magic/verify':
        return this.auth.verifyMagicLink(body.code);
      case '/auth/logout':
        return void this.auth.refreshTokens.delete(String(body.refreshToken));
      default:
        throw new HttpError(404, 'not_found');
    }
  }

  private route({ method, url, body, bytes }: FakeRequest, user: Account): unknown {
    const [id = ''] = /[0-9a-f-]{36}/.exec(url.pathname) ?? [];
    const since = Number(url.searchParams.get('since'));
    if (url.pathname.startsWith('/projects/')) this.rows.requireMembership(user, id);
    switch (`${method} ${url.pathname.replace(/[0-9a-f-]{36}/g, ':id')}`) {
      case 'GET /me':
        return user;
      case 'PATCH /me':
        return Object.assign(user, body);
      case 'PUT /me/password':
        return Object.assign(user, { hasPassword: true });
      case 'GET /config':
        return { tileSource: null };
      case 'GET /last-restore':
        return { restoredAt: this.restoredAt };
      case 'GET /projects':
        return this.rows.listProjects(user);
      case 'GET /projects/:id/sync':
        return this.rows.getSyncPage(id, since);
      case 'GET /projects/:id/history':
        return this.rows.getHistoryPage(id, since);
      case 'GET /projects/:id/members':
        return this.rows
          .list('membership')
          .filter((row) => row.projectId === id)
          .map((row) => ({ lastSyncedAt: null, ...row }));
      case 'POST /projects/:id/members/:id/resend':
        return undefined;
      case 'POST /outbox/batch':
        return { results: (body.items as FakeItem[]).map((item) => this.applyItem(user, item)) };
      case 'POST /files':
        return this.files.startUpload(body as UploadStart);
      case 'PUT /files/:id':
        return this.files.appendChunk(
          id,
          Number(url.searchParams.get('offset')),
          bytes ?? new Uint8Array(),
        );
      case 'GET /files/:id':
      case 'GET /files/:id/thumbnail':
        return this.files.read(id);
      default:
        throw new HttpError(404, 'not_found');
    }
  }

  private applyItem(user: Account, item: FakeItem): object {
    try {
      const refusal = this.refuseItem(item);
      if (refusal) throw refusal;
      return { id: item.id, status: 200, row: this.rows.applyItem(user, item) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { id: item.id, status: error.status, ...error.getBody() };
    }
  }

  private markUploaded(fileId: string): void {
    for (const document of this.rows.list('document')) {
      if (document.fileRef === fileId) this.rows.setFields(document.id, { isUploaded: true });
    }
  }
}
