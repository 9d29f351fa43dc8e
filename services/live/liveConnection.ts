import { z } from 'zod';

import type { LiveSocket, Transport } from '../api/client';
import { ApiError } from '../api/errors';
import { parseJson } from '../api/responses';
import type { UserContext } from '../context';
import { Worker } from '../worker';

const TOKEN_REFUSED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 s. A dead connection raises no event of its own. */
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const changeMessageSchema = z.object({
  type: z.enum(['ready', 'projectChanged', 'projectRemoved']),
});

/** Holds a WebSocket while the app is in the foreground. Messages only prompt a pull. */
export class LiveConnection {
  private readonly worker: Worker;
  private closeSocket: (() => void) | null = null;
  private failureCount = 0;

  constructor(
    private readonly context: UserContext,
    private readonly transport: Transport,
    private readonly onChange: () => void,
  ) {
    this.worker = new Worker(() => this.connect(), context.device.crashReporter.captureError);
  }

  start(): void {
    this.worker.start();
  }

  stop(): Promise<void> {
    this.closeSocket?.();
    return this.worker.stop();
  }

  /** Call after a change of network or app state. A socket does not survive either. */
  reconnect(): void {
    this.failureCount = 0;
    this.closeSocket?.();
    void this.worker.request();
  }

  private shouldConnect(): boolean {
    const { device, network } = this.context;
    return (
      !this.worker.isStopped && device.appState.isActive() && network.getState().type !== 'none'
    );
  }

  private async connect(): Promise<number | null> {
    if (!this.shouldConnect()) return null;
    try {
      await this.context.authorize((accessToken) => this.listen(accessToken));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    const delayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
    );
    this.failureCount += 1;
    // Jitter keeps the phones from reconnecting all at once after a server restart.
    return delayMs * (0.5 + Math.random() / 2);
  }

  /** Settles when the socket closes; rejects with a 401 if the server refused the token. */
  private async listen(accessToken: string): Promise<void> {
    if (!this.shouldConnect()) return;
    const url = `${this.context.device.config.apiUrl.replace(/^http/, 'ws')}/live`;
    const socket = this.transport.openSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    if ((await this.receiveUntilClosed(socket)) === TOKEN_REFUSED_CLOSE_CODE) {
      throw new ApiError('unauthenticated', 'The socket was closed with code 4401', 401);
    }
  }

  /** Resolves to the server's close code, or undefined if this side closed the socket. */
  private receiveUntilClosed(socket: LiveSocket): Promise<number | undefined> {
    return new Promise((resolve) => {
      const close = (code?: number) => {
        clearTimeout(silenceTimer);
        this.closeSocket = socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        resolve(code);
      };
      let silenceTimer = setTimeout(() => close(), SILENCE_TIMEOUT_MS);
      this.closeSocket = close;
      socket.onclose = (event) => close(event.code);
      socket.onmessage = (event) => {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(() => close(), SILENCE_TIMEOUT_MS);
        this.failureCount = 0;
        if (changeMessageSchema.safeParse(parseJson(String(event.data))).success) this.onChange();
      };
    });
  }
}
