import type { PainReport } from '@fitness/programs';
import { Anchor, Box, Center, Group, Stack, Text } from '@mantine/core';
import { Check, Hand } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { TONE_STYLES } from '../../components/tone';
import { useDateFormats } from '../../formatting/useDateFormats';
import { MarkReviewedButton } from '../overview/MarkReviewedButton';
import { formatPainReport } from './formatPainReport';

interface PainReportRowProps {
  memberId: string;
  report: PainReport;
  hasSessionLink?: boolean;
}

export function PainReportRow({ memberId, report, hasSessionLink = false }: PainReportRowProps): ReactNode {
  const { formatInstant } = useDateFormats();
  return (
    <Group gap="sm" wrap="nowrap">
      <Center w={40} h={40} flex="none" bdrs={12} style={TONE_STYLES[report.reviewedDate ? 'neutral' : 'danger']}>
        <Hand size={20} />
      </Center>
      <Box flex={1}>
        <Text fw={600}>{formatPainReport(report)}</Text>
        <Text size="sm" c="dimmed">
          {formatInstant(report.createdAt)}
          {hasSessionLink && report.sessionId && (
            <Anchor
              component={Link}
              to={`/members/${memberId}/sessions/${report.sessionId}`}
              inherit
              underline="always"
              c="inherit"
              ml="sm"
            >
              Open session
            </Anchor>
          )}
        </Text>
      </Box>
      {report.reviewedDate ? (
        <StatusChip icon={Check} label="Reviewed" />
      ) : (
        <MarkReviewedButton memberId={memberId} kind="painStop" subjectId={report.id} />
      )}
    </Group>
  );
}

export function PainReportsPanel({ memberId }: { memberId: string }): ReactNode {
  const reportsQuery = api.useQuery('get', '/staff/members/{memberId}/pain-reports', {
    params: { path: { memberId } },
  });
  return (
    <Panel title="Pain reports">
      <QueryResult query={reportsQuery} subject="the pain reports">
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState
              icon={Hand}
              title="No pain reported"
              description={'When the member taps "I feel pain", it appears here and in your queue.'}
            />
          ) : (
            <Stack>
              {reports.map((report) => (
                <PainReportRow key={report.id} memberId={memberId} report={report} hasSessionLink />
              ))}
            </Stack>
          )
        }
      </QueryResult>
    </Panel>
  );
}
