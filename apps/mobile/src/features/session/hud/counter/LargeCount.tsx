import type { ColorToken } from '@fitness/design-system';
import type { ViewSize } from '@fitness/pose-estimation';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { Text } from '../../../../components';
import { estimateWidthEm } from '../textFit';

const MAX_FONT_SIZE = 168;
/** Digits are shorter than their font size, so the font can exceed the height of its box. */
const FONT_SIZE_PER_BOX_HEIGHT = 1.2;
const UNIT_SCALE = 0.39;
/** Covers the error of the width estimate, so that the unit never wraps. */
const MARGIN_EM = 0.14;
const PULSE = { scale: 1.12, halfDurationMs: 110 };

interface LargeCountProps {
  value: number;
  unit: string;
  label: string;
  color: ColorToken;
  box: ViewSize;
  /** Whether each new value above 0 pulses. */
  isPulsing?: boolean;
}

export function LargeCount({ value, unit, label, color, box, isPulsing }: LargeCountProps): ReactNode {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (!isPulsing || value === 0) return;
    const timing = { duration: PULSE.halfDurationMs };
    scale.set(withSequence(withTiming(PULSE.scale, timing), withTiming(1, timing)));
  }, [isPulsing, scale, value]);

  const widthEm = estimateWidthEm(String(value)) + estimateWidthEm(unit) * UNIT_SCALE + MARGIN_EM;
  const fontSize = Math.floor(Math.min(MAX_FONT_SIZE, box.height * FONT_SIZE_PER_BOX_HEIGHT, box.width / widthEm));
  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.count, { height: fontSize }, pulseStyle]}>
      <Text variant="counter" size={fontSize} color={color}>
        {value}
      </Text>
      <Text variant="counterUnit" size={Math.round(fontSize * UNIT_SCALE)} color="textTertiary">
        {unit}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
