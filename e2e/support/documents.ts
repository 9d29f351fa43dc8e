import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FileContent } from '@/dev/demo/apiClient';
import { LARGE_FILE_BYTES } from '@/domain/transfers';

import { getButtonByPrefix, openTab, pickFiles } from './controls';

export function createTextFile(name: string, text: string): FileContent {
  return { name, mime: 'application/octet-stream', bytes: Buffer.from(text) };
}

/** A drawing that is just large enough to wait for Wi-Fi. */
export function createLargeDrawing(name: string): FileContent {
  return createTextFile(name, 'AC1032'.padEnd(LARGE_FILE_BYTES + 1));
}

export async function openDocumentsTab(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('navigation.tabs.documents'));
}

export async function openFileMenu(page: Page, t: TFunction, name: string): Promise<void> {
  await getButtonByPrefix(page, t('documents.options', { name })).click();
}

export async function addFiles(page: Page, t: TFunction, files: FileContent[]): Promise<void> {
  await getButtonByPrefix(page, t('documents.add.title')).click();
  await pickFiles(getButtonByPrefix(page, t('documents.add.files')), files);
}

/** Answers the start of every upload with `status` and the error `code`, until it is unrouted. */
export async function refuseUploads(page: Page, status: number, code: string): Promise<void> {
  await page.route('**/files', (route) =>
    route.fulfill({
      status,
      headers: { 'access-control-allow-origin': '*' },
      json: { code, message: 'Refused by the test' },
    }),
  );
}
