import type { PrescribedItem } from '@fitness/api-contract/staff';
import {
  calculateProgramBudget,
  formatDaysOfWeek,
  formatDuration,
  SESSION_CAP_SECONDS,
  sumCounts,
} from '@fitness/programs';
import { Group, Text } from '@mantine/core';
import { Check, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { HeroCard } from '../../components/HeroCard';
import { StatusChip } from '../../components/StatusChip';
import classes from './BudgetCard.module.css';
import { toProgramItem } from './programItems';

interface BudgetCardProps {
  items: readonly PrescribedItem[];
  openItemId: string | null;
}

const TICK_SECONDS = [0, 120, 240, 360, 480, SESSION_CAP_SECONDS];

export function BudgetCard({ items, openItemId }: BudgetCardProps): ReactNode {
  const { totalSeconds, segments, daysOfWeek, remainder } = calculateProgramBudget(items.map(toProgramItem));
  const spareSeconds = SESSION_CAP_SECONDS - totalSeconds;
  const remainderNames = remainder.map(({ exercise, side }) => (side ? `${exercise.name} (${side})` : exercise.name));
  const getWidth = (seconds: number): string => `${(seconds / Math.max(totalSeconds, SESSION_CAP_SECONDS)) * 100}%`;
  const getEndSeconds = (index: number): number =>
    sumCounts(segments.slice(0, index + 1).map(({ seconds }) => seconds));

  return (
    <HeroCard px="lg" pt="md" pb="sm" flex="none">
      <Text variant="overline">
        10-minute budget{daysOfWeek.length > 0 && ` · Longest days: ${formatDaysOfWeek(daysOfWeek)}`}
      </Text>
      <Group role="status" aria-label="Budget" justify="space-between" gap="xs">
        <Text variant="metric" fz={52}>
          {formatDuration(totalSeconds)}
          <span className={classes.cap}> / {formatDuration(SESSION_CAP_SECONDS)}</span>
        </Text>
        {spareSeconds < 0 && (
          <StatusChip tone="warning" icon={TriangleAlert} label={`Over by ${formatDuration(-spareSeconds)}`} />
        )}
        {spareSeconds >= 0 && totalSeconds > 0 && (
          <StatusChip tone="accent" icon={Check} label={`Fits, with ${formatDuration(spareSeconds)} to spare`} />
        )}
      </Group>
      <div className={classes.bar} aria-hidden>
        {segments.map(({ item, exercise, seconds }, index) => (
          <div
            key={item.id}
            className={classes.segment}
            style={{ width: getWidth(seconds) }}
            title={exercise.name}
            data-open={item.id === openItemId}
            data-overflow={getEndSeconds(index) > SESSION_CAP_SECONDS}
          >
            {exercise.name}
          </div>
        ))}
        {spareSeconds > 0 && <div className={classes.spare} style={{ width: getWidth(spareSeconds) }} />}
      </div>
      <div className={classes.axis} style={{ width: getWidth(SESSION_CAP_SECONDS) }} aria-hidden>
        {(spareSeconds < 0 ? [0, SESSION_CAP_SECONDS] : TICK_SECONDS).map((seconds) => (
          <span key={seconds}>{formatDuration(seconds)}</span>
        ))}
      </div>
      {remainder.length > 0 && (
        <Text size="sm" fw={500} c="var(--color-warning)" mt={4}>
          Left for a second session: {remainderNames.join(', ')}
        </Text>
      )}
    </HeroCard>
  );
}
