import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FileContent } from '@/dev/demo/apiClient';
import { LARGE_FILE_BYTES } from '@/domain/transfers';

export function createTextFile(name: string, text: string): FileContent {
  return { name, mime: 'application/octet-stream', bytes: Buffer.from(text) };
}

/** A drawing that is just large enough to wait for Wi-Fi. */
export function createLargeDrawing(name: string): FileContent {
  return createTextFile(name, 'AC1032'.padEnd(LARGE_FILE_BYTES + 1));
}

/** The visible button whose name starts with `text`, such as a folder or a file's row. */
export function getButton(page: Page, text: string): Locator {
  const name = new RegExp(`^${text.replace(/[.*+?()[\]\\]/g, '\\$&')}`);
  return page.getByRole('button', { name }).last();
}

export async function openDocumentsTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('navigation.tabs.documents') }).click();
}

export async function openFileMenu(page: Page, t: TFunction, name: string): Promise<void> {
  await getButton(page, t('documents.options', { name })).click();
}

export async function addFiles(page: Page, t: TFunction, files: FileContent[]): Promise<void> {
  await getButton(page, t('documents.add.title')).click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, t('documents.add.files')).click();
  await (
    await chooser
  ).setFiles(
    files.map(({ name, mime, bytes }) => ({ name, mimeType: mime, buffer: Buffer.from(bytes) })),
  );
}
