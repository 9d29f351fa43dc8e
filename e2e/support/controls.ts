import type { Locator, Page } from '@playwright/test';

import type { FileContent } from '@/dev/demo/apiClient';

type Scope = Page | Locator;

/** The buttons in `scope` whose whole name is the string `name`, or matches the pattern. */
export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** The topmost button whose name starts with `prefix`, such as a folder or a file's row. */
export function getButtonByPrefix(scope: Scope, prefix: string): Locator {
  return getButton(scope, new RegExp(`^${RegExp.escape(prefix)}`)).last();
}

/** Presses the topmost match: covered screens and sheets precede it in the DOM. */
export function pressButton(scope: Scope, name: string | RegExp): Promise<void> {
  return getButton(scope, name).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Presses `button` and answers the file picker that it opens with `files`. */
export async function pickFiles(button: Locator, files: FileContent[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(
    files.map(({ name, mime, bytes }) => ({ name, mimeType: mime, buffer: Buffer.from(bytes) })),
  );
}
