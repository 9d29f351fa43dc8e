import { expect, type Page } from '@playwright/test';

import type { PreviewSettings } from '@/dev/preview/previewSettings';

import { getEnvironment } from './environment';

export interface Credentials {
  email: string;
  password: string;
}

/** The dev entry point installs its API asynchronously, possibly after the load event. */
async function waitForPreviewApi(page: Page): Promise<void> {
  await page.waitForFunction(() => 'trenchlinePreview' in window);
}

/** Starts the app at `route`, as a cold start or a deep link does. */
export async function launchApp(page: Page, route = '/'): Promise<void> {
  await page.goto(getEnvironment().previewUrl + route);
  await waitForPreviewApi(page);
}

/** Ends the app and starts it again, at `route` or on the screen it showed. */
export async function restartApp(page: Page, route?: string): Promise<void> {
  await page.evaluate(() => window.trenchlinePreview.flush());
  await (route ? launchApp(page, route) : page.reload());
  await waitForPreviewApi(page);
}

/** Sets the phone's network, permissions, position or sensors. */
export async function setPhone(page: Page, settings: Partial<PreviewSettings>): Promise<void> {
  await page.evaluate((values) => window.trenchlinePreview.set(values), settings);
}

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  const passwordField = page.locator('input[type=password]');
  await page.locator('input[type=email]').fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Opens a project from the project list, and optionally restarts at one of its routes. */
export async function openProject(
  page: Page,
  project: { id: string; name: string },
  route?: string,
): Promise<void> {
  await page.getByText(project.name, { exact: true }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  if (route) {
    await restartApp(page, `/projects/${project.id}/${route}`);
  }
}
