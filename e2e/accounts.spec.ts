import { waitForMailLink } from '@/dev/demo/accounts';

import { pressButton } from './support/controls';
import { getEnvironment } from './support/environment';
import { createAccountDetails, expect, test } from './support/fixtures';
import { launchApp, restartApp, setPhone, signIn } from './support/phone';

test('an invited person signs in by link, and later with the password they chose', async ({
  openPhone,
  team,
  project,
}) => {
  const invitee = createAccountDetails('Mira Sommer');
  const managerPage = await openPhone(team.manager);
  await managerPage.getByRole('button', { name: 'Project menu' }).click();
  await managerPage.getByRole('button', { name: 'Members' }).click();
  await pressButton(managerPage, 'Invite a member');
  await managerPage.getByRole('textbox', { name: 'Email' }).fill(` ${invitee.email.toUpperCase()}`);
  await pressButton(managerPage, 'Send invitation');
  const link = await waitForMailLink(getEnvironment(), invitee.email);

  const page = await openPhone();
  await launchApp(page, `/magic-link${link.search}`);
  await page.getByRole('textbox', { name: 'Your name' }).fill(invitee.displayName);
  await page.getByLabel('New password').fill(invitee.password);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: project.name })).toBeVisible();
  await expect(managerPage.getByRole('button', { name: invitee.displayName })).toBeVisible();

  await page.getByRole('button', { name: 'Sync & settings' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');
  await signIn(page, invitee);
  await expect(page.getByRole('button', { name: project.name })).toBeVisible();
});

test('acceptance 11: a removed member’s phone drops the project at its next sync', async ({
  openPhone,
  team,
  project,
}) => {
  const fieldPage = await openPhone(team.field);
  const card = fieldPage.getByRole('button', { name: project.name });
  await expect(card).toContainText('Synced');
  await setPhone(fieldPage, { network: 'none' });

  const managerPage = await openPhone(team.manager);
  await managerPage.getByRole('button', { name: 'Project menu' }).click();
  await managerPage.getByRole('button', { name: 'Members' }).click();
  await managerPage.getByRole('button', { name: team.field.displayName }).click();
  await managerPage.getByRole('button', { name: 'Remove from project' }).click();
  const dialog = managerPage.getByRole('alertdialog');
  await expect(dialog).toContainText('Last synced');
  await dialog.getByRole('button', { name: 'Remove from project' }).click();
  await expect.poll(async () => (await team.field.http.get('/projects')).data).toEqual([]);
  await expect(card).toBeVisible();

  await setPhone(fieldPage, { network: 'wifi' });

  await expect(fieldPage.getByText(`“${project.name}” was removed from this phone`)).toBeVisible();
  await expect(card).toBeHidden();
  await setPhone(fieldPage, { network: 'none' });
  await restartApp(fieldPage);
  await expect(fieldPage.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
});
