import type { ThemeColors } from '@fitness/design-system';
import { formatDate } from '@fitness/programs';
import type { EChartsOption, LineSeriesOption } from 'echarts';
import { color as chartColor } from 'echarts/core';
import { getAxisLabelStyle } from './axisLabelStyle';
import type { QualityPoint } from './qualityTrends';

const DEFAULT_MIN_PERCENT = 50;
const MAX_PERCENT = 100;

function createLineSeries(points: readonly QualityPoint[], colors: ThemeColors): LineSeriesOption {
  const colorStops = [
    { offset: 0, color: chartColor.modifyAlpha(colors.accent, 0.36) },
    { offset: 1, color: chartColor.modifyAlpha(colors.accent, 0) },
  ];
  return {
    type: 'line',
    data: points.map(({ percent }, index) => ({
      value: percent,
      symbol: index === points.length - 1 ? 'circle' : 'none',
    })),
    showAllSymbol: true,
    symbolSize: 11,
    itemStyle: { color: colors.surface, borderColor: colors.accentText, borderWidth: 3 },
    lineStyle: { color: colors.accentText, width: 3, cap: 'round', join: 'round' },
    areaStyle: { opacity: 1, color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops } },
    clip: false,
    silent: true,
  };
}

export function createQualityOption(points: readonly QualityPoint[], colors: ThemeColors): EChartsOption {
  const minPercent = points.some(({ percent }) => percent < DEFAULT_MIN_PERCENT) ? 0 : DEFAULT_MIN_PERCENT;
  const labelledIndexes = [0, Math.floor(points.length / 2), points.length - 1];
  const labelStyle = getAxisLabelStyle(colors);

  return {
    grid: { left: 38, right: 8, top: 10, bottom: 22, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      data: points.map(({ date }) => formatDate(date, 'monthDay')),
      boundaryGap: points.length === 1,
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...labelStyle,
        ...(points.length > 1 && { alignMinLabel: 'left', alignMaxLabel: 'right' }),
        interval: (index) => labelledIndexes.includes(index),
      },
    },
    yAxis: {
      min: minPercent,
      max: MAX_PERCENT,
      interval: (MAX_PERCENT - minPercent) / 2,
      axisLabel: { ...labelStyle, formatter: '{value}%', align: 'left', margin: 38 },
      splitLine: { lineStyle: { color: colors.divider } },
    },
    series: createLineSeries(points, colors),
  };
}
