import { RADII, SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors, isDark } = useTheme();
  // An outline takes no space, so the layout is equal in both themes.
  const outline = !isDark && [styles.outlined, { outlineColor: colors.divider }];
  return <View style={[styles.card, { backgroundColor: colors.surface }, outline, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADII.card },
  outlined: { outlineWidth: 1, outlineStyle: 'solid', outlineOffset: -1 },
});
