import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppDataProvider } from '../data/AppDataProvider';
import { useAppearance } from '../data/hooks';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import { FONT_ASSETS, ThemeProvider } from '../theme';
import { StartupErrorScreen } from './StartupErrorScreen';

type StartupState = { kind: 'loading' } | { kind: 'failed' } | { kind: 'ready'; services: Services };

function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  return <ThemeProvider appearance={useAppearance()}>{children}</ThemeProvider>;
}

interface AppProvidersProps extends PropsWithChildren {
  createServices: () => Promise<Services>;
}

/** Renders `children` once the services, the fonts and the database are ready. The splash screen covers the wait. */
export function AppProviders({ createServices, children }: AppProvidersProps): ReactNode {
  const [startup, setStartup] = useState<StartupState>({ kind: 'loading' });

  const startApp = useCallback(() => {
    loadAsync(FONT_ASSETS)
      .then(createServices)
      .then((services) => setStartup({ kind: 'ready', services }))
      .catch((error: unknown) => {
        console.error('Failed to create the services or to load the fonts', error);
        setStartup({ kind: 'failed' });
      });
  }, [createServices]);

  useEffect(startApp, [startApp]);

  if (startup.kind === 'loading') return null;
  if (startup.kind === 'failed') return <StartupErrorScreen onRetry={startApp} />;
  return (
    <ServicesContext value={startup.services}>
      <AppDataProvider renderError={(retry) => <StartupErrorScreen onRetry={retry} />}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </AppDataProvider>
    </ServicesContext>
  );
}
