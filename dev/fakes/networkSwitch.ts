import { previewStore } from './previewStore';

// Browsers refuse port 1 without opening a connection, which yields a genuine network error.
const UNREACHABLE_HOST = 'localhost:1';

/** Makes "no network" fail new requests to `apiUrl` or for map tiles, and cut the ones that are open. */
export function installNetworkSwitch(apiUrl: string): void {
  const apiHost = new URL(apiUrl).host;
  let connection = new AbortController();

  const isRemoteUrl = (url: string | URL) => {
    const { host, pathname } = new URL(url, location.href);
    return host === apiHost || pathname.startsWith('/tiles/');
  };
  const isOffline = () => previewStore.getState().network === 'none';
  const routeUrl = (url: string | URL) =>
    isOffline() && isRemoteUrl(url)
      ? String(url).replace(new URL(url).host, UNREACHABLE_HOST)
      : url;

  previewStore.subscribe(() => {
    if (!isOffline()) return;
    connection.abort(new TypeError('The preview is offline'));
    connection = new AbortController();
  });

  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (!isRemoteUrl(request.url)) return browserFetch(request);
    if (isOffline()) return Promise.reject(new TypeError('The preview is offline'));
    return browserFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      super.open(method, routeUrl(url));
      if (!isRemoteUrl(url)) return;
      const { signal } = connection;
      const failRequest = () => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      signal.addEventListener('abort', failRequest);
      this.addEventListener('loadend', () => signal.removeEventListener('abort', failRequest));
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(routeUrl(url), protocols);
      if (isRemoteUrl(url)) connection.signal.addEventListener('abort', () => this.close());
    }
  };
}
