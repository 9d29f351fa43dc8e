import { act, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/testing/fakeServer/http';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { i18n } from '@/i18n';

import { SettingsScreen } from './SettingsScreen';

const ITEM_TITLE = 'Work package, North';

async function renderUnsentItem() {
  const context = await createScreenContext();
  context.device.controls.setNetwork('none');
  context.user.writer.create('workPackage', context.projectId, { name: 'North' });
  await renderScreen(<SettingsScreen />, context);
  await screen.findByText(ITEM_TITLE);
  return context;
}

async function renderRefusedItem() {
  const context = await createScreenContext();
  const { server, projectId, user } = context;
  server.refuseItem = () => new HttpError(403, 'permission_denied');
  user.writer.create('workPackage', projectId, { name: 'North' });
  await user.sync.syncNow();
  await renderScreen(<SettingsScreen />, context);
  return context;
}

afterEach(() => act(() => i18n.changeLanguage('en')));

test('says why an item is waiting', async () => {
  await renderUnsentItem();

  expect(screen.getByText('Waiting for a signal')).toBeOnTheScreen();
});

test('says why the server refused an item', async () => {
  await renderRefusedItem();

  expect(
    await screen.findByText('Your role in this project does not allow this.'),
  ).toBeOnTheScreen();
});

test('sends a refused item on Retry', async () => {
  const { server } = await renderRefusedItem();
  server.refuseItem = () => undefined;

  await pressButton('Retry');

  await waitFor(() => expect(server.rows.list('workPackage')).toHaveLength(1));
});

test('sends every refused item on Retry all', async () => {
  const context = await createScreenContext();
  const { server, projectId, user } = context;
  server.refuseItem = () => new HttpError(403, 'permission_denied');
  ['North', 'South'].forEach((name) => user.writer.create('workPackage', projectId, { name }));
  await user.sync.syncNow();
  server.refuseItem = () => undefined;
  await renderScreen(<SettingsScreen />, context);

  await pressButton('Retry all 2 that failed');

  await waitFor(() => expect(server.rows.list('workPackage')).toHaveLength(2));
});

test('does not offer to send a waiting item without a network', async () => {
  await renderUnsentItem();

  await pressButton(new RegExp(ITEM_TITLE));

  expect(await screen.findByRole('button', { name: 'Send now' })).toBeDisabled();
});

test('says that a project has no offline map', async () => {
  await renderScreen(<SettingsScreen />, await createScreenContext());

  expect(await screen.findByText('No map saved yet')).toBeOnTheScreen();
});

test('discards an item after confirmation', async () => {
  await renderRefusedItem();
  await pressButton(new RegExp(ITEM_TITLE));
  await pressButton('Discard');
  await screen.findByText('Discard this for good?');

  await pressButton('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('shares unsent data as a file', async () => {
  const { device } = await renderUnsentItem();

  await pressButton(/Share unsent data/);

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mime: 'application/zip' }),
    ),
  );
});

test('warns of unsent work before signing out', async () => {
  const { services } = await renderUnsentItem();

  await pressButton('Sign out');

  expect(await screen.findByText('1 item has not been sent')).toBeOnTheScreen();
  expect(services.auth.state.getState().status).toBe('signedIn');
});

test('changes the display name', async () => {
  await renderScreen(<SettingsScreen />, await createScreenContext());
  await pressButton(/Jana Keller/);
  await fillField('Your name', 'Jana Weber');

  await pressButton('Save');

  expect(await screen.findByText('Jana Weber')).toBeOnTheScreen();
});

test('shows a wrong current password in the sheet', async () => {
  const context = await createScreenContext();
  context.server.injectFault('PUT /me/password', {
    status: 400,
    body: { code: 'wrong_password', message: 'currentPassword is wrong' },
  });
  await renderScreen(<SettingsScreen />, context);
  await pressButton(/Change password/);
  await fillField('Current password', 'wrong');
  await fillField('New password', 'a long new password');

  await pressButton('Save');

  expect(await screen.findByText('Your current password is not correct.')).toBeOnTheScreen();
});

test('switches the language while offline', async () => {
  await renderUnsentItem();
  await pressButton(/Language/);

  await pressButton('Deutsch');

  expect(await screen.findByText('Sync & Einstellungen')).toBeOnTheScreen();
});
