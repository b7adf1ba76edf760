import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { calculateHudLayout, type HudLayout } from './hudLayout';

export function useHudLayout(): HudLayout {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return useMemo(() => calculateHudLayout(screen, insets), [screen, insets]);
}
