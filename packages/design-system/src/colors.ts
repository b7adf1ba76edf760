export type ColorScheme = 'light' | 'dark';

/** Colors that are equal in both schemes. */
export const BRAND_COLORS = {
  accent: '#DFF544',
  silver: '#C9CFD2',
  /** Amber as a fill under `onAccent`. Text and icons use `warning`. */
  warningFill: '#FFB02E',
  onAccent: '#0D0F10',
  scrim: 'rgba(0, 0, 0, 0.73)',
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#0D0F10',
  surface: '#181B1D',
  surfaceRaised: '#24282B',
  text: '#F4F5F0',
  textSecondary: '#B1B8BC',
  textTertiary: '#949DA2',
  accentText: '#DFF544',
  warning: '#FFB02E',
  danger: '#FF7062',
  outline: '#727C82',
  accentTint: '#2A2F17',
  warningTint: '#33280F',
  dangerTint: '#381A18',
  divider: '#31373B',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  ...BRAND_COLORS,
  background: '#F3F2EC',
  surface: '#FFFFFF',
  surfaceRaised: '#E7E6DE',
  text: '#121415',
  textSecondary: '#484F53',
  textTertiary: '#5D6569',
  accentText: '#4C5A00',
  warning: '#834D00',
  danger: '#B3241A',
  outline: '#7C8285',
  accentTint: '#F1F9C0',
  warningTint: '#FFEBC4',
  dangerTint: '#FCE4E0',
  divider: '#D9D8CF',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { dark: DARK_COLORS, light: LIGHT_COLORS };
