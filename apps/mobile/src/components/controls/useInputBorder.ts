import type { ViewStyle } from 'react-native';
import { useTheme } from '../../theme';

/** The border and padding always total 2 points, so the input's content does not move when it gets the focus. */
export function useInputBorder({ isFocused, isInvalid }: { isFocused: boolean; isInvalid: boolean }): ViewStyle {
  const { colors } = useTheme();
  if (isInvalid) return { borderWidth: 2, borderColor: colors.warning };
  if (isFocused) return { borderWidth: 2, borderColor: colors.accentText };
  return { borderWidth: 1, padding: 1, borderColor: colors.outline };
}
