import { DURATIONS_MS } from '@fitness/design-system';
import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

const SLIDE_OPTIONS: NativeStackNavigationOptions = { headerShown: false, animation: 'slide_from_right' };
const FADE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'fade',
  animationDuration: DURATIONS_MS.fade,
};

export function useStackOptions(): NativeStackNavigationOptions {
  return useReducedMotion() ? FADE_OPTIONS : SLIDE_OPTIONS;
}
