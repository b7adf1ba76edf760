import { RADII } from '@fitness/design-system';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../content/Icon';

const GLYPH_FRACTION = 0.58;

interface CheckBadgeProps {
  size?: number;
  variant?: 'accent' | 'inverse';
}

/** A disc with a check mark. The `inverse` variant is dark with a lime mark in the light theme. */
export function CheckBadge({ size = 26, variant = 'accent' }: CheckBadgeProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isInverted = variant === 'inverse' && !isDark;
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: isInverted ? colors.text : colors.accent }]}
    >
      <Icon
        icon={Check}
        size={Math.round(size * GLYPH_FRACTION)}
        strokeWidth={3}
        color={isInverted ? 'accent' : 'onAccent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
