export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const SCREEN_GUTTER = SPACING.lg;

export const RADII = {
  codeCell: 10,
  tile: 12,
  input: 14,
  notice: 14,
  button: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  full: 999,
} as const;

export const MIN_TARGET_SIZE = 48;

/** The minimum height of buttons, inputs and rows. */
export const CONTROL_HEIGHT = 56;
