import { RADII, SPACING, THEME_COLORS, TYPE_STYLES, type TextVariant } from '@fitness/design-system';
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
  virtualColor,
  type HeadingStyle,
  type VariantColorResolverResult,
} from '@mantine/core';
import { COMPONENT_OVERRIDES } from './componentOverrides';

const { light, dark } = THEME_COLORS;

function createHeadingStyle(variant: TextVariant, fontWeight: string): HeadingStyle {
  const { fontSize, lineHeight } = TYPE_STYLES[variant];
  return { fontSize: rem(fontSize), lineHeight: String(lineHeight / fontSize), fontWeight };
}

function createVariantColors(
  background: string,
  color: string,
  borderColor = 'transparent',
): VariantColorResolverResult {
  const hover = `color-mix(in srgb, ${background}, ${color} 10%)`;
  return { background, color, hover, border: `1.5px solid ${borderColor}` };
}

const VARIANT_COLORS: Record<string, VariantColorResolverResult> = {
  primary: createVariantColors('var(--color-primary)', 'var(--color-on-primary)'),
  secondary: createVariantColors('var(--color-surface-raised)', 'var(--color-text)'),
  danger: createVariantColors('var(--color-danger-tint)', 'var(--color-danger)', 'var(--color-danger)'),
  inverse: createVariantColors('var(--color-text)', 'var(--color-background)'),
  text: createVariantColors('transparent', 'var(--color-text-secondary)'),
  textAccent: createVariantColors('transparent', 'var(--color-accent-text)'),
  textDanger: createVariantColors('transparent', 'var(--color-danger)'),
};

export const theme = createTheme({
  fontFamily: 'Barlow, sans-serif',
  lineHeights: { xs: '1.33', sm: '1.36', md: '1.375' },
  headings: {
    fontFamily: '"Barlow Condensed", sans-serif',
    sizes: {
      h1: createHeadingStyle('title', '700'),
      h2: createHeadingStyle('heading', '700'),
      h3: createHeadingStyle('section', '600'),
    },
  },
  spacing: { xs: rem(SPACING.xs), sm: rem(SPACING.sm), md: rem(SPACING.md), lg: rem(SPACING.lg), xl: rem(SPACING.xl) },
  radius: { sm: rem(6), md: rem(RADII.input), lg: rem(RADII.card), xl: rem(RADII.sheet) },
  defaultRadius: 'md',
  respectReducedMotion: true,
  black: light.text,
  primaryColor: 'accent',
  // Mantine's components read their neutrals from fixed indexes of `dark` and `gray`.
  // prettier-ignore
  colors: {
    darkAccent: colorsTuple(dark.accentText),
    lightAccent: colorsTuple(light.accentText),
    accent: virtualColor({ name: 'accent', dark: 'darkAccent', light: 'lightAccent' }),
    dark: [
      dark.text, dark.textSecondary, dark.textSecondary, dark.textTertiary, dark.divider,
      dark.divider, dark.surfaceRaised, dark.surface, dark.background, dark.background,
    ],
    gray: [
      light.background, light.surfaceRaised, light.divider, light.divider, light.outline,
      light.textTertiary, light.textSecondary, light.textSecondary, light.text, light.text,
    ],
  },
  variantColorResolver: (input) => VARIANT_COLORS[input.variant] ?? defaultVariantColorsResolver(input),
  components: COMPONENT_OVERRIDES,
});
