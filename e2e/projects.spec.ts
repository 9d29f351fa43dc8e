import { createManagerAccount } from '@/dev/demo/accounts';

import { pressButton } from './support/controls';
import { getEnvironment } from './support/environment';
import { createAccountDetails, expect, test } from './support/fixtures';
import { restartApp, setPhone } from './support/phone';

test('acceptance 1: a new manager sees the empty state and creates a project at 0%', async ({
  openPhone,
}) => {
  const manager = await createManagerAccount(getEnvironment(), createAccountDetails('Nora Brandt'));
  const page = await openPhone(manager);
  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();

  await pressButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pipe Lane');
  await page.getByLabel('Sector').selectOption({ label: 'Water' });
  await pressButton(page, 'Create project');

  const card = page.getByRole('button', { name: /Pipe Lane/ });
  await expect(card.getByText('0%', { exact: true })).toBeVisible();
  await expect(card).toContainText('Synced');
  const { data: projects } = await manager.http.get('/projects');
  expect(projects).toMatchObject([{ name: 'Pipe Lane', sector: 'water' }]);
});

test('a cached session opens the project list in offline mode', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.field);
  await expect(page.getByRole('button', { name: project.name })).toContainText('Synced');

  await setPhone(page, { network: 'none' });
  await restartApp(page);

  await expect(page.getByText(/^Offline mode/)).toBeVisible();
  await expect(page.getByRole('button', { name: project.name })).toContainText('Offline');
});

test('an edited project form asks before closing and can still delete the project', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.manager);
  await page.getByRole('button', { name: 'Project menu' }).click();
  await page.getByRole('button', { name: 'Edit project' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Cancelled by the client');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Delete project');
  await page.getByRole('textbox', { name: /name to confirm/ }).fill(project.name);
  await pressButton(page, 'Delete for everyone');

  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  await expect.poll(async () => (await team.manager.http.get('/projects')).data).toEqual([]);
});

test('an edited project form leaves on Discard and on Save', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.manager);
  async function typeProjectName(name: string) {
    await page.getByRole('button', { name: 'Project menu' }).click();
    await page.getByRole('button', { name: 'Edit project' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
  }

  await typeProjectName('Discarded name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('button', { name: project.name })).toBeVisible();

  await typeProjectName('Saved name');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('button', { name: 'Saved name' })).toBeVisible();
});
