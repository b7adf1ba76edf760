import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useAccountState } from '../data/hooks';
import { useReminderScheduler } from '../features/reminders/useReminderScheduler';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';
import { useHideSplashScreen } from './useHideSplashScreen';
import { useStackOptions } from './useStackOptions';

/** The guards also apply to deep links: a guarded path opens the first screen below that is allowed. */
export function RootLayout(): ReactNode {
  const { ScreenMetricsProvider } = useServices();
  const { colors, isDark } = useTheme();
  const accountState = useAccountState();
  const stackOptions = useStackOptions();
  useHideSplashScreen();
  useReminderScheduler();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <ScreenMetricsProvider>
      <NavigationThemeProvider value={navigationTheme}>
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={accountState.kind === 'ready'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={accountState.kind === 'safetyNoticeDue'}>
            <Stack.Screen name="safety-notice" />
          </Stack.Protected>
          <Stack.Protected guard={accountState.kind === 'signedOut'}>
            <Stack.Screen name="(onboarding)" />
          </Stack.Protected>
          <Stack.Screen name="who-sees-what" />
        </Stack>
      </NavigationThemeProvider>
    </ScreenMetricsProvider>
  );
}
