import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type Account, createRow, createRows, updateRow } from '@/dev/demo/apiClient';

import type { Team } from './fixtures';

/** Makes the viewer a second manager, because only managers edit a task's text. */
export async function promoteViewer(
  { manager, viewer }: Team,
  projectId: string,
): Promise<Account> {
  const { data: members } = await manager.http.get(`/projects/${projectId}/members`);
  const membership = members.find(({ userId }: { userId: string }) => userId === viewer.id);
  await updateRow(manager, projectId, 'membership', membership, { role: 'manager' });
  return viewer;
}

export async function createTasks(
  manager: Account,
  projectId: string,
  titles: string[],
): Promise<string[]> {
  const workPackageId = await createRow(manager, projectId, 'workPackage', {
    name: 'Civil works north',
  });
  return createRows(
    manager,
    projectId,
    'task',
    titles.map((title) => ({ workPackageId, title })),
  );
}

/** Changes one text field of the task that the page shows. */
export async function editTask(
  page: Page,
  t: TFunction,
  field: 'title' | 'description',
  text: string,
): Promise<void> {
  await page.getByRole('button', { name: t('task.options') }).click();
  await page.getByRole('button', { name: t('task.edit') }).click();
  const input = page.getByRole('textbox', { name: t(`task.form.${field}`), exact: true });
  await input.fill(text);
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(input).toBeHidden();
}
