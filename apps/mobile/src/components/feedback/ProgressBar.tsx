import { RADII, type ColorToken } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { getProgressAccessibilityProps } from './progressAccessibility';

interface ProgressBarProps {
  /** 0..1. */
  fraction: number;
  color?: ColorToken;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, color = 'accentText', label, style }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.divider }, style]}
      {...getProgressAccessibilityProps(label, fraction)}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADII.full, overflow: 'hidden' },
});
