import { deleteRow, updateRow } from '@/dev/demo/apiClient';

import { addFiles, createTextFile, refuseUploads } from '../support/documents';
import { openProject, restartApp, setPhone } from '../support/phone';
import { expect, test } from '../support/screenshots';
import { createTasks, editTask, promoteViewer } from '../support/taskEdits';

test('unsent work and conflicts', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const colleague = await promoteViewer(team, project.id);
  const [changedId = '', deletedId = ''] = await createTasks(team.manager, project.id, [
    'Cross Parkstraße',
    'Restore pavement',
  ]);
  const page = await openPhone(team.manager);
  await openProject(page, project, `tasks/${changedId}`);
  await expect(page.getByText('Cross Parkstraße')).toBeVisible();
  await setPhone(page, { network: 'none' });
  await editTask(page, t, 'title', 'Cross Parkstraße by drilling');
  await restartApp(page, `/projects/${project.id}/tasks/${deletedId}`);
  await editTask(page, t, 'description', 'Reuse the old slabs in front of no. 24.');

  await restartApp(page, '/settings');
  await expect(page.getByText(t('sync.pending.share'))).toBeVisible();
  await saveScreenshot(page, 'sync-waiting');
  await page.getByRole('button', { name: 'Restore pavement' }).click();
  await saveScreenshot(page, 'sync-item');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await saveScreenshot(page, 'sync-sign-out');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await updateRow(
    colleague,
    project.id,
    'task',
    { id: changedId, version: 1 },
    { title: 'Cross Parkstraße at no. 12' },
  );
  await deleteRow(colleague, project.id, 'task', { id: deletedId, version: 1 });
  await restartApp(page, '/unsent');
  await setPhone(page, { network: 'wifi' });
  await expect(page.getByRole('dialog', { name: t('sync.conflict.title') })).toBeVisible();
  await saveScreenshot(page, 'sync-conflict');
  await page.getByRole('button', { name: t('common.close') }).click();

  await expect(page.getByRole('dialog', { name: t('sync.deleted.title') })).toBeVisible();
  await saveScreenshot(page, 'sync-deleted');
  await page.getByRole('button', { name: t('sync.deleted.keep') }).click();
  await saveScreenshot(page, 'sync-problems');
});

test('failed uploads', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const page = await openPhone(team.field);
  await openProject(page, project, 'documents');
  await refuseUploads(page, 415, 'unsupported_file_type');
  await addFiles(page, t, [
    createTextFile('Splice list.csv', 'fibre;tray'),
    createTextFile('Measurements Lindenallee east, cabinet 12 to no. 48.csv', 'fibre;loss'),
  ]);
  await expect(page.getByText(t('documents.transfer.failed'), { exact: true })).toHaveCount(2);

  await restartApp(page, '/settings');
  await expect(page.getByText(t('sync.pending.retryAll', { count: 2 }))).toBeVisible();
  await saveScreenshot(page, 'sync-failed');
  await page.getByText(t('settings.storage.clear')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'sync-storage');
});
