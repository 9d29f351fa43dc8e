import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast, type ToastAction } from 'sonner-native';

import { comments } from '@/db/schema';
import type { Task } from '@/db/types';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createRemoteDocument } from '@/dev/testing/remoteDocuments';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTaskContext } from '@/dev/testing/taskScreens';
import type { Role } from '@/domain/entities';

import { TaskScreen } from './TaskScreen';

async function openTask(role: Role, task?: Partial<Task>) {
  const context = await createTaskContext(role, task);
  const view = await renderScreen(<TaskScreen taskId={context.taskId} />, context);
  await screen.findByText('Lay duct');
  return {
    ...context,
    view,
    waitForTask: (expected: Partial<Task>) =>
      waitFor(() => expect(context.findTask()).toMatchObject(expected)),
  };
}

function chooseProgress(name: string) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

test('starts an open task when progress is set', async () => {
  const { waitForTask } = await openTask('field');
  await chooseProgress('50%');
  await waitForTask({ status: 'in_progress', progress: 50 });
});

test('forces 100% when the task is set to done', async () => {
  const { waitForTask } = await openTask('field');
  await pressButton('Change status: Open');
  await pressButton(/Done/);
  await waitForTask({ status: 'done', progress: 100 });
});

test.each([
  ['Mark as done', 'done'],
  ['Not yet', 'in_progress'],
] as const)('answering "%s" at 100%% leaves the task %s', async (answer, status) => {
  const { waitForTask } = await openTask('field');
  await chooseProgress('100%');
  await pressButton(answer);
  await waitForTask({ status, progress: 100 });
});

test('reopens a done task when its progress is lowered', async () => {
  const { waitForTask } = await openTask('field', { status: 'done', progress: 100 });
  await chooseProgress('75%');
  await waitForTask({ status: 'in_progress', progress: 75 });
});

test('restores status and progress when marking the task done is undone', async () => {
  const { waitForTask } = await openTask('field', { status: 'in_progress', progress: 60 });
  await pressButton('Change status: In progress');
  await pressButton(/Done/);
  await waitForTask({ status: 'done', progress: 100 });

  const [, options] = jest.mocked(toast.success).mock.lastCall ?? [];
  await act(() => (options?.action as ToastAction).onClick());

  await waitForTask({ status: 'in_progress', progress: 60 });
});

test('marks the current status as selected for screen readers', async () => {
  await openTask('field');
  await pressButton('Change status: Open');
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Open/);
});

test('says that changes are sent later while there is no signal', async () => {
  const { device } = await openTask('field');
  await act(() => device.controls.setNetwork('none'));
  expect(await screen.findByText('No signal. We send your changes later.')).toBeOnTheScreen();
});

test('offers a viewer no control but the comment box', async () => {
  await openTask('viewer');
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Send',
  ]);
});

test('offers a field user neither editing nor deleting', async () => {
  await openTask('field');
  await pressButton('Task options');
  expect(screen.getByText('Attach a file')).toBeOnTheScreen();
  expect(screen.queryByText(/Edit task|Delete task/)).toBeNull();
});

test('deletes the task after a confirmation', async () => {
  const { findTask } = await openTask('manager');
  await pressButton('Task options');
  await pressButton(/Delete task/);
  await pressButton('Delete');
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(findTask()).toBeUndefined();
});

test('opens an attachment', async () => {
  const context = await openTask('viewer');
  const { projectId, taskId } = context;
  const { id } = await act(() => createRemoteDocument(context, { name: 'Permit.pdf', taskId }));
  await pressButton(/Permit.pdf/);
  expect(router.navigate).toHaveBeenCalledWith(`/projects/${projectId}/files/${id}`);
});

test('keeps an unsent comment after leaving the task', async () => {
  const context = await openTask('viewer');
  await fillField('Add a comment', 'Is the road open?');
  await context.view.unmount();
  await renderScreen(<TaskScreen taskId={context.taskId} />, context);
  expect(await screen.findByDisplayValue('Is the road open?')).toBeOnTheScreen();
});

test('refuses a comment of more than 2,000 characters', async () => {
  const { user } = await openTask('viewer');
  await fillField('Add a comment', 'x'.repeat(2001));
  await pressButton('Send');
  expect(await screen.findByRole('alert')).toHaveTextContent(/2,?000/);
  expect(user.db.select().from(comments).all()).toEqual([]);
});

test('says that the task is gone when a colleague deletes it', async () => {
  const { server, colleague, taskId, user } = await openTask('field');
  server.rows.remove(colleague, taskId);
  await act(() => user.sync.syncNow());
  expect(await screen.findByText('This task no longer exists')).toBeOnTheScreen();
});

test('describes a change in the history', async () => {
  const { server, colleague, taskId, user } = await openTask('viewer');
  server.rows.update(colleague, taskId, { status: 'blocked' });
  await act(() => user.sync.syncNow());
  expect(await screen.findByText('Status: Open → Blocked')).toBeOnTheScreen();
});
