import { DURATIONS_MS } from '@fitness/design-system';
import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.75;

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

interface PressableProps extends Omit<NativePressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every touch target. It shrinks and dims while it is pressed. */
export function Pressable({ style, ...props }: PressableProps): ReactNode {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATIONS_MS.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATIONS_MS.press }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
