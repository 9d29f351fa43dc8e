import { screen, waitFor } from '@testing-library/react-native';

import { findRow } from '@/db/rows';
import { pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import type { UpdatePayload } from '@/services/writes/payloads';

import { ConflictPrompt } from './ConflictPrompt';

/** Edits a task offline while a colleague changes it, or deletes it if `theirs` is null. */
async function renderCollision(mine: UpdatePayload<'task'>, theirs: UpdatePayload<'task'> | null) {
  const context = await createScreenContext();
  const { server, colleague, projectId, user, device } = context;
  const workPackageId = server.rows.create(colleague, 'workPackage', projectId, {
    name: 'North',
  }).id;
  const taskId = server.rows.create(colleague, 'task', projectId, {
    workPackageId,
    title: 'Dig',
  }).id;
  await user.sync.syncNow();
  device.controls.setNetwork('none');
  user.writer.update('task', taskId, mine);
  if (theirs) server.rows.update(colleague, taskId, theirs);
  else server.rows.remove(colleague, taskId);
  device.controls.setNetwork('wifi');
  await user.sync.syncNow();
  await renderScreen(<ConflictPrompt />, context);
  return { ...context, taskId };
}

test('shows both values and who made the other change', async () => {
  await renderCollision({ title: 'Dig by hand' }, { title: 'Drill' });

  expect(await screen.findByText('Dig by hand')).toBeOnTheScreen();
  expect(await screen.findByText('Drill')).toBeOnTheScreen();
  expect(screen.getByText(/^Mira Sommer · today/)).toBeOnTheScreen();
});

test('shows statuses and dates in the user’s words', async () => {
  await renderCollision(
    { status: 'in_progress', dueDate: '2027-02-01' },
    { status: 'blocked', dueDate: '2027-03-01' },
  );

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(await screen.findByText('1 Mar 2027')).toBeOnTheScreen();
});

test('sends the user’s value after Keep mine', async () => {
  const { server, taskId } = await renderCollision({ title: 'Dig by hand' }, { title: 'Drill' });

  await pressButton('Keep mine');

  await waitFor(() => expect(server.rows.find(taskId)?.title).toBe('Dig by hand'));
});

test('takes the colleague’s value after Keep theirs', async () => {
  const { user, taskId } = await renderCollision({ title: 'Dig by hand' }, { title: 'Drill' });

  await pressButton('Keep theirs');

  await waitFor(() => expect(findRow(user.db, 'task', taskId)?.title).toBe('Drill'));
});

test('shows the user’s text when the task was deleted', async () => {
  await renderCollision({ description: 'Gas line at 0.6 m' }, null);

  expect(await screen.findByText('Deleted by someone else')).toBeOnTheScreen();
  expect(await screen.findByText('Gas line at 0.6 m')).toBeOnTheScreen();
});
