import { toPng } from 'html-to-image';

import type { FilesAdapter } from '@/device/files/types';
import type { PrinterAdapter, SharingAdapter, ViewCaptureAdapter } from '@/device/output/types';

import { devToolsUrl } from './addresses';

/** Sharing is a download. */
export function createBrowserSharing(files: FilesAdapter): SharingAdapter {
  return {
    async shareFile({ path, name }) {
      const link = document.createElement('a');
      Object.assign(link, { href: files.getUri(path), download: name }).click();
    },
  };
}

/** A page cannot print to a file, so the dev tools server does it in Chromium. */
export function createBrowserPrinter(files: FilesAdapter): PrinterAdapter {
  return {
    async printToPdf(html, path) {
      const response = await fetch(`${devToolsUrl}/print`, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`POST /print failed with status=${response.status}`);
      await files.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}

export const browserViewCapture: ViewCaptureAdapter = {
  // In react-native-web, a View's ref is its DOM element.
  captureView: (view) => toPng(view as unknown as HTMLElement, { pixelRatio: 2 }),
};
