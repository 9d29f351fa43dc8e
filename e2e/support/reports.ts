import type { Page } from '@playwright/test';

import type { FileContent } from '@/dev/demo/apiClient';

export async function addLibraryPhotos(page: Page, files: FileContent[], label = 'Library') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (
    await fileChooser
  ).setFiles(
    files.map(({ name, mime, bytes }) => ({ name, mimeType: mime, buffer: Buffer.from(bytes) })),
  );
}
