import { RANGE_LABELS } from '@fitness/exercises';
import { Group, Text } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { HeroCard } from '../../components/HeroCard';
import { formatDegrees, formatDegreesChange, type AssessmentMetric } from './assessmentTexts';

const RADIUS = 80;
const MAX_DEGREES = 180;

/** Angles open from the right, counterclockwise. */
function formatArcPoint(degrees: number, radius = RADIUS): string {
  const radians = (clamp(degrees, 0, MAX_DEGREES) * Math.PI) / 180;
  return `${radius * Math.cos(radians)} ${-radius * Math.sin(radians)}`;
}

function formatSector(degrees: number): string {
  return `M0 0H${RADIUS}A${RADIUS} ${RADIUS} 0 0 0 ${formatArcPoint(degrees)}Z`;
}

export function RangeCard({
  metric: { rangeId, side, degrees, baselineDegrees },
}: {
  metric: AssessmentMetric;
}): ReactNode {
  return (
    <HeroCard px="lg" py="md" bdrs="md">
      <Group justify="space-between" gap="xs" wrap="nowrap">
        <div>
          <Text variant="overline">
            {RANGE_LABELS[rangeId]}
            {side && `, ${side}`}
          </Text>
          <Text variant="metric" fz={52} my={2}>
            {formatDegrees(degrees)}
          </Text>
          <Text size="sm" c="dimmed">
            {baselineDegrees === null
              ? 'First result'
              : `${formatDegreesChange(degrees, baselineDegrees)} from ${formatDegrees(baselineDegrees)}`}
          </Text>
        </div>
        <svg viewBox="-92 -92 184 96" width="45%" height={96} aria-hidden>
          <path d={formatSector(MAX_DEGREES)} fill="var(--color-surface)" stroke="var(--color-divider)" />
          <path
            d={formatSector(degrees)}
            fill="var(--color-accent)"
            fillOpacity={0.22}
            stroke="var(--color-accent)"
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {baselineDegrees !== null && (
            <path
              d={`M0 0L${formatArcPoint(baselineDegrees, RADIUS + 10)}`}
              stroke="var(--color-silver)"
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          )}
        </svg>
      </Group>
    </HeroCard>
  );
}
