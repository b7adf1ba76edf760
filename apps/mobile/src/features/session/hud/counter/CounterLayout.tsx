import { SPACING } from '@fitness/design-system';
import type { ViewSize } from '@fitness/pose-estimation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHudLayout } from '../useHudLayout';

export const RING_SIZE = 106;
export const RING_STROKE_WIDTH = 12;

interface CounterLayoutProps {
  /** Receives the space that `detail` leaves. */
  renderHeadline: (size: ViewSize) => ReactNode;
  detail: ReactNode;
  /** The width to reserve for `detail` in portrait. */
  detailWidth: number;
}

/** A large headline with a detail beside it, or below it in landscape. No detail is taller than a ring. */
export function CounterLayout({ renderHeadline, detail, detailWidth }: CounterLayoutProps): ReactNode {
  const { isLandscape, counter } = useHudLayout();
  const headlineSize = isLandscape
    ? { width: counter.width, height: counter.height - RING_SIZE }
    : { width: counter.width - detailWidth - SPACING.xs, height: counter.height };
  return (
    <View style={[styles.layout, !isLandscape && styles.row]}>
      <View style={[styles.headline, headlineSize]}>{renderHeadline(headlineSize)}</View>
      <View style={styles.detail}>{detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  headline: { alignItems: 'flex-start', justifyContent: 'center' },
  detail: { alignItems: 'flex-start' },
});
