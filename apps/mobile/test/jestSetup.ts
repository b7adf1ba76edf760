import '../src/shell/configureArktype';
import { jest } from '@jest/globals';
import 'expo-router/testing-library';

// expo-router's testing library substitutes this mock for Reanimated, and the mock lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// React Native defines `self`, and zrender reads it at import.
Object.assign(globalThis, { self: globalThis });
