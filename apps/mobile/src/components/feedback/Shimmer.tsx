import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface ShimmerProps {
  color: string;
  durationMs: number;
  isLooping?: boolean;
}

/** A translucent band that crosses its parent from left to right. The parent must clip its overflow. */
export function Shimmer({ color, durationMs, isLooping }: ShimmerProps): ReactNode {
  const gradientId = useId();
  const offsetPercent = useSharedValue(-100);
  const bandStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${offsetPercent.get()}%` }] }));

  useEffect(() => {
    const crossing = withTiming(100, { duration: durationMs });
    offsetPercent.set(isLooping ? withRepeat(crossing, -1) : crossing);
  }, [durationMs, isLooping, offsetPercent]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, bandStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.7} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
