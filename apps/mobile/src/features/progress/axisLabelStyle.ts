import { TYPE_STYLES, type ThemeColors } from '@fitness/design-system';
import { FONT_FAMILIES } from '../../theme';

export const CHART_FONT = { fontFamily: FONT_FAMILIES.medium, fontSize: TYPE_STYLES.axis.fontSize };

export function getAxisLabelStyle(colors: ThemeColors): { color: string; fontFamily: string; fontSize: number } {
  return { color: colors.textSecondary, ...CHART_FONT };
}
