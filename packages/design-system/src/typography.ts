export type FontFace = 'regular' | 'medium' | 'semiBold' | 'condensedMedium' | 'condensedSemiBold' | 'condensedBold';

export interface TypeStyle {
  face: FontFace;
  fontSize: number;
  lineHeight: number;
  /** The largest multiple of `fontSize` that the system's text size can produce. */
  maxScale: number;
  isUppercase?: boolean;
  /** Letter spacing as a fraction of the font size. */
  tracking?: number;
  hasTabularNumerals?: boolean;
}

/** From this text scale on, screens use one column, put the primary action first and drop decorative figures. */
export const LARGE_TEXT_SCALE = 1.5;

function createMetricStyle(fontSize: number): TypeStyle {
  const maxScale = fontSize > 48 ? 1 : 1.5;
  return { face: 'condensedBold', fontSize, lineHeight: fontSize, maxScale, hasTabularNumerals: true };
}

const STYLES = {
  counter: createMetricStyle(144),
  counterUnit: { ...createMetricStyle(56), face: 'condensedSemiBold' },
  metric96: createMetricStyle(96),
  metric76: createMetricStyle(76),
  metric64: createMetricStyle(64),
  metric48: createMetricStyle(48),
  metric30: createMetricStyle(30),
  display: { face: 'condensedBold', fontSize: 56, lineHeight: 56, maxScale: 1, isUppercase: true },
  title: { face: 'condensedBold', fontSize: 40, lineHeight: 40, maxScale: 1.5, isUppercase: true },
  heading: { face: 'condensedBold', fontSize: 28, lineHeight: 30, maxScale: 1.5, isUppercase: true },
  statement: { face: 'condensedSemiBold', fontSize: 28, lineHeight: 30, maxScale: 1.5 },
  section: { face: 'condensedSemiBold', fontSize: 20, lineHeight: 24, maxScale: 1.5, isUppercase: true },
  button: { face: 'condensedBold', fontSize: 21, lineHeight: 22, maxScale: 2, isUppercase: true, tracking: 0.04 },
  body: { face: 'regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { face: 'semiBold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { face: 'regular', fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionStrong: { face: 'semiBold', fontSize: 14, lineHeight: 19, maxScale: 2 },
  overline: { face: 'semiBold', fontSize: 13, lineHeight: 16, maxScale: 2, isUppercase: true, tracking: 0.09 },
  tab: { face: 'semiBold', fontSize: 12, lineHeight: 16, maxScale: 1 },
  axis: { face: 'medium', fontSize: 12, lineHeight: 16, maxScale: 1 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof STYLES;

export const TYPE_STYLES: Record<TextVariant, TypeStyle> = STYLES;
