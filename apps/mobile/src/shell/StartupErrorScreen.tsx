import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, NumberedSteps, StateScreen, Wordmark } from '../components';
import { TextScaleContext } from '../services/TextScaleContext';
import { ThemeProvider } from '../theme';
import { useHideSplashScreen } from './useHideSplashScreen';

/** Renders without the services, the database and the router, so it has its own providers. */
export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { fontScale } = useWindowDimensions();
  useHideSplashScreen();
  return (
    <SafeAreaProvider>
      <TextScaleContext value={fontScale}>
        <ThemeProvider appearance="system">
          <StateScreen
            header={<Wordmark />}
            icon={HardDrive}
            iconColor="warning"
            title={'The app\ncouldn’t start'}
            description="It couldn’t open its storage on this phone. That usually means the phone is out of space."
            footer={<Button label="Try again" icon={RefreshCw} onPress={onRetry} />}
          >
            <NumberedSteps steps={['Free up some space', 'Come back and try again']} />
          </StateScreen>
        </ThemeProvider>
      </TextScaleContext>
    </SafeAreaProvider>
  );
}
