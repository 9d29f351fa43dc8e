import { render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { TEST_PASSWORD } from '@/dev/testing/fakeServer/fakeAuth';
import {
  createFakeServer,
  disposeAfterTest,
  launchServices,
  signInServices,
} from '@/dev/testing/services';
import { createTestDevice } from '@/dev/testing/testDevice';
import { ServicesContext } from '@/hooks/useServices';

jest.unmock('expo-router');
jest.unmock('sonner-native');
// Metro compiles the stylesheet; Jest cannot parse it.
jest.mock('@/global.css', () => ({}));

const EMAIL = 'jana@example.com';

const routes = getMockContext('./app');
// On a cold cache, transforming the routes would take most of the test's timeout.
routes.keys().forEach((path) => routes(path));

/** `renderRouter` would turn on fake timers, which stop the services. */
async function launchApp({ isSignedIn = false, location = '/' } = {}) {
  const server = createFakeServer();
  const account = server.auth.addAccount({ email: EMAIL, displayName: 'Jana Keller' });
  server.rows.createProject(account);
  const device = disposeAfterTest(createTestDevice());
  const services = isSignedIn
    ? (await signInServices(device, server, account)).services
    : await launchServices(device, server);
  await render(
    <ServicesContext value={{ device, services }}>
      <ExpoRoot context={routes} location={location} />
    </ServicesContext>,
  );
}

it("leads from sign-in to a project's tabs", async () => {
  await launchApp();

  await userEvent.paste(await screen.findByLabelText('Email'), EMAIL);
  await userEvent.paste(screen.getByLabelText('Password'), TEST_PASSWORD);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await userEvent.press(await screen.findByText('Pipe Lane'));
  await userEvent.press(await screen.findByRole('tab', { name: 'Work' }));

  expect(await screen.findByRole('tab', { name: 'Work', selected: true })).toBeOnTheScreen();
});

it('opens sign-in without a router warning', async () => {
  const warn = jest.spyOn(console, 'warn');

  await launchApp();

  await screen.findByLabelText('Email');
  expect(warn).not.toHaveBeenCalled();
});

it('goes back to the project list from a screen that a link opened', async () => {
  await launchApp({ isSignedIn: true, location: '/settings' });

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Pipe Lane')).toBeOnTheScreen();
});
