import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Services } from '../src/services/Services';
import { AppProviders } from '../src/shell/AppProviders';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

/** Renders the app's routes and providers at `url`, under Jest's fake timers, and waits for the first screen. */
export async function renderApp({ services, url = '/' }: { services: Services; url?: string }) {
  const createServices = () => Promise.resolve(services);

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders createServices={createServices}>
        <View testID="app">{children}</View>
      </AppProviders>
    );
  }

  const result = renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: Providers });
  await screen.findByTestId('app');
  return result;
}
