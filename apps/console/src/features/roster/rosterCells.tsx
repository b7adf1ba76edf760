import type { RosterRow } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DAY_LABELS, DaySymbol, getDayKind } from '../../components/DaySymbol';
import { FractionBar } from '../../components/FractionBar';
import { formatPercent } from '../../formatting/numbers';

const LOW_ADHERENCE = 0.5;
const SPARKLINE = { width: 68, height: 20, padding: 2, minSpan: 0.2 };

export function RecentDaysCell({ recentDays }: RosterRow): ReactNode {
  const summary = recentDays
    .map((day) => `${formatDate(day.date, 'weekday')}: ${DAY_LABELS[getDayKind(day)]}`)
    .join(', ');
  return (
    <Group role="img" aria-label={summary} gap={4} wrap="nowrap">
      {recentDays.map((day) => (
        <DaySymbol key={day.date} kind={getDayKind(day)} />
      ))}
    </Group>
  );
}

function PercentCell({ fraction, children }: { fraction: number; children: ReactNode }): ReactNode {
  return (
    <Group gap={6} wrap="nowrap">
      <Text variant="metric" c="var(--color-text)" w={46}>
        {formatPercent(fraction)}
      </Text>
      {children}
    </Group>
  );
}

export function AdherenceCell({ adherence }: RosterRow): ReactNode {
  if (adherence === null) return '–';
  return (
    <PercentCell fraction={adherence}>
      <Box w={84} visibleFrom="md">
        <FractionBar fraction={adherence} tone={adherence < LOW_ADHERENCE ? 'warning' : 'accent'} />
      </Box>
    </PercentCell>
  );
}

function Sparkline({ values }: { values: readonly number[] }): ReactNode {
  const { width, height, padding, minSpan } = SPARKLINE;
  const middle = (Math.max(...values) + Math.min(...values)) / 2;
  const span = Math.max(Math.max(...values) - Math.min(...values), minSpan);
  const points = values.map((value, index) => [
    padding + (index / (values.length - 1)) * (width - 2 * padding),
    height / 2 - ((value - middle) / span) * (height - 2 * padding),
  ]);
  return (
    <svg width={width} height={height} aria-hidden>
      <polyline
        points={points.join(' ')}
        fill="none"
        stroke="currentColor"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

export function QualityCell({ meanQuality, qualityTrend }: RosterRow): ReactNode {
  if (meanQuality === null) return '–';
  return (
    <PercentCell fraction={meanQuality}>{qualityTrend.length > 1 && <Sparkline values={qualityTrend} />}</PercentCell>
  );
}
