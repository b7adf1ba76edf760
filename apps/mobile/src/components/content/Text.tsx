import type { ColorToken, TextVariant } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextStyle, useTheme, type TextStyleOverrides } from '../../theme';

interface TextProps extends NativeTextProps, TextStyleOverrides {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  size,
  maxScale,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, { size, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
