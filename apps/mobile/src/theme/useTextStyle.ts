import { LARGE_TEXT_SCALE, TYPE_STYLES, type TextVariant } from '@fitness/design-system';
import type { TextStyle } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { useTextScale } from './textScale';

const FONT_HEIGHT_EM = 1.2;
/** The variants that show accents or descenders on a line that is shorter than the font. */
const TIGHT_VARIANTS: readonly TextVariant[] = ['title', 'heading', 'statement'];

export interface TextStyleOverrides {
  /** Replaces the variant's font size. The line height keeps its proportion. */
  size?: number;
  /** Replaces the variant's maximum text scale. */
  maxScale?: number;
}

/** The result includes the text scale, so the element that uses it must set `allowFontScaling` to false. */
export function useTextStyle(variant: TextVariant, { size, maxScale }: TextStyleOverrides = {}): TextStyle {
  const typeStyle = TYPE_STYLES[variant];
  const scale = useTextScale(maxScale ?? typeStyle.maxScale);
  const fontSize = (size ?? typeStyle.fontSize) * scale;
  const lineHeight = Math.round((fontSize * typeStyle.lineHeight) / typeStyle.fontSize);
  const overflow = Math.ceil((FONT_HEIGHT_EM * fontSize - lineHeight) / 2);
  const isLargeOverline = variant === 'overline' && scale >= LARGE_TEXT_SCALE;
  const isUppercase = typeStyle.isUppercase && !isLargeOverline;
  return {
    fontFamily: FONT_FAMILIES[typeStyle.face],
    fontSize,
    lineHeight,
    // Phones clip text to its view. The padding makes room, and the margin leaves the layout unchanged.
    ...(TIGHT_VARIANTS.includes(variant) && { paddingVertical: overflow, marginVertical: -overflow }),
    letterSpacing: isUppercase ? fontSize * (typeStyle.tracking ?? 0) : 0,
    textTransform: isUppercase ? 'uppercase' : 'none',
    fontVariant: typeStyle.hasTabularNumerals ? ['tabular-nums'] : undefined,
  };
}
