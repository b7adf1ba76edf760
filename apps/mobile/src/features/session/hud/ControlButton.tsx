import { RADII, SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, Text } from '../../../components';
import { useTheme } from '../../../theme';

const PALETTES = {
  secondary: { fill: 'surfaceRaised', border: 'surfaceRaised', content: 'text' },
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  danger: { fill: 'dangerTint', border: 'danger', content: 'danger' },
} satisfies Record<string, Record<string, ColorToken>>;

interface ControlButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  isIconFilled?: boolean;
}

export function ControlButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isIconFilled,
}: ControlButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border, content } = PALETTES[variant];
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Icon icon={icon} color={content} isFilled={isIconFilled} />
      <Text variant="button" size={19} maxScale={1.1} color={content}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    borderWidth: 1.5,
    borderRadius: RADII.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
});
