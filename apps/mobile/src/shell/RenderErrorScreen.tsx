import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, StateScreen, Wordmark } from '../components';
import { useServices } from '../services/ServicesContext';
import { useHideSplashScreen } from './useHideSplashScreen';

/** Replaces the root layout after a screen throws. `retry` mounts a new navigator at the first screen. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { ScreenMetricsProvider } = useServices();
  useHideSplashScreen();
  return (
    <ScreenMetricsProvider>
      <StateScreen
        header={<Wordmark />}
        icon={TriangleAlert}
        iconColor="warning"
        title={'Something\nwent wrong'}
        description="That screen stopped working. Your saved sessions are safe. If it keeps happening, update the app."
        footer={<Button label="Start over" icon={RefreshCw} onPress={() => void retry()} />}
      />
    </ScreenMetricsProvider>
  );
}
