import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Stripe } from './Stripe';

/** The piece of stripe that marks an on-shift day. */
export function ShiftMark(): ReactNode {
  const { colors, isDark } = useTheme();
  return <Stripe height={7} style={[styles.mark, !isDark && [styles.outlined, { outlineColor: colors.accentText }]]} />;
}

const styles = StyleSheet.create({
  mark: { width: 24, borderRadius: 1 },
  outlined: { outlineWidth: 1, outlineStyle: 'solid' },
});
