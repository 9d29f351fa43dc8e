import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listTasks } from '@/db/queries/work';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { createTaskContext } from '@/dev/testing/taskScreens';

import { TaskFormScreen } from './TaskFormScreen';

async function saveForm(label: string) {
  await pressButton(label);
  await waitFor(() => expect(router.back).toHaveBeenCalled());
}

test('appends a new task to its package', async () => {
  const context = await createTaskContext('manager');
  await renderScreen(<TaskFormScreen />, context);
  await fillField('Title', 'Backfill');
  await saveForm('Create task');
  const tasks = listTasks(context.user.db, context.projectId, { filter: {}, today: '' }, 10);
  expect(tasks.map(({ title }) => title)).toEqual(['Lay duct', 'Backfill']);
});

test("keeps a colleague's change that arrives while the form is open", async () => {
  const context = await createTaskContext('manager');
  const { server, colleague, taskId, user, findTask } = context;
  await renderScreen(<TaskFormScreen taskId={taskId} />, context);
  await fillField('Title', 'Lay duct bundle');
  server.rows.update(colleague, taskId, { status: 'blocked' });
  await act(() => user.sync.syncNow());
  await saveForm('Save');
  expect(findTask()).toMatchObject({ title: 'Lay duct bundle', status: 'blocked' });
});

test('creates the task again if a colleague deletes it while the form is open', async () => {
  const context = await createTaskContext('manager');
  const { server, colleague, taskId, projectId, user } = context;
  await renderScreen(<TaskFormScreen taskId={taskId} />, context);
  await fillField('Title', 'Lay duct bundle');
  server.rows.remove(colleague, taskId);
  await act(() => user.sync.syncNow());
  await screen.findByText(/Saving creates it again/);
  await saveForm('Save');
  const tasks = listTasks(user.db, projectId, { filter: {}, today: '' }, 10);
  expect(tasks.map(({ title }) => title)).toEqual(['Lay duct bundle']);
});

test('refuses a work package that no longer exists', async () => {
  const context = await createTaskContext('manager');
  await renderScreen(<TaskFormScreen workPackageId={context.device.ids.createUuid()} />, context);
  await fillField('Title', 'Backfill');
  await pressButton('Create task');
  expect(await screen.findByRole('alert')).toHaveTextContent(/work package was deleted/);
});

test('refuses a weight above 10', async () => {
  const context = await createTaskContext('manager');
  await renderScreen(<TaskFormScreen taskId={context.taskId} />, context);
  await fillField('Weight', '11');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/10/);
  expect(context.findTask()?.weight).toBe(1);
});

test('asks for a work package first', async () => {
  await renderScreen(<TaskFormScreen />, await createScreenContext('manager'));
  await pressButton('New work package');
  await fillField('Name', 'Cabinets');
  await pressButton('Save');
  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('shows a field user no form', async () => {
  await renderScreen(<TaskFormScreen />, await createTaskContext('field'));
  await screen.findByRole('button', { name: 'OK' });
  expect(screen.queryByLabelText('Title')).toBeNull();
});
