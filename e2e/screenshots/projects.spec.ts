import { deleteRow } from '@/dev/demo/apiClient';

import { pressButton } from '../support/controls';
import { launchApp, openProject, setPhone } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';

test('project list', async ({ openPhone, demoProject, t, saveScreenshot }) => {
  const page = await openPhone(getDemoAccount('manager'));
  const card = page.getByRole('button', { name: demoProject.name });
  await expect(card).toContainText(t('sync.badge.synced'));
  await saveScreenshot(page, 'projects-list');

  await page
    .getByRole('button', { name: t('navigation.menu.title') })
    .first()
    .click();
  await saveScreenshot(page, 'projects-menu');
  await page.getByRole('button', { name: t('common.close') }).click();

  await setPhone(page, { network: 'none' });
  await saveScreenshot(page, 'projects-offline');

  await page.getByRole('button', { name: t('common.search') }).click();
  await page.getByRole('searchbox').fill('Harbour');
  await saveScreenshot(page, 'projects-no-match');
  await page.getByRole('button', { name: t('projects.noMatch.reset') }).click();

  await openProject(page, demoProject);
  await page.getByRole('button', { name: t('navigation.capture.title') }).click();
  await saveScreenshot(page, 'projects-capture');
});

test('project form', async ({ openPhone, team, t, saveScreenshot }) => {
  const page = await openPhone(team.manager);
  await expect(page.getByText(t('projects.empty.manager'))).toBeVisible();
  await saveScreenshot(page, 'projects-empty-manager');

  await page.getByRole('button', { name: t('projects.new') }).click();
  await saveScreenshot(page, 'projects-form');

  const nameField = page.getByRole('textbox', { name: t('projects.form.name'), exact: true });
  const createButton = page.getByRole('button', { name: t('projects.form.create') });
  await nameField.fill('A');
  await page.getByLabel(t('projects.form.evidenceInterval')).fill('1,500');
  await createButton.click();
  await saveScreenshot(page, 'projects-form-errors');
  await pressButton(page, t('common.close'));
  await saveScreenshot(page, 'projects-form-discard');
  await pressButton(page, t('common.discardChanges.keepEditing'));

  await nameField.fill('Fernwärmeverbindungsleitung Heizkraftwerk Süd, Bauabschnitt 2');
  await page.getByLabel(t('projects.form.evidenceInterval')).fill('25');
  await createButton.click();
  await expect(page.getByText(t('projects.form.created'))).toBeVisible();
  await saveScreenshot(page, 'projects-created');

  await page.getByRole('button', { name: t('navigation.menu.title') }).click();
  await page.getByRole('button', { name: t('navigation.menu.edit') }).click();
  await page.getByRole('button', { name: t('projects.deletion.title') }).click();
  await saveScreenshot(page, 'projects-deletion');
});

test('removed project', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const page = await openPhone(team.field);
  await openProject(page, project, 'members');
  await expect(page.getByText(t('navigation.managersOnly.title'))).toBeVisible();
  await saveScreenshot(page, 'projects-managers-only');

  await deleteRow(team.manager, project.id, 'project', { id: project.id, version: 1 });
  await expect(page.getByText(t('navigation.projectGone.title'))).toBeVisible();
  await saveScreenshot(page, 'projects-gone');

  await page.getByRole('button', { name: t('navigation.backToProjects') }).click();
  await expect(page.getByText(t('projects.removed.message'))).toBeVisible();
  await saveScreenshot(page, 'projects-empty-member');

  await launchApp(page, '/unknown');
  await expect(page.getByText(t('navigation.notFound.title'))).toBeVisible();
  await saveScreenshot(page, 'projects-not-found');
});
