import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';
import type { Services } from '../../src/services/Services';
import { TextScaleContext } from '../../src/services/TextScaleContext';

const PORTRAIT_INSETS: EdgeInsets = { top: 50, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS: EdgeInsets = { top: 0, right: 47, bottom: 21, left: 47 };
const STATUS_BAR_INSETS: EdgeInsets = { top: 24, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_SCREEN_LENGTH = 800;

function getInsets(width: number, height: number): EdgeInsets {
  if (Math.max(width, height) < MIN_NOTCHED_SCREEN_LENGTH) return STATUS_BAR_INSETS;
  return width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
}

/** Provides `textScale` and the safe-area insets of a typical phone of the window's size. */
export function createFakeScreenMetricsProvider(textScale: number): Services['ScreenMetricsProvider'] {
  return function FakeScreenMetricsProvider({ children }: PropsWithChildren): ReactElement {
    const { width, height } = useWindowDimensions();
    return (
      <SafeAreaInsetsContext value={getInsets(width, height)}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
      </SafeAreaInsetsContext>
    );
  };
}
