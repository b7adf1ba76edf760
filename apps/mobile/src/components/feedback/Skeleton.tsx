import { DURATIONS_MS, RADII, SPACING } from '@fitness/design-system';
import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width, height, radius = RADII.tile }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised }} />;
}

/** A moving band in the page's color, which is therefore visible only over the placeholders. */
function Shimmer(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const offsetPercent = useSharedValue(-100);
  const bandStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${offsetPercent.get()}%` }] }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: DURATIONS_MS.shimmer }), -1));
  }, [offsetPercent]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, bandStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.background} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

interface SkeletonGroupProps extends PropsWithChildren {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Fades its placeholders in after a delay, so that a fast load shows no flash. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactNode {
  const opacity = useSharedValue(0);

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: DURATIONS_MS.fade });
    opacity.set(withDelay(DURATIONS_MS.loadingDelay, fadeIn, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.group, style, { opacity }]}>
      {children}
      <Shimmer />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, overflow: 'hidden' },
});
