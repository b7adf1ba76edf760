import { formatDate } from '@fitness/programs';
import { Stack, Text } from '@mantine/core';
import { Plus, Ruler } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { MovementRow } from '../../components/MovementRow';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { useMember } from '../member/useMember';
import { AssessmentHistory } from './AssessmentHistory';
import { REQUEST_STATUS_CHIPS } from './assessmentTexts';
import { RequestAssessmentDialog } from './RequestAssessmentDialog';
import { WithdrawRequestButton } from './WithdrawRequestButton';

export function MemberAssessmentsTab(): ReactNode {
  const memberId = useMember().id;
  const assessmentsQuery = api.useQuery('get', '/staff/members/{memberId}/assessments', {
    params: { path: { memberId } },
  });
  const openRequests = assessmentsQuery.data?.openRequests ?? [];
  const action = (
    <DialogButton
      leftSection={<Plus size={20} />}
      renderDialog={(onClose) => <RequestAssessmentDialog memberId={memberId} onClose={onClose} />}
    >
      Request assessment
    </DialogButton>
  );

  return (
    <>
      <Panel title="Ranges against baseline" actions={action}>
        <QueryResult query={assessmentsQuery} subject="the assessments">
          {({ results }) =>
            results.length === 0 ? (
              <EmptyState
                icon={Ruler}
                title="No ranges measured yet"
                description="Request an assessment. The member's first result becomes their baseline."
              />
            ) : (
              <>
                {[...new Set(results.map(({ typeId }) => typeId))].map((typeId) => (
                  <AssessmentHistory
                    key={typeId}
                    memberId={memberId}
                    results={results.filter((result) => result.typeId === typeId)}
                  />
                ))}
                <Text size="sm" c="dimmed" mt="md">
                  Each range is the median of three attempts, as estimated by the phone's camera. The dashed line is the
                  member's first result.
                </Text>
              </>
            )
          }
        </QueryResult>
      </Panel>
      {openRequests.length > 0 && (
        <Panel title="Waiting for the member">
          <Stack gap="xs">
            {openRequests.map((request) => (
              <MovementRow
                key={request.id}
                movementId={request.typeId}
                detail={`Due ${formatDate(request.dueDate, 'weekdayMonthDay')}`}
              >
                <StatusChip {...REQUEST_STATUS_CHIPS[request.status]} />
                <WithdrawRequestButton request={request} />
              </MovementRow>
            ))}
          </Stack>
        </Panel>
      )}
    </>
  );
}
