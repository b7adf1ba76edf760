// This import must precede every module that defines a schema.
import './shell/configureArktype';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';
import type { Services } from './services/Services';
import { AppProviders } from './shell/AppProviders';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ createServices }: { createServices: () => Promise<Services> }): ReactNode {
  return (
    <AppProviders createServices={createServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
