import type { ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale, useTheme } from '../../theme';

const MAX_ICON_SCALE = 1.5;

interface IconProps {
  /** The default export of `lucide-react-native/icons/<name>`. The package's root would bundle every icon. */
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Whether `size` grows with the system's text size. */
  isScalable?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  strokeWidth = 2,
  isFilled,
  isScalable,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const scale = useTextScale(MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <Glyph
        size={isScalable ? size * scale : size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
