import { waitForMailLink } from '@/dev/demo/accounts';
import { createRow } from '@/dev/demo/apiClient';

import { getEnvironment } from '../support/environment';
import { createAccountDetails } from '../support/fixtures';
import { launchApp, setPhone } from '../support/phone';
import { expect, test } from '../support/screenshots';

test('sign-in', async ({ openPhone, t, saveScreenshot }) => {
  const page = await openPhone();
  const emailField = page.getByRole('textbox', { name: t('auth.email') });
  await expect(emailField).toBeVisible();
  await saveScreenshot(page, 'accounts-sign-in');

  await emailField.fill(createAccountDetails('Jana Weber').email);
  await page.locator('input[type=password]').fill('not the password');
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await saveScreenshot(page, 'accounts-sign-in-error');

  await page.getByRole('button', { name: t('auth.requestLink') }).click();
  await expect(page.getByText(t('auth.linkSent.title'))).toBeVisible();
  await saveScreenshot(page, 'accounts-link-sent');

  await launchApp(page, '/magic-link?code=0123456789abcdef');
  await expect(page.getByText(t('auth.link.expiredTitle'))).toBeVisible();
  await saveScreenshot(page, 'accounts-link-expired');

  await setPhone(page, { network: 'none' });
  await page.getByRole('button', { name: t('auth.link.requestNew') }).click();
  await expect(page.getByText(t('auth.offline'))).toBeVisible();
  await saveScreenshot(page, 'accounts-sign-in-offline');
});

test('first sign-in', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const { email } = createAccountDetails('Mira Sommer');
  await createRow(team.manager, project.id, 'membership', { invitedEmail: email, role: 'field' });
  const link = await waitForMailLink(getEnvironment(), email);
  const page = await openPhone(team.viewer);

  await launchApp(page, `/magic-link${link.search}`);
  await expect(page.getByText(t('auth.link.signedInTitle'))).toBeVisible();
  await saveScreenshot(page, 'accounts-link-signed-in');

  await page.getByRole('button', { name: t('auth.link.useLink') }).click();
  await expect(page.getByText(t('auth.welcome.message'))).toBeVisible();
  await saveScreenshot(page, 'accounts-welcome');

  await page.getByRole('button', { name: t('auth.welcome.skip') }).click();
  await expect(page.getByRole('button', { name: project.name })).toBeVisible();
});

test('members', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const invitedEmail = createAccountDetails('Maximilian Hofmann').email;
  await createRow(team.manager, project.id, 'membership', { invitedEmail, role: 'field' });
  const page = await openPhone(team.manager);
  await page.getByRole('button', { name: t('navigation.menu.title') }).click();
  await page.getByRole('button', { name: t('members.title') }).click();
  await expect(page.getByText(invitedEmail)).toBeVisible();
  await saveScreenshot(page, 'accounts-members');

  await page.getByRole('button', { name: t('members.inviteTitle') }).click();
  await saveScreenshot(page, 'accounts-members-invite');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: team.field.displayName }).click();
  await saveScreenshot(page, 'accounts-members-member');
  await page.getByRole('button', { name: t('members.removal.action') }).click();
  await saveScreenshot(page, 'accounts-members-removal');
});

test('settings', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const page = await openPhone(team.field);
  await expect(page.getByRole('button', { name: project.name })).toBeVisible();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await expect(page.getByText(t('sync.status.synced'))).toBeVisible();
  await saveScreenshot(page, 'accounts-settings');

  await page.getByRole('button', { name: t('settings.password.change') }).click();
  await saveScreenshot(page, 'accounts-settings-password');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('settings.language') }).click();
  await saveScreenshot(page, 'accounts-settings-language');
});
