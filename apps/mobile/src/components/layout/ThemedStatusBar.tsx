import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme';

/** Of all mounted instances, the most recently mounted one sets the status bar's style. */
export function ThemedStatusBar(): ReactNode {
  const { isDark } = useTheme();
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
