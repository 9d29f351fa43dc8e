import { expect, type Page } from '@playwright/test';

import type { Position } from '@/domain/geometry/types';
import { convertPositionToScreen, type Camera } from '@/domain/map/camera';

export async function getCamera(page: Page): Promise<Camera> {
  return JSON.parse((await page.getByTestId('map').last().getAttribute('data-camera')) ?? '');
}

/** Where `position` is on the page. */
export async function getPagePoint(page: Page, position: Position): Promise<[number, number]> {
  const camera = await getCamera(page);
  const box = (await page.getByTestId('map').last().boundingBox())!;
  const [x, y] = convertPositionToScreen({ camera, size: box }, position);
  return [box.x + x, box.y + y];
}

export async function tapMap(page: Page, ...positions: Position[]): Promise<void> {
  for (const position of positions) {
    await page.mouse.click(...(await getPagePoint(page, position)));
  }
}

/** An empty project's map opens on the whole country and then moves to the phone's position. */
export async function waitForStreetLevel(page: Page): Promise<void> {
  await expect.poll(async () => (await getCamera(page)).zoom).toBeGreaterThan(15);
}

export async function drawRoute(page: Page, positions: Position[], name: string): Promise<void> {
  await waitForStreetLevel(page);
  await page.getByRole('button', { name: 'Draw', exact: true }).click();
  await tapMap(page, ...positions);
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('region', { name })).toBeVisible();
}
