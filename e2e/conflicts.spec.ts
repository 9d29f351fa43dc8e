import type { Account } from '@/dev/demo/apiClient';
import { i18n } from '@/i18n';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openProject, setPhone } from './support/phone';
import { pullRows } from './support/server';
import { createTasks, editTask, promoteViewer } from './support/taskEdits';

test('acceptance 8: the second of two offline edits of a task title opens the conflict dialog', async ({
  openPhone,
  team,
  project,
}) => {
  const colleague = await promoteViewer(team, project.id);
  const [taskId] = await createTasks(team.manager, project.id, ['Cross Parkstraße']);

  async function editTitleOffline(account: Account, title: string) {
    const page = await openPhone(account);
    await openProject(page, project, `tasks/${taskId}`);
    await expect(page.getByRole('heading', { name: 'Cross Parkstraße' })).toBeVisible();
    await setPhone(page, { network: 'none' });
    await editTask(page, i18n.t, 'title', title);
    return page;
  }

  async function getServerTitle() {
    const { tasks } = await pullRows(team.manager, project.id);
    return tasks[0].title;
  }

  const firstPage = await editTitleOffline(colleague, 'Cross at no. 12');
  const secondPage = await editTitleOffline(team.manager, 'Cross by drilling');
  await setPhone(firstPage, { network: 'wifi' });
  await expect.poll(getServerTitle).toBe('Cross at no. 12');
  await setPhone(secondPage, { network: 'wifi' });

  const dialog = secondPage.getByRole('dialog', { name: 'Changed by someone else' });
  await expect(dialog.getByText('Cross by drilling', { exact: true })).toBeVisible();
  await expect(dialog.getByText('Cross at no. 12', { exact: true })).toBeVisible();
  await expect(dialog).toContainText(colleague.displayName);

  await pressButton(dialog, 'Keep mine');
  await expect(firstPage.getByRole('heading', { name: 'Cross by drilling' })).toBeVisible();
  await expect(dialog).toBeHidden();
});
