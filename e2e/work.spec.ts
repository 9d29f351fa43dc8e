import type { Page } from '@playwright/test';

import { createDocument, createRow, createRows } from '@/dev/demo/apiClient';
import { createTrenchPhoto } from '@/dev/demo/files';
import { createPoint, getOffsetPosition } from '@/dev/testing/mapFeatures';

import { getButton, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { drawRoute } from './support/map';
import { openProject, setPhone } from './support/phone';
import { addLibraryPhotos } from './support/reports';
import { createRouteTask } from './support/work';

async function createPackage(page: Page, name: string) {
  await pressButton(page, 'New work package');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
}

async function openTaskForm(page: Page, title: string) {
  await pressButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

test('acceptance 4: tasks of weight 1 at 100% and weight 3 at 0% make 25%', async ({
  team,
  project,
  openPhone,
}) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'work');
  await createPackage(page, 'Cabinets');

  await openTaskForm(page, 'Set cabinet');
  await page.getByRole('textbox', { name: 'Progress' }).fill('100');
  await pressButton(page, 'Create task');
  await pressButton(page, 'Mark as done');
  await openTaskForm(page, 'Splice cabinet');
  await page.getByRole('textbox', { name: 'Weight' }).fill('3');
  await pressButton(page, 'Create task');

  const workPackage = getButton(page, /^Cabinets/);
  await expect(workPackage).toContainText('1 of 2 done');
  await expect(workPackage.getByText('25%', { exact: true })).toBeVisible();
});

test('acceptance 6: a viewer has no status control and can comment', async ({
  team,
  project,
  openPhone,
}) => {
  const { taskId } = await createRouteTask(team, project.id);
  const [viewer, worker] = [await openPhone(team.viewer), await openPhone(team.field)];
  await openProject(worker, project, `tasks/${taskId}`);
  await openProject(viewer, project, 'work');

  await pressButton(viewer, /Lay duct bundle/);
  await viewer.getByLabel('Add a comment').fill('When does the road reopen?');
  await pressButton(viewer, 'Send');

  await expect(worker.getByText('When does the road reopen?')).toBeVisible();
  await expect(getButton(worker, /Change status/)).toBeVisible();
  await expect(getButton(viewer, /Change status/)).toHaveCount(0);
  await expect(viewer.getByRole('radio')).toHaveCount(0);
  await expect(getButton(viewer, 'Report')).toHaveCount(0);
});

test('a returned report stops counting until its author corrects it', async ({
  team,
  project,
  openPhone,
}) => {
  const { taskId } = await createRouteTask(team, project.id);
  await createRow(team.field, project.id, 'fieldReport', { taskId, builtLengthM: 131 });
  const [manager, author] = [await openPhone(team.manager), await openPhone(team.field)];
  await openProject(manager, project, 'work');
  await openProject(author, project, 'work');
  const workPackage = getButton(author, /^Civil works/);
  await expect(workPackage).toContainText('131 m built');

  await pressButton(manager, /1 report to review/);
  await pressButton(manager, 'Return');
  await manager.getByLabel('What needs correcting?').fill('Please measure again.');
  await pressButton(manager, 'Return to author');

  await expect(author.getByText('Please measure again.')).toBeVisible();
  await expect(workPackage).not.toContainText('built');

  await pressButton(author, 'File a correction');
  await author.getByLabel('Built so far').fill('113');
  await pressButton(author, 'Save report');

  await expect(workPackage).toContainText('113 m built');
  await expect(getButton(author, 'File a correction')).toHaveCount(0);
  await expect(manager.getByTestId('report-card')).toContainText('Correction');

  await pressButton(manager, 'Approve');
  await pressButton(author, /Lay duct bundle/);

  await expect(author.getByText('Approved by Jana Weber')).toBeVisible();
});

test('a manager creates one task for each matching feature', async ({
  team,
  project,
  openPhone,
}) => {
  const houses = ['Birkenweg 1', 'Birkenweg 2', 'Ostring 1'].map((name, index) => ({
    kind: 'object',
    objectType: 'house_connection',
    name,
    geometry: createPoint(index * 20, 0),
  }));
  await createRows(team.manager, project.id, 'feature', houses);
  await createRow(team.manager, project.id, 'workPackage', { name: 'Connections' });
  const page = await openPhone(team.manager);
  await openProject(page, project, 'work');
  await expect(getButton(page, /^Connections/)).toBeVisible();

  await pressButton(page, 'Add work');
  await pressButton(page, /Tasks from the map/);
  await page.getByRole('searchbox').fill('birken');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Continue with 2 items');
  await page.getByLabel('What is to be done?').fill('Connect');
  await pressButton(page, 'Create 2 tasks');

  await expect(page.getByText(/^Connect /)).toHaveText([
    'Connect Birkenweg 1',
    'Connect Birkenweg 2',
  ]);
});

test('the whole job: plan a route and its task, report offline, see the report', async ({
  team,
  openPhone,
}) => {
  const manager = await openPhone(team.manager);
  await pressButton(manager, 'New project');
  await manager.getByRole('textbox', { name: 'Name' }).fill('Pipe Lane');
  await manager.getByLabel('Sector').selectOption({ label: 'Fibre' });
  await pressButton(manager, 'Create project');
  await pressButton(manager, /^Pipe Lane/);
  await drawRoute(manager, [getOffsetPosition(-60, 20), getOffsetPosition(60, 20)], 'Birkenweg');
  await pressButton(manager, 'Close');

  await pressButton(manager, 'Project menu');
  await pressButton(manager, /Members/);
  await getButton(manager, 'Invite a member').first().click();
  await manager.getByRole('textbox', { name: 'Email' }).fill(team.field.email);
  await pressButton(manager, 'Send invitation');
  await expect(manager.getByText(team.field.displayName, { exact: true })).toBeVisible();
  await pressButton(manager, 'Back');

  await openTab(manager, 'Work');
  await createPackage(manager, 'Civil works');
  await openTaskForm(manager, 'Lay duct');
  await pressButton(manager, /^On the map/);
  await manager.getByRole('dialog').getByRole('button', { name: 'Birkenweg' }).click();
  await manager.getByLabel('Assignee').selectOption({ label: team.field.displayName });
  await pressButton(manager, 'Create task');

  const worker = await openPhone(team.field);
  await pressButton(worker, /^Pipe Lane/);
  await openTab(worker, 'Work');
  await pressButton(worker, /^Lay duct/);
  await setPhone(worker, { network: 'none' });
  await pressButton(worker, 'Report');
  await worker.getByLabel('Built so far').fill('45,5');
  await addLibraryPhotos(worker, [
    await createTrenchPhoto('start.jpg', 1),
    await createTrenchPhoto('end.jpg', 2),
  ]);
  await expect(getButton(worker, 'Photo 2')).toBeVisible();
  await pressButton(worker, 'Save report');
  await expect(worker.getByTestId('report-card')).toContainText('Local');
  await setPhone(worker, { network: 'cellular' });
  await expect(worker.getByTestId('report-card')).toContainText('Synced');
  await pressButton(worker, /^Birkenweg/);
  await expect(worker.getByRole('region', { name: 'Birkenweg' })).toContainText('45.5');

  await pressButton(manager, /1 report to review/);
  await expect(manager.getByTestId('report-card')).toContainText('45.5 m built');
  await pressButton(manager, 'Photo 2 of 2');
  const viewer = manager.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByRole('heading')).toHaveText('Photo 2 of 2');
  await expect(viewer.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('the photo viewer pages, and zooms by double tap and pinch', async ({
  team,
  project,
  openPhone,
}) => {
  const { taskId } = await createRouteTask(team, project.id);
  const report = { taskId, photoCount: 2 };
  const fieldReportId = await createRow(team.field, project.id, 'fieldReport', report);
  for (const sortOrder of [1, 2]) {
    const photo = await createTrenchPhoto(`${sortOrder}.jpg`, sortOrder);
    await createDocument(team.field, project.id, photo, {
      folder: 'photos',
      fieldReportId,
      sortOrder,
    });
  }
  const page = await openPhone(team.viewer);
  await openProject(page, project, `tasks/${taskId}`);
  await pressButton(page, 'Photo 2 of 2');
  await pressButton(page, 'Previous photo');
  const image = page.getByRole('img', { name: '1.jpg' }).locator('img').last();
  const getImageWidth = async () => Math.round((await image.boundingBox())?.width ?? 0);
  await expect(image).toBeInViewport({ ratio: 1 });

  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(getImageWidth).toBe(390 * 3);
  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(getImageWidth).toBe(390);

  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 140; offset += 20) {
    const touchPoints = [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: 400 }));
    const type = offset === 20 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect.poll(getImageWidth).toBeGreaterThan(390 * 2);
});
