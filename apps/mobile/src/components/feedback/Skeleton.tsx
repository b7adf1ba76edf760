import { DURATIONS_MS, RADII, SPACING } from '@fitness/design-system';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { Shimmer } from './Shimmer';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width, height, radius = RADII.tile }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised }} />;
}

interface SkeletonGroupProps extends PropsWithChildren {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Fades its placeholders in after a delay, so that a fast load shows no flash. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: DURATIONS_MS.fade });
    opacity.set(withDelay(DURATIONS_MS.loadingDelay, fadeIn, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.group, style, { opacity }]}>
      {children}
      <Shimmer color={colors.background} durationMs={DURATIONS_MS.shimmer} isLooping />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, overflow: 'hidden' },
});
