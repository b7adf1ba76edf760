import { DURATIONS_MS, type ColorToken } from '@fitness/design-system';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import { getProgressAccessibilityProps } from './progressAccessibility';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends PropsWithChildren {
  /** 0..1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorToken;
  label?: string;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'accentText',
  label,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const shownFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - shownFraction.get()) }));

  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: DURATIONS_MS.completion, easing: Easing.out(Easing.cubic) }));
  }, [fraction, shownFraction]);

  return (
    <View style={[styles.ring, { width: size, height: size }]} {...getProgressAccessibilityProps(label, fraction)}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {fraction < 1 && <Circle {...circleProps} stroke={colors.divider} />}
        {fraction > 0 && (
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
