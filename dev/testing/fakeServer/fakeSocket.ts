import type { LiveSocket } from '@/services/api/client';

/** A socket whose server side a test drives. */
export class FakeSocket implements LiveSocket {
  onopen: (() => void) | null = null;
  onmessage: LiveSocket['onmessage'] = null;
  onclose: LiveSocket['onclose'] = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor() {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: unknown): void {
    this.sentMessages.push(JSON.parse(String(data)));
  }

  close(): void {
    this.isClosed = true;
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.onclose?.({ code });
  }
}
