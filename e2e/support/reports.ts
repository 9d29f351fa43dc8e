import type { Page } from '@playwright/test';

import type { FileContent } from '@/dev/demo/apiClient';

import { pickFiles } from './controls';

export async function addLibraryPhotos(page: Page, files: FileContent[], label = 'Library') {
  await pickFiles(page.getByRole('button', { name: label }), files);
}
