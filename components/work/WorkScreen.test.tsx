import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { listTasks, listWorkPackages } from '@/db/queries/work';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { createTaskContext } from '@/dev/testing/taskScreens';

import type { WorkParams } from './workParams';
import { WorkScreen } from './WorkScreen';

function WorkTab() {
  const [params, setParams] = useState<WorkParams>({});
  return <WorkScreen params={params} onParamsChange={setParams} />;
}

/** Offline, so that no sync updates the screen between the steps of a test. */
function renderWorkTab(context: Awaited<ReturnType<typeof createScreenContext>>) {
  context.device.controls.setNetwork('none');
  return renderScreen(<WorkTab />, context);
}

test('opens on their own tasks for a field user', async () => {
  const context = await createTaskContext('field');
  context.createTask({ title: 'Splice', assigneeId: context.user.userId });
  await context.user.sync.syncNow();
  await renderWorkTab(context);
  await screen.findByText('Splice');
  expect(screen.queryByText('Lay duct')).toBeNull();
});

test('leads a field user without tasks to all tasks', async () => {
  await renderWorkTab(await createTaskContext('field'));
  await pressButton('Show all tasks');
  expect(await screen.findByText('Lay duct')).toBeOnTheScreen();
});

test('filters by status', async () => {
  await renderWorkTab(await createTaskContext('viewer'));
  await pressButton('Status');
  await pressButton(/Blocked/);
  expect(await screen.findByText('No matching tasks')).toBeOnTheScreen();
});

test.each(['1,5', '1.5'])('stores a planned length typed as "%s" as 1.5', async (text) => {
  const context = await createScreenContext('manager');
  await renderWorkTab(context);
  await pressButton('New work package');
  await fillField('Name', 'Cabinets');
  await fillField('Planned length (optional)', text);
  await pressButton('Save');
  await screen.findByText('Cabinets');
  expect(listWorkPackages(context.user.db, context.projectId)[0]?.plannedLengthM).toBe(1.5);
});

test('moves a task up', async () => {
  const context = await createTaskContext('manager');
  const { user, projectId } = context;
  context.createTask({ title: 'Splice' });
  await user.sync.syncNow();
  await renderWorkTab(context);
  await pressButton('Options for Civil works');
  await pressButton(/Reorder tasks/);
  await pressButton('Move Splice up');
  await waitFor(() =>
    expect(listTasks(user.db, projectId, { filter: {}, today: '' }, 1)[0]?.title).toBe('Splice'),
  );
});

test('moves a package down', async () => {
  const context = await createTaskContext('manager');
  const { user, projectId } = context;
  user.writer.create('workPackage', projectId, { name: 'Cabinets', order: 1 });
  await user.sync.syncNow();
  await renderWorkTab(context);
  await pressButton('Options for Civil works');
  await pressButton(/Reorder work packages/);
  await pressButton('Move Civil works down');
  await waitFor(() => expect(listWorkPackages(user.db, projectId)[0]?.name).toBe('Cabinets'));
});

test('deletes a package with its tasks after a confirmation', async () => {
  const context = await createTaskContext('manager');
  await renderWorkTab(context);
  await pressButton('Options for Civil works');
  await pressButton(/Delete work package/);
  await pressButton('Delete');
  await screen.findByText('No work planned yet');
  expect(context.findTask()).toBeUndefined();
});
