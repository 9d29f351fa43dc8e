import type { Page } from '@playwright/test';

import { createDocument, createRow, updateRow } from '@/dev/demo/apiClient';
import { createTextPdf, createTrenchPhoto } from '@/dev/demo/files';

import { getButtonByPrefix, pickFiles, pressButton } from '../support/controls';
import { openProject, restartApp, setPhone } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';
import { createRouteTask } from '../support/work';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(180, 350);
  await page.mouse.wheel(0, distance);
}

test('planning', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject, 'work');
  await expect(page.getByText('Lay duct bundle').first()).toBeVisible();
  await saveScreenshot(page, 'work-manager');
  await setPhone(page, { network: 'none' });

  const packageOptions = t('work.package.options', { name: 'Civil works north' });
  await pressButton(page, packageOptions);
  await saveScreenshot(page, 'work-package-menu');
  await pressButton(page, t('work.reorder.tasks'));
  await expect(page.getByText(t('work.reorder.tasksHint'))).toBeVisible();
  await saveScreenshot(page, 'work-reorder');
  await pressButton(page, t('common.close'));
  await pressButton(page, packageOptions);
  await pressButton(page, t('work.package.edit'));
  await expect(page.getByLabel(t('work.package.plannedLength'))).toBeVisible();
  await saveScreenshot(page, 'work-package-form');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('work.add'));
  await saveScreenshot(page, 'work-add');
  await getButtonByPrefix(page, t('work.bulk.title')).click();
  await page.getByRole('checkbox', { name: /\d/ }).first().click();
  await saveScreenshot(page, 'work-feature-tasks');
  await pressButton(page, t('work.bulk.next', { count: 1 }));
  await saveScreenshot(page, 'work-feature-tasks-form');

  await restartApp(page, `/projects/${demoProject.id}/task-form`);
  await pressButton(page, t('task.form.create'));
  await saveScreenshot(page, 'task-form');
  await scrollDown(page, 2000);
  await saveScreenshot(page, 'task-form-end');

  await restartApp(page, `/projects/${demoProject.id}/work?due=overdue`);
  await expect(page.getByText('Cross Parkstraße')).toBeVisible();
  await saveScreenshot(page, 'work-overdue');
  await pressButton(page, t('work.filter.overdue'));
  await saveScreenshot(page, 'work-due-filter');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.search'));
  await page.getByRole('searchbox').fill('Helicopter');
  await saveScreenshot(page, 'work-no-match');
});

test('task', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('field'));
  await openProject(page, demoProject, 'work');
  await expect(page.getByText('Lay duct bundle').first()).toBeVisible();
  await saveScreenshot(page, 'work-field');

  await pressButton(page, /Lay duct bundle.*Lindenallee east/);
  await expect(page.getByTestId('report-card').first()).toBeAttached();
  await saveScreenshot(page, 'task');
  await scrollDown(page, 520);
  await saveScreenshot(page, 'task-activity');
  await page.getByTestId('report-card').getByRole('button').first().click();
  await saveScreenshot(page, 'task-photo');
  await setPhone(page, { network: 'none' });
  await pressButton(page, t('photos.next'));
  await saveScreenshot(page, 'task-photo-offline');
  await pressButton(page, t('common.close'));

  await scrollDown(page, -2000);
  await getButtonByPrefix(page, t('task.changeStatus')).click();
  await saveScreenshot(page, 'task-status');
  await pressButton(page, t('common.close'));
  await page.getByLabel(t('task.comment.label')).fill('We need two more couplings tomorrow.');
  await page.getByRole('radio', { name: /100/ }).click();
  await saveScreenshot(page, 'task-confirm-done');
  await pressButton(page, t('report.confirmDone.confirm'));
  await saveScreenshot(page, 'task-undo');

  await pressButton(page, t('task.comment.send'));
  await pressButton(page, t('task.report'));
  await page.getByLabel(t('report.note')).fill('Trench backfilled and compacted.');
  await pressButton(page, t('report.save'));
  await expect(page.getByText(t('common.syncState.local'))).toBeVisible();
  await expect(page.getByText(t('report.saved'))).toBeHidden();
  await saveScreenshot(page, 'task-unsent');
});

test('review', async ({ team, project, openPhone, saveScreenshot, t }) => {
  test.slow();
  const manager = await openPhone(team.manager);
  await openProject(manager, project, 'work');
  await expect(manager.getByText(t('work.empty.title'))).toBeVisible();
  await saveScreenshot(manager, 'work-empty');

  const { taskId, featureId } = await createRouteTask(team, project.id);
  const changes = { dueDate: '2027-01-08', assigneeId: team.manager.id, status: 'blocked' };
  await updateRow(team.manager, project.id, 'task', { id: taskId, version: 1 }, changes);
  const permit = await createTextPdf('Traffic permit', ['Valid until 31 January']);
  await createDocument(team.manager, project.id, permit, { folder: 'plans', taskId });
  const fieldReportId = await createRow(team.field, project.id, 'fieldReport', {
    taskId,
    progress: 50,
    builtLengthM: 131.5,
    depthM: 0.6,
    layingMethod: 'open_trench',
    lat: 52.64,
    lon: 9.62,
    accuracyM: 80,
    photoCount: 5,
    note: 'Gas line crosses at no. 24.',
  });
  for (const sortOrder of [1, 2, 3, 4, 5]) {
    const photo = await createTrenchPhoto(`trench-${sortOrder}.jpg`, sortOrder);
    const fields = { folder: 'photos', taskId, fieldReportId, sortOrder };
    await createDocument(team.field, project.id, photo, fields);
  }

  await pressButton(manager, t('review.pendingCount', { count: 1 }));
  await expect(manager.getByText('+2')).toBeVisible();
  await saveScreenshot(manager, 'review');
  await pressButton(manager, t('review.return'));
  await manager.getByLabel(t('review.reason')).fill('The duct ends at 113.5 m. Please re-measure.');
  await saveScreenshot(manager, 'review-return');
  await pressButton(manager, t('review.returnSubmit'));
  await saveScreenshot(manager, 'review-empty');

  const author = await openPhone(team.field);
  await openProject(author, project, 'work');
  await expect(author.getByRole('button', { name: t('activity.report.correct') })).toBeVisible();
  await saveScreenshot(author, 'work-returned');

  const viewer = await openPhone(team.viewer);
  await openProject(viewer, project, `tasks/${taskId}`);
  await expect(viewer.getByText(permit.name)).toBeVisible();
  await saveScreenshot(viewer, 'task-viewer');
  await scrollDown(viewer, 2000);
  await saveScreenshot(viewer, 'task-history');
  await restartApp(viewer, `/projects/${project.id}/map?featureId=${featureId}`);
  await pressButton(viewer, t('map.feature.expand'));
  await viewer.getByTestId('report-card').scrollIntoViewIfNeeded();
  await saveScreenshot(viewer, 'task-feature-activity');
  await restartApp(viewer, `/projects/${project.id}/tasks/${featureId}`);
  await expect(viewer.getByText(t('task.missingTitle'))).toBeVisible();
  await saveScreenshot(viewer, 'task-deleted');
});

test('long names and attachments', async ({ team, project, openPhone, saveScreenshot, t }) => {
  const name = 'Glasfaserhausanschlussleitung Bürgermeister-Schmidt-Straße 112 bis 148, Nordseite';
  const { manager, field } = team;
  const workPackageId = await createRow(manager, project.id, 'workPackage', { name });
  const task = { workPackageId, title: name, assigneeId: field.id, dueDate: '2020-01-08' };
  await createRow(manager, project.id, 'task', { ...task, status: 'in_progress' });
  const page = await openPhone(field);
  await openProject(page, project, 'work');
  const taskRow = page.getByRole('button', { name: t('common.status.in_progress') });
  await expect(taskRow).toBeVisible();
  await saveScreenshot(page, 'work-long-names');
  await taskRow.click();

  await pressButton(page, t('task.options'));
  await saveScreenshot(page, 'task-menu');
  await pressButton(page, t('task.addAttachment'));
  await pressButton(page, t('documents.add.first'));
  const permit = await createTextPdf(name, ['Valid until 31 January']);
  await pickFiles(getButtonByPrefix(page, t('documents.add.files')), [permit]);
  await expect(page.getByText(t('documents.add.added', { count: 1 }))).toBeVisible();
  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('task.attachments'))).toBeVisible();
  await saveScreenshot(page, 'task-long-names');
  await getButtonByPrefix(page, permit.name).click();
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await saveScreenshot(page, 'task-attachment');
});
