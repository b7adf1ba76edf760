import { TYPE_STYLES } from '@fitness/design-system';
import { FONT_FAMILIES, type useTheme } from '../../theme';

export type ChartColors = ReturnType<typeof useTheme>['colors'];

export const CHART_FONT = { fontFamily: FONT_FAMILIES.medium, fontSize: TYPE_STYLES.axis.fontSize };

export function getAxisLabelStyle(colors: ChartColors): { color: string; fontFamily: string; fontSize: number } {
  return { color: colors.textSecondary, ...CHART_FONT };
}
