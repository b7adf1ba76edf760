import type { AssessmentResult } from '@fitness/api-contract/staff';
import { Divider, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { MovementRow } from '../../components/MovementRow';
import { formatMovementName } from '../../formatting/movements';
import { useDateFormats } from '../../formatting/useDateFormats';
import { MarkReviewedButton } from '../overview/MarkReviewedButton';
import { formatAssessmentMetrics } from './assessmentTexts';
import { RangeCard } from './RangeCard';

interface AssessmentHistoryProps {
  memberId: string;
  /** The results of one assessment type, newest first. */
  results: readonly AssessmentResult[];
}

export function AssessmentHistory({
  memberId,
  results: [newest, ...earlierResults],
}: AssessmentHistoryProps): ReactNode {
  const { formatInstant, formatInstantDay } = useDateFormats();
  if (!newest) return null;

  const renderReviewButton = ({ id, isReviewed }: AssessmentResult): ReactNode =>
    !isReviewed && <MarkReviewedButton memberId={memberId} kind="newAssessment" subjectId={id} />;

  return (
    <Stack component="article" aria-label={formatMovementName(newest.typeId)} gap="sm" mt="sm">
      <Divider />
      <MovementRow movementId={newest.typeId} detail={formatInstant(newest.createdAt)}>
        {renderReviewButton(newest)}
      </MovementRow>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
        {newest.metrics.map((metric, index) => (
          <RangeCard key={index} metric={metric} />
        ))}
      </SimpleGrid>
      {earlierResults.map((result) => (
        <Group key={result.id} gap="sm" wrap="nowrap">
          <Text fz={15} fw={600} w={100} flex="none">
            {formatInstantDay(result.createdAt)}
          </Text>
          <Text fz={15} c="dimmed" flex={1}>
            {formatAssessmentMetrics(result.metrics).join(' · ')}
          </Text>
          {renderReviewButton(result)}
        </Group>
      ))}
    </Stack>
  );
}
