import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { MembersScreen } from './MembersScreen';

async function inviteMember(email: string) {
  await pressButton('Invite a member');
  await fillField('Email', email);
  await pressButton('Send invitation');
}

test('lists an invitation made offline as not sent', async () => {
  const context = await createScreenContext();
  context.device.controls.setNetwork('none');
  await renderScreen(<MembersScreen />, context);

  await inviteMember('tom@example.com');

  expect(await screen.findByText('Field worker · Not sent yet')).toBeOnTheScreen();
});

test('resends an invitation', async () => {
  const context = await createScreenContext();
  await renderScreen(<MembersScreen />, context);
  await inviteMember('tom@example.com');

  await pressButton('Resend invitation to tom@example.com');

  await waitFor(() => expect(context.server.listRequests('/resend')).toHaveLength(1));
});

test('refuses to invite an existing member', async () => {
  await renderScreen(<MembersScreen />, await createScreenContext());
  await screen.findByText('Mira Sommer');

  await inviteMember('MIRA@example.com');

  expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
});

test('moves a member to the section of their new role', async () => {
  await renderScreen(<MembersScreen />, await createScreenContext());
  await pressButton(/Mira Sommer/);
  await pressButton('Role, Manager');
  await fireEvent.press(screen.getByText('Viewer'));
  await pressButton('Done');

  await pressButton('Change role');

  expect(await screen.findByText('Viewers · 1')).toBeOnTheScreen();
});

test('says that the last sync is unknown when removing a member offline', async () => {
  const context = await createScreenContext();
  context.server.injectFault('/members', 'dropRequest');
  await renderScreen(<MembersScreen />, context);
  await pressButton(/Mira Sommer/);

  await pressButton('Remove from project');

  expect(await screen.findByText(/^Their last sync could not be checked/)).toBeOnTheScreen();
});

test('does not let the last manager leave', async () => {
  const context = await createScreenContext();
  const { server, account, colleague, projectId, user } = context;
  server.rows.remove(account, server.rows.requireMembership(colleague, projectId).id);
  await user.sync.syncNow();
  await renderScreen(<MembersScreen />, context);

  await pressButton(/Jana Keller/);

  expect(screen.getByText(/^A project needs one manager/)).toBeOnTheScreen();
  expect(screen.queryByText('Leave project')).toBeNull();
});
