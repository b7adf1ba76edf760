import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeScreenMetricsProvider } from '../../test/fakes/fakeScreenMetrics';
import { createTestServices } from '../../test/fakes/testServices';
import { renderApp } from '../../test/renderApp';
import { renderSignedInApp } from '../../test/renderSignedInApp';
import { pressButton } from '../../test/userActions';

const WELCOME_HEADING = { name: 'Enter your invite code' };

describe('route guards', () => {
  it.each(['/', '/profile', '/session', '/safety-notice', '/create-account'])(
    'send a signed-out member from %s to the invite code',
    async (url) => {
      await renderApp({ services: await createTestServices(), url });

      expect(await screen.findByRole('heading', WELCOME_HEADING)).toBeOnTheScreen();
    },
  );

  it.each(['/', '/session', '/welcome'])('send a member from %s to the unaccepted safety notice', async (url) => {
    await renderSignedInApp(url, { profile: { safetyAcceptedVersion: 0 } });

    expect(screen.getByRole('heading', { name: 'Before you start' })).toBeOnTheScreen();
  });

  it('ignore navigation to a guarded route while the app runs', async () => {
    await renderApp({ services: await createTestServices() });

    act(() => router.push('/session'));

    expect(screen.getByRole('heading', WELCOME_HEADING)).toBeOnTheScreen();
  });

  it('send a signed-in member from an invite link to Home', async () => {
    await renderSignedInApp('/welcome?code=K7M4RX92', {});

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it.each([
    ['/who-sees-what', 'Back'],
    ['/sign-in', 'Back'],
    ['/unknown', 'Continue'],
  ])('let a signed-out member leave the deep link %s', async (url, buttonName) => {
    await renderApp({ services: await createTestServices(), url });

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', WELCOME_HEADING)).toBeOnTheScreen();
  });
});

describe('errors', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => {
    jest.mocked(console.error).mockRestore();
  });

  it('offers the first screen after a screen throws', async () => {
    const services = await createTestServices();
    await renderApp({ services });
    services.clock.setInterval = () => {
      throw new Error('setInterval failed');
    };
    act(() => router.push('/reset-password?email=a.sample@example.org'));

    await pressButton('Start over');

    expect(await screen.findByRole('heading', WELCOME_HEADING)).toBeOnTheScreen();
  });

  it('starts on a retry after storage failed to open', async () => {
    const services = await createTestServices();
    const openDatabase = jest.spyOn(services.databaseFile, 'openDatabase').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    await renderApp({ services });
    openDatabase.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', WELCOME_HEADING)).toBeOnTheScreen();
  });
});

it.each([
  ['Enter your invite code', 42],
  ['Your department gives you one after your movement screening.', 32],
])('limits the font size of "%s" to %i at text scale 3', async (text, expectedFontSize) => {
  await renderApp({
    services: await createTestServices({ ScreenMetricsProvider: createFakeScreenMetricsProvider(3) }),
  });

  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedFontSize });
});

it('leaves room for accents above a heading', async () => {
  await renderSignedInApp('/profile', { profile: { displayName: 'José Sample' } });

  expect(screen.getByRole('heading', { name: 'José Sample' })).toHaveStyle({ paddingVertical: 2, marginVertical: -2 });
});
