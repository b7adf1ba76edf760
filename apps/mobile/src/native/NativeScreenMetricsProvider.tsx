import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TextScaleContext } from '../services/TextScaleContext';

/** expo-router's root already provides the phone's safe-area insets. */
export function NativeScreenMetricsProvider({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <TextScaleContext value={fontScale}>{children}</TextScaleContext>;
}
