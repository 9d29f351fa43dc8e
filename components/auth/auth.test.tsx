import { screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { TEST_PASSWORD } from '@/dev/testing/fakeServer/fakeAuth';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { createFakeServer, launchServices } from '@/dev/testing/services';
import { createTestDevice } from '@/dev/testing/testDevice';

import { MagicLinkScreen } from './MagicLinkScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

async function createSignedOutContext({ hasPassword = true } = {}) {
  const device = createTestDevice();
  const server = createFakeServer();
  const account = server.auth.addAccount({ email: 'tom@example.com', hasPassword });
  const services = await launchServices(device, server);
  return { device, server, account, services, getSession: () => services.auth.state.getState() };
}

async function submitCredentials(email: string, password: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('SignInScreen', () => {
  test('signs in with an address in any case', async () => {
    const context = await createSignedOutContext();
    await renderScreen(<SignInScreen />, context);

    await submitCredentials(' Tom@Example.com ', TEST_PASSWORD);

    await waitFor(() => expect(context.getSession().status).toBe('signedIn'));
  });

  test('shows a wrong password inline', async () => {
    await renderScreen(<SignInScreen />, await createSignedOutContext());

    await submitCredentials('tom@example.com', 'wrong');

    expect(await screen.findByText('Email or password is not correct.')).toBeOnTheScreen();
  });

  test('requests a link without a password', async () => {
    const context = await createSignedOutContext();
    await renderScreen(<SignInScreen />, context);

    await fillField('Email', 'tom@example.com');
    await pressButton('Email me a sign-in link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect([...context.server.auth.magicCodes.values()]).toEqual([context.account]);
  });

  test('rejects a malformed address before requesting a link', async () => {
    await renderScreen(<SignInScreen />, await createSignedOutContext());

    await fillField('Email', 'tom');
    await pressButton('Email me a sign-in link');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });
});

describe('MagicLinkScreen', () => {
  beforeEach(() => jest.mocked(useLocalSearchParams).mockReturnValue({ code: 'code-1' }));

  test('leads an account without a password to the welcome screen', async () => {
    const context = await createSignedOutContext({ hasPassword: false });
    context.server.auth.magicCodes.set('code-1', context.account);

    await renderScreen(<MagicLinkScreen />, context);

    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/welcome'));
  });

  test('says that a used link has expired', async () => {
    await renderScreen(<MagicLinkScreen />, await createSignedOutContext());

    expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  });

  test('retries a link that did not reach the server', async () => {
    const context = await createSignedOutContext();
    context.server.auth.magicCodes.set('code-1', context.account);
    context.server.injectFault('POST /auth/magic/verify', 'dropRequest', 1);
    await renderScreen(<MagicLinkScreen />, context);

    await pressButton('Try again');

    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
  });

  test('asks before a link replaces the signed-in account', async () => {
    const context = await createScreenContext();
    context.server.auth.magicCodes.set('code-1', context.colleague);

    await renderScreen(<MagicLinkScreen />, context);

    expect(await screen.findByText('You are already signed in')).toBeOnTheScreen();
    expect(context.server.auth.magicCodes.has('code-1')).toBe(true);
  });
});

describe('WelcomeScreen', () => {
  test('keeps the typed name when the password is skipped', async () => {
    const context = await createScreenContext();
    await renderScreen(<WelcomeScreen />, context);

    await fillField('Your name', 'Mira Sommer');
    await pressButton('Do this later');

    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
    expect(context.services.auth.state.getState().user?.displayName).toBe('Mira Sommer');
  });

  test('asks before discarding a name that could not be saved', async () => {
    const context = await createScreenContext();
    jest.spyOn(context.services.auth, 'updateProfile').mockRejectedValue(new Error('Unreachable'));
    await renderScreen(<WelcomeScreen />, context);

    await fillField('Your name', 'Mira Sommer');
    await pressButton('Do this later');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Mira Sommer')).toBeOnTheScreen();
    expect(router.dismissTo).not.toHaveBeenCalled();
  });
});
