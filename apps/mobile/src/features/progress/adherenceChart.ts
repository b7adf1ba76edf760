import type { ThemeColors } from '@fitness/design-system';
import { formatDate, type WeeklyAdherence } from '@fitness/programs';
import type { EChartsOption, ScatterSeriesOption } from 'echarts';
import { getAxisLabelStyle } from './axisLabelStyle';

const BLOCK_HEIGHT = 15;
const ROW_HEIGHT = 19;
const BLOCK_WIDTH_FRACTION = 0.72;
const MIN_ROW_COUNT = 3;
const LABEL_HEIGHT = 20;
const FIRST_BLOCK_MARGIN = 3;
const LAST_LABEL_OVERHANG = 10;
// echarts' own roundRect is a square, whose corners would be stretched to the block's proportions.
const BLOCK_SYMBOL = 'path://M4 0H25Q29 0 29 4V12Q29 16 25 16H4Q0 16 0 12V4Q0 0 4 0Z';

function countDueDays(week: WeeklyAdherence): number {
  return week.adherentDayCount + week.missedDayCount + week.openDayCount;
}

function countRows(weeks: readonly WeeklyAdherence[]): number {
  return Math.max(MIN_ROW_COUNT, ...weeks.map(countDueDays));
}

export function getAdherenceChartHeight(weeks: readonly WeeklyAdherence[]): number {
  return countRows(weeks) * ROW_HEIGHT + 2 * LABEL_HEIGHT;
}

export function summarizeAdherence(weeks: readonly WeeklyAdherence[]): string {
  const weekSummaries = weeks
    .filter((week) => countDueDays(week) > 0)
    .map(
      (week) => `Week of ${formatDate(week.startDate, 'monthDay')}: ${week.adherentDayCount} of ${countDueDays(week)}.`,
    );
  return ['Sessions completed.', ...weekSummaries].join(' ');
}

/** A column stacks the adherent days, then the missed days, then the days still to come. */
function getBlockStyle(
  week: WeeklyAdherence,
  rowIndex: number,
  colors: ThemeColors,
): ScatterSeriesOption['itemStyle'] & { color: string } {
  if (rowIndex < week.adherentDayCount) return { color: colors.accent, borderColor: colors.accentText };
  if (rowIndex < week.adherentDayCount + week.missedDayCount)
    return { color: colors.divider, borderColor: colors.divider };
  return { color: colors.surface, borderColor: colors.outline, borderType: [3, 2] };
}

export function createAdherenceOption(
  weeks: readonly WeeklyAdherence[],
  colors: ThemeColors,
  width: number,
): EChartsOption {
  const lastIndex = weeks.length - 1;
  const dateLabels = weeks.map(({ startDate }, index) =>
    index === lastIndex ? { value: 'This week', textStyle: { color: colors.text } } : formatDate(startDate, 'monthDay'),
  );
  const countLabels = weeks.map((week) =>
    countDueDays(week) > 0 ? `${week.adherentDayCount}/${countDueDays(week)}` : '–',
  );
  const blocks = weeks.flatMap((week, weekIndex) =>
    Array.from({ length: countDueDays(week) }, (_, rowIndex) => ({
      value: [weekIndex, rowIndex + 0.5],
      itemStyle: getBlockStyle(week, rowIndex, colors),
    })),
  );
  const axis = { type: 'category', axisLine: { show: false }, axisTick: { show: false } } as const;
  const labelStyle = { ...getAxisLabelStyle(colors), margin: 5 };

  return {
    grid: {
      left: -FIRST_BLOCK_MARGIN,
      right: LAST_LABEL_OVERHANG,
      top: LABEL_HEIGHT,
      bottom: LABEL_HEIGHT,
      outerBoundsMode: 'none',
    },
    xAxis: [
      {
        ...axis,
        data: dateLabels,
        axisLabel: { ...labelStyle, interval: (index) => (lastIndex - index) % 2 === 0 },
      },
      { ...axis, data: countLabels, position: 'top', axisLabel: { ...labelStyle, interval: 0 } },
    ],
    yAxis: { show: false, min: 0, max: countRows(weeks) },
    series: {
      type: 'scatter',
      data: blocks,
      symbol: BLOCK_SYMBOL,
      symbolSize: [(width / weeks.length) * BLOCK_WIDTH_FRACTION, BLOCK_HEIGHT],
      itemStyle: { opacity: 1, borderWidth: 1 },
      silent: true,
    },
  };
}
