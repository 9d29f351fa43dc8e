import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, usePreventRemove } from 'expo-router';

import { findProject } from '@/db/queries/projects';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { EditProjectScreen } from './EditProjectScreen';
import { ProjectListScreen } from './ProjectListScreen';

describe('ProjectListScreen', () => {
  test('finds a project regardless of case and umlauts', async () => {
    const context = await createScreenContext();
    context.server.rows.createProject(context.account, { name: 'Mühlenweg' });
    await context.user.sync.syncNow();
    await renderScreen(<ProjectListScreen />, context);

    await pressButton('Search');
    await fillField('Search projects', 'MUHLEN');

    expect(screen.getByText('Mühlenweg')).toBeOnTheScreen();
    expect(screen.queryByText('Pipe Lane')).toBeNull();
  });

  test('offers a field user no manager actions', async () => {
    await renderScreen(<ProjectListScreen />, await createScreenContext('field'));

    await pressButton('Project menu');

    expect(await screen.findByText('Offline maps')).toBeOnTheScreen();
    expect(screen.queryByText(/New project|Edit project|Members|Import a plan/)).toBeNull();
  });

  test('tells a removed member how much unsent work was wiped', async () => {
    const context = await createScreenContext();
    const { server, colleague, membershipId, projectId, user } = context;
    server.rows.remove(colleague, membershipId);
    user.writer.create('workPackage', projectId, { name: 'North' });
    await user.sync.syncNow();

    await renderScreen(<ProjectListScreen />, { ...context, projectId: undefined });

    expect(await screen.findByText(/1 unsent item was removed/)).toBeOnTheScreen();
  });
});

describe('EditProjectScreen', () => {
  test('keeps a field that a colleague changed while the form was open', async () => {
    const context = await createScreenContext();
    const { server, colleague, projectId, user } = context;
    await renderScreen(<EditProjectScreen />, context);
    await fillField('Name', 'Pipe Lane east');
    server.rows.update(colleague, projectId, { description: 'Phase 2' });
    await act(() => user.sync.syncNow());

    await pressButton('Save changes');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(findProject(user.db, projectId)).toMatchObject({
      name: 'Pipe Lane east',
      description: 'Phase 2',
    });
  });

  test('rejects an end date before the start date', async () => {
    await renderScreen(<EditProjectScreen />, await createScreenContext());
    await pressButton('End date');
    await fireEvent.changeText(screen.getByTestId('date-picker'), '2026-12-31');
    await pressButton('Done');

    await pressButton('Save changes');

    expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
  });

  test('guards against leaving once something is typed', async () => {
    await renderScreen(<EditProjectScreen />, await createScreenContext());

    await fillField('Description (optional)', 'Phase 2');

    expect(usePreventRemove).toHaveBeenLastCalledWith(true, expect.any(Function));
  });

  test('keeps deletion disabled while the typed name differs', async () => {
    await renderScreen(<EditProjectScreen />, await createScreenContext());
    await pressButton('Delete project');

    await fillField('Type the project’s name to confirm', 'Pipe');

    expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
  });

  test('shows a viewer no form', async () => {
    await renderScreen(<EditProjectScreen />, await createScreenContext('viewer'));

    expect(await screen.findByText('For managers only')).toBeOnTheScreen();
  });
});
