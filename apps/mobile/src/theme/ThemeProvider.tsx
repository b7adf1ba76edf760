import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@fitness/design-system';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { colors: THEME_COLORS.dark, isDark: true },
  light: { colors: THEME_COLORS.light, isDark: false },
};

const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps extends PropsWithChildren {
  appearance: ColorScheme | 'system';
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>{children}</ThemeContext>;
}

/** Gives `children` the dark theme, regardless of the appearance setting. */
export function DarkScope({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={THEMES.dark}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
