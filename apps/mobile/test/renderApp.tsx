import path from 'node:path';
import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import type { Services } from '../src/services/Services';
import { AppProviders } from '../src/shell/AppProviders';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

/** Renders the app's routes and providers at `url`, under Jest's fake timers, and waits for the first screen. */
export async function renderApp({ services, url = '/' }: { services: Services; url?: string }) {
  const createServices = () => Promise.resolve(services);

  function Providers({ children }: PropsWithChildren) {
    return <AppProviders createServices={createServices}>{children}</AppProviders>;
  }

  const result = renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: Providers });
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return result;
}
