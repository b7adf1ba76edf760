import type { ExerciseStatistics } from '@fitness/api-contract/staff';
import type { DateRange } from '@fitness/programs';
import { Divider, Grid, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FractionBar } from '../../components/FractionBar';
import { Metric } from '../../components/Metric';
import { MovementRow } from '../../components/MovementRow';
import { formatMovementName, formatRejectionReason } from '../../formatting/movements';
import { formatPercent } from '../../formatting/numbers';
import { QualityChart } from './QualityChart';

interface ExerciseStatisticsRowProps {
  statistics: ExerciseStatistics;
  range: DateRange;
}

export function ExerciseStatisticsRow({ statistics, range }: ExerciseStatisticsRowProps): ReactNode {
  const { exerciseId, repsVerified, repsRejected, meanQuality, rejections, qualityByDate } = statistics;
  return (
    <article aria-label={formatMovementName(exerciseId)}>
      <Divider mt="sm" mb="md" />
      <Grid gap="xl">
        <Grid.Col span={{ base: 12, sm: 5, md: 3.5 }}>
          <Stack gap="sm">
            <MovementRow movementId={exerciseId} detail={`${repsVerified} verified · ${repsRejected} rejected`} />
            <Metric label="Rep quality" value={formatPercent(meanQuality)} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, sm: 7, md: 5.5 }}>
          <QualityChart points={qualityByDate} range={range} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 3 }}>
          <Stack gap="xs">
            <Text variant="overline">Why reps were rejected</Text>
            {rejections.length === 0 && <Text c="dimmed">None recorded</Text>}
            {rejections.map(({ reason, repCount }) => (
              <div key={reason}>
                <Group justify="space-between" fz={15} mb={4}>
                  {formatRejectionReason(reason)} <b>{repCount}</b>
                </Group>
                <FractionBar fraction={repCount / (repsVerified + repsRejected)} tone="warning" />
              </div>
            ))}
          </Stack>
        </Grid.Col>
      </Grid>
    </article>
  );
}
