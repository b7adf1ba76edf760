import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII, SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Pressable } from './Pressable';

const COMPACT_FONT_SIZE = 18;

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'inverse' | 'text';

interface ButtonPalette {
  label: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const PALETTES: Record<ButtonVariant, ButtonPalette> = {
  primary: { label: 'onAccent', fill: 'accent' },
  secondary: { label: 'text', fill: 'surfaceRaised' },
  danger: { label: 'danger', fill: 'dangerTint', border: 'danger' },
  inverse: { label: 'background', fill: 'text' },
  text: { label: 'text' },
};

function getPalette(variant: ButtonVariant, isDisabled: boolean, isDark: boolean): ButtonPalette {
  if (isDisabled) return { label: 'textTertiary', fill: variant === 'text' ? undefined : 'surfaceRaised' };
  if (variant === 'primary' && !isDark) return { label: 'accent', fill: 'text' };
  return PALETTES[variant];
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner instead of `icon` and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled,
  isCompact,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors, isDark } = useTheme();
  const palette = getPalette(variant, isDisabled, isDark);
  const isText = variant === 'text';
  return (
    <Pressable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || isText) && styles.compact,
        palette.fill && { backgroundColor: colors[palette.fill] },
        palette.border && [styles.outlined, { borderColor: colors[palette.border] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[palette.label]} />}
      {icon && !isLoading && <Icon icon={icon} size={20} color={palette.label} isFilled={isIconFilled} isScalable />}
      <Text
        variant={isText ? 'bodyStrong' : 'button'}
        size={isCompact && !isText ? COMPACT_FONT_SIZE : undefined}
        color={palette.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: 15,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xs, borderRadius: RADII.tile },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
