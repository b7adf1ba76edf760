import type { ExerciseStatistics } from '@fitness/api-contract/staff';
import { countDaysBetween, formatDate, type DateRange, type IsoDate } from '@fitness/programs';
import { useElementSize } from '@mantine/hooks';
import { useId, type ReactNode } from 'react';
import { formatPercent } from '../../formatting/numbers';

type QualityPoints = ExerciseStatistics['qualityByDate'];

const HEIGHT = 132;
const MARGINS = { top: 8, right: 8, bottom: 24, left: 40 };

function describePoints(points: QualityPoints): string {
  const values = points.map(
    ({ date, meanQuality }) => `${formatPercent(meanQuality)} on ${formatDate(date, 'monthDay')}`,
  );
  return values.length === 0 ? 'No verified reps' : `Rep quality: first ${values[0]}, last ${values.at(-1)}`;
}

export function QualityChart({ points, range }: { points: QualityPoints; range: DateRange }): ReactNode {
  const gradientId = useId();
  const { ref, width } = useElementSize<HTMLDivElement>();
  const right = width - MARGINS.right;
  const bottom = HEIGHT - MARGINS.bottom;
  const axisMin = points.some(({ meanQuality }) => meanQuality < 0.5) ? 0 : 0.5;
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  const getX = (date: IsoDate): number =>
    MARGINS.left + (countDaysBetween(range.startDate, date) / dayCount) * (right - MARGINS.left);
  const getY = (quality: number): number => bottom - ((quality - axisMin) / (1 - axisMin)) * (bottom - MARGINS.top);
  const line = points.map(({ date, meanQuality }) => `${getX(date)},${getY(meanQuality)}`).join(' ');
  const [first] = points;
  const last = points.at(-1);

  return (
    <div ref={ref}>
      <svg
        role="img"
        aria-label={describePoints(points)}
        width="100%"
        height={HEIGHT}
        display="block"
        fontSize={12}
        fill="var(--color-text-tertiary)"
      >
        <linearGradient id={gradientId} x2={0} y2={1}>
          <stop stopColor="var(--color-accent)" stopOpacity={0.3} />
          <stop offset={1} stopColor="var(--color-accent)" stopOpacity={0} />
        </linearGradient>
        {[axisMin, (axisMin + 1) / 2, 1].map((tick) => (
          <g key={tick} transform={`translate(0 ${getY(tick)})`}>
            <text x={MARGINS.left - 8} y={4} textAnchor="end">
              {formatPercent(tick)}
            </text>
            <line x1={MARGINS.left} x2={right} stroke="var(--color-divider)" />
          </g>
        ))}
        <text x={MARGINS.left} y={HEIGHT - 4}>
          {formatDate(range.startDate, 'monthDay')}
        </text>
        <text x={right} y={HEIGHT - 4} textAnchor="end">
          {formatDate(range.endDate, 'monthDay')}
        </text>
        {first && last && (
          <>
            <polygon
              points={`${getX(first.date)},${bottom} ${line} ${getX(last.date)},${bottom}`}
              fill={`url(#${gradientId})`}
            />
            <polyline
              points={line}
              fill="none"
              stroke="var(--color-accent-text)"
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <circle cx={getX(last.date)} cy={getY(last.meanQuality)} r={5} fill="var(--color-accent-text)" />
          </>
        )}
      </svg>
    </div>
  );
}
