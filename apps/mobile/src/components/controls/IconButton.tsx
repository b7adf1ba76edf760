import { MIN_TARGET_SIZE, RADII, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Pressable } from './Pressable';

type IconButtonVariant = 'raised' | 'inverse' | 'plain';

const PALETTES: Record<IconButtonVariant, { glyph: ColorToken; fill?: ColorToken }> = {
  raised: { glyph: 'text', fill: 'surfaceRaised' },
  inverse: { glyph: 'background', fill: 'text' },
  plain: { glyph: 'textSecondary' },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'raised', isDisabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { glyph, fill } = PALETTES[variant];
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={isDisabled ? 'divider' : glyph} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
